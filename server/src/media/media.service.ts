import { DAY_MS } from '@varda/core/clock';
import { PHOTO_EDGE_PX, type UploadedMedia } from '@varda/core/media/media';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';
import {
  deleteMediaFiles,
  readMediaFile,
  writeMediaFiles,
  type ImageVariants,
  type Variant,
} from './file-store.ts';
import * as repo from './media.repo.ts';

const UPLOAD_LIMIT = { name: 'image_uploads', max: 600, windowSeconds: 3600 };
const USER_QUOTA_BYTES = 1024 ** 3;
const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
const DELETION_BATCH_SIZE = 500;
const CONCURRENT_UNLINKS = 8;

interface StoreOptions {
  userId: string;
  isPrivate: boolean;
  retentionMs: number;
}

export function toUploadedMedia({ settings }: Context, mediaId: string): UploadedMedia {
  const url = `${settings.PUBLIC_URL}/media/${mediaId}`;
  return { mediaId, url, thumbnailUrl: `${url}/thumbnail` };
}

export async function transcodeUpload(
  context: Context,
  userId: string,
  bytes: Buffer,
  maxEdgePx: number
): Promise<ImageVariants> {
  await enforceRateLimit(context, UPLOAD_LIMIT, userId);
  // Imported on first use, to keep libvips out of the startup time and the idle memory.
  const { transcodeImage } = await import('./transcode.ts');
  return transcodeImage(bytes, maxEdgePx);
}

function createStorageError({ code }: NodeJS.ErrnoException): Refusal {
  return code === 'ENOSPC' || code === 'EDQUOT'
    ? new Refusal(507, 'storage_full', 'media directory is full; the image was not stored')
    : new Refusal(503, 'storage_unavailable', `media directory is not writable (${code})`);
}

/** Returns the media id. The row is committed first, so a crash leaves no file without a row. */
export async function storeImage(
  context: Context,
  variants: ImageVariants,
  { userId, isPrivate, retentionMs }: StoreOptions
): Promise<string> {
  const { db, clock, log, settings } = context;
  const byteCount = variants.full.length + variants.thumbnail.length;
  if ((await repo.sumStoredBytes(db, userId)) + byteCount > USER_QUOTA_BYTES) {
    throw new Refusal(403, 'quota_exceeded', `stored images exceed ${USER_QUOTA_BYTES} bytes`);
  }

  const createdAt = clock.now();
  const expiresAt = new Date(createdAt.getTime() + retentionMs);
  const mediaId = await repo.insertMedia(db, {
    userId,
    isPrivate,
    byteCount,
    createdAt,
    expiresAt,
  });
  try {
    await writeMediaFiles(settings.MEDIA_DIR, mediaId, variants);
  } catch (error) {
    log.error({ err: error }, 'write to MEDIA_DIR failed');
    await deleteMedia(context, mediaId);
    throw createStorageError(error as NodeJS.ErrnoException);
  }

  // A concurrent account deletion may have purged this id before its files were written.
  if (!(await repo.findMedia(db, mediaId))) {
    await deleteMediaFiles(settings.MEDIA_DIR, mediaId);
    throw notFound(`media with id ${mediaId}`);
  }
  return mediaId;
}

export async function uploadMedia(
  context: Context,
  userId: string,
  bytes: Buffer
): Promise<UploadedMedia> {
  const variants = await transcodeUpload(context, userId, bytes, PHOTO_EDGE_PX);
  const options = { userId, isPrivate: false, retentionMs: UNATTACHED_RETENTION_MS };
  return toUploadedMedia(context, await storeImage(context, variants, options));
}

/** Does not check access. */
export async function readImage(
  { settings }: Context,
  mediaId: string,
  variant: Variant
): Promise<Buffer> {
  const jpeg = await readMediaFile(settings.MEDIA_DIR, mediaId, variant);
  if (!jpeg) throw notFound(`media with id ${mediaId}`);
  return jpeg;
}

export async function readPublicImage(
  context: Context,
  mediaId: string,
  variant: Variant
): Promise<Buffer> {
  const row = await repo.findMedia(context.db, mediaId);
  if (!row || row.isPrivate) throw notFound(`media with id ${mediaId}`);
  return readImage(context, mediaId, variant);
}

/** Returns the ids that were unlinked. A failure is logged and stays queued for the next sweep. */
async function unlinkFiles({ db, log, settings }: Context, mediaIds: string[]): Promise<string[]> {
  const unlinkedIds: string[] = [];
  async function unlinkMedia(mediaId: string): Promise<void> {
    try {
      await deleteMediaFiles(settings.MEDIA_DIR, mediaId);
      unlinkedIds.push(mediaId);
    } catch (error) {
      log.error({ err: error }, 'unlink in MEDIA_DIR failed');
    }
  }

  const limitConcurrency = pLimit(CONCURRENT_UNLINKS);
  await Promise.all(mediaIds.map((mediaId) => limitConcurrency(unlinkMedia, mediaId)));
  await repo.completeDeletions(db, unlinkedIds);
  return unlinkedIds;
}

/** Deletes the row, the photo or identification that references it, and its files. */
export async function deleteMedia(context: Context, mediaId: string): Promise<void> {
  await repo.deleteMediaRow(context.db, mediaId);
  await unlinkFiles(context, [mediaId]);
}

/** Unlinks the files of all deleted `media` rows. Call it after the deleting transaction commits. */
export async function purgeDeletedFiles(context: Context): Promise<void> {
  let unlinkedIds: string[];
  do {
    const mediaIds = await repo.listPendingDeletions(context.db, DELETION_BATCH_SIZE);
    unlinkedIds = await unlinkFiles(context, mediaIds);
  } while (unlinkedIds.length > 0);
}

export const mediaCleanupSweep: Sweep = {
  name: 'delete_expired_media',
  everyMinutes: 5,
  async run(context, now) {
    await repo.deleteExpiredMediaRows(context.db, now);
    await purgeDeletedFiles(context);
  },
};
