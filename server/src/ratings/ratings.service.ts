import type { PublicRating, RatingsPage, RatingSummary } from '@varda/core/ratings/rating';
import type { Context } from '../context.ts';
import { encodeKeyset, splitPage, type Keyset } from '../http/pagination.ts';
import { getPlace } from '../places/places.service.ts';
import { findTotals, listRatings, type AuthoredRating, type TotalsRow } from './ratings.repo.ts';

const PAGE_SIZE = 20;
const EMPTY_SUMMARY: RatingSummary = {
  ratingAvg: 0,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
  recommendCount: 0,
};

function toSummary(totals?: TotalsRow): RatingSummary {
  if (!totals || totals.ratingCount === 0) return EMPTY_SUMMARY;
  const { ratingSum, ratingCount, starCounts, recommendCount } = totals;
  return { ratingAvg: ratingSum / ratingCount, ratingCount, starCounts, recommendCount };
}

function toPublicRating({ rating, displayName }: AuthoredRating): PublicRating {
  return {
    userId: rating.userId,
    displayName,
    placeId: rating.placeId,
    stars: rating.stars,
    comment: rating.comment,
    recommend: rating.recommend,
    createdAt: rating.createdAt.toISOString(),
    updatedAt: rating.updatedAt.toISOString(),
  };
}

export async function listPlaceRatings(
  context: Context,
  viewerId: string,
  placeId: string,
  before?: Keyset
): Promise<RatingsPage> {
  const [rows, totals] = await Promise.all([
    listRatings(context.db, viewerId, placeId, { before, limit: PAGE_SIZE + 1 }),
    findTotals(context.db, placeId),
    getPlace(context, placeId),
  ]);
  const { items, next } = splitPage(rows, PAGE_SIZE, ({ rating }) =>
    encodeKeyset(rating.updatedAt, rating.userId)
  );
  return { summary: toSummary(totals), ratings: items.map(toPublicRating), next };
}
