import { CATALOGUE_VERSION, loadBundledPlaces } from '@varda/content/catalogue';
import { MINUTE_MS } from '@varda/core/clock';
import type { PlaceBundle } from '@varda/core/places/changes';
import { createStore } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { createLane } from '@/services/sync/lane';
import type { Sync } from '@/services/sync/sync.service';
import { createCatalogue, type Catalogue } from './catalogue';
import { pullChanges, readStoredChanges, type StoredChanges } from './change-feed';
import { startPhotoPrefetch } from './photo-prefetch';

/** The bundled places with the server's changes applied. The `Catalogue` methods read the latest. */
export interface Places extends Catalogue, Startable {
  /** Returns the same snapshot until `subscribe` reports a change. */
  getCatalogue(): Catalogue;
  subscribe(listener: () => void): () => void;
  /** Pulls the server's changes. Never rejects: resolves with false if the pull failed. */
  refresh(): Promise<boolean>;
  listSavedIds(): Promise<string[]>;
  /** Rejects for a guest. */
  setSaved(placeId: string, isSaved: boolean): Promise<void>;
}

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function createPlaces(
  dependencies: Foundation & { sync: Sync },
  bundle: PlaceBundle = { version: CATALOGUE_VERSION, loadPlaces: loadBundledPlaces }
): Places {
  const { clock, conditions, db, sync } = dependencies;
  const storedChanges = createStore<StoredChanges>(() => ({ usesBundle: true, changes: [] }));
  let catalogue: Catalogue | undefined;
  let hasUnloadedRatings = false;

  // Built on first use, because a background launch needs no places.
  function getCatalogue(): Catalogue {
    const { usesBundle, changes } = storedChanges.getState();
    catalogue ??= createCatalogue(usesBundle ? bundle.loadPlaces() : [], changes);
    return catalogue;
  }

  async function loadChanges(): Promise<void> {
    hasUnloadedRatings = false;
    const loaded = await db.read(readStoredChanges);
    catalogue = undefined;
    storedChanges.setState(loaded);
  }

  async function updateCatalogue(): Promise<void> {
    const { online, foreground } = conditions.getState();
    if (!online || !foreground) return;
    const changed = await pullChanges(dependencies, bundle.version);
    // Ratings can change at every sync, and a new snapshot rebuilds the pins and the search index.
    if (changed === 'ratings') hasUnloadedRatings = true;
    if (changed === 'content') await loadChanges();
  }

  const updater = createLane(updateCatalogue, MAX_RETRY_DELAY_MS, async () => {});

  async function refreshCatalogue(): Promise<boolean> {
    const succeeded = await updater.run();
    if (hasUnloadedRatings) await loadChanges().catch(report);
    return succeeded;
  }

  return {
    getCatalogue,
    subscribe: storedChanges.subscribe,
    listPlaces: () => getCatalogue().listPlaces(),
    findPlace: (id) => getCatalogue().findPlace(id),
    buildSearchIndex: () => getCatalogue().buildSearchIndex(),
    searchPlaces: (...parameters) => getCatalogue().searchPlaces(...parameters),
    refresh: refreshCatalogue,
    listSavedIds: async () => (await sync.list('savedPlace')).map(({ id }) => id),
    setSaved: (id, isSaved) =>
      isSaved
        ? sync.put('savedPlace', { id, savedAt: clock.now().toISOString() })
        : sync.remove('savedPlace', id),
    load: loadChanges,
    run() {
      const photoPrefetch = startPhotoPrefetch(dependencies, (placeIds) =>
        placeIds.flatMap((id) => getCatalogue().findPlace(id)?.photoUrls ?? [])
      );
      return combineUnsubscribes([
        updater.stop,
        photoPrefetch.stop,
        storedChanges.subscribe(photoPrefetch.trigger),
        onEachOccasion(dependencies, refreshCatalogue),
        sync.state.subscribe((current, previous) => {
          if (current.syncedAt !== previous.syncedAt) updater.nudge();
        }),
      ]);
    },
  };
}
