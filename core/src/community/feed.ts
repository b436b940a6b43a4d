import { z } from 'zod';
import { idSchema, instantSchema } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';
import { publicUserSchema } from './friendship.ts';

/** The unread count saturates at this value. */
export const MAX_UNREAD_COUNT = 100;

/** `friends` is received shares and friends' recommendations; `all` is every recommendation. */
export const feedScopeSchema = z.enum(['friends', 'all']);
export type FeedScope = z.infer<typeof feedScopeSchema>;

const feedItemSchema = z.object({
  /** Null for a recommendation. */
  shareId: idSchema.nullable(),
  author: publicUserSchema,
  placeId: placeIdSchema,
  /** Null for a share. */
  stars: z.int().nullable(),
  /** The share's note or the rating's comment. */
  text: z.string(),
  postedAt: instantSchema,
  isUnread: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  /** The cursor of the next page; null on the last page. */
  next: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

/** The body of `POST /feed/read`. */
export const readMarksSchema = z.object({
  shareIds: z.array(idSchema).max(100).default([]),
  recommendations: z
    .array(z.object({ authorId: idSchema, placeId: placeIdSchema }))
    .max(100)
    .default([]),
});
export type ReadMarks = z.infer<typeof readMarksSchema>;

export function getFeedItemKey({ shareId, author, placeId }: FeedItem): string {
  return shareId ?? `${author.id}:${placeId}`;
}
