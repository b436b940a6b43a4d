import { idSchema } from '@varda/core/fields';
import { z } from 'zod';

/** The sort key of the last row of a page, in a list that is ordered newest first. */
export interface Keyset {
  timestamp: Date;
  id: string;
}

export interface PageRange {
  before?: Keyset;
  limit: number;
}

/** `<epoch milliseconds>.<id>` */
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('.'))
  .pipe(z.tuple([z.string().regex(/^-?\d{1,13}$/), idSchema]))
  .transform(([epochMs, id]): Keyset => ({ timestamp: new Date(Number(epochMs)), id }));

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export function encodeKeyset(timestamp: Date, id: string): string {
  return `${timestamp.getTime()}.${id}`;
}

/** `rows` must be queried with a limit of `pageSize + 1`; the extra row signals a next page. */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  encodeCursor: (row: Row) => string
): { items: Row[]; next: string | null } {
  if (rows.length <= pageSize) return { items: rows, next: null };
  return { items: rows.slice(0, pageSize), next: encodeCursor(rows[pageSize - 1]) };
}
