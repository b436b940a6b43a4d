import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import * as fc from 'fast-check';
import type { LocalEdit } from '@/services/sync/records';
import type { FaultProxy, Faults } from '../support/sync/fault-proxy.ts';
import { createItem, createRating, createTrip } from '../support/sync/fixtures.ts';
import type { OfflinePhone } from '../support/sync/phone-test.ts';

/** Deterministic, so that a seed reproduces how ties are broken. */
export function createSequentialId(sequenceNumber: number) {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export const TRIP_IDS = [1, 2].map(createSequentialId);

const tripId = fc.constantFrom(...TRIP_IDS);
const itemId = fc.constantFrom(...[3, 4].map(createSequentialId));
const title = fc.noBias(fc.nat()).map((value) => `Title ${value}`);

const putTrip = fc
  .record({ id: tripId, title })
  .map((fields): LocalEdit => ({ kind: 'trip', put: createTrip(fields) }));
const putItem = fc
  .record({ id: itemId, tripId, title })
  .map((fields): LocalEdit => ({ kind: 'planItem', put: createItem(fields.tripId, fields) }));
const putRating = title.map((comment): LocalEdit => ({
  kind: 'rating',
  put: createRating({ comment }),
}));
const removeTrip = tripId.map((id): LocalEdit => ({ kind: 'trip', remove: id }));
const removeItem = itemId.map((id): LocalEdit => ({ kind: 'planItem', remove: id }));
const removeRating = fc.constant<LocalEdit>({ kind: 'rating', remove: 'gullfoss' });

const EVENTS = [
  'stay_offline',
  'relaunch',
  'sync',
  'drop_request',
  'drop_push_response',
  'drop_pull_response',
  'kill_during_push',
  'kill_during_pull',
] as const;
type SyncEvent = (typeof EVENTS)[number];

const clockSkewMs = fc.constantFrom(-2 * HOUR_MS, -MINUTE_MS, 0, 2 * SECOND_MS, 2 * HOUR_MS);

/** In each step, time passes, then one phone makes an edit, then an event happens to it. */
export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.tuple(clockSkewMs, clockSkewMs, clockSkewMs),
  steps: fc.array(
    fc.record({
      elapsedMs: fc.constantFrom(0, SECOND_MS, 20 * MINUTE_MS),
      phoneIndex: fc.nat(2),
      edit: fc.oneof(
        { weight: 12, arbitrary: putItem },
        { weight: 3, arbitrary: putTrip },
        { weight: 3, arbitrary: putRating },
        { weight: 3, arbitrary: removeItem },
        { weight: 1, arbitrary: removeRating },
        { weight: 1, arbitrary: removeTrip }
      ),
      event: fc.constantFrom(...EVENTS),
    }),
    { minLength: 1, maxLength: 50, size: 'max' }
  ),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer T> ? T : never;

async function syncWithFaults(phone: OfflinePhone, proxy: FaultProxy, faults: Faults) {
  proxy.setFaults(faults);
  await phone.syncOnce();
  proxy.setFaults({});
}

function dropResponse(phone: OfflinePhone, proxy: FaultProxy, path: string) {
  return syncWithFaults(phone, proxy, { onResponse: (request) => request.path === path && 'drop' });
}

/** Kills the app after the server has processed its request to `path`, before the response. */
async function killDuringRequest(phone: OfflinePhone, proxy: FaultProxy, path: string) {
  await new Promise((resolve) => {
    proxy.setFaults({
      onResponse: (request) => request.path === path && phone.kill().then(resolve),
    });
    phone.set({ online: true });
    void phone.app.sync.flush().then(resolve);
  });
  proxy.setFaults({});
  phone.set({ online: false });
  await phone.relaunch();
}

export async function runEvent(event: SyncEvent, phone: OfflinePhone, proxy: FaultProxy) {
  switch (event) {
    case 'stay_offline':
      return;
    case 'relaunch':
      return phone.relaunch();
    case 'sync':
      return syncWithFaults(phone, proxy, {});
    case 'drop_request':
      return syncWithFaults(phone, proxy, { onRequest: () => 'drop' });
    case 'drop_push_response':
      return dropResponse(phone, proxy, '/sync/edits');
    case 'drop_pull_response':
      return dropResponse(phone, proxy, '/sync/changes');
    case 'kill_during_push':
      return killDuringRequest(phone, proxy, '/sync/edits');
    case 'kill_during_pull':
      return killDuringRequest(phone, proxy, '/sync/changes');
  }
}
