import type { PlaceChange, PlaceChangesPage, PlaceChangesQuery } from '@varda/core/places/changes';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { toPlace, toRatingSummary } from './place-rows.ts';
import * as repo from './places.repo.ts';

const PAGE_SIZE = 500;
/** `<bundleRevision>.<revision>.<placeId>` */
const CURSOR_FORMAT = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/;

interface FeedPosition {
  baseline: PlaceChangesPage['baseline'];
  afterRevision: number;
  bundleRevision: number;
}

async function resolvePosition(
  db: Db,
  { cursor = '', bundleVersion = '' }: PlaceChangesQuery
): Promise<FeedPosition> {
  const bundleRevision = (await repo.findBundleRevision(db, bundleVersion)) ?? 0;
  const match = CURSOR_FORMAT.exec(cursor);
  if (match && Number(match[1]) === bundleRevision) {
    const checkpoint = { revision: Number(match[2]), placeId: match[3] };
    if (await repo.hasCheckpoint(db, checkpoint)) {
      return { baseline: 'cursor', bundleRevision, afterRevision: checkpoint.revision };
    }
  }
  return { baseline: bundleRevision === 0 ? 'empty' : 'bundle', bundleRevision, afterRevision: 0 };
}

function toPlaceChange({ placeId: id, row, hasContentChange }: repo.ChangeRow): PlaceChange {
  if (!row) return { type: 'delete', id };
  if (hasContentChange) return { type: 'upsert', id, place: toPlace(row) };
  return { type: 'rating', id, rating: toRatingSummary(row) };
}

/** Returns the next page of the feed. A cursor from another bundle or database restarts it. */
export async function readPlaceChanges(
  { db }: Context,
  query: PlaceChangesQuery
): Promise<PlaceChangesPage> {
  const { baseline, afterRevision, bundleRevision } = await resolvePosition(db, query);
  // Read before the page, so a concurrent commit is sent twice instead of being skipped.
  const latest = await repo.getLatestCheckpoint(db);
  const rows =
    latest.revision > afterRevision
      ? await repo.listChanges(db, { afterRevision, bundleRevision, limit: PAGE_SIZE })
      : [];
  const hasMore = rows.length === PAGE_SIZE;
  const checkpoint = hasMore ? rows[PAGE_SIZE - 1] : latest;

  return {
    baseline,
    changes: rows.map(toPlaceChange),
    cursor: `${bundleRevision}.${checkpoint.revision}.${checkpoint.placeId}`,
    hasMore,
  };
}
