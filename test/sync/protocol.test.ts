import { MAX_BATCH_EDITS, type Edit } from '@varda/core/sync/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { Traveller } from '../support/client.ts';
import { startTestServer } from '../support/server.ts';
import {
  createDeletion,
  createItem,
  createPut,
  createRating,
  createSavedPlace,
  createTimestamp,
  createTrip,
} from '../support/sync/fixtures.ts';
import { startMemoryServer } from '../support/sync/memory-server.ts';

const FUTURE_TIMESTAMP = '2099-01-01T00:00:00.000Z';

describe.each([
  ['PostgreSQL server', () => startTestServer()],
  ['in-memory server', startMemoryServer],
])('%s', (_name, startServer) => {
  let server: Awaited<ReturnType<typeof startServer>>;
  let user: Traveller;
  const trip = createTrip();

  beforeAll(async () => void (server = await startServer()));
  beforeEach(async () => void (user = await server.signIn()));
  afterAll(() => server.close());

  const pushEdits = async (...edits: Edit[]) => (await user.post('/sync/edits', { edits })).body;
  const pullChanges = async (query = '') => (await user.get(`/sync/changes?${query}`)).body;
  const getTrip = async () => (await user.get(`/trips/${trip.id}`)).body;

  describe('POST /sync/edits', () => {
    test.each([
      ['trip', trip],
      ['savedPlace', createSavedPlace()],
      ['rating', createRating({ comment: `Þórsmörk 🏔 "); drop table users; -- \\ $1` })],
    ])('stores a %s unchanged', async (kind, record) => {
      const edit = createPut(kind, record);
      await pushEdits(edit);
      expect((await pullChanges()).changes).toEqual([{ ...edit, parentId: null }]);
    });

    test('changes nothing when a batch is replayed', async () => {
      const edits = [createPut('trip', trip), createPut('planItem', createItem(trip.id))];
      await pushEdits(...edits);
      const { cursor } = await pullChanges();
      await pushEdits(...edits);
      expect(await pullChanges(`cursor=${cursor}`)).toEqual({ cursor, more: false, changes: [] });
    });

    test('keeps the later write when an earlier one arrives after it', async () => {
      await pushEdits(createPut('trip', { ...trip, title: 'Later' }, createTimestamp(2)));
      await pushEdits(createPut('trip', { ...trip, title: 'Earlier' }, createTimestamp(1)));
      expect((await getTrip()).trip.title).toBe('Later');
    });

    test('clamps a future updatedAt to the server time', async () => {
      await pushEdits(createPut('trip', trip, FUTURE_TIMESTAMP));
      expect(Date.parse((await getTrip()).trip.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('does not let a replayed clamped edit overwrite a later write', async () => {
      const clampedEdit = createPut('trip', trip, FUTURE_TIMESTAMP);
      await pushEdits(clampedEdit);
      await pushEdits(createPut('trip', { ...trip, title: 'Later' }, FUTURE_TIMESTAMP));
      await pushEdits(clampedEdit);
      expect((await getTrip()).trip.title).toBe('Later');
    });

    test('deletes the stored items of a deleted trip', async () => {
      await pushEdits(createPut('trip', trip), createPut('planItem', createItem(trip.id)));
      await pushEdits(createDeletion('trip', trip.id, createTimestamp(1)));
      expect((await pullChanges()).changes).toMatchObject([
        { kind: 'planItem', record: null },
        { kind: 'trip', record: null },
      ]);
    });

    test.each([
      ['an unknown kind', createPut('boat', trip), 'invalid'],
      ['an out-of-range field', createPut('rating', createRating({ stars: 6 })), 'invalid'],
      ['a NUL in a title', createPut('trip', createTrip({ title: 'a\0b' })), 'invalid'],
      ['a NUL in an id', createDeletion('savedPlace', 'a\0b'), 'invalid'],
      ['a mismatched id', { ...createPut('rating', createRating()), id: 'geysir' }, 'invalid'],
      ['updatedAt in year 0', createDeletion('rating', 'vik', '0000-01-01T00:00:00Z'), 'invalid'],
      ['an unknown tripId', createPut('planItem', createItem(createTrip().id)), 'trip_deleted'],
      ['an unknown place', createPut('savedPlace', createSavedPlace('atlantis')), 'place_removed'],
    ])('refuses an edit with %s and applies the next one', async (_case, edit, reason) => {
      const { results } = await pushEdits(edit, createPut('trip', trip));
      expect(results).toMatchObject([{ outcome: 'refused', reason }, { outcome: 'applied' }]);
    });

    test('responds 400 to more than MAX_BATCH_EDITS edits', async () => {
      const edits = Array.from({ length: MAX_BATCH_EDITS + 1 }, () => createPut('trip', trip));
      expect((await user.post('/sync/edits', { edits })).status).toBe(400);
    });

    test('applies nothing when the cursor is unknown', async () => {
      const cursor = `0.${crypto.randomUUID()}`;
      const response = await user.post('/sync/edits', { cursor, edits: [createPut('trip', trip)] });
      expect(response).toMatchObject({ status: 409, body: { code: 'unknown_cursor' } });
      expect((await pullChanges()).changes).toEqual([]);
    });

    test("does not affect another user's record with the same id", async () => {
      await pushEdits(createPut('trip', trip), createPut('planItem', createItem(trip.id)));
      const otherUser = await server.signIn();
      const edits = [createDeletion('trip', trip.id, createTimestamp(1))];
      await otherUser.post('/sync/edits', { edits });
      expect((await getTrip()).items).toHaveLength(1);
    });
  });

  describe('GET /sync/changes', () => {
    test('pages through changes in write order', async () => {
      const edits = Array.from({ length: 3 }, () => createPut('trip', createTrip()));
      await pushEdits(...edits);
      const firstPage = await pullChanges('limit=2');
      const secondPage = await pullChanges(`limit=2&cursor=${firstPage.cursor}`);
      expect([firstPage, secondPage]).toMatchObject([
        { more: true, changes: edits.slice(0, 2) },
        { more: false, changes: edits.slice(2) },
      ]);
    });

    test('returns unpulled changes for the cursor of a push reply', async () => {
      await pushEdits(createPut('trip', trip));
      const { cursor } = await pushEdits(createPut('rating', createRating()));
      expect((await pullChanges(`cursor=${cursor}`)).changes).toHaveLength(2);
    });

    test("excludes another user's changes", async () => {
      await pushEdits(createPut('trip', trip));
      const otherUser = await server.signIn();
      expect((await otherUser.get('/sync/changes')).body.changes).toEqual([]);
    });

    test.each(['garbage', '5.', `0.${'-'.repeat(36)}`, `0.${trip.id}`])(
      'responds 409 to the unknown cursor %#',
      async (cursor) => {
        expect(await pullChanges(`cursor=${cursor}`)).toMatchObject({ code: 'unknown_cursor' });
      }
    );
  });

  describe('GET /trips', () => {
    test('lists trips by startDate', async () => {
      const earlierTrip = createTrip({ startDate: '2027-06-20' });
      await pushEdits(createPut('trip', trip), createPut('trip', earlierTrip));
      expect((await user.get('/trips')).body.trips).toMatchObject([earlierTrip, trip]);
    });

    test('excludes deleted trips', async () => {
      await pushEdits(createPut('trip', trip), createDeletion('trip', trip.id, createTimestamp(1)));
      expect((await user.get('/trips')).body).toEqual({ trips: [] });
    });
  });

  describe('GET /trips/:id', () => {
    test('orders items by date, then by numeric sortIndex', async () => {
      const items = [
        createItem(trip.id, { date: '2027-07-02', sortIndex: -5 }),
        createItem(trip.id, { sortIndex: 1000 }),
        createItem(trip.id, { sortIndex: 200 }),
      ];
      await pushEdits(createPut('trip', trip), ...items.map((item) => createPut('planItem', item)));
      expect(await getTrip()).toMatchObject({ trip, items: [items[2], items[1], items[0]] });
    });

    test('responds 404 for a deleted trip', async () => {
      await pushEdits(createPut('trip', trip), createDeletion('trip', trip.id, createTimestamp(1)));
      expect(await getTrip()).toMatchObject({ code: 'not_found' });
    });

    test("responds 404 for another user's trip", async () => {
      await pushEdits(createPut('trip', trip));
      const otherUser = await server.signIn();
      expect((await otherUser.get(`/trips/${trip.id}`)).status).toBe(404);
    });
  });
});
