import { afterAll, expect, test } from 'vitest';
import { callerOf } from '../support/client.ts';
import { createFriendPair, createShareRequest } from '../support/community.ts';
import { listMediaFiles } from '../support/images.ts';
import { startTestServer } from '../support/server.ts';
import { createPut, createTrip } from '../support/sync/fixtures.ts';
import { findTablesContaining, listUserReferences } from './schema.ts';
import { seedUser } from './seeders.ts';

const server = await startTestServer();
afterAll(server.close);

test('the seeders cover every table that references users', async () => {
  const { user } = await seedUser(server);
  const seededTables = await findTablesContaining(server, user.id);
  const references = await listUserReferences(server);
  expect(references.filter(({ table }) => !seededTables.includes(table))).toEqual([]);
});

test('every foreign key to users has an index, so the cascade scans no table', async () => {
  const references = await listUserReferences(server);
  expect(references.filter(({ isIndexed }) => !isIndexed)).toEqual([]);
});

test('no table contains the name, email address, destination or ids of a deleted user', async () => {
  const { user } = await seedUser(server, 'thorgunnur');
  const { profile, community, socialSignIns, safetyTrips } = (await user.get('/me/export')).body;
  const identifiers = [
    profile.displayName,
    profile.email,
    profile.id,
    profile.importAddress.split('@')[0],
    community.inviteCode,
    socialSignIns[0].accountId,
    safetyTrips[0].destName,
  ];
  for (const identifier of identifiers) {
    expect(await findTablesContaining(server, identifier), identifier).not.toEqual([]);
  }

  expect((await user.delete('/me')).status).toBe(204);

  for (const identifier of identifiers) {
    expect(await findTablesContaining(server, identifier), identifier).toEqual([]);
  }
});

test('no media file of a deleted user remains', async () => {
  const filesBefore = await listMediaFiles(server.environment.MEDIA_DIR);
  const { user, friend } = await seedUser(server);
  expect((await listMediaFiles(server.environment.MEDIA_DIR)).length).toBeGreaterThan(
    filesBefore.length
  );
  await user.delete('/me');
  await friend.delete('/me');
  expect((await listMediaFiles(server.environment.MEDIA_DIR)).sort()).toEqual(filesBefore.sort());
});

test('deletion keeps the data of a friend', async () => {
  const { user, friend } = await seedUser(server);
  await user.delete('/me');
  expect((await friend.get('/me/export')).body).toMatchObject({
    ratings: expect.arrayContaining([expect.objectContaining({ id: 'gullfoss' })]),
    safetyTrips: [{ status: 'active', contactUserId: null }],
  });
});

test('deletion revokes the tokens of all devices', async () => {
  const firstDevice = await server.signIn();
  const secondDevice = await server.signIn(firstDevice.email);
  await firstDevice.delete('/me');
  expect((await secondDevice.get('/me')).status).toBe(401);
});

test('account-status reports deletion only for the tokens of a deleted account', async () => {
  const [deletedUser, signedOutUser] = await Promise.all([server.signIn(), server.signIn()]);
  await deletedUser.delete('/me');
  await signedOutUser.post('/auth/sign-out');
  const unsignedCaller = callerOf(server.url, deletedUser.token.split('.')[0]);

  expect((await deletedUser.get('/auth/account-status')).body).toEqual({ isDeleted: true });
  for (const caller of [signedOutUser, unsignedCaller, server.guest]) {
    expect((await caller.get('/auth/account-status')).body).toEqual({ isDeleted: false });
  }
});

test('the email address of a deleted user signs in to a new account', async () => {
  const user = await server.signIn();
  await user.delete('/me');
  expect((await server.signIn(user.email)).id).not.toBe(user.id);
});

test('deletion succeeds during concurrent writes by the user and a friend', async () => {
  for (let round = 0; round < 5; round++) {
    const { anna, bjorn } = await createFriendPair(server);
    const pushTrip = () => anna.post('/sync/edits', { edits: [createPut('trip', createTrip())] });
    await pushTrip();
    const writes = [
      pushTrip(),
      anna.post('/shares', createShareRequest(bjorn)),
      bjorn.post('/shares', createShareRequest(anna)),
    ];
    const deletions = await Promise.all([anna.delete('/me'), bjorn.delete('/me')]);
    const serverErrors = (await Promise.all(writes)).filter(({ status }) => status >= 500);
    expect(deletions.map(({ status }) => status)).toEqual([204, 204]);
    expect(serverErrors).toEqual([]);
  }
});

test('two former friends can delete their accounts concurrently', async () => {
  for (let round = 0; round < 5; round++) {
    const { anna, bjorn, friendshipId } = await createFriendPair(server);
    await anna.delete(`/friendships/${friendshipId}`);
    const deletions = await Promise.all([anna.delete('/me'), bjorn.delete('/me')]);
    expect(deletions.map(({ status }) => status)).toEqual([204, 204]);
  }
});
