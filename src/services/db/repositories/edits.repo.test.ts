import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openMemorySql } from '../../../../test/support/device/sql';
import { createDeletion } from '../../../../test/support/sync/fixtures';
import { migrate } from '../migrate';
import { syncMigrations } from '../migrations/sync';
import {
  countWaitingEdits,
  dropEdit,
  dropSentEdits,
  markEditsSent,
  queueEdit,
  readWaitingEdits,
  requeueEverything,
} from './edits.repo';
import { storeChanges } from './records.repo';
import { deleteAllUserRows } from './user-data.repo';

const USER_IDS = ['anna', 'bjorn'];

const createChange = (kind, id) => ({ ...createDeletion(kind, id), parentId: null });

const OPERATIONS = {
  queue: (sql, { userId, kind, id }) => queueEdit(sql, userId, createChange(kind, id), id),
  pull: (sql, { userId, kind, id }) => storeChanges(sql, userId, [createChange(kind, id)]),
  markSent: (sql, { positions }) => markEditsSent(sql, positions),
  drop: (sql, { positions }) => dropEdit(sql, positions[0]),
  dropSent: (sql, { userId }) => dropSentEdits(sql, userId),
  requeue: (sql, { userId }) => requeueEverything(sql, userId),
  signOut: (sql) => deleteAllUserRows(sql),
};

const stepArbitrary = fc.record({
  operation: fc.oneof(fc.constant('queue'), fc.constantFrom(...Object.keys(OPERATIONS))),
  userId: fc.constantFrom(...USER_IDS),
  kind: fc.constantFrom('rating', 'savedPlace'),
  id: fc.constantFrom('geysir', 'gullfoss'),
  positions: fc.array(fc.integer({ min: -1, max: 10 }), { minLength: 1 }),
});

test('countWaitingEdits equals the length of readWaitingEdits after any operations', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30 }), async (steps) => {
      const sql = await openMemorySql();
      await migrate(sql, syncMigrations);
      for (const step of steps) {
        await OPERATIONS[step.operation](sql, step);
        for (const userId of USER_IDS) {
          const waitingEdits = await readWaitingEdits(sql, userId, 100);
          expect(await countWaitingEdits(sql, userId)).toBe(waitingEdits.length);
        }
      }
    }),
    { numRuns: 30 }
  );
});

test('countWaitingEdits includes the edits queued before the sync-2 migration', async () => {
  const sql = await openMemorySql();
  await migrate(sql, syncMigrations.slice(0, 1));
  for (const id of ['geysir', 'geysir', 'gullfoss']) {
    await queueEdit(sql, 'anna', createChange('rating', id), id);
  }
  await migrate(sql, syncMigrations);
  expect(await countWaitingEdits(sql, 'anna')).toBe(2);
});
