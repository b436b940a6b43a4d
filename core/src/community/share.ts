import { z } from 'zod';
import { idSchema, instantSchema, typedText } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';

const MAX_SHARE_NOTE_LENGTH = 200;

/** The body of `POST /shares`. The client generates `id`, which makes a retry idempotent. */
export const shareRequestSchema = z.object({
  id: idSchema,
  toUserId: idSchema,
  placeId: placeIdSchema,
  note: typedText(MAX_SHARE_NOTE_LENGTH).default(''),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const placeShareSchema = shareRequestSchema.extend({
  fromUserId: idSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type PlaceShare = z.infer<typeof placeShareSchema>;

export const shareFormSchema = shareRequestSchema.pick({ toUserId: true, note: true });
export type ShareForm = z.infer<typeof shareFormSchema>;
