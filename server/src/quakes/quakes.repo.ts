import { EARTH_RADIUS_KM, isInside } from '@varda/core/geo';
import { QUAKE_ALERT_AREA } from '@varda/core/hazards/quake';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { quakes, type QuakeRow } from './quakes.tables.ts';

/** Includes withdrawn quakes. */
export function findAllQuakes(db: Db): Promise<QuakeRow[]> {
  return db.select().from(quakes);
}

export function findListedQuakes(db: Db, since: Date): Promise<QuakeRow[]> {
  return db
    .select()
    .from(quakes)
    .where(and(eq(quakes.isListed, true), gte(quakes.time, since)))
    .orderBy(desc(quakes.time), quakes.id);
}

export async function upsertQuakes(db: Db, rows: QuakeRow[]): Promise<void> {
  await db.execute(sql`
    insert into ${quakes} (id, time, lat, lng, depth_km, magnitude, is_reviewed, is_listed,
      alert_id, is_alert_pending)
    select * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as quake(id text,
      time timestamptz, lat float8, lng float8, "depthKm" float8, magnitude float8,
      "isReviewed" boolean, "isListed" boolean, "alertId" text, "isAlertPending" boolean)
    on conflict (id) do update set time = excluded.time, lat = excluded.lat, lng = excluded.lng,
      depth_km = excluded.depth_km, magnitude = excluded.magnitude,
      is_reviewed = excluded.is_reviewed, is_listed = excluded.is_listed,
      alert_id = excluded.alert_id, is_alert_pending = excluded.is_alert_pending`);
}

export async function deleteQuakesBefore(db: Db, cutoff: Date): Promise<void> {
  await db.delete(quakes).where(lt(quakes.time, cutoff));
}

/** Locks the strongest quake with a pending alert, clears its flag and returns it. */
export async function claimPendingQuake(db: Db, since: Date): Promise<QuakeRow | undefined> {
  const [quake] = await db
    .select()
    .from(quakes)
    .where(and(eq(quakes.isAlertPending, true), eq(quakes.isListed, true), gte(quakes.time, since)))
    .orderBy(desc(quakes.magnitude), quakes.time)
    .limit(1)
    .for('update');
  if (quake) await db.update(quakes).set({ isAlertPending: false }).where(eq(quakes.id, quake.id));
  return quake;
}

/** True for the users whose minimum magnitude and radius `quake` satisfies. */
export function buildRecipientCondition(quake: QuakeRow): SQL {
  const lat = sql`radians(${quake.lat}::float8)`;
  const lng = sql`radians(${quake.lng}::float8)`;
  const haversine = sql`sin((radians(${users.lastLat}) - ${lat}) / 2) ^ 2
    + cos(radians(${users.lastLat})) * cos(${lat}) * sin((radians(${users.lastLng}) - ${lng}) / 2) ^ 2`;
  // The comparison is null, and so excludes the user, if there is no fix.
  const isWithinRadius = sql`${haversine} <= sin(${users.quakeRadiusKm} / ${2 * EARTH_RADIUS_KM}::float8) ^ 2`;
  return sql`${users.quakeMinMag} <= ${quake.magnitude}::float8
    and case when ${users.quakeRadiusKm} is null then ${isInside(quake, QUAKE_ALERT_AREA)}::boolean
      else ${isWithinRadius} end`;
}
