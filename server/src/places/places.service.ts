import { CATALOGUE_VERSION, loadBundledPlaces } from '@varda/content/catalogue';
import type { PlaceBundle } from '@varda/core/places/changes';
import type { Place } from '@varda/core/places/place';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import { loadBundle } from '../curated/curated.service.ts';
import type { Db } from '../db/connect.ts';
import { notFound } from '../http/refusal.ts';
import { COLUMN_GROUPS, toPlace, toPlaceRow } from './place-rows.ts';
import { getLatestCheckpoint, listChanges, recordBundleLoad } from './places.repo.ts';
import { places } from './places.tables.ts';

/** An in-memory copy of the `places` table. Every read validates it against the change log. */
interface PlaceCache {
  revision: number;
  placesById: Map<string, Place>;
  places: readonly Place[];
  responseBody?: Buffer;
  pendingUpdate?: Promise<void>;
}

const cachesByPool = new WeakMap<Pool, PlaceCache>();

async function updateCache(db: Db, cache: PlaceCache): Promise<void> {
  const changes = await listChanges(db, { afterRevision: cache.revision, bundleRevision: 0 });
  for (const { placeId, row, revision } of changes) {
    if (row) cache.placesById.set(placeId, toPlace(row));
    else cache.placesById.delete(placeId);
    cache.revision = revision;
  }
  cache.places = [...cache.placesById.values()];
  cache.responseBody = undefined;
}

async function getCurrentCache({ db, pool }: Context): Promise<PlaceCache> {
  const cache: PlaceCache = cachesByPool.get(pool) ?? {
    revision: 0,
    placesById: new Map(),
    places: [],
  };
  cachesByPool.set(pool, cache);
  const { revision } = await getLatestCheckpoint(db);
  // Concurrent readers share one update, which may have started before `revision` was committed.
  while (cache.revision < revision) {
    cache.pendingUpdate ??= updateCache(db, cache).finally(() => delete cache.pendingUpdate);
    await cache.pendingUpdate;
  }
  return cache;
}

/** Returns the same array instance until a place or its rating totals change. */
export async function listPlaces(context: Context): Promise<readonly Place[]> {
  return (await getCurrentCache(context)).places;
}

/** Returns `{places}` as JSON. It is several megabytes, so it is serialized once per change. */
export async function serializePlaces(context: Context): Promise<Buffer> {
  const cache = await getCurrentCache(context);
  cache.responseBody ??= Buffer.from(JSON.stringify({ places: cache.places }));
  return cache.responseBody;
}

async function findPlace(context: Context, id: string): Promise<Place | undefined> {
  return (await getCurrentCache(context)).placesById.get(id);
}

/** Throws a 404 error if `id` is unknown. */
export async function getPlace(context: Context, id: string): Promise<Place> {
  const place = await findPlace(context, id);
  if (!place) throw notFound(`place with id ${id}`);
  return place;
}

export function loadCatalogue(
  context: Context,
  bundle: PlaceBundle = { version: CATALOGUE_VERSION, loadPlaces: loadBundledPlaces }
): Promise<void> {
  return loadBundle(context, {
    table: places,
    version: bundle.version,
    buildRows: () => bundle.loadPlaces().map(toPlaceRow),
    columnGroups: COLUMN_GROUPS,
    onLoaded: (db, changedIds) => recordBundleLoad(db, bundle.version, changedIds),
  });
}
