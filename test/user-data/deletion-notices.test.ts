import { afterAll, describe, expect, test } from 'vitest';
import { createFriendPair, sharePlace } from '../support/community.ts';
import { launchSignedInPhone } from '../support/device/signed-in-phone.ts';
import { addFriend, listPushKinds, prepareSafetyTrip, startSafetyTrip } from '../support/safety.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
afterAll(server.close);

async function getLastMailText(user) {
  await server.advance(0);
  return (await server.mailsTo(user.email)).at(-1).text;
}

/** Serializes every SQLite row, and every displayed or scheduled notification. */
async function dumpPhone({ file, alerts }) {
  const tables = await file.all(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const rows = await Promise.all(tables.map(({ name }) => file.all(`SELECT * FROM "${name}"`)));
  const { displayed, scheduled } = alerts.system;
  return JSON.stringify([rows, [...displayed.values()], [...scheduled.values()]]);
}

const listTitles = (phone) => [...phone.alerts.system.displayed.values()].map(({ title }) => title);

describe('the phone of the other party', () => {
  test('a contact keeps neither the name, the id nor the destination of the traveller', async () => {
    const { traveller, contact, start } = await prepareSafetyTrip(server);
    await start({ destName: 'Hidden hut' });
    const { phone } = await launchSignedInPhone(server, contact);
    await expect.poll(() => listTitles(phone)).toEqual(['Anna chose you as emergency contact']);
    await expect.poll(() => dumpPhone(phone)).toContain(traveller.id);

    await traveller.delete('/me');

    await expect
      .poll(() => dumpPhone(phone))
      .not.toMatch(RegExp(`Anna|Hidden hut|${traveller.id}`));
  });

  test('a traveller keeps neither the name nor the id of the contact', async () => {
    const { traveller, contact, path } = await startSafetyTrip(server);
    await contact.post(`${path}/opened`);
    const { phone } = await launchSignedInPhone(server, traveller);
    await expect.poll(() => listTitles(phone)).toEqual(['Bjorn has seen your trip']);
    await expect.poll(() => dumpPhone(phone)).toContain(contact.id);

    await contact.delete('/me');

    await expect.poll(() => dumpPhone(phone)).not.toMatch(RegExp(`Bjorn|${contact.id}`));
  });

  test('a contact who was offline gets the anonymous notice in place of the start notice', async () => {
    const { traveller, contact } = await startSafetyTrip(server);
    const { phone } = await launchSignedInPhone(server, contact);
    await expect.poll(() => listTitles(phone)).toHaveLength(1);
    phone.set({ online: false });

    await traveller.delete('/me');
    phone.set({ online: true });

    await expect.poll(() => listTitles(phone)).toEqual(['Your friend’s trip is no longer tracked']);
  });

  test('the notifications of a former friend are dismissed without a new one', async () => {
    const { anna, bjorn, friendshipId } = await createFriendPair(server);
    await sharePlace(bjorn, anna);
    const { phone } = await launchSignedInPhone(server, anna);
    await expect.poll(() => listTitles(phone)).toHaveLength(2);
    await anna.delete(`/friendships/${friendshipId}`);

    await bjorn.delete('/me');

    await expect.poll(() => listTitles(phone)).toEqual([]);
    expect(phone.alerts.system.history).toHaveLength(2);
  });
});

test('a traveller is warned when the contact deletes the account', async () => {
  const { traveller, contact } = await startSafetyTrip(server);
  await contact.delete('/me');
  expect(await listPushKinds(server, traveller)).toContain('safety_contact_lost');
});

describe('the contact of a traveller who deletes the account', () => {
  test('is told that an open trip will raise no alarm', async () => {
    const { traveller, contact } = await startSafetyTrip(server);
    await traveller.delete('/me');
    expect(await getLastMailText(contact)).toContain('You will get no alarm');
  });

  test('is told that an open alarm has no all-clear', async () => {
    const { traveller, contact } = await startSafetyTrip(server);
    await server.advance(60);
    await traveller.delete('/me');
    expect(await getLastMailText(contact)).toContain('This is not an all-clear');
  });

  test.each(['arrive', 'extend'])(
    'is told of a check-in (%s) whose all-clear mail was still queued',
    async (action) => {
      const { traveller, contact, checkIn } = await startSafetyTrip(server);
      await server.advance(60);
      await checkIn(action);
      await traveller.delete('/me');
      expect(await getLastMailText(contact)).toContain('They had checked in after the alarm');
    }
  );

  test('is told of a release whose mail was still queued', async () => {
    const { traveller, contact, path } = await startSafetyTrip(server);
    const newContact = await addFriend(server, traveller, 'clara');
    await traveller.put(`${path}/contact`, { contactUserId: newContact.id });
    await traveller.delete('/me');
    expect(await getLastMailText(contact)).toContain('You will get no alarm');
  });

  test('gets no notice if the all-clear was already mailed', async () => {
    const { traveller, contact, checkIn } = await startSafetyTrip(server);
    await server.advance(60);
    await checkIn('arrive');
    await server.advance(0);
    await traveller.delete('/me');
    expect(await listPushKinds(server, contact)).toEqual(['account_deleted']);
  });
});
