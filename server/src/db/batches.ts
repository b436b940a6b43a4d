import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * True if `uuidColumn` is one of `ids`, with one index lookup per id. The subquery hides the number
 * of ids from the planner, which would otherwise scan the whole table for each batch.
 */
export function buildIdCondition(uuidColumn: PgColumn, ids: readonly (string | null)[]): SQL {
  return sql`${uuidColumn} = any(array(select unnest(${sql.param(ids)}::uuid[])))`;
}
