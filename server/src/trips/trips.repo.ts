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
    // concat and string_agg take a quarter less time than json_build_object and json_agg.
    text: `select concat('{"trip":', record, ',"items":[', (
        select string_agg(record::text, ','
          order by record ->> 'date' collate "C", (record -> 'sortIndex')::bigint, id collate "C")
        from sync_records where user_id = $1 and parent_id = $2
      ), ']}') as json
      from sync_records where user_id = $1 and kind = 'trip' and id = $2 and record is not null`,
    values: [userId, tripId],
  });
  return rows[0]?.json;
}
