import { MINUTE_MS } from '@varda/core/clock';
import { snapToGrid } from '@varda/core/community/location';
import { afterAll, expect, test } from 'vitest';
import { createFriendPair, postPosition, shareLocation } from '../../../test/support/community.ts';
import { DESTINATION, ON_THE_WAY } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);

const getLocations = async (user) => (await user.get('/friends/locations')).body.locations;

async function createSharingPair() {
  const pair = await createFriendPair(server);
  await shareLocation(server, pair.anna, ON_THE_WAY);
  return pair;
}

test('a friend receives only the grid cell and the time of the fix', async () => {
  const { anna, bjorn } = await createSharingPair();
  const { lastSeenAt } = (await anna.get('/me')).body;
  expect(await getLocations(bjorn)).toEqual([
    { userId: anna.id, ...snapToGrid(ON_THE_WAY), lastSeenAt },
  ]);
});

test('sharing is off by default', async () => {
  const { anna, bjorn } = await createFriendPair(server);
  await postPosition(server, anna, ON_THE_WAY);
  expect(await getLocations(bjorn)).toEqual([]);
});

test('turning sharing off hides the fix', async () => {
  const { anna, bjorn } = await createSharingPair();
  await anna.patch('/me', { shareLocation: false });
  expect(await getLocations(bjorn)).toEqual([]);
});

test('a fix taken before sharing was turned on is hidden', async () => {
  const { anna, bjorn } = await createFriendPair(server);
  const fixAt = new Date((await server.now()).getTime() - MINUTE_MS);
  await anna.patch('/me', { shareLocation: true });
  await postPosition(server, anna, ON_THE_WAY, fixAt);
  expect(await getLocations(bjorn)).toEqual([]);
});

test('a fix with forSharing false is hidden while the server still has sharing on', async () => {
  const { anna, bjorn } = await createSharingPair();
  const fix = { ...DESTINATION, accuracyM: 10, fixAt: await server.now() };
  await anna.post('/me/position', { ...fix, forSharing: false });
  expect(await getLocations(bjorn)).toEqual([]);
});

test('a fix with forSharing false does not turn sharing on', async () => {
  const user = await server.signIn();
  const fix = { ...DESTINATION, accuracyM: 10, fixAt: await server.now() };
  await user.post('/me/position', { ...fix, forSharing: false });
  expect((await user.get('/me')).body).toMatchObject({ lastLat: fix.lat, shareLocation: false });
});

test('ending the friendship hides the fix', async () => {
  const { anna, bjorn, friendshipId } = await createSharingPair();
  await anna.delete(`/friendships/${friendshipId}`);
  expect(await getLocations(bjorn)).toEqual([]);
});

test('the response forbids caching', async () => {
  const { headers } = await (await server.signIn()).get('/friends/locations');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a fix is hidden at an age of 24 hours', async () => {
  const { bjorn } = await createSharingPair();
  await server.advance(24 * 60 - 2);
  expect(await getLocations(bjorn)).toHaveLength(1);
  await server.advance(2);
  expect(await getLocations(bjorn)).toEqual([]);
});
