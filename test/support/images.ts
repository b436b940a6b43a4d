import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { Traveller } from './client.ts';
import { requireSuccess } from './community.ts';

/** Top left, top right, bottom left, bottom right. test/fixtures/quadrants.heic has the same. */
export const QUADRANT_COLORS = ['#f00', '#0f0', '#00f', '#fff'];

export function createQuadrantImage(width = 128, height = 64) {
  const pixels = Buffer.from('ff000000ff000000ffffffff', 'hex');
  const raw = { width: 2, height: 2, channels: 3 } as const;
  return sharp(pixels, { raw }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

export function createJpeg(width?: number, height?: number) {
  return createQuadrantImage(width, height).jpeg().toBuffer();
}

/** Reads the stored pixels, ignoring any EXIF orientation. */
export async function readQuadrantColors(image: Buffer) {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const digits = [...pixels].map((value) => (value > 127 ? 'f' : '0')).join('');
  return [0, 3, 6, 9].map((offset) => `#${digits.slice(offset, offset + 3)}`);
}

export function createUploadForm(bytes: Uint8Array, fields: Record<string, string> = {}) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export async function addPhoto(user: Traveller, placeId: string, bytes?: Uint8Array) {
  const form = createUploadForm(bytes ?? (await createJpeg()));
  const { mediaId } = await requireSuccess(user.post('/media', form));
  return requireSuccess(user.post('/photos', { placeId, mediaId }));
}

export async function downloadImage(url: string, token?: string) {
  const response = await fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  if (!response.ok) throw new Error(`GET ${url} responded with ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function listMediaFiles(mediaDirectory: string) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}
