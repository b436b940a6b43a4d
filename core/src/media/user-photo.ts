import { z } from 'zod';
import { idSchema, instantSchema } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';
import { uploadedMediaSchema } from './media.ts';

export const MAX_PLACES_PER_BATCH = 25;

export const userPhotoSchema = uploadedMediaSchema.extend({
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  placeId: placeIdSchema,
  /** An `uploading` photo exists only in the phone's queue, and a `removed` one is deleted. */
  status: z.literal('visible'),
  createdAt: instantSchema,
});
export type UserPhoto = z.infer<typeof userPhotoSchema>;

export const photosPageSchema = z.object({
  photos: z.array(userPhotoSchema),
  next: z.string().nullable(),
});
export type PhotosPage = z.infer<typeof photosPageSchema>;

/** The first page of each requested place, in request order. */
export const photoBatchSchema = z.object({ pages: z.array(photosPageSchema) });
