import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Db } from '../db/connect.ts';
import { syncRecords } from '../sync/sync.tables.ts';

export async function selectTrips(db: Db, userId: string): Promise<unknown[]> {
  const { kind, id, record } = syncRecords;
  const rows = await db
    .select({ record })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), eq(kind, 'trip'), isNotNull(record)))
    .orderBy(sql`${record} ->> 'startDate'`, id);
  return rows.map((row) => row.record);
}

/** Selects `{trip, items}` as JSON text, with the items ordered by date and sortIndex. */
export async function selectTripJson(
  pool: Pool,
  userId: string,
  tripId: string
): Promise<string | undefined> {
  const { rows } = await pool.query<{ json: string }>({
    name: 'trips_select_trip_json',
    text: `select json_build_object('trip', record, 'items', (
        select coalesce(
          json_agg(record order by record ->> 'date', (record -> 'sortIndex')::bigint, id), '[]')
        from sync_records where user_id = $1 and parent_id = $2
      ))::text as json
      from sync_records where user_id = $1 and kind = 'trip' and id = $2 and record is not null`,
    values: [userId, tripId],
  });
  return rows[0]?.json;
}
