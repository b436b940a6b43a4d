import type { FeedItem } from '@varda/core/community/feed';
import { idSchema } from '@varda/core/fields';
import { placeIdSchema } from '@varda/core/places/place';
import { z } from 'zod';

/** The sort key of the last item of a page. The feed is in descending order of this key. */
export interface FeedCursor {
  postedAt: Date;
  authorId: string;
  /** The share id, or for a recommendation the place id. */
  itemId: string;
}

/** Sorts after every item. */
export const FIRST_PAGE_CURSOR: FeedCursor = {
  postedAt: new Date('9999-01-01T00:00:00Z'),
  authorId: '00000000-0000-0000-0000-000000000000',
  itemId: '',
};

/** 14 digits stay within the range of a PostgreSQL timestamp. */
const epochMsSchema = z.string().regex(/^\d{1,14}$/);

export const feedCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('.'))
  .pipe(z.tuple([epochMsSchema, idSchema, placeIdSchema]))
  .transform(([epochMs, authorId, itemId]): FeedCursor => ({
    postedAt: new Date(Number(epochMs)),
    authorId,
    itemId,
  }));

export function encodeFeedCursor({ postedAt, author, shareId, placeId }: FeedItem): string {
  return [Date.parse(postedAt), author.id, shareId ?? placeId].join('.');
}
