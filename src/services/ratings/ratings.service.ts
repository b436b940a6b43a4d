import {
  ratingsPageSchema,
  type PublicRating,
  type Rating,
  type RatingInput,
  type RatingsPage,
} from '@varda/core/ratings/rating';
import type { ReportReason } from '@varda/core/reports/report';
import type { Foundation, Startable } from '@/services/foundation';
import { createPageSource, type PageSource } from '@/services/places/page-source';
import type { Places } from '@/services/places/places.service';
import { ignoreNotFound } from '@/services/sync/requests';
import type { Sync } from '@/services/sync/sync.service';

export interface Ratings extends PageSource<RatingsPage>, Startable {
  findOwnRating(placeId: string): Promise<Rating | null>;
  /** Creates or replaces the user's rating. Like the two calls below, it is queued offline. */
  saveRating(placeId: string, input: RatingInput): Promise<void>;
  deleteRating(placeId: string): Promise<void>;
  reportComment(rating: PublicRating, reason: ReportReason): Promise<void>;
}

const REPORTS_TOPIC = 'commentReports';

export function createRatings(dependencies: Foundation & { sync: Sync; places: Places }): Ratings {
  const { clock, places, sync } = dependencies;
  const pageSource = createPageSource(dependencies, 'ratings', ratingsPageSchema);
  sync.onAnswer(REPORTS_TOPIC, ignoreNotFound);

  return {
    ...pageSource,
    async fetchPage(placeId, cursor, signal) {
      const page = await pageSource.fetchPage(placeId, cursor, signal);
      const { ratingAvg, ratingCount } = page.summary;
      const place = places.findPlace(placeId);
      const isCatalogueStale = place?.ratingAvg !== ratingAvg || place.ratingCount !== ratingCount;
      if (isCatalogueStale) void places.refresh();
      return page;
    },
    findOwnRating: (placeId) => sync.get('rating', placeId),
    async saveRating(placeId, input) {
      const previous = await sync.get('rating', placeId);
      const createdAt = previous?.createdAt ?? clock.now().toISOString();
      await sync.put('rating', { ...input, id: placeId, createdAt });
    },
    deleteRating: (placeId) => sync.remove('rating', placeId),
    reportComment: ({ userId, placeId }, reason) =>
      sync.request({
        method: 'POST',
        path: '/reports/comments',
        body: { authorId: userId, placeId, reason },
        topic: REPORTS_TOPIC,
        label: 'reports.comment',
      }),
  };
}
