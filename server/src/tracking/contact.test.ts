import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addFriend,
  listPushKinds,
  ON_THE_WAY,
  startSafetyTrip,
} from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { handleAccountDeletion, handleFriendshipEnd } from './contact.service.ts';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

function endFriendship({ traveller, contact }) {
  return server.context.db.transaction(async (tx) => {
    await tx.execute(sql`delete from friendships where addressee_id = ${contact.id}`);
    await handleFriendshipEnd(tx, contact.id, traveller.id, server.context.clock.now());
  });
}

function deleteAccount(user) {
  return server.context.db.transaction(async (tx) => {
    await handleAccountDeletion(tx, user.id, server.context.clock.now());
    await tx.execute(sql`delete from users where id = ${user.id}`);
  });
}

describe('position visibility', () => {
  test('the contact gets the position only while the trip is alerted', async () => {
    const { contact, path, reportFix, checkIn } = await startSafetyTrip(server);
    const getLatitudes = async () => [
      (await contact.get(path)).body.lastLat,
      (await contact.get('/safety-trips')).body.watchedTrips[0].lastLat,
    ];
    await reportFix(ON_THE_WAY);
    await server.advance(50);
    expect(await getLatitudes()).toEqual([null, null]);
    await server.advance(10);
    expect(await getLatitudes()).toEqual([ON_THE_WAY.lat, ON_THE_WAY.lat]);
    await checkIn('extend');
    expect(await getLatitudes()).toEqual([null, null]);
  });

  test('another friend cannot read an alerted trip', async () => {
    const { traveller, path } = await startSafetyTrip(server);
    const otherFriend = await addFriend(server, traveller, 'clara');
    await server.advance(60);
    expect((await otherFriend.get(path)).status).toBe(404);
  });

  test('an alarm is not replayed after its all-clear', async () => {
    const { contact, checkIn, trip } = await startSafetyTrip(server);
    await server.advance(60);
    await checkIn('arrive');
    const { pushes } = (await contact.get(`/pushes?since=${trip.createdAt}`)).body;
    expect(pushes.map(({ kind }) => kind)).toEqual(['safety_started', 'safety_all_clear']);
  });
});

test('opening the notice twice tells the traveller once', async () => {
  const { traveller, contact, path, getTrip } = await startSafetyTrip(server);
  await contact.post(`${path}/opened`);
  await contact.post(`${path}/opened`);
  expect((await getTrip()).noticeOpenedAt).not.toBeNull();
  expect(await listPushKinds(server, traveller)).toEqual(['safety_notice_opened']);
});

describe.each([
  ['the friendship ends', endFriendship],
  ['the contact deletes their account', ({ contact }) => deleteAccount(contact)],
])('when %s', (_title, removeContact) => {
  test('the trip stays open and the traveller gets a push and a mail', async () => {
    const fixture = await startSafetyTrip(server);
    await removeContact(fixture);
    await server.advance(0);
    expect(await fixture.getTrip()).toMatchObject({ status: 'active', contactUserId: null });
    expect(await listPushKinds(server, fixture.traveller)).toEqual(['safety_contact_lost']);
    expect(await server.mailsTo(fixture.traveller.email)).toHaveLength(1);
  });

  test('the trip stays overdue instead of claiming an alert', async () => {
    const fixture = await startSafetyTrip(server);
    await removeContact(fixture);
    await server.advance(120);
    expect((await fixture.getTrip()).status).toBe('overdue');
  });
});

test('ending an unrelated friendship keeps the contact', async () => {
  const { traveller, contact, getTrip } = await startSafetyTrip(server);
  await endFriendship({ traveller, contact: await addFriend(server, traveller, 'clara') });
  expect((await getTrip()).contactUserId).toBe(contact.id);
});

test('a former friend cannot read the alerted trip', async () => {
  const fixture = await startSafetyTrip(server);
  await server.advance(60);
  await endFriendship(fixture);
  expect((await fixture.contact.get(fixture.path)).status).toBe(404);
});

test('a replacement contact for an overdue trip is alerted 15 minutes later', async () => {
  const fixture = await startSafetyTrip(server);
  await endFriendship(fixture);
  await server.advance(120);
  const newContact = await addFriend(server, fixture.traveller, 'clara');
  await fixture.traveller.put(`${fixture.path}/contact`, { contactUserId: newContact.id });

  await server.advance(14);
  expect(await listPushKinds(server, newContact)).toEqual(['safety_started']);
  await server.advance(1);
  expect(await listPushKinds(server, newContact)).toEqual(['safety_started', 'safety_alert']);
});

test('a replaced contact is told of the release', async () => {
  const { traveller, contact, path } = await startSafetyTrip(server);
  const newContact = await addFriend(server, traveller, 'clara');
  await traveller.put(`${path}/contact`, { contactUserId: newContact.id });
  expect(await listPushKinds(server, contact)).toEqual(['safety_started', 'safety_released']);
});
