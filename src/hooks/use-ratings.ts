import type { UseQueryResult } from '@tanstack/react-query';
import type { Rating, RatingsPage } from '@varda/core/ratings/rating';
import { useApp } from './use-app';
import { usePlacePages, type PlacePages } from './use-place-pages';
import { useStored } from './use-stored';

export function useRatingPages(placeId: string): PlacePages<RatingsPage> {
  return usePlacePages(useApp().ratings, 'rating', placeId);
}

/** Includes an edit that is still queued. */
export function useOwnRating(placeId: string): UseQueryResult<Rating | null> {
  const { ratings } = useApp();
  return useStored(['own-rating', placeId], ['rating'], () => ratings.findOwnRating(placeId));
}
