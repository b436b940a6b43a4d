import {
  placeChangesPageSchema,
  type PlaceChange,
  type PlaceChangesPage,
} from '@varda/core/places/changes';
import type { ApiClient } from '@/services/api/api-client';
import type { Sql } from '@/services/db/database';
import {
  deletePlaceChanges,
  listPlaceChanges,
  upsertPlaceChanges,
} from '@/services/db/repositories/place-changes.repo';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';

const FEED_STATE_KEY = 'place-feed';

interface FeedState {
  cursor: string;
  /** False if the server does not know the bundle, so the stored changes hold every place. */
  usesBundle: boolean;
}

export interface StoredChanges extends Pick<FeedState, 'usesBundle'> {
  changes: PlaceChange[];
}

export async function readStoredChanges(sql: Sql): Promise<StoredChanges> {
  const feedState = await readValue<FeedState>(sql, FEED_STATE_KEY);
  return { usesBundle: feedState?.usesBundle ?? true, changes: await listPlaceChanges(sql) };
}

function fetchPage(
  api: ApiClient,
  bundleVersion: string,
  cursor?: string
): Promise<PlaceChangesPage> {
  return api.call('GET', '/places/changes', {
    params: { bundleVersion, cursor },
    reply: placeChangesPageSchema,
  });
}

/** Concatenates all pages after `cursor`. A page that restarts the feed discards earlier pages. */
async function fetchAllPages(
  api: ApiClient,
  bundleVersion: string,
  cursor?: string
): Promise<PlaceChangesPage> {
  let result = await fetchPage(api, bundleVersion, cursor);
  while (result.hasMore) {
    const page = await fetchPage(api, bundleVersion, result.cursor);
    result =
      page.baseline === 'cursor'
        ? { ...page, baseline: result.baseline, changes: [...result.changes, ...page.changes] }
        : page;
  }
  return result;
}

/**
 * Stores all pending changes in one transaction, so an interrupted pull never leaves a partial
 * catalogue. Returns what has changed.
 */
export async function pullChanges(
  { api, db }: Pick<Foundation, 'api' | 'db'>,
  bundleVersion: string
): Promise<'nothing' | 'ratings' | 'content'> {
  const previous = await db.read((sql) => readValue<FeedState>(sql, FEED_STATE_KEY));
  const { baseline, changes, cursor } = await fetchAllPages(api, bundleVersion, previous?.cursor);
  const isIncremental = previous !== null && baseline === 'cursor';
  if (isIncremental && changes.length === 0) return 'nothing';

  const usesBundle = isIncremental ? previous.usesBundle : baseline === 'bundle';
  await db.write([], async (sql) => {
    if (!isIncremental) await deletePlaceChanges(sql);
    await upsertPlaceChanges(sql, changes);
    await writeValue(sql, FEED_STATE_KEY, { cursor, usesBundle } satisfies FeedState);
  });
  if (previous === null && changes.length === 0) return 'nothing';
  return isIncremental && changes.every(({ type }) => type === 'rating') ? 'ratings' : 'content';
}
