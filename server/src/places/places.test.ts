import { readFile } from 'node:fs/promises';
import { CATALOGUE_VERSION, loadBundledPlaces } from '@varda/content/catalogue';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { INSERT_PLACE_SQL } from '../../../test/support/places.ts';
import { startTestServer } from '../../../test/support/server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function fetchChanges(cursor = '') {
  const response = await server.guest.get(
    `/places/changes?bundleVersion=${CATALOGUE_VERSION}&cursor=${cursor}`
  );
  return response.body;
}

test('GET /places returns the bundled places unchanged', async () => {
  const indexById = (places) => Object.fromEntries(places.map((place) => [place.id, place]));
  const { body } = await server.guest.get('/places');
  expect(indexById(body.places)).toEqual(indexById(loadBundledPlaces()));
});

test('the feed is empty for the current bundle', async () => {
  expect(await fetchChanges()).toMatchObject({ baseline: 'bundle', changes: [], hasMore: false });
});

test('GET /towns lists the towns', async () => {
  const { body } = await server.guest.get('/towns');
  expect(body.towns).toContainEqual(expect.objectContaining({ id: 'akureyri', region: 'North' }));
});

test.each([
  ['/places/gullfoss', 200],
  ['/places/unknown-id', 404],
  ['/places/%00', 400],
  ['/places/changes?bundleVersion=%00', 400],
  [`/places/changes?cursor=${'9'.repeat(201)}`, 400],
])('GET %s responds with status %i', async (path, expectedStatus) => {
  expect((await server.guest.get(path)).status).toBe(expectedStatus);
});

test('a cursor ahead of the change log restarts the feed', async () => {
  const [bundleRevision] = (await fetchChanges()).cursor.split('.');
  expect((await fetchChanges(`${bundleRevision}.999999999.gullfoss`)).baseline).toBe('bundle');
});

test('a rating change is sent without the content of the place', async () => {
  const { cursor } = await fetchChanges();
  await server.sql(`UPDATE places SET rating_sum = 9, rating_count = 2 WHERE id = 'dynjandi'`);
  expect((await fetchChanges(cursor)).changes).toEqual([
    { type: 'rating', id: 'dynjandi', rating: { ratingAvg: 4.5, ratingCount: 2 } },
  ]);
});

test('the feed does not skip a transaction that commits after a later one', async () => {
  const { cursor: initialCursor } = await fetchChanges();
  const connection = await server.context.pool.connect();
  await connection.query(`BEGIN; UPDATE places SET visit_minutes = 7 WHERE id = 'godafoss'`);
  await server.sql(`UPDATE places SET visit_minutes = 7 WHERE id = 'geysir'`);
  const { cursor } = await fetchChanges(initialCursor);
  await connection.query('COMMIT');
  connection.release();

  expect((await fetchChanges(cursor)).changes).toMatchObject([{ type: 'upsert', id: 'godafoss' }]);
});

test('an inserted place gets the nearest town by default', async () => {
  await server.sql(INSERT_PLACE_SQL, ['new-waterfall']);
  expect((await server.guest.get('/places/new-waterfall')).body.near).toBe('Akureyri');
});

test.each([
  [`id = 'with space'`, 'id_is_a_slug'],
  [`name = '{"de": "Nur Deutsch"}'`, 'name_is_text_by_language'],
  [`name = '{"en": " "}'`, 'name_is_text_by_language'],
  [`name = '["en"]'`, 'name_is_text_by_language'],
  [`description = '{"en": 5}'`, 'description_is_text_by_language'],
  [`tip = '{"en": "Text", "fr": "Texte"}'`, 'tip_is_text_by_language'],
  [`aliases = '{NULL}'`, 'aliases_are_not_empty'],
  [`category = 'castle'`, 'category_is_known'],
  [`region = 'south'`, 'region_is_known'],
  ['lat = lng, lng = lat', 'position_is_in_iceland'],
  [`lat = 'NaN'`, 'position_is_in_iceland'],
  ['notability = 6', 'notability_is_0_to_5'],
  [`photo_urls = '{https://example.test/a.jpg}'`, 'each_photo_has_a_credit'],
  [`photo_urls = '{http://example.test/a.jpg}', photo_credits = '{Anna}'`, 'photo_urls_are_https'],
  [`interests = '{shopping}'`, 'interests_are_known'],
  ['visit_minutes = 0', 'visit_minutes_is_positive'],
  ['season_from = 6, season_to = NULL', 'season_is_a_month_range'],
  [`access_by = 'train'`, 'access_is_known'],
  ['walk_km = -1', 'walk_is_0_to_200_km'],
  [`bathing = 'yes'`, 'bathing_is_known'],
  [`category = 'hot_spring'`, 'hot_spring_states_bathing'],
  [`hazards = '{trolls}'`, 'hazards_are_known'],
  [`opening_hours = '24/7', opening_hours_as_of = NULL`, 'hours_have_a_date'],
  [`opening_hours_as_of = '2027-13'`, 'hours_date_is_year_or_month'],
  [`phone = 'ask at the desk'`, 'phone_is_a_number'],
  [`website = 'example.test'`, 'website_is_a_url'],
  ['rating_sum = 6, rating_count = 1', 'ratings_are_1_to_5'],
])('the database rejects %s', async (assignment, constraint) => {
  const update = server.sql(`UPDATE places SET ${assignment} WHERE id = 'gullfoss'`);
  await expect(update).rejects.toMatchObject({ constraint: `places_${constraint}` });
});

test("the place examples on the curator's page each affect one row", async () => {
  const markdown = await readFile('docs/developer/curating.md', 'utf8');
  const statements = markdown.match(/^(INSERT INTO|UPDATE|DELETE FROM) places\b[^`]+/gm);
  expect(statements.length).toBeGreaterThanOrEqual(4);
  for (const statement of statements) {
    expect((await server.context.pool.query(statement)).rowCount, statement).toBe(1);
  }
});
