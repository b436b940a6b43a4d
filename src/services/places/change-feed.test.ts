import { listPlaces, loadCatalogue } from '@varda/server/places/places.service';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient, NoConnection } from '@/services/api/api-client';
import { createDatabase } from '@/services/db/database';
import { migrate } from '@/services/db/migrate';
import { MIGRATIONS } from '@/services/db/migrations';
import { openMemorySql } from '../../../test/support/device/sql';
import { createBundle, createPlace, INSERT_PLACE_SQL } from '../../../test/support/places';
import { startTestServer } from '../../../test/support/server';
import { createCatalogue } from './catalogue';
import { pullChanges, readStoredChanges } from './change-feed';

const MULTI_PAGE_PLACES = Array.from({ length: 600 }, (_, index) => createPlace(`place-${index}`));

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function deployBundle(places) {
  const bundle = createBundle(places);
  await loadCatalogue(server.context, bundle);
  return bundle;
}

async function createClient() {
  const sql = await openMemorySql();
  await migrate(sql, MIGRATIONS);
  return {
    db: createDatabase(async () => sql),
    api: createApiClient(server.url, { token: () => null }),
  };
}

async function pullCatalogue(client, bundle) {
  await pullChanges(client, bundle.version);
  const { usesBundle, changes } = await client.db.read(readStoredChanges);
  return createCatalogue(usesBundle ? bundle.loadPlaces() : [], changes);
}

function indexById(places) {
  return Object.fromEntries(places.map((place) => [place.id, place]));
}

test("a deploy preserves a curator's edit and updates the other columns", async () => {
  const bundle = await deployBundle([createPlace('edited')]);
  await server.sql(`UPDATE places SET name = '{"en": "Renamed"}' WHERE id = 'edited'`);
  await deployBundle([createPlace('edited', { notability: 4 })]);

  const catalogue = await pullCatalogue(await createClient(), bundle);
  expect(catalogue.findPlace('edited')).toMatchObject({ name: { en: 'Renamed' }, notability: 4 });
});

test('a deploy preserves the rating totals', async () => {
  await deployBundle([createPlace('rated')]);
  await server.sql(`UPDATE places SET rating_sum = 4, rating_count = 1 WHERE id = 'rated'`);
  const bundle = await deployBundle([createPlace('rated', { notability: 4 })]);

  const catalogue = await pullCatalogue(await createClient(), bundle);
  expect(catalogue.findPlace('rated')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('TRUNCATE reaches a client as deletions', async () => {
  const bundle = await deployBundle([createPlace('truncated')]);
  await server.sql('TRUNCATE places CASCADE');
  expect((await pullCatalogue(await createClient(), bundle)).listPlaces()).toEqual([]);
});

test('a client with an unknown bundle receives all pages', async () => {
  await deployBundle(MULTI_PAGE_PLACES);
  const catalogue = await pullCatalogue(await createClient(), createBundle([createPlace('other')]));
  expect(indexById(catalogue.listPlaces())).toEqual(indexById(await listPlaces(server.context)));
});

test('a pull that fails on its second page stores nothing', async () => {
  await deployBundle(MULTI_PAGE_PLACES);
  const { api, db } = await createClient();
  const failingApi = {
    call: (method, path, options) =>
      options.params.cursor ? Promise.reject(new NoConnection()) : api.call(method, path, options),
  };

  await expect(pullChanges({ api: failingApi, db }, 'unknown')).rejects.toThrow(NoConnection);
  expect(await db.read(readStoredChanges)).toEqual({ usesBundle: true, changes: [] });
});

test('a client returns to its bundle once the server has loaded it', async () => {
  const client = await createClient();
  const bundle = createBundle([createPlace('released-early')]);
  await pullChanges(client, bundle.version);
  await loadCatalogue(server.context, bundle);
  await pullChanges(client, bundle.version);
  expect((await client.db.read(readStoredChanges)).usesBundle).toBe(true);
});

test('a client matches the server after any sequence of edits, deploys and upgrades', async () => {
  const ids = fc.constantFrom('a', 'b', 'c');
  const statements = fc.constantFrom(
    `${INSERT_PLACE_SQL} ON CONFLICT DO NOTHING`,
    'UPDATE places SET notability = (notability + 1) % 6 WHERE id = $1',
    'UPDATE places SET rating_sum = rating_sum + 3, rating_count = rating_count + 1 WHERE id = $1',
    'UPDATE places SET rating_sum = 0, rating_count = 0 WHERE id = $1',
    'DELETE FROM places WHERE id = $1'
  );
  const steps = fc.record({
    edit: fc.option(fc.record({ statement: statements, id: ids })),
    notabilityById: fc.option(fc.dictionary(ids, fc.nat(2)), { freq: 2 }),
    upgradesClient: fc.boolean(),
    pulls: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 6, maxLength: 10 }), async (sequence) => {
      const prefix = crypto.randomUUID();
      const client = await createClient();
      let serverBundle = await deployBundle([createPlace(`${prefix}a`), createPlace(`${prefix}b`)]);
      let clientBundle = serverBundle;

      for (const { edit, notabilityById, upgradesClient, pulls } of sequence) {
        if (edit) await server.sql(edit.statement, [prefix + edit.id]);
        if (notabilityById) {
          serverBundle = await deployBundle(
            Object.entries(notabilityById).map(([id, notability]) =>
              createPlace(prefix + id, { notability })
            )
          );
        }
        if (upgradesClient) clientBundle = serverBundle;
        if (!pulls) continue;
        const catalogue = await pullCatalogue(client, clientBundle);
        expect(indexById(catalogue.listPlaces())).toEqual(
          indexById(await listPlaces(server.context))
        );
      }
    }),
    { seed: 1, numRuns: 12 }
  );
});
