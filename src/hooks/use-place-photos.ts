import type { UserPhoto } from '@varda/core/media/user-photo';
import type { Place } from '@varda/core/places/place';
import { GALLERY_PHOTO_COUNT } from '@/services/photos/offline-photos';
import { useUserPhotos } from './use-user-photos';

export interface GalleryPhoto {
  url: string;
  credit?: string;
  /** Undefined for a curated photo. */
  userPhoto?: UserPhoto;
}

/** The gallery of Place detail: the curated photos, then the newest user photos. */
export function usePlacePhotos(place: Place): GalleryPhoto[] {
  const userPhotos = useUserPhotos(place.id).photos.slice(0, GALLERY_PHOTO_COUNT);
  return [
    ...place.photoUrls.map((url, index) => ({ url, credit: place.photoCredits?.[index] })),
    ...userPhotos.map((photo) => ({ url: photo.url, credit: photo.displayName, userPhoto: photo })),
  ];
}
