import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMinutes,
  listPushKinds,
  ON_THE_WAY,
  prepareSafetyTrip,
  startSafetyTrip,
} from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe('POST /safety-trips', () => {
  test('notifies the contact by push and mail', async () => {
    const { contact } = await startSafetyTrip(server);
    await server.advance(0);
    expect(await listPushKinds(server, contact)).toEqual(['safety_started']);
    expect(await server.mailsTo(contact.email)).toMatchObject([
      { subject: 'Varða: Anna chose you as emergency contact' },
    ]);
  });

  test.each([
    [14.99, 422],
    [15, 200],
    [48 * 60, 200],
    [48 * 60 + 0.01, 422],
  ])('an arrival %d minutes after tappedAt returns %d', async (leadMinutes, expectedStatus) => {
    const { start } = await prepareSafetyTrip(server);
    const tappedAt = addMinutes(await server.now(), -10);
    const response = await start({ tappedAt, expectedArrival: addMinutes(tappedAt, leadMinutes) });
    expect(response.status).toBe(expectedStatus);
  });

  test.each(['0001-01-01T00:00:00Z', '9999-01-01T00:00:00Z'])(
    'rejects tappedAt %s',
    async (tappedAt) => {
      const { start } = await prepareSafetyTrip(server);
      const response = await start({ tappedAt, expectedArrival: addMinutes(tappedAt, 60) });
      expect(response.body.code).toBe('tapped_at_out_of_range');
    }
  );

  test('rejects a contact whose friendship is pending', async () => {
    const { start, contact } = await prepareSafetyTrip(server);
    await server.sql(`update friendships set status = 'pending' where addressee_id = $1`, [
      contact.id,
    ]);
    expect((await start()).body.code).toBe('contact_not_friend');
  });

  test('rejects the traveller as their own contact', async () => {
    const { start, traveller } = await prepareSafetyTrip(server);
    expect((await start({ contactUserId: traveller.id })).body.code).toBe('contact_not_friend');
  });

  test('concurrent copies of one request all succeed and send one notice', async () => {
    const { start, contact } = await prepareSafetyTrip(server);
    const responses = await Promise.all([start(), start(), start()]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listPushKinds(server, contact)).toEqual(['safety_started']);
  });

  test('only one of two concurrent trips starts', async () => {
    const { start } = await prepareSafetyTrip(server);
    const responses = await Promise.all([start(), start({ id: crypto.randomUUID() })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('an alerted trip still blocks a second trip', async () => {
    const { start } = await startSafetyTrip(server);
    await server.advance(60);
    expect((await start({ id: crypto.randomUUID() })).body.code).toBe('trip_already_open');
  });

  test('the id of another user’s trip does not return that trip', async () => {
    const { tripId } = await startSafetyTrip(server);
    const { start } = await prepareSafetyTrip(server);
    expect((await start({ id: tripId })).body.code).toBe('id_in_use');
  });

  test('a start received after the grace period is overdue for a full 15 minutes', async () => {
    const { start, getTrip, traveller } = await prepareSafetyTrip(server);
    const tappedAt = addMinutes(await server.now(), -300);
    await start({ tappedAt, expectedArrival: addMinutes(tappedAt, 60) });
    expect(await listPushKinds(server, traveller)).toEqual(['safety_overdue']);

    await server.advance(14);
    expect((await getTrip()).status).toBe('overdue');
    await server.advance(1);
    expect((await getTrip()).status).toBe('alerted');
  });
});

describe('deadlines', () => {
  test('status is overdue at +30 minutes and alerted at +45', async () => {
    const { getTrip } = await startSafetyTrip(server);
    const statuses = [];
    for (const minutes of [44, 1, 14, 1]) {
      await server.advance(minutes);
      statuses.push((await getTrip()).status);
    }
    expect(statuses).toEqual(['active', 'overdue', 'overdue', 'alerted']);
  });

  test('a sweep after both deadlines sends each message once', async () => {
    const { traveller, contact } = await startSafetyTrip(server);
    await server.advance(200);
    await server.advance(200);
    expect(await listPushKinds(server, traveller)).toEqual([
      'safety_overdue',
      'safety_contact_notified',
    ]);
    expect(await listPushKinds(server, contact)).toEqual(['safety_started', 'safety_alert']);
  });

  test.each(['en', 'de', 'is'])(
    'the %s alarm push and mail hold the position',
    async (language) => {
      const { reportFix, contact } = await startSafetyTrip(server);
      await contact.patch('/me', { language });
      await reportFix(ON_THE_WAY);
      await server.advance(60);
      expect((await server.pushesTo(contact.id)).at(-1).body).toContain('64.25551, -21.12972');
      expect((await server.mailsTo(contact.email)).at(-1).text).toContain('64.25551, -21.12972');
    }
  );

  test('the alarm says so when no position is known', async () => {
    const { contact } = await startSafetyTrip(server);
    await server.advance(60);
    expect((await server.pushesTo(contact.id)).at(-1).body).toContain('No position is known');
  });
});

describe('check-ins', () => {
  test.each(['arrive', 'cancel'])('%s while overdue prevents the alarm', async (action) => {
    const { checkIn, contact } = await startSafetyTrip(server);
    await server.advance(50);
    await checkIn(action);
    await server.advance(60);
    expect(await listPushKinds(server, contact)).toEqual(['safety_started', 'safety_ended']);
  });

  test.each(['arrive', 'extend', 'cancel'])(
    '%s after the alarm sends one all-clear',
    async (action) => {
      const { checkIn, contact } = await startSafetyTrip(server);
      await server.advance(60);
      await Promise.all([checkIn(action), checkIn(action)]);
      await server.advance(0);
      expect((await listPushKinds(server, contact)).slice(2)).toEqual(['safety_all_clear']);
      expect((await server.mailsTo(contact.email)).slice(2)).toMatchObject([
        { subject: 'Varða: All clear: Anna has checked in' },
      ]);
    }
  );

  test('a repeated actionId extends by 30 minutes once', async () => {
    const { checkIn, trip, getTrip } = await startSafetyTrip(server);
    await Promise.all([1, 2, 3].map(() => checkIn('extend', { actionId: 'same' })));
    expect((await getTrip()).expectedArrival).toBe(addMinutes(trip.expectedArrival, 30));
  });

  test('extending an overdue trip counts from now', async () => {
    const { checkIn } = await startSafetyTrip(server);
    const now = await server.advance(50);
    const { body } = await checkIn('extend');
    expect(body.status).toBe('active');
    expect((Date.parse(body.expectedArrival) - now) / 60_000).toBeCloseTo(30, 0);
  });

  test('an extension beyond 48 hours is rejected', async () => {
    const { start, checkIn } = await prepareSafetyTrip(server);
    await start({ expectedArrival: addMinutes(await server.now(), 48 * 60 - 10) });
    expect((await checkIn('extend')).status).toBe(422);
  });

  test('an extension that ran out in the offline queue does not clear the alarm', async () => {
    const { checkIn, trip } = await startSafetyTrip(server);
    await server.advance(240);
    expect((await checkIn('extend', { tappedAt: trip.expectedArrival })).body.status).toBe(
      'alerted'
    );
  });

  test('queued extensions that add up to a future time clear the alarm', async () => {
    const { checkIn, trip, getTrip } = await startSafetyTrip(server);
    await server.advance(120);
    for (let count = 0; count < 4; count++) await checkIn('extend', { tappedAt: trip.tappedAt });
    expect((await getTrip()).status).toBe('active');
  });

  test('a missed extension raises a second alarm', async () => {
    const { checkIn, contact } = await startSafetyTrip(server);
    await server.advance(60);
    await checkIn('extend');
    await server.advance(75);
    expect((await listPushKinds(server, contact)).slice(1)).toEqual([
      'safety_alert',
      'safety_all_clear',
      'safety_alert',
    ]);
  });

  test('an extension does not reopen an ended trip', async () => {
    const { checkIn } = await startSafetyTrip(server);
    await checkIn('arrive');
    expect((await checkIn('extend')).body.status).toBe('arrived');
  });

  test('an arrival that races the sweep leaves no alarm without an all-clear', async () => {
    const fixtures = await Promise.all(Array.from({ length: 8 }, () => startSafetyTrip(server)));
    await server.advance(59);
    await Promise.all([server.advance(1), ...fixtures.map(({ checkIn }) => checkIn('arrive'))]);
    for (const { contact } of fixtures) {
      expect((await listPushKinds(server, contact)).slice(1)).toBeOneOf([
        ['safety_ended'],
        ['safety_alert', 'safety_all_clear'],
      ]);
    }
  });

  test('the contact cannot check in for the traveller', async () => {
    const { contact, path } = await startSafetyTrip(server);
    const body = { actionId: 'a', tappedAt: await server.now() };
    expect((await contact.post(`${path}/arrive`, body)).status).toBe(404);
  });
});

test('an ended trip is deleted after seven days, while an alerted one is kept', async () => {
  const [ended, alerted] = [await startSafetyTrip(server), await startSafetyTrip(server)];
  await ended.checkIn('arrive');
  await server.advance(7 * 24 * 60 + 1);
  expect((await ended.getTrip()).code).toBe('not_found');
  expect((await alerted.getTrip()).status).toBe('alerted');
});
