import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import { createBatchLoader } from '../db/batch-loader.ts';
import type { Db } from '../db/connect.ts';
import { syncRecords } from '../sync/sync.tables.ts';

/** Small, because one connection renders a query's trips in sequence. */
const MAX_TRIPS_PER_QUERY = 8;

export async function selectTrips(db: Db, userId: string): Promise<unknown[]> {
  const { kind, id, record } = syncRecords;
  const rows = await db
    .select({ record })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), eq(kind, 'trip'), isNotNull(record)))
    .orderBy(sql`${record} ->> 'startDate'`, id);
  return rows.map((row) => row.record);
}

async function selectTripsJson(
  pool: Pool,
  keys: readonly { userId: string; tripId: string }[]
): Promise<(string | null)[]> {
  const { rows } = await pool.query<{ json: string | null }>({
    name: 'trips_select_trips_json',
    // concat and string_agg copy less than json_build_object and json_agg.
    text: `select (
        select concat('{"trip":', record, ',"items":[', (
          select string_agg(record::text, ','
            order by record ->> 'date' collate "C", (record -> 'sortIndex')::bigint, id collate "C")
          from sync_records where user_id = "userId" and parent_id = "tripId"
        ), ']}')
        from sync_records
        where user_id = "userId" and kind = 'trip' and id = "tripId" and record is not null
      ) as json
      from rows from (json_to_recordset($1) as ("userId" uuid, "tripId" text)) with ordinality
      order by ordinality`,
    values: [JSON.stringify(keys)],
  });
  return rows.map((row) => row.json);
}

/** Selects `{trip, items}` as JSON text, with the items ordered by date and sortIndex. */
export const selectTripJson = createBatchLoader(selectTripsJson, MAX_TRIPS_PER_QUERY);
