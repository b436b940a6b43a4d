import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import type { Sync } from '@/services/sync/sync.service';

const RECORD_KINDS = ['savedPlace', 'planItem'];

async function listSavedAndPlannedPlaceIds(sync: Sync): Promise<string[]> {
  const savedIds = (await sync.list('savedPlace')).map(({ id }) => id);
  const plannedIds = (await sync.list('planItem')).flatMap(({ placeId }) => placeId ?? []);
  return [...new Set([...savedIds, ...plannedIds])];
}

export interface PhotoPrefetch {
  /** Call when the result of `listPhotoUrls` may have changed. */
  trigger(): void;
  stop(): void;
}

/** Keeps the photos of saved and planned places in the device's image cache. */
export function startPhotoPrefetch(
  dependencies: Foundation & { sync: Sync },
  listPhotoUrls: (placeIds: string[]) => string[] | Promise<string[]>
): PhotoPrefetch {
  const { conditions, db, device, sync } = dependencies;
  // A prefetch decodes the full image even on a cache hit, so each URL is prefetched once per
  // launch, one at a time.
  const prefetchedUrls = new Set<string>();
  const enqueue = createSerialQueue();

  async function prefetchPhotos(): Promise<void> {
    const placeIds = await listSavedAndPlannedPlaceIds(sync);
    for (const url of await listPhotoUrls(placeIds)) {
      if (prefetchedUrls.has(url)) continue;
      if (await device.photos.prefetchImage(url)) prefetchedUrls.add(url);
    }
  }

  function trigger(): void {
    const { online, foreground } = conditions.getState();
    if (online && foreground) enqueue(prefetchPhotos).catch(report);
  }

  const unsubscribeOccasions = onEachOccasion(dependencies, trigger);
  const unsubscribeRecords = db.watch((topics) => {
    if (RECORD_KINDS.some((kind) => topics.includes(kind))) trigger();
  });
  return { trigger, stop: combineUnsubscribes([unsubscribeOccasions, unsubscribeRecords]) };
}
