import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { findUser } from './account.repo.ts';

const server = await startTestServer();
const { db } = server.context;
afterAll(server.close);

test('PATCH /me changes only the fields in the body', async () => {
  const anna = await server.signIn();
  const change = { homeCountry: 'DE', language: 'de', quakeRadiusKm: 100, shareLocation: true };
  await anna.patch('/me', change);
  expect((await anna.get('/me')).body).toEqual({ ...anna.user, ...change });
});

test('null clears homeCountry', async () => {
  const anna = await server.signIn();
  await anna.patch('/me', { homeCountry: 'DE' });
  expect((await anna.patch('/me', { homeCountry: null })).body.homeCountry).toBeNull();
});

test('displayName is normalized to a single line', async () => {
  const anna = await server.signIn();
  const response = await anna.patch('/me', { displayName: ' Þóra\r\n\u202e  Jónsdóttir ' });
  expect(response.body.displayName).toBe('Þóra Jónsdóttir');
});

test('changing displayName updates searchName', async () => {
  const anna = await server.signIn();
  await anna.patch('/me', { displayName: 'Þóra' });
  expect((await findUser(db, anna.id))?.searchName).toBe('thora');
});

test('repeating shareLocation: true keeps sharingSince', async () => {
  const anna = await server.signIn();
  await anna.patch('/me', { shareLocation: true });
  const originalRow = await findUser(db, anna.id);
  await server.advance(5);
  await anna.patch('/me', { shareLocation: true });
  expect((await findUser(db, anna.id))?.sharingSince).toEqual(originalRow?.sharingSince);
});

test('quake alerts default to M3.0 in all Iceland', async () => {
  const { user } = await server.signIn();
  expect(user).toMatchObject({ quakeAlerts: true, quakeMinMag: 3, quakeRadiusKm: null });
});

test.each([
  { displayName: ' \u200b ' },
  { displayName: 'a'.repeat(51) },
  { displayName: 'a\u0000b' },
  { language: 'fr' },
  { quakeMinMag: 1.9 },
  { quakeMinMag: 6.5 },
  { quakeRadiusKm: 75 },
  { email: 'other@example.test' },
])('PATCH /me with %j returns 400', async (body) => {
  const anna = await server.signIn();
  expect((await anna.patch('/me', body)).status).toBe(400);
});

test('a guest gets 401 before the body is validated', async () => {
  expect((await server.guest.patch('/me', { language: 'fr' })).status).toBe(401);
});
