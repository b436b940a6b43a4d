import { HOUR_MS } from '@varda/core/clock';
import {
  MAX_PLACES_PER_BATCH,
  photoBatchSchema,
  type PhotosPage,
  type UserPhoto,
} from '@varda/core/media/user-photo';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Foundation } from '@/services/foundation';
import type { PageSource } from '@/services/places/page-source';
import { startPhotoPrefetch } from '@/services/places/photo-prefetch';
import type { Sync } from '@/services/sync/sync.service';

/** The number of user photos in the gallery of Place detail. These are cached for offline use. */
export const GALLERY_PHOTO_COUNT = 6;
const LIST_MAX_AGE_MS = HOUR_MS;

/** Caches the gallery of saved and planned places. A metered network gets only the thumbnails. */
export function startOfflinePhotos(
  dependencies: Foundation & { sync: Sync },
  pageSource: PageSource<PhotosPage>
): () => void {
  const { api, clock, conditions, session } = dependencies;
  const fetchedAtByPlaceId = new Map<string, number>();

  async function refreshStaleLists(placeIds: string[]): Promise<void> {
    const userId = session.getUserId();
    const nowMs = clock.now().getTime();
    const staleIds = placeIds.filter(
      (id) => nowMs - (fetchedAtByPlaceId.get(id) ?? 0) > LIST_MAX_AGE_MS
    );
    while (staleIds.length > 0) {
      const batchIds = staleIds.splice(0, MAX_PLACES_PER_BATCH);
      const { pages } = await api.call('GET', '/photos', {
        params: { placeIds: batchIds.join(',') },
        reply: photoBatchSchema,
      });
      await pageSource.cachePages(userId, new Map(batchIds.map((id, index) => [id, pages[index]])));
      for (const id of batchIds) fetchedAtByPlaceId.set(id, nowMs);
    }
  }

  async function listGalleryUrls(placeIds: string[]): Promise<string[]> {
    await refreshStaleLists(placeIds);
    const photos: UserPhoto[] = [];
    for (const placeId of placeIds) {
      const page = await pageSource.readCachedPage(placeId);
      if (page) photos.push(...page.photos.slice(0, GALLERY_PHOTO_COUNT));
    }
    const fullSizeUrls = conditions.getState().metered ? [] : photos.map(({ url }) => url);
    return [...photos.map(({ thumbnailUrl }) => thumbnailUrl), ...fullSizeUrls];
  }

  const prefetch = startPhotoPrefetch(dependencies, listGalleryUrls);
  // Sign-out deletes the cached lists.
  const unsubscribe = session.state.subscribe(({ user }) => {
    if (!user) fetchedAtByPlaceId.clear();
  });
  return combineUnsubscribes([prefetch.stop, unsubscribe]);
}
