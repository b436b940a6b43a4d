import { KIND_NAMES } from '@varda/core/sync/kinds';
import type { Change, Edit } from '@varda/core/sync/protocol';
import * as fc from 'fast-check';
import { afterAll, assert, beforeAll, expect, test } from 'vitest';
import { readUnsentEdits } from '@/services/db/repositories/edits.repo';
import { startTestServer, type TestServer } from '../support/server.ts';
import { startFaultProxy, type FaultProxy } from '../support/sync/fault-proxy.ts';
import { createPut, createTrip } from '../support/sync/fixtures.ts';
import { launchOfflinePhone, type OfflinePhone } from '../support/sync/phone-test.ts';
import {
  createSequentialId,
  runEvent,
  scenarioArbitrary,
  TRIP_IDS,
  type Scenario,
} from './simulation.ts';

/** Each clamped edit may be stamped 1 ms after the previous one, and a scenario has fewer edits. */
const CLAMP_TOLERANCE_MS = 100;
const SCENARIO_COUNT = Number(process.env.SYNC_RUNS ?? 15);
const TEST_OPTIONS = { timeout: SCENARIO_COUNT * 20_000 };

interface Delivery {
  edit: Edit;
  /** `updatedAt`, or the time at which the server first accepted the edit if that is earlier. */
  effectiveTimeMs: number;
}

/** The server's records and the edits that it had acknowledged, at the end of a step. */
interface Checkpoint {
  deliveries: Map<string, Delivery>;
  changes: Change[];
}

let server: TestServer;
let proxy: FaultProxy;
let nowMs = Date.parse('2027-01-01T00:00:00Z');

beforeAll(async () => {
  server = await startTestServer({ outside: { clock: { now: () => new Date(nowMs) } } });
  proxy = await startFaultProxy(server.url);
});

afterAll(async () => {
  await proxy.close();
  await server.close();
});

/** Adds the edits that the server has newly acknowledged as applied or superseded. */
function recordDeliveries(deliveries: Map<string, Delivery>) {
  for (const { body, response } of proxy.getRequests('/sync/edits')) {
    body?.edits.forEach((edit, index) => {
      const outcome = response?.results?.[index].outcome;
      if (!outcome || outcome === 'refused' || deliveries.has(edit.editId)) return;
      const effectiveTimeMs = Math.min(Date.parse(edit.updatedAt), nowMs);
      deliveries.set(edit.editId, { edit, effectiveTimeMs });
    });
  }
}

async function runScenario({ clockSkewsMs, steps }: Scenario) {
  proxy.reset();
  const user = await server.signIn();
  const initialEdits = TRIP_IDS.map((id) => createPut('trip', createTrip({ id })));
  await user.post('/sync/edits', { edits: initialEdits });
  const deliveries = new Map(
    initialEdits.map((edit) => [edit.editId, { edit, effectiveTimeMs: Date.parse(edit.updatedAt) }])
  );

  let idCount = 0;
  const phones: OfflinePhone[] = [];
  for (const skewMs of clockSkewsMs) {
    const clock = { now: () => new Date(nowMs + skewMs) };
    const newId = () => createSequentialId(++idCount);
    const phone = await launchOfflinePhone(proxy.url, user, { clock, newId });
    // In the foreground, each reconnection would also refresh places, hazards and friends.
    phone.set({ foreground: false });
    phones.push(phone);
  }
  for (const phone of phones) await phone.syncOnce();

  async function createCheckpoint(): Promise<Checkpoint> {
    recordDeliveries(deliveries);
    const { changes } = (await user.get('/sync/changes')).body;
    return { deliveries: new Map(deliveries), changes };
  }

  const checkpoints: Checkpoint[] = [];
  const queuedEditIds = new Set<string>();
  for (const { elapsedMs, phoneIndex, edit, event } of steps) {
    const phone = phones[phoneIndex];
    nowMs += elapsedMs;
    await phone.app.sync.edit([edit]);
    const queue = await readUnsentEdits(phone.file, user.id, steps.length);
    queue.forEach((entry) => queuedEditIds.add(entry.edit.editId));
    await runEvent(event, phone, proxy);
    checkpoints.push(await createCheckpoint());
  }

  for (const phone of [...phones, ...phones]) expect(await phone.syncOnce()).toBe(true);
  const finalCheckpoint = await createCheckpoint();
  checkpoints.push(finalCheckpoint);
  return { phones, queuedEditIds, checkpoints, ...finalCheckpoint };
}

type ScenarioResult = Awaited<ReturnType<typeof runScenario>>;

function getChange(changes: Change[], kind: string, id: unknown) {
  const change = changes.find((candidate) => candidate.kind === kind && candidate.id === id);
  assert(change, `The server has no ${kind} with id ${id}`);
  return change;
}

async function expectPhonesToMatchServer({ phones, changes }: ScenarioResult) {
  for (const kind of KIND_NAMES) {
    const expectedRecords = changes
      .filter((change) => change.kind === kind && change.record)
      .sort((a, b) => a.id.localeCompare(b.id))
      .map(({ record }) => record);
    for (const { app } of phones) expect(await app.sync.list(kind)).toEqual(expectedRecords);
  }
}

/** Each stored record is one delivered edit at that edit's time, or was deleted with its trip. */
function expectRecordsToMatchEdits({ deliveries, changes }: Checkpoint) {
  for (const { editId, updatedAt, record } of changes) {
    const delivery = deliveries.get(editId);
    assert(delivery, `editId ${editId} was never acknowledged`);
    const { edit, effectiveTimeMs } = delivery;
    expect(Date.parse(updatedAt)).toBeLessThan(effectiveTimeMs + CLAMP_TOLERANCE_MS);

    if (record) {
      expect(record).toEqual({ ...edit.record, updatedAt });
    } else if (edit.record) {
      const trip = getChange(changes, 'trip', edit.record.tripId);
      expect(trip.record).toBeNull();
      expect(Date.parse(trip.updatedAt)).toBeGreaterThanOrEqual(effectiveTimeMs);
    }
  }
}

function hasItemWriteSince(deliveries: Checkpoint['deliveries'], tripId: string, timeMs: number) {
  return [...deliveries.values()].some(
    ({ edit, effectiveTimeMs }) =>
      edit.record?.tripId === tripId && effectiveTimeMs + CLAMP_TOLERANCE_MS > timeMs
  );
}

/** A trip's deletion may also lose to a later write to one of its items. */
function expectNoEditLostToEarlierWrite({ deliveries, changes }: Checkpoint) {
  for (const { edit, effectiveTimeMs } of deliveries.values()) {
    if (!edit.record && hasItemWriteSince(deliveries, edit.id, effectiveTimeMs)) continue;
    const { updatedAt } = getChange(changes, edit.kind, edit.id);
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(effectiveTimeMs);
  }
}

function expectUnacknowledgedEditsReported({ phones, queuedEditIds, deliveries }: ScenarioResult) {
  const unacknowledgedIds = [...queuedEditIds].filter((editId) => !deliveries.has(editId));
  const rejections = phones.flatMap(({ app }) => app.sync.state.getState().rejected);
  expect(rejections).toHaveLength(unacknowledgedIds.length);
}

test(
  'three phones converge despite clock skew, dropped responses and kills',
  TEST_OPTIONS,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const result = await runScenario(scenario);
      await expectPhonesToMatchServer(result);
      result.checkpoints.forEach(expectRecordsToMatchEdits);
      result.checkpoints.forEach(expectNoEditLostToEarlierWrite);
      expectUnacknowledgedEditsReported(result);
      for (const phone of result.phones) await phone.kill();
    });
    await fc.assert(property, {
      seed: Number(process.env.SYNC_SEED ?? 1),
      numRuns: SCENARIO_COUNT,
      unbiased: true,
    });
  }
);
