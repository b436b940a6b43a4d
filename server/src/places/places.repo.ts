import { and, desc, eq, gt, gte, or, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { placeBundleLoads, placeChanges, places, type PlaceRow } from './places.tables.ts';

/** A position in the change log: a revision and the place that it changed. */
export interface Checkpoint {
  revision: number;
  placeId: string;
}

export interface ChangeRow extends Checkpoint {
  /** Null if the place was deleted. */
  row: PlaceRow | null;
  /** False if only the rating totals differ from the bundle. */
  hasContentChange: boolean;
}

interface ChangeRange {
  afterRevision: number;
  /** The revision at which the reader's bundle was loaded, or 0 for a reader without a bundle. */
  bundleRevision: number;
  limit?: number;
}

const checkpointColumns = { revision: placeChanges.revision, placeId: placeChanges.placeId };

export async function getLatestCheckpoint(db: Db): Promise<Checkpoint> {
  const [row] = await db
    .select(checkpointColumns)
    .from(placeChanges)
    .orderBy(desc(placeChanges.revision))
    .limit(1);
  return row;
}

/** False if `revision` is ahead of this database's log for `placeId`, as after a restore. */
export async function hasCheckpoint(db: Db, { placeId, revision }: Checkpoint): Promise<boolean> {
  const condition = and(eq(placeChanges.placeId, placeId), gte(placeChanges.revision, revision));
  return (await db.$count(placeChanges, condition)) > 0;
}

/** Lists the places that differ from the reader's bundle, by ascending revision. */
export function listChanges(
  db: Db,
  { afterRevision, bundleRevision, limit = Number.MAX_SAFE_INTEGER }: ChangeRange
): Promise<ChangeRow[]> {
  const { placeId, revision, contentRevision, isCuratorEdited } = placeChanges;
  const hasContentChange = sql<boolean>`(${isCuratorEdited} or ${contentRevision} > ${bundleRevision})`;
  const hasRatingChange = or(gt(revision, contentRevision), gt(places.ratingCount, 0));
  return db
    .select({ ...checkpointColumns, row: places, hasContentChange })
    .from(placeChanges)
    .leftJoin(places, eq(places.id, placeId))
    .where(and(gt(revision, afterRevision), or(hasContentChange, hasRatingChange)))
    .orderBy(revision)
    .limit(limit);
}

export async function recordBundleLoad(
  db: Db,
  version: string,
  changedIds: string[]
): Promise<void> {
  await db.execute(sql`select record_place_changes(${sql.param(changedIds)}, 'bundle')`);
  const { revision } = await getLatestCheckpoint(db);
  await db
    .insert(placeBundleLoads)
    .values({ version, revision })
    .onConflictDoUpdate({ target: placeBundleLoads.version, set: { revision } });
}

export async function findBundleRevision(db: Db, version: string): Promise<number | undefined> {
  const [row] = await db
    .select()
    .from(placeBundleLoads)
    .where(eq(placeBundleLoads.version, version));
  return row?.revision;
}
