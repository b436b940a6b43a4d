import type { PhotosPage, UserPhoto } from '@varda/core/media/user-photo';
import type { Context } from '../context.ts';
import { encodeKeyset, splitPage, type Keyset } from '../http/pagination.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { clearMediaExpiry } from '../media/media.repo.ts';
import { deleteMedia, toUploadedMedia } from '../media/media.service.ts';
import { getPlace } from '../places/places.service.ts';
import * as repo from './photos.repo.ts';

const PAGE_SIZE = 24;
const MAX_PHOTOS_PER_USER_AND_PLACE = 20;

function toUserPhoto(context: Context, { photo, displayName }: repo.AuthoredPhoto): UserPhoto {
  return {
    ...toUploadedMedia(context, photo.mediaId),
    id: photo.id,
    userId: photo.userId,
    displayName,
    placeId: photo.placeId,
    status: 'visible',
    createdAt: photo.createdAt.toISOString(),
  };
}

async function readPage(
  context: Context,
  viewerId: string,
  placeId: string,
  before?: Keyset
): Promise<PhotosPage> {
  const rows = await repo.listPhotos(context.db, viewerId, placeId, {
    before,
    limit: PAGE_SIZE + 1,
  });
  const { items, next } = splitPage(rows, PAGE_SIZE, ({ photo }) =>
    encodeKeyset(photo.createdAt, photo.id)
  );
  return { photos: items.map((row) => toUserPhoto(context, row)), next };
}

export async function listPlacePhotos(
  context: Context,
  viewerId: string,
  placeId: string,
  before?: Keyset
): Promise<PhotosPage> {
  await getPlace(context, placeId);
  return readPage(context, viewerId, placeId, before);
}

/** Reads sequentially, so one request holds at most one pool connection. */
export async function listFirstPages(
  context: Context,
  viewerId: string,
  placeIds: string[]
): Promise<PhotosPage[]> {
  const pages: PhotosPage[] = [];
  for (const placeId of placeIds) pages.push(await readPage(context, viewerId, placeId));
  return pages;
}

/** Publishes the user's upload on a place. Repeating the call returns the same photo. */
export async function addPhoto(
  context: Context,
  { userId, placeId, mediaId }: Pick<UserPhoto, 'userId' | 'placeId' | 'mediaId'>
): Promise<UserPhoto> {
  await getPlace(context, placeId);

  return context.db.transaction(async (tx) => {
    const displayName = await repo.lockAuthor(tx, userId);
    const media = await clearMediaExpiry(tx, mediaId);
    if (displayName === undefined || media?.userId !== userId || media.isPrivate) {
      throw new Refusal(404, 'unknown_media', `mediaId ${mediaId} is not an upload of the caller`);
    }

    const ownPhotos = await repo.listOwnPhotos(tx, userId, placeId);
    const existingPhoto = ownPhotos.find((photo) => photo.mediaId === mediaId);
    if (existingPhoto) return toUserPhoto(context, { photo: existingPhoto, displayName });
    if (ownPhotos.length >= MAX_PHOTOS_PER_USER_AND_PLACE) {
      const message = `caller already has ${ownPhotos.length} photos of place ${placeId}`;
      throw new Refusal(409, 'too_many_photos', message);
    }

    const createdAt = context.clock.now();
    const photo = await repo.insertPhoto(tx, { userId, placeId, mediaId, createdAt });
    if (!photo) throw new Refusal(409, 'conflict', `mediaId ${mediaId} belongs to another place`);
    return toUserPhoto(context, { photo, displayName });
  });
}

export async function deletePhoto(context: Context, userId: string, id: string): Promise<void> {
  const photo = await repo.findPhoto(context.db, id);
  if (photo?.userId !== userId) throw notFound(`photo with id ${id}`);
  await deleteMedia(context, photo.mediaId);
}

export async function exportPhotos(context: Context, userId: string): Promise<object[]> {
  const uploads = await repo.listPublicUploads(context.db, userId);
  return uploads.map((upload) => ({ ...upload, ...toUploadedMedia(context, upload.mediaId) }));
}
