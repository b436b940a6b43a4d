import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Keyset } from '../http/pagination.ts';

/** The condition for rows that sort before `keyset`, or undefined on the first page. */
export function isBeforeKeyset(
  timestampColumn: Column,
  idColumn: Column,
  keyset?: Keyset
): SQL | undefined {
  return (
    keyset &&
    sql`(${timestampColumn}, ${idColumn}) < (${keyset.timestamp.toISOString()}, ${keyset.id})`
  );
}
