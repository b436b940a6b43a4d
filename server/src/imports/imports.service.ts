import type {
  ImportDecision,
  ImportDetail,
  ImportedEmail,
} from '@varda/core/imports/imported-email';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import {
  deleteImportRow,
  findSummaryWithText,
  listSummaries,
  listSummariesWithText,
  updateImport,
  type ImportSummary,
} from './imports.repo.ts';
import { findRelations, type Relation } from './relations.ts';

function toImportedEmail(row: ImportSummary, relation?: Relation): ImportedEmail {
  return {
    id: row.id,
    userId: row.userId,
    receivedAt: row.receivedAt.toISOString(),
    subject: row.subject,
    sender: row.sender,
    status: row.status,
    parsed: row.parsed,
    error: row.error,
    flag: relation?.flag ?? (row.parsed?.isCancelled ? 'cancellation' : null),
    itemId: relation?.itemId ?? row.itemId,
  };
}

export async function listImports({ db }: Context, userId: string): Promise<ImportedEmail[]> {
  const rows = await listSummaries(db, userId);
  const relations = findRelations(rows);
  return rows.map((row) => toImportedEmail(row, relations.get(row.id)));
}

export async function getImport(
  { db }: Context,
  userId: string,
  id: string
): Promise<ImportDetail> {
  const row = await findSummaryWithText(db, userId, id);
  if (!row) throw notFound(`import with id ${id}`);
  const relations = findRelations(await listSummaries(db, userId));
  return { ...toImportedEmail(row, relations.get(id)), text: row.text };
}

/** Returns all imports of the user with their text, without the limit of `listImports`. */
export async function exportImports({ db }: Context, userId: string): Promise<ImportDetail[]> {
  const rows = await listSummariesWithText(db, userId);
  return rows.map((row) => ({ ...toImportedEmail(row), text: row.text }));
}

/** Idempotent. The plan item itself is written by the app, through sync. */
export async function recordDecision(
  { db }: Context,
  userId: string,
  id: string,
  decision: ImportDecision
): Promise<void> {
  const isUpdated = await updateImport(db, userId, id, { ...decision, modelDueAt: null });
  if (!isUpdated) throw notFound(`import with id ${id}`);
}

export async function deleteImport({ db }: Context, userId: string, id: string): Promise<void> {
  if (!(await deleteImportRow(db, userId, id))) throw notFound(`import with id ${id}`);
}
