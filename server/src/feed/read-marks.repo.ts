import type { ReadMarks } from '@varda/core/community/feed';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { buildFriendsSubquery } from '../friends/friendships.repo.ts';
import { ratings } from '../ratings/ratings.tables.ts';
import { placeShares, recommendationReads } from './feed.tables.ts';

/** Needs a `rating` relation with updated_at, user_id, place_id and friendship_created_at. */
export function buildUnreadRatingCondition(viewerId: string, cutoff: Date): SQL {
  return sql`(rating.updated_at > ${cutoff} and rating.updated_at >= rating.friendship_created_at
    and not exists (
      select from ${recommendationReads} as mark
      where mark.user_id = ${viewerId}
        and mark.author_id = rating.user_id and mark.place_id = rating.place_id))`;
}

/** Counts unread shares and recommendations, and stops at `maxCount`. */
export async function countUnreadItems(
  db: Db,
  viewerId: string,
  cutoff: Date,
  maxCount: number
): Promise<number> {
  const { rows } = await db.execute(sql`
    select from ${placeShares} where to_user_id = ${viewerId} and read_at is null
    union all
    select from (
      select updated_at, user_id, place_id, friend.created_at as friendship_created_at
      from ${buildFriendsSubquery(viewerId)} as friend
      join ${ratings} on user_id = friend.id and recommend
    ) as rating
    where ${buildUnreadRatingCondition(viewerId, cutoff)}
    limit ${maxCount}`);
  return rows.length;
}

/** Ignores the `shareIds` whose recipient is not `userId`. */
export async function markSharesRead(
  db: Db,
  userId: string,
  shareIds: string[],
  now: Date
): Promise<void> {
  const { id, toUserId, readAt } = placeShares;
  await db
    .update(placeShares)
    .set({ readAt: now })
    .where(and(inArray(id, shareIds), eq(toUserId, userId), isNull(readAt)));
}

/** Ignores the `recommendations` that are not ratings by a friend of `userId`. */
export async function markRecommendationsRead(
  db: Db,
  userId: string,
  recommendations: ReadMarks['recommendations'],
  now: Date
): Promise<void> {
  // FOR KEY SHARE skips a concurrently deleted author, who would violate the foreign key.
  await db.execute(sql`
    insert into ${recommendationReads} (user_id, author_id, place_id, read_at)
    select ${userId}::uuid, rating.user_id, rating.place_id, ${now}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(recommendations)}::jsonb)
      as mark ("authorId" uuid, "placeId" text)
    join ${buildFriendsSubquery(userId)} as friend on friend.id = mark."authorId"
    join ${users} as author on author.id = friend.id
    join ${ratings} as rating on rating.user_id = friend.id and rating.place_id = mark."placeId"
    for key share of author
    on conflict do nothing`);
}

export async function deleteReadMarksBefore(db: Db, cutoff: Date): Promise<void> {
  await db.delete(recommendationReads).where(lt(recommendationReads.readAt, cutoff));
}
