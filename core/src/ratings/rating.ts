import { z } from 'zod';
import { instantSchema, typedText } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';

/** A traveller's own rating. There is one for each place, so the place's id is its id. */
export const ratingSchema = z.object({
  id: placeIdSchema,
  stars: z.int().min(1).max(5),
  comment: typedText(500),
  recommend: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;
