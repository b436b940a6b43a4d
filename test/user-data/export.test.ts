import { EXPORT_SECTIONS, INTERNAL_TABLES } from '@varda/server/user-data/export-sections';
import { afterAll, expect, test } from 'vitest';
import { shareLocation } from '../support/community.ts';
import { startTestServer } from '../support/server.ts';
import { listUserReferences } from './schema.ts';
import { seedUser } from './seeders.ts';

const FRIEND_POSITION = { lat: 65.683512, lng: -18.087812 };

const server = await startTestServer();
afterAll(server.close);

const { user, friend } = await seedUser(server);
await shareLocation(server, friend, FRIEND_POSITION);
const { body: userData } = await user.get('/me/export');

function fetchImageLink(overrides = {}) {
  const { pathname, searchParams } = new URL(userData.identifications[0].mediaUrl);
  const query = new URLSearchParams({ ...Object.fromEntries(searchParams), ...overrides });
  return server.guest.get(`${pathname}?${query}`);
}

test('every table that references users is exported or listed as internal', async () => {
  const coveredTables = [...EXPORT_SECTIONS.flatMap(({ tables }) => tables), ...INTERNAL_TABLES];
  const references = await listUserReferences(server);
  expect(references.filter(({ table }) => !coveredTables.includes(table))).toEqual([]);
});

test.for(EXPORT_SECTIONS)('section $name is not empty for a seeded user', ({ name }) => {
  expect(Object.keys(userData[name])).not.toEqual([]);
});

test('the export contains what the user entered', () => {
  expect(userData).toMatchObject({
    profile: { email: user.email, displayName: 'Anna' },
    trips: [{ title: 'Ring Road' }],
    savedPlaces: [{ id: 'gullfoss' }],
    ratings: [{ id: 'gullfoss', stars: 4, comment: 'Bring a raincoat' }],
    community: { friends: [{ displayName: 'Bjorn' }] },
    safetyTrips: [{ userId: user.id, destName: expect.stringContaining('Hut') }],
  });
});

test('the export contains no session key', () => {
  expect(JSON.stringify(userData)).not.toContain(user.token.split('.')[0]);
});

test('the export contains no email address or position of a friend', () => {
  expect(JSON.stringify(userData)).not.toContain(friend.email);
  expect(JSON.stringify(userData)).not.toContain(String(FRIEND_POSITION.lat));
});

test('the link to an AI camera image opens without a session', async () => {
  const response = await fetchImageLink();
  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('an image link with a modified expiry returns 404', async () => {
  expect((await fetchImageLink({ expiresAtMs: '9'.repeat(13) })).status).toBe(404);
});

test('an image link expires after 24 hours', async () => {
  await server.advance(24 * 60);
  expect((await fetchImageLink()).status).toBe(410);
});
