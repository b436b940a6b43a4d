import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import {
  createDeletion,
  createPut,
  createRating,
  createTimestamp,
} from '../../../test/support/sync/fixtures.ts';

const server = await startTestServer();
afterAll(server.close);

const unusedPlaceIds = (await server.sql('select id from places limit 200')).map(({ id }) => id);
let editCount = 0;

/** `stars` 0 deletes the rating. Each edit is later than the previous one. */
function createEdit(placeId, stars, overrides = {}) {
  const updatedAt = createTimestamp(++editCount);
  if (stars === 0) return createDeletion('rating', placeId, updatedAt);
  return createPut('rating', createRating({ id: placeId, stars, ...overrides }), updatedAt);
}

async function pushEdits(user, ...edits) {
  expect((await user.post('/sync/edits', { edits })).status).toBe(200);
}

async function fetchRatings(placeId, query = '') {
  return (await server.guest.get(`/places/${placeId}/ratings${query}`)).body;
}

async function fetchPlace(placeId) {
  return (await server.guest.get(`/places/${placeId}`)).body;
}

test('an edit replaces the stars and keeps the count', async () => {
  const [user, placeId] = [await server.signIn(), unusedPlaceIds.pop()];
  await pushEdits(user, createEdit(placeId, 4));
  await pushEdits(user, createEdit(placeId, 2));
  expect(await fetchPlace(placeId)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

test('totals are exact after concurrent inserts, edits and deletions', async () => {
  const users = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
  const pushArbitrary = fc.record({
    userIndex: fc.nat(5),
    stars: fc.nat(5),
    isReversed: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(pushArbitrary, { minLength: 20 }), async (pushes) => {
    const placeIds = unusedPlaceIds.splice(0, 3);
    await Promise.all(
      pushes.map(({ userIndex, stars, isReversed }) => {
        const edits = placeIds.map((placeId) => createEdit(placeId, stars));
        return pushEdits(users[userIndex], ...(isReversed ? edits.reverse() : edits));
      })
    );

    const starsByUser = new Map(pushes.map(({ userIndex, stars }) => [userIndex, stars]));
    const finalStars = [...starsByUser.values()].filter((stars) => stars > 0);
    const ratingCount = finalStars.length;
    const ratingAvg = finalStars.reduce((sum, stars) => sum + stars, 0) / (ratingCount || 1);
    const starCounts = [1, 2, 3, 4, 5].map(
      (value) => finalStars.filter((stars) => stars === value).length
    );
    for (const placeId of placeIds) {
      expect(await fetchPlace(placeId)).toMatchObject({ ratingAvg, ratingCount });
      expect((await fetchRatings(placeId)).summary).toEqual({
        ratingAvg,
        ratingCount,
        starCounts,
        recommendCount: ratingCount,
      });
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 5, endOnFailure: true });
});

test('a deleted account leaves only its stars', async () => {
  const [user, placeId] = [await server.signIn(), unusedPlaceIds.pop()];
  await pushEdits(user, createEdit(placeId, 5));
  await server.sql('delete from users where id = $1', [user.id]);

  expect(await fetchRatings(placeId)).toEqual({
    summary: { ratingAvg: 5, ratingCount: 1, starCounts: [0, 0, 0, 0, 1], recommendCount: 0 },
    ratings: [],
    next: null,
  });
});

test('a place that is deleted and inserted again keeps its totals', async () => {
  const insertPlace = `insert into places (id, name, description, category, lat, lng, region)
    values ('example', '{"en": "A"}', '{"en": "B"}', 'other', 65, -18, 'North')`;
  await server.sql(insertPlace);
  await pushEdits(await server.signIn(), createEdit('example', 3));
  await server.sql(`delete from places where id = 'example'`);
  await server.sql(insertPlace);
  expect(await fetchPlace('example')).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
});

test('a rating without comment or recommendation is counted but not listed', async () => {
  const placeId = unusedPlaceIds.pop();
  await pushEdits(await server.signIn(), createEdit(placeId, 3, { comment: '', recommend: false }));
  expect(await fetchRatings(placeId)).toMatchObject({ summary: { ratingCount: 1 }, ratings: [] });
});

test('pages list ratings with equal timestamps exactly once', async () => {
  const placeId = unusedPlaceIds.pop();
  const users = await Promise.all(Array.from({ length: 22 }, () => server.signIn()));
  const rating = createRating({ id: placeId });
  await Promise.all(users.map((user) => pushEdits(user, createPut('rating', rating))));

  const firstPage = await fetchRatings(placeId);
  const secondPage = await fetchRatings(placeId, `?cursor=${firstPage.next}`);
  const authorIds = [...firstPage.ratings, ...secondPage.ratings].map(({ userId }) => userId);
  expect(authorIds.sort()).toEqual(users.map(({ id }) => id).sort());
  expect(secondPage.next).toBeNull();
});

test('a rating from a phone whose clock is in year 1 does not break the list', async () => {
  const placeId = unusedPlaceIds.pop();
  const edit = createPut('rating', createRating({ id: placeId }), '0001-01-01T00:00:00.000Z');
  await (await server.signIn()).post('/sync/edits', { edits: [edit] });
  expect((await server.guest.get(`/places/${placeId}/ratings`)).status).toBe(200);
});

test.each([
  ['/places/unknown/ratings', 404],
  ['/places/gullfoss/ratings?cursor=1.2', 400],
  [`/places/gullfoss/ratings?cursor=99999999999999999.${crypto.randomUUID()}`, 400],
])('GET %s responds with %i', async (path, expectedStatus) => {
  expect((await server.guest.get(path)).status).toBe(expectedStatus);
});

test('the rating of a blocked user is hidden from the blocker', async () => {
  const [author, viewer] = await Promise.all([server.signIn(), server.signIn()]);
  const placeId = unusedPlaceIds.pop();
  await pushEdits(author, createEdit(placeId, 1));
  await viewer.put(`/blocks/${author.id}`);
  expect((await viewer.get(`/places/${placeId}/ratings`)).body.ratings).toEqual([]);
});
