import type { PublicUser } from '@varda/core/community/friendship';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { blocks } from './friends.tables.ts';

/** True unless either of `viewerId` and the user in `userIdColumn` has blocked the other. */
export function buildNotBlockedCondition(viewerId: string, userIdColumn: SQLWrapper): SQL {
  // NOT IN runs as a hashed filter, so it keeps the outer query's ordered index scan.
  return sql`${userIdColumn} not in (
    select blocked_user_id from ${blocks} where user_id = ${viewerId}
    union all select user_id from ${blocks} where blocked_user_id = ${viewerId})`;
}

export async function insertBlock(db: Db, userId: string, blockedUserId: string): Promise<void> {
  await db.insert(blocks).values({ userId, blockedUserId }).onConflictDoNothing();
}

export async function deleteBlock(db: Db, userId: string, blockedUserId: string): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
}

export async function hasBlockBetween(
  db: Db,
  userId: string,
  otherUserId: string
): Promise<boolean> {
  const condition = buildNotBlockedCondition(userId, sql`${otherUserId}::uuid`);
  const { rowCount } = await db.execute(sql`select where ${condition}`);
  return rowCount === 0;
}

export function findBlockedUsers(db: Db, userId: string): Promise<PublicUser[]> {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId))
    .orderBy(users.searchName, users.id);
}
