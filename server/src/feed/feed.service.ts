import { DAY_MS } from '@varda/core/clock';
import {
  MAX_UNREAD_COUNT,
  type FeedPage,
  type FeedScope,
  type ReadMarks,
} from '@varda/core/community/feed';
import type { Context } from '../context.ts';
import { splitPage } from '../http/pagination.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { encodeFeedCursor, FIRST_PAGE_CURSOR, type FeedCursor } from './feed-cursor.ts';
import { findFriendsFeed, findPublicFeed } from './feed.repo.ts';
import {
  countUnreadItems,
  deleteReadMarksBefore,
  markRecommendationsRead,
  markSharesRead,
} from './read-marks.repo.ts';

const PAGE_SIZE = 20;
/** An older recommendation counts as read, so its read mark can be deleted. */
const MAX_UNREAD_AGE_MS = 30 * DAY_MS;

function calculateUnreadCutoff(now: Date): Date {
  return new Date(now.getTime() - MAX_UNREAD_AGE_MS);
}

export async function getFeedPage(
  { db, clock }: Context,
  viewerId: string,
  { scope, cursor = FIRST_PAGE_CURSOR }: { scope: FeedScope; cursor?: FeedCursor }
): Promise<FeedPage> {
  const findItems = scope === 'friends' ? findFriendsFeed : findPublicFeed;
  const unreadCutoff = calculateUnreadCutoff(clock.now());
  const rows = await findItems(db, { viewerId, cursor, limit: PAGE_SIZE + 1, unreadCutoff });
  return splitPage(rows, PAGE_SIZE, encodeFeedCursor);
}

export function getUnreadCount({ db, clock }: Context, userId: string): Promise<number> {
  return countUnreadItems(db, userId, calculateUnreadCutoff(clock.now()), MAX_UNREAD_COUNT);
}

export async function markItemsRead(
  { db, clock }: Context,
  userId: string,
  { shareIds, recommendations }: ReadMarks
): Promise<void> {
  await markSharesRead(db, userId, shareIds, clock.now());
  await markRecommendationsRead(db, userId, recommendations, clock.now());
}

export const expiredReadMarksSweep: Sweep = {
  name: 'delete_expired_read_marks',
  everyMinutes: 30,
  run: ({ db }, now) => deleteReadMarksBefore(db, calculateUnreadCutoff(now)),
};
