import type { Place } from '@varda/core/places/place';

export interface GalleryPhoto {
  url: string;
  credit?: string;
}

/** The photos of the gallery on Place detail, in display order. */
export function usePlacePhotos(place: Place): GalleryPhoto[] {
  return place.photoUrls.map((url, index) => ({ url, credit: place.photoCredits?.[index] }));
}
