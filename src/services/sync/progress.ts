import type { Sql } from '@/services/db/database';
import {
  countWaitingEdits,
  readWaitingEdits,
  type EditSummary,
} from '@/services/db/repositories/edits.repo';
import { appendEntry, readEntries, type Listed } from '@/services/db/repositories/lists.repo';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { TextKey } from '@/i18n/translate';

export interface RequestSummary {
  /** Says what the request does, while it waits or once it is refused. */
  label: TextKey;
  /** The name of what it is about, such as a destination. */
  subject?: string;
}

/** An edit or a request, as the user is told of it. */
export type Summary = EditSummary | RequestSummary;

export type Rejection = Listed<{ summary: Summary; reason: string }>;

export interface Progress {
  /** How many records and requests the server has yet to receive. */
  waiting: number;
  rejected: Rejection[];
  /** When the phone last had all that the server has. Null until the user's first pull. */
  syncedAt: string | null;
}

const SYNCED_AT = 'synced-at';

export async function readProgress(sql: Sql, userId: string): Promise<Progress> {
  const [edits, requests, rejected, syncedAt] = await Promise.all([
    countWaitingEdits(sql, userId),
    readEntries(sql, 'queued_requests', userId),
    readEntries<Rejection>(sql, 'rejections', userId),
    readValue<string>(sql, SYNCED_AT, userId),
  ]);
  return { waiting: edits + requests.length, rejected, syncedAt };
}

export async function readWaiting(sql: Sql, userId: string, max: number): Promise<Summary[]> {
  const requests = await readEntries<RequestSummary>(sql, 'queued_requests', userId);
  return [...requests, ...(await readWaitingEdits(sql, userId, max))].slice(0, max);
}

export function noteRejection(
  sql: Sql,
  userId: string,
  summary: Summary,
  reason: string
): Promise<void> {
  return appendEntry(sql, 'rejections', userId, { summary, reason });
}

export function noteSynced(sql: Sql, userId: string, now: Date): Promise<void> {
  return writeValue(sql, SYNCED_AT, now.toISOString(), userId);
}
