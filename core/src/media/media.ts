import { z } from 'zod';
import { idSchema } from '../fields.ts';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
/** Admits the 64-megapixel mode of phone cameras. */
export const MAX_UPLOAD_PIXELS = 65_000_000;
/** The longest edge of a stored place photo. */
export const PHOTO_EDGE_PX = 1600;

export const uploadedMediaSchema = z.object({
  mediaId: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;
