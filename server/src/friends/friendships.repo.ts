import type { PublicUser } from '@varda/core/community/friendship';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { friendships, type FriendshipRow } from './friends.tables.ts';

// Lock order, shared with safety tracking and account deletion: friendships, then users.

function buildMemberCondition(userId: string): SQL | undefined {
  return or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId));
}

/** A subquery with the `id` of each accepted friend, and the friendship's `created_at`. */
export function buildFriendsSubquery(userId: string): SQL {
  return sql`(
    select addressee_id as id, created_at from ${friendships}
    where requester_id = ${userId} and status = 'accepted'
    union all
    select requester_id, created_at from ${friendships}
    where addressee_id = ${userId} and status = 'accepted')`;
}

/** Matches the expressions of the `friendships_pair` index. */
function buildPairCondition(userId: string, otherUserId: string): SQL {
  const [lowerId, higherId] = [userId, otherUserId].sort();
  const { requesterId, addresseeId } = friendships;
  return sql`least(${requesterId}, ${addresseeId}) = ${lowerId}
    and greatest(${requesterId}, ${addresseeId}) = ${higherId}`;
}

export async function findFriendshipBetween(
  db: Db,
  userId: string,
  otherUserId: string
): Promise<FriendshipRow | undefined> {
  const [row] = await db.select().from(friendships).where(buildPairCondition(userId, otherUserId));
  return row;
}

/** Serializes requests and blocks between two users until commit, even if they have no row yet. */
export async function lockUserPair(
  db: Db,
  userId: string,
  otherUserId: string
): Promise<FriendshipRow | undefined> {
  const lockKey = `friendship:${[userId, otherUserId].sort().join(':')}`;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
  const [row] = await db
    .select()
    .from(friendships)
    .where(buildPairCondition(userId, otherUserId))
    .for('update');
  return row;
}

/** Returns undefined unless `userId` is the requester or the addressee. */
export async function lockOwnFriendship(
  db: Db,
  userId: string,
  friendshipId: string
): Promise<FriendshipRow | undefined> {
  const [row] = await db
    .select()
    .from(friendships)
    .where(and(eq(friendships.id, friendshipId), buildMemberCondition(userId)))
    .for('update');
  return row;
}

/** Returns whether the users are friends, and keeps the friendship from ending until commit. */
export async function lockFriendship(
  db: Db,
  userId: string,
  otherUserId: string
): Promise<boolean> {
  const rows = await db
    .select({ id: friendships.id })
    .from(friendships)
    .where(and(buildPairCondition(userId, otherUserId), eq(friendships.status, 'accepted')))
    .for('share');
  return rows.length > 0;
}

/** Locks the user's friendships of every status, and returns the other user's id of each. */
export async function lockUserFriendships(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .select({ requesterId: friendships.requesterId, addresseeId: friendships.addresseeId })
    .from(friendships)
    .where(buildMemberCondition(userId))
    .orderBy(friendships.id)
    .for('update');
  return rows.map((row) => (row.requesterId === userId ? row.addresseeId : row.requesterId));
}

/** Returns whether all of the distinct `userIds` exist, and blocks their deletion until commit. */
export async function lockUsers(db: Db, userIds: string[]): Promise<boolean> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .for('key share');
  return rows.length === userIds.length;
}

/** Counts accepted friendships and sent requests. Other users cannot increase the result. */
export function countFriendships(db: Db, userId: string): Promise<number> {
  const hasAccepted = and(eq(friendships.addresseeId, userId), eq(friendships.status, 'accepted'));
  return db.$count(friendships, or(eq(friendships.requesterId, userId), hasAccepted));
}

export async function insertFriendship(
  db: Db,
  friendship: typeof friendships.$inferInsert
): Promise<FriendshipRow> {
  const [row] = await db.insert(friendships).values(friendship).returning();
  return row;
}

export async function updateFriendshipStatus(
  db: Db,
  friendshipId: string,
  status: FriendshipRow['status']
): Promise<FriendshipRow> {
  const [row] = await db
    .update(friendships)
    .set({ status })
    .where(eq(friendships.id, friendshipId))
    .returning();
  return row;
}

export async function deleteFriendship(db: Db, friendshipId: string): Promise<void> {
  await db.delete(friendships).where(eq(friendships.id, friendshipId));
}

export interface FriendshipWithUser {
  friendship: FriendshipRow;
  otherUser: PublicUser;
}

/** Returns the user's friendships of every status, ordered by the other user's name. */
export function findFriendships(db: Db, userId: string): Promise<FriendshipWithUser[]> {
  const { requesterId, addresseeId } = friendships;
  const otherUserId = sql`coalesce(nullif(${requesterId}, ${userId}), ${addresseeId})`;
  return db
    .select({
      friendship: friendships,
      otherUser: { id: users.id, displayName: users.displayName },
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherUserId))
    .where(buildMemberCondition(userId))
    .orderBy(users.searchName, users.id);
}

/** Returns the user's accepted friends, ordered by name. */
export function findFriends(db: Db, userId: string): Promise<PublicUser[]> {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(sql`${users.id} in (select id from ${buildFriendsSubquery(userId)} as friend)`)
    .orderBy(users.searchName, users.id);
}
