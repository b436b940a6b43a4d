import type { PlanItem } from '@varda/core/trips/trip';
import { and, desc, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import { dailyUses } from '../ai/daily-limit.tables.ts';
import type { Db } from '../db/connect.ts';
import { syncRecords } from '../sync/sync.tables.ts';
import { importedEmails, type ImportRow, type NewImportRow } from './imports.tables.ts';

/** The `kind` of the `daily_uses` row that counts received mails. */
export const MAIL_USE_KIND = 'import';
const MAX_LIST_LENGTH = 500;

const SUMMARY_COLUMNS = {
  id: importedEmails.id,
  sequence: importedEmails.sequence,
  userId: importedEmails.userId,
  receivedAt: importedEmails.receivedAt,
  sentAt: importedEmails.sentAt,
  subject: importedEmails.subject,
  sender: importedEmails.sender,
  status: importedEmails.status,
  parsed: importedEmails.parsed,
  error: importedEmails.error,
  itemId: importedEmails.itemId,
};
export type ImportSummary = Pick<ImportRow, keyof typeof SUMMARY_COLUMNS>;

function matchImport(userId: string, id: string): SQL | undefined {
  return and(eq(importedEmails.userId, userId), eq(importedEmails.id, id));
}

/** Returns the owner of `importKey`, with the number of mails accepted for them on `day`. */
export async function findRecipient(
  db: Db,
  importKey: string,
  day: string
): Promise<{ userId: string; mailCount: number | null } | undefined> {
  const [row] = await db
    .select({ userId: users.id, mailCount: dailyUses.count })
    .from(users)
    .leftJoin(
      dailyUses,
      and(eq(dailyUses.userId, users.id), eq(dailyUses.kind, MAIL_USE_KIND), eq(dailyUses.day, day))
    )
    .where(eq(users.importKey, importKey));
  return row;
}

export async function insertImport(db: Db, row: NewImportRow): Promise<void> {
  await db.insert(importedEmails).values(row);
}

/** Returns the user's latest imports, newest first. */
export function listSummaries(db: Db, userId: string): Promise<ImportSummary[]> {
  return db
    .select(SUMMARY_COLUMNS)
    .from(importedEmails)
    .where(eq(importedEmails.userId, userId))
    .orderBy(desc(importedEmails.sequence))
    .limit(MAX_LIST_LENGTH);
}

export async function findSummaryWithText(
  db: Db,
  userId: string,
  id: string
): Promise<(ImportSummary & { text: string }) | undefined> {
  const [row] = await db
    .select({ ...SUMMARY_COLUMNS, text: importedEmails.text })
    .from(importedEmails)
    .where(matchImport(userId, id));
  return row;
}

export function listSummariesWithText(
  db: Db,
  userId: string
): Promise<(ImportSummary & { text: string })[]> {
  return db
    .select({ ...SUMMARY_COLUMNS, text: importedEmails.text })
    .from(importedEmails)
    .where(eq(importedEmails.userId, userId))
    .orderBy(importedEmails.sequence);
}

export async function findImportRow(db: Db, id: string): Promise<ImportRow | undefined> {
  const [row] = await db.select().from(importedEmails).where(eq(importedEmails.id, id));
  return row;
}

/** Locks the row until the end of the transaction. Returns undefined if it was deleted. */
export async function lockStatus(db: Db, id: string): Promise<ImportRow['status'] | undefined> {
  const [row] = await db
    .select({ status: importedEmails.status })
    .from(importedEmails)
    .where(eq(importedEmails.id, id))
    .for('update');
  return row?.status;
}

/** Returns false if the user has no import with `id`. */
export async function updateImport(
  db: Db,
  userId: string,
  id: string,
  changes: Partial<NewImportRow>
): Promise<boolean> {
  const { rowCount } = await db.update(importedEmails).set(changes).where(matchImport(userId, id));
  return rowCount === 1;
}

/** Returns false if the user has no import with `id`. */
export async function deleteImportRow(db: Db, userId: string, id: string): Promise<boolean> {
  const { rowCount } = await db.delete(importedEmails).where(matchImport(userId, id));
  return rowCount === 1;
}

export async function deleteExpiredImports(db: Db, now: Date): Promise<void> {
  await db.delete(importedEmails).where(lte(importedEmails.expiresAt, now));
}

/** Returns one id per user, so that one user's backlog does not delay the others. */
async function listNextIds(db: Db, condition: SQL): Promise<string[]> {
  const { id, userId, sequence, modelAttemptCount } = importedEmails;
  const rows = await db
    .selectDistinctOn([userId], { id, modelAttemptCount })
    .from(importedEmails)
    .where(condition)
    .orderBy(userId, modelAttemptCount, sequence);
  return rows
    .sort((first, second) => first.modelAttemptCount - second.modelAttemptCount)
    .map((row) => row.id);
}

export function listUndecodedIds(db: Db): Promise<string[]> {
  return listNextIds(db, isNotNull(importedEmails.source));
}

export function listModelDueIds(db: Db, now: Date): Promise<string[]> {
  return listNextIds(db, lte(importedEmails.modelDueAt, now));
}

export async function listItemsWithReference(db: Db, userId: string): Promise<PlanItem[]> {
  const { kind, record } = syncRecords;
  const rows = await db
    .select({ record })
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.userId, userId),
        eq(kind, 'planItem'),
        sql`${record} ->> 'bookingRef' <> ''`
      )
    );
  return rows.map((row) => row.record as PlanItem);
}
