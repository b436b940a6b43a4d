import type { Language } from '@varda/core/language';
import type { SafetyContact } from '@varda/core/tracking/safety-trip';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { friendships } from '../friends/friends.tables.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

/** Travellers and contacts by user id. */
export type Participants = Map<string | null, { displayName: string; language: Language }>;

export async function findParticipants(db: Db, trips: SafetyTripRow[]): Promise<Participants> {
  const userIds = trips.flatMap((trip) => [trip.userId, trip.contactUserId]);
  if (userIds.length === 0) return new Map();
  const rows = await db
    .select({ id: users.id, displayName: users.displayName, language: users.language })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)}::uuid[])`);
  return new Map(rows.map((row) => [row.id, row]));
}

function buildFriendshipCondition(userId: string): SQL | undefined {
  return and(
    eq(friendships.status, 'accepted'),
    or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId))
  );
}

export function findContacts(db: Db, userId: string): Promise<SafetyContact[]> {
  const friendId = sql`case when ${friendships.requesterId} = ${userId}
    then ${friendships.addresseeId} else ${friendships.requesterId} end`;
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(friendships)
    .innerJoin(users, eq(users.id, friendId))
    .where(buildFriendshipCondition(userId))
    .orderBy(users.searchName, users.id);
}

/** Returns whether the users are friends, and keeps the friendship from ending until commit. */
export async function lockFriendship(db: Db, userId: string, friendId: string): Promise<boolean> {
  if (userId === friendId) return false;
  const rows = await db
    .select({ id: friendships.id })
    .from(friendships)
    .where(and(buildFriendshipCondition(userId), buildFriendshipCondition(friendId)))
    .for('share');
  return rows.length > 0;
}

/** Blocks `lockFriendship` for all friendships of the user until commit. */
export async function lockAllFriendships(db: Db, userId: string): Promise<void> {
  await db
    .select({ id: friendships.id })
    .from(friendships)
    .where(buildFriendshipCondition(userId))
    .orderBy(friendships.id)
    .for('update');
}
