import type { PhotosPage, UserPhoto } from '@varda/core/media/user-photo';
import { useMemo } from 'react';
import type { PhotoUpload } from '@/services/db/repositories/photo-uploads.repo';
import { PHOTOS_TOPIC, UPLOADS_TOPIC } from '@/services/photos/upload-worker';
import { useApp } from './use-app';
import { usePlacePages, type PlacePages } from './use-place-pages';
import { useStored } from './use-stored';

export interface UserPhotos extends PlacePages<PhotosPage> {
  /** The photos of all loaded pages, newest first. */
  photos: UserPhoto[];
}

export function useUserPhotos(placeId: string): UserPhotos {
  const pages = usePlacePages(useApp().photos, PHOTOS_TOPIC, placeId);
  const photos = useMemo(() => pages.data?.flatMap((page) => page.photos) ?? [], [pages.data]);
  return { ...pages, photos };
}

export function usePhotoUploads(placeId: string): PhotoUpload[] {
  const { uploads } = useApp().photos;
  const { data = [] } = useStored(['photo-uploads'], [UPLOADS_TOPIC], uploads.listUploads);
  return data.filter((upload) => upload.placeId === placeId);
}
