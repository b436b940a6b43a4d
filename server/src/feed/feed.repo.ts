import type { FeedItem } from '@varda/core/community/feed';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { buildNotBlockedCondition } from '../friends/blocks.repo.ts';
import { buildFriendsSubquery } from '../friends/friendships.repo.ts';
import { ratings } from '../ratings/ratings.tables.ts';
import type { FeedCursor } from './feed-cursor.ts';
import { placeShares } from './feed.tables.ts';
import { buildUnreadRatingCondition } from './read-marks.repo.ts';

export interface FeedQuery {
  viewerId: string;
  cursor: FeedCursor;
  limit: number;
  /** Recommendations at or before this time are never unread. */
  unreadCutoff: Date;
}

type FeedRow = Omit<FeedItem, 'postedAt'> & { postedAtMs: number };

/**
 * Sorts and limits `candidates`, and only then reads names and comments. `candidates` yields
 * posted_at, author_id, item_id, place_id, share_id, note and is_unread.
 */
async function selectPage(db: Db, candidates: SQL, limit: number): Promise<FeedItem[]> {
  const { rows } = await db.execute<FeedRow>(sql`
    with page (posted_at, author_id, item_id, place_id, share_id, note, is_unread) as (
      ${candidates} order by 1 desc, 2 desc, 3 desc limit ${limit}
    )
    select page.share_id as "shareId", page.place_id as "placeId", page.is_unread as "isUnread",
      json_build_object('id', author.id, 'displayName', author.display_name) as author,
      rating.stars, coalesce(page.note, rating.comment) as text,
      (extract(epoch from page.posted_at) * 1000)::float8 as "postedAtMs"
    from page
    join ${users} as author on author.id = page.author_id
    left join ${ratings} as rating
      on page.share_id is null and (rating.user_id, rating.place_id) = (page.author_id, page.place_id)
    order by page.posted_at desc, page.author_id desc, page.item_id desc`);
  return rows.map(({ postedAtMs, ...item }) => ({
    ...item,
    postedAt: new Date(postedAtMs).toISOString(),
  }));
}

function toSqlRow({ postedAt, authorId, itemId }: FeedCursor): SQL {
  return sql`(${postedAt}::timestamptz, ${authorId}::uuid, ${itemId}::text)`;
}

/** Returns the viewer's received shares merged with the recommendations of accepted friends. */
export function findFriendsFeed(db: Db, query: FeedQuery): Promise<FeedItem[]> {
  const { viewerId, cursor, limit, unreadCutoff } = query;
  const shares = sql`
    select created_at, from_user_id, id::text, place_id, id, note, read_at is null
    from ${placeShares}
    where to_user_id = ${viewerId} and (created_at, from_user_id, id::text) < ${toSqlRow(cursor)}
    order by 1 desc, 2 desc, 3 desc limit ${limit}`;

  const recommendations = sql`
    select rating.updated_at, rating.user_id, rating.place_id, rating.place_id, null, null,
      ${buildUnreadRatingCondition(viewerId, unreadCutoff)}
    from (
      select latest.*, friend.created_at as friendship_created_at
      from ${buildFriendsSubquery(viewerId)} as friend, lateral (
        select updated_at, user_id, place_id from ${ratings}
        where user_id = friend.id and recommend and updated_at <= ${cursor.postedAt}
          and (updated_at, friend.id, place_id) < ${toSqlRow(cursor)}
        order by updated_at desc, place_id desc limit ${limit}
      ) as latest
      order by 1 desc, 2 desc, 3 desc limit ${limit}
    ) as rating`;

  return selectPage(db, sql`(${shares}) union all (${recommendations})`, limit);
}

/** Returns the recommendations of all users, except those with a block to or from the viewer. */
export function findPublicFeed(
  db: Db,
  { viewerId, cursor, limit }: FeedQuery
): Promise<FeedItem[]> {
  const recommendations = sql`
    select updated_at, user_id, place_id, place_id, null::uuid, null::text, false from ${ratings}
    where recommend and (updated_at, user_id, place_id) < ${toSqlRow(cursor)}
      and ${buildNotBlockedCondition(viewerId, ratings.userId)}`;
  return selectPage(db, recommendations, limit);
}
