import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMinutes,
  DESTINATION,
  listPushKinds,
  moveNorth,
  ON_THE_WAY,
  prepareSafetyTrip,
  startSafetyTrip,
} from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe('the last fix', () => {
  test('is not replaced by an older fix, on the user or on the trip', async () => {
    const { traveller, reportFix, getTrip } = await startSafetyTrip(server);
    await reportFix(ON_THE_WAY);
    await reportFix({ lat: 65, lng: -19 }, { fixAt: addMinutes(await server.now(), -1) });
    expect((await traveller.get('/me')).body.lastLat).toBe(ON_THE_WAY.lat);
    expect((await getTrip()).lastLat).toBe(ON_THE_WAY.lat);
  });

  test('is replaced even if its fixAt was in the future', async () => {
    const { traveller, reportFix } = await prepareSafetyTrip(server);
    await reportFix({ lat: 65, lng: -19 }, { fixAt: '9999-01-01T00:00:00Z' });
    await reportFix(ON_THE_WAY);
    expect((await traveller.get('/me')).body.lastLat).toBe(ON_THE_WAY.lat);
  });

  test('is not stored if it is older than the retention period', async () => {
    const { traveller, reportFix } = await prepareSafetyTrip(server);
    expect((await reportFix(ON_THE_WAY, { fixAt: '0000-01-01T00:00:00Z' })).status).toBe(204);
    expect((await traveller.get('/me')).body.lastLat).toBeNull();
  });

  test('is deleted after 14 days', async () => {
    const { traveller, reportFix } = await prepareSafetyTrip(server);
    await reportFix(ON_THE_WAY);
    await server.advance(14 * 24 * 60 + 1);
    expect((await traveller.get('/me')).body).toMatchObject({ lastLat: null, lastSeenAt: null });
  });
});

describe('automatic arrival', () => {
  test.each([
    [295, 10, 'arrived'],
    [305, 10, 'active'],
    [0, 300, 'arrived'],
    [0, 301, 'active'],
  ])('a fix at %d m with accuracyM %d leaves status %s', async (distanceM, accuracyM, status) => {
    const { reportFix, getTrip } = await startSafetyTrip(server);
    await reportFix(moveNorth(DESTINATION, distanceM), { accuracyM });
    expect((await getTrip()).status).toBe(status);
  });

  test('is announced to the traveller', async () => {
    const { reportFix, traveller } = await startSafetyTrip(server);
    await reportFix(DESTINATION);
    expect(await listPushKinds(server, traveller)).toEqual(['safety_arrived']);
  });

  test('sends an all-clear after an alarm', async () => {
    const { reportFix, contact } = await startSafetyTrip(server);
    await server.advance(60);
    await reportFix(DESTINATION);
    expect((await listPushKinds(server, contact)).at(-1)).toBe('safety_all_clear');
  });

  test('ignores a fix taken before the start', async () => {
    const { reportFix, getTrip, trip } = await startSafetyTrip(server);
    await reportFix(DESTINATION, { fixAt: addMinutes(trip.tappedAt, -1) });
    expect((await getTrip()).status).toBe('active');
  });

  test('on a loop, counts only after the traveller has left', async () => {
    const { start, reportFix, getTrip } = await prepareSafetyTrip(server);
    await reportFix(DESTINATION);
    await start();
    const statuses = [];
    for (const distanceM of [100, 320, 100, 1000, 100]) {
      await reportFix(moveNorth(DESTINATION, distanceM));
      statuses.push((await getTrip()).status);
    }
    expect(statuses).toEqual(['active', 'active', 'active', 'active', 'arrived']);
  });

  test('a 16-minute-old fix at the destination does not make the trip a loop', async () => {
    const { start, reportFix, getTrip } = await prepareSafetyTrip(server);
    await reportFix(DESTINATION, { fixAt: addMinutes(await server.now(), -16) });
    await start();
    await reportFix(DESTINATION);
    expect((await getTrip()).status).toBe('arrived');
  });
});
