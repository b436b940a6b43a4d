import type { PublicUser } from '@varda/core/community/friendship';
import { and, eq } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { buildNotBlockedCondition } from './blocks.repo.ts';
import { inviteCodes } from './friends.tables.ts';

export async function findInviteCode(db: Db, userId: string): Promise<string | undefined> {
  const [row] = await db.select().from(inviteCodes).where(eq(inviteCodes.userId, userId));
  return row?.code;
}

/** Does nothing if the user already has a code, or if `code` belongs to another user. */
export async function insertInviteCode(db: Db, userId: string, code: string): Promise<void> {
  await db.insert(inviteCodes).values({ userId, code }).onConflictDoNothing();
}

export async function findUserByInviteCode(
  db: Db,
  viewerId: string,
  code: string
): Promise<PublicUser | undefined> {
  const [user] = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(inviteCodes)
    .innerJoin(users, eq(users.id, inviteCodes.userId))
    .where(and(eq(inviteCodes.code, code), buildNotBlockedCondition(viewerId, users.id)));
  return user;
}
