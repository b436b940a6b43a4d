import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);

async function createUser(displayName) {
  const user = await server.signIn('hidden.mailbox');
  await user.patch('/me', { displayName });
  return user;
}

const viewer = await createUser('Viewer');
const target = await createUser('Björn Þór Sæmundsson-Müller');

async function searchUsers(query, caller = viewer) {
  return (await caller.get(`/users/search?query=${encodeURIComponent(query)}`)).body;
}

const searchNames = async (query) =>
  (await searchUsers(query)).users.map((user) => user.displayName);
const getInviteCode = async (user) => (await user.get('/friends')).body.inviteCode;

test.each(['BJÖRN', 'bjorn', 'Bjoern', 'thor', 'þó', ' saemunds  bj ', 'mueller', 'b t s m'])(
  'query %j finds the name, and returns only id and displayName',
  async (query) => {
    const expected = [{ id: target.id, displayName: 'Björn Þór Sæmundsson-Müller' }];
    expect((await searchUsers(query)).users).toEqual(expected);
  }
);

test.each(['', '%', '_', '\\', 'jorn', 'bjorn x', 'bjorn bjorn', 'viewer'])(
  'query %j finds nobody',
  async (query) => {
    expect(await searchNames(query)).toEqual([]);
  }
);

test('an email address or its local part finds nobody', async () => {
  expect(await searchNames(target.email)).toEqual([]);
  expect(await searchNames('hidden.mailbox')).toEqual([]);
});

test('a name in a non-Latin script is found by its prefix', async () => {
  await createUser('李小龙');
  expect(await searchNames('李')).toEqual(['李小龙']);
});

test('an exact name ranks first among many partial matches', async () => {
  await server.sql(
    `insert into users (email, import_key, display_name, search_name, created_at)
     select n || '@rank.test', n, 'Alma Eva ' || n, 'alma eva ' || n, now()
     from generate_series(1, 300) n`
  );
  await createUser('Eva');
  const names = await searchNames('eva');
  expect(names).toHaveLength(20);
  expect(names[0]).toBe('Eva');
});

test('an invite code identifies one of two users with the same name', async () => {
  const [, namesake] = await Promise.all([createUser('Jón Jónsson'), createUser('Jón Jónsson')]);
  const { inviter } = await searchUsers((await getInviteCode(namesake)).toLowerCase());
  expect(inviter).toEqual({ id: namesake.id, displayName: 'Jón Jónsson' });
});

test('concurrent first requests return the same invite code', async () => {
  const user = await server.signIn();
  const codes = await Promise.all([getInviteCode(user), getInviteCode(user)]);
  expect(codes[0]).toBe(codes[1]);
});

test('a block hides both users from each other, by name and by code', async () => {
  const users = await Promise.all([createUser('Unique Name'), createUser('Unique Name')]);
  await users[0].put(`/blocks/${users[1].id}`);
  for (const [caller, other] of [users, users.toReversed()]) {
    expect((await searchUsers('unique', caller)).users).toEqual([]);
    expect((await searchUsers(await getInviteCode(other), caller)).inviter).toBeNull();
  }
});

test.each(['a'.repeat(401), '\0'])(
  'an oversized or unstorable query %# is rejected',
  async (query) => {
    expect((await searchUsers(query)).code).toBe('invalid');
  }
);
