import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { listPushKinds, startSafetyTrip } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { alarmSweep } from './alarm.service.ts';

let server;
beforeAll(async () => (server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } })));
afterAll(() => server.close());

const startSafetyTrips = (tripCount) =>
  Promise.all(Array.from({ length: tripCount }, () => startSafetyTrip(server)));

const listStatuses = (fixtures) =>
  Promise.all(fixtures.map(async ({ getTrip }) => (await getTrip()).status));

/** Inserts `tripCount` travellers whose alarm to `contact` is due. */
function insertDueTrips(contact, tripCount) {
  return server.sql(
    `with travellers as (
       insert into users (email, display_name, import_key, created_at)
       select n || '@example.test', 'Traveller', n, $3 from generate_series(1, $2) as n
       returning id)
     insert into safety_trips (id, user_id, contact_user_id, dest_lat, dest_lng, dest_name, status,
       expected_arrival, alert_at, due_at, tapped_at, started_at, created_at)
     select id, id, $1, 64.3, -20.1, 'Gullfoss', 'overdue', $3, $3, $3, $3, $3, $3 from travellers`,
    [contact.id, tripCount, server.context.clock.now()]
  );
}

const acceptAllPushes = () => server.sql('alter table pushes drop constraint if exists fault');

/** Fails every transaction that queues a push for `user`, until the test ends. */
async function rejectPushesTo(user) {
  await server.sql(
    `alter table pushes add constraint fault check (user_id <> '${user.id}') not valid`
  );
  onTestFinished(acceptAllPushes);
}

test('a locked trip delays no other alarm', async () => {
  const fixtures = await startSafetyTrips(2);
  await server.context.db.transaction(async (tx) => {
    await tx.execute(`select from safety_trips where id = '${fixtures[0].tripId}' for update`);
    await server.advance(60);
  });
  expect(await listStatuses(fixtures)).toEqual(['active', 'alerted']);
});

describe('a trip whose alarm cannot be queued', () => {
  test('blocks no other alarm of its batch', async () => {
    const fixtures = await startSafetyTrips(4);
    await rejectPushesTo(fixtures[1].contact);
    await server.advance(60);
    expect(await listStatuses(fixtures)).toEqual(['alerted', 'active', 'alerted', 'alerted']);
  });

  test('alerts once after the fault has ended', async () => {
    const { contact } = await startSafetyTrip(server);
    await rejectPushesTo(contact);
    await server.advance(60);
    await acceptAllPushes();
    await server.advance(0);
    expect(await listPushKinds(server, contact)).toEqual(['safety_started', 'safety_alert']);
  });

  test('is reported by /health', async () => {
    const { contact } = await startSafetyTrip(server);
    await rejectPushesTo(contact);
    await server.advance(60);
    expect((await server.guest.get('/health')).body.stalled).toEqual(['raise_alarms']);
  });
});

test('two overlapping runs over several batches queue each alarm mail once', async () => {
  const tripCount = 1200;
  const contact = await server.signIn();
  await insertDueTrips(contact, tripCount);
  onTestFinished(() => server.sql('delete from mail_outbox'));

  const { context } = server;
  await Promise.all([1, 2].map(() => alarmSweep.run(context, context.clock.now())));

  const mails = await server.sql('select from mail_outbox where user_id = $1', [contact.id]);
  expect(mails).toHaveLength(tripCount);
});
