import { z } from 'zod';
import { idSchema, instantSchema, typedText } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_COMMENT_LENGTH = 500;

export const ratingInputSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: typedText(MAX_COMMENT_LENGTH),
  recommend: z.boolean(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

/** The user's own rating as a sync record. There is one per place, so `id` is the place id. */
export const ratingSchema = z.object({
  id: placeIdSchema,
  ...ratingInputSchema.shape,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

const publicRatingSchema = ratingSchema.omit({ id: true }).extend({
  userId: idSchema,
  displayName: z.string(),
  placeId: placeIdSchema,
});
export type PublicRating = z.infer<typeof publicRatingSchema>;

const ratingSummarySchema = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** The number of ratings for each of `STAR_VALUES`. */
  starCounts: z.array(z.int()).length(STAR_VALUES.length),
  recommendCount: z.int(),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;

export const ratingsPageSchema = z.object({
  summary: ratingSummarySchema,
  ratings: z.array(publicRatingSchema),
  next: z.string().nullable(),
});
export type RatingsPage = z.infer<typeof ratingsPageSchema>;
