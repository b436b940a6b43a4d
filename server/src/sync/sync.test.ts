import { DAY_MS } from '@varda/core/clock';
import { MAX_BATCH_BYTES, type Edit } from '@varda/core/sync/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Traveller } from '../../../test/support/client.ts';
import { startTestServer, type TestServer } from '../../../test/support/server.ts';
import {
  createDeletion,
  createItem,
  createPut,
  createRating,
  createTimestamp,
  createTrip,
} from '../../../test/support/sync/fixtures.ts';
import { getTripWithItems } from '../trips/trips.service.ts';
import { createPushHandler } from './edits.service.ts';
import { HISTORY_RETENTION_DAYS, syncHistorySweep } from './history.service.ts';
import { insertCommit } from './sync-write.repo.ts';

let server: TestServer;
let user: Traveller;
const trip = createTrip();

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (user = await server.signIn()));
afterAll(() => server.close());

const pushEdits = async (...edits: Edit[]) => (await user.post('/sync/edits', { edits })).body;
const pullChanges = async (cursor = '0.') =>
  (await user.get(`/sync/changes?cursor=${cursor}`)).body;

/** A new handler shares only the database with the server, as a second instance does. */
const pushFromOtherInstance = (edit: Edit) =>
  createPushHandler(server.context)(user.id, { edits: [edit] });

function waitForBlockedQueries(expectedCount: number) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await server.sql(query)).length === expectedCount, 20_000);
}

describe('concurrent commits', () => {
  test('users whose snapshots are read in one batch each merge with their own records', async () => {
    const otherUser = await server.signIn();
    await pushEdits(createPut('trip', trip, createTimestamp(10)));
    const handlePush = createPushHandler(server.context);

    const replies = await Promise.all(
      [user, otherUser].map(({ id }) => handlePush(id, { edits: [createPut('trip', trip)] }))
    );

    expect(replies.map(({ results }) => results[0].outcome)).toEqual(['superseded', 'applied']);
  });

  test('a cursor issued during a slow commit does not skip it', async () => {
    await pushEdits(createPut('trip', trip));
    const slowEdit = createPut('trip', trip, createTimestamp(1));
    const fastEdit = createPut('trip', createTrip());

    const lockHolder = await server.context.pool.connect();
    await lockHolder.query('begin');
    await lockHolder.query('select from sync_records where user_id = $1 for update', [user.id]);
    const slowPush = pushEdits(slowEdit);
    await waitForBlockedQueries(1);
    const fastPush = pushFromOtherInstance(fastEdit);
    await waitForBlockedQueries(2);
    const { cursor } = await pullChanges();
    await lockHolder.query('commit');
    lockHolder.release();
    await Promise.all([slowPush, fastPush]);

    expect((await pullChanges(cursor)).changes).toMatchObject([slowEdit, fastEdit]);
  });

  test("instances that race for a user's first commit lose no edit", async () => {
    const edits = Array.from({ length: 8 }, () => createPut('trip', createTrip()));
    await Promise.all(edits.map(pushFromOtherInstance));
    expect((await pullChanges()).changes).toHaveLength(8);
  });

  test('each push in a shared commit receives its own results', async () => {
    const edits = Array.from({ length: 40 }, () => createPut('trip', createTrip()));
    const replies = await Promise.all(edits.map((edit) => pushEdits(edit)));
    expect(replies).toMatchObject(
      edits.map(({ editId }) => ({ results: [{ editId, outcome: 'applied' }] }))
    );
  });
});

describe('commits of several users in one statement', () => {
  const createCommit = (userId: string) => ({
    userId,
    expectedCommitId: null,
    commitId: crypto.randomUUID(),
    version: 1,
    liveCount: 1,
    totalCount: 1,
    changes: [{ ...createPut('trip', createTrip()), parentId: null, version: 1 }],
    clampedEditIds: [],
    committedAt: new Date(),
  });
  const insertTogether = (...userIds: string[]) =>
    Promise.allSettled(userIds.map((id) => insertCommit(server.context.pool, createCommit(id))));

  test('only the commit with an outdated head reports a conflict', async () => {
    const otherUser = await server.signIn();
    await pushEdits(createPut('trip', trip));
    const results = await insertTogether(user.id, otherUser.id);
    expect(results).toMatchObject([{ value: false }, { value: true }]);
  });

  test('the commit with an outdated head writes no record', async () => {
    const otherUser = await server.signIn();
    await pushEdits(createPut('trip', trip));
    await insertTogether(user.id, otherUser.id);
    expect((await pullChanges()).changes).toMatchObject([{ id: trip.id }]);
  });

  test("a deleted user's commit fails alone", async () => {
    const results = await insertTogether(crypto.randomUUID(), user.id);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: true }]);
  });

  test('each rating of one place is added to its totals', async () => {
    const users = [user, await server.signIn()];
    const handlePush = createPushHandler(server.context);
    const edits = [createPut('rating', createRating({ id: 'geysir' }))];
    await Promise.all(users.map(({ id }) => handlePush(id, { edits })));
    const totals = await server.sql(
      `select rating_count from rating_totals where place_id = 'geysir'`
    );
    expect(totals).toEqual([{ rating_count: 2 }]);
  });
});

describe('request limits', () => {
  test('responds 413 to a body over MAX_BATCH_BYTES', async () => {
    const edit = createPut('trip', createTrip({ title: 'x'.repeat(MAX_BATCH_BYTES) }));
    expect(await pushEdits(edit)).toMatchObject({ code: 'too_large' });
  });

  test('does not store unknown fields', async () => {
    await pushEdits(createPut('trip', createTrip({ extra: [[['\0']]] })));
    expect((await pullChanges()).changes[0].record).not.toHaveProperty('extra');
  });
});

describe('syncHistorySweep', () => {
  const pruneAfterDays = (days: number) =>
    syncHistorySweep.run(server.context, new Date(Date.now() + days * DAY_MS));

  test('keeps a replaced commit within the retention period', async () => {
    const { cursor } = await pushEdits(createPut('trip', trip));
    await pushEdits(createPut('trip', createTrip()));
    await pruneAfterDays(HISTORY_RETENTION_DAYS - 1);
    expect((await pullChanges(cursor)).changes).toHaveLength(2);
  });

  test('deletes a replaced commit after the retention period', async () => {
    const { cursor } = await pushEdits(createPut('trip', trip));
    await pushEdits(createPut('trip', createTrip()));
    await pruneAfterDays(HISTORY_RETENTION_DAYS + 1);
    expect(await pullChanges(cursor)).toMatchObject({ code: 'unknown_cursor' });
  });
});

describe('the ratings table', () => {
  const selectRatings = () =>
    server.sql('select place_id, stars from ratings where user_id = $1', [user.id]);

  test('holds one row per place, with the latest stars', async () => {
    await pushEdits(createPut('rating', createRating({ stars: 4 })));
    await pushEdits(createPut('rating', createRating({ stars: 2 }), createTimestamp(1)));
    expect(await selectRatings()).toEqual([{ place_id: 'gullfoss', stars: 2 }]);
  });

  test('has no row for a deleted rating', async () => {
    await pushEdits(createPut('rating', createRating()));
    await pushEdits(createDeletion('rating', 'gullfoss', createTimestamp(1)));
    expect(await selectRatings()).toEqual([]);
  });
});

test('getTripWithItems returns the parsed trip and its items', async () => {
  const item = createItem(trip.id);
  await pushEdits(createPut('trip', trip), createPut('planItem', item));
  const result = await getTripWithItems(server.context, user.id, trip.id);
  expect(result).toMatchObject({ trip, items: [item] });
});

test('a trip read in one batch with other users is returned only to its owner', async () => {
  const otherUser = await server.signIn();
  await pushEdits(createPut('trip', trip));
  const results = await Promise.allSettled(
    [otherUser, user].map(({ id }) => getTripWithItems(server.context, id, trip.id))
  );
  expect(results).toMatchObject([
    { reason: { code: 'not_found' } },
    { value: { trip, items: [] } },
  ]);
});
