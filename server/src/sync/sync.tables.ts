import type { Kind } from '@varda/core/sync/kinds';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

const referenceUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Each user's latest commit. Every write updates this row first, which orders the commits. */
export const syncHeads = pgTable('sync_heads', {
  userId: referenceUser().primaryKey(),
  commitId: uuid().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
  liveCount: integer().notNull(),
  totalCount: integer().notNull(),
});

/** The latest write to each record. `record` is null for a tombstone. */
export const syncRecords = pgTable(
  'sync_records',
  {
    userId: referenceUser(),
    kind: text().$type<Kind>().notNull(),
    id: text().notNull(),
    parentId: text(),
    editId: uuid().notNull(),
    updatedAt: instant().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    record: jsonb(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('sync_records_version').on(table.userId, table.version),
    index('sync_records_parent').on(table.parentId, table.userId).where(isNotNull(table.parentId)),
  ]
);

/** The commits that preceded the head, by which a cursor is recognized. */
export const syncPastCommits = pgTable(
  'sync_past_commits',
  { userId: referenceUser(), commitId: uuid().notNull(), replacedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.commitId] })]
);

/** See `MergeState.clampedEditIds`. */
export const syncClampedEdits = pgTable(
  'sync_clamped_edits',
  { userId: referenceUser(), editId: uuid().notNull(), appliedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.editId] })]
);
