import { MAX_UPLOAD_PIXELS } from '@varda/core/media/media';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal.ts';
import type { ImageVariants } from './file-store.ts';
import { decodeHeic } from './heic-decoder.ts';
import { detectImageFormat } from './image-format.ts';
import { createTooManyPixelsError, createUnsupportedImageError } from './media-errors.ts';

const THUMBNAIL_EDGE_PX = 480;
const MAX_QUEUE_LENGTH = 40;

// sharp shares libuv's four threads with file and DNS calls, so at most three images are in
// progress. HEIC has its own queue because it is an order of magnitude slower.
const nativeQueue = pLimit(2);
const heicQueue = pLimit(1);

// No image is processed twice, so the libvips operation cache would only hold memory.
sharp.cache(false);

async function openJpegOrPng(bytes: Buffer): Promise<Sharp> {
  // The default, 'warning', rejects valid photos from some phone cameras.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_UPLOAD_PIXELS) throw createTooManyPixelsError(width, height);
  return image;
}

async function openHeic(bytes: Buffer): Promise<Sharp> {
  const { width, height, pixels } = await decodeHeic(bytes);
  if (!pixels) throw createTooManyPixelsError(width, height);
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Encodes from raw sRGB pixels, so no metadata of the source can reach a variant. */
async function encodeVariants(source: Sharp, maxEdgePx: number): Promise<ImageVariants> {
  const resizeOptions = { fit: 'inside', withoutEnlargement: true } as const;
  const { data, info } = await source
    .flatten({ background: 'white' })
    .resize(maxEdgePx, maxEdgePx, resizeOptions)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return {
    full: await sharp(data, { raw }).jpeg({ quality: 82 }).toBuffer(),
    thumbnail: await sharp(data, { raw })
      .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, resizeOptions)
      .jpeg({ quality: 72 })
      .toBuffer(),
  };
}

/** Converts an upload to upright JPEGs without metadata. Throws a 413, 415 or 429 error. */
export async function transcodeImage(bytes: Buffer, maxEdgePx: number): Promise<ImageVariants> {
  const format = detectImageFormat(bytes);
  if (!format) throw createUnsupportedImageError();

  const queue = format === 'heic' ? heicQueue : nativeQueue;
  const openImage = format === 'heic' ? openHeic : openJpegOrPng;
  if (queue.pendingCount >= MAX_QUEUE_LENGTH) {
    throw new Refusal(429, 'busy', `${MAX_QUEUE_LENGTH} images are already queued for transcoding`);
  }
  try {
    return await queue(async () => encodeVariants(await openImage(bytes), maxEdgePx));
  } catch (error) {
    throw error instanceof Refusal ? error : createUnsupportedImageError();
  }
}
