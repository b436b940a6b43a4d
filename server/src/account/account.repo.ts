import type { ProfileChange } from '@varda/core/account/profile';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { users, type UserRow } from './account.tables.ts';

export async function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.id, id));
  return row;
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

/** Returns false if a user with `user.email` already exists. */
export async function insertUserIfNew(db: Db, user: typeof users.$inferInsert): Promise<boolean> {
  const result = await db.insert(users).values(user).onConflictDoNothing({ target: users.email });
  return result.rowCount === 1;
}

export async function updateUser(
  db: Db,
  id: string,
  { shareLocation, ...fields }: ProfileChange & { searchName?: string },
  now: Date
): Promise<UserRow | undefined> {
  // Idempotent: resetting sharingSince on a replayed request would hide the fixes taken since.
  const sharingSince = shareLocation ? sql`coalesce(${users.sharingSince}, ${now})` : null;
  const [row] = await db
    .update(users)
    .set({ ...fields, ...(shareLocation !== undefined && { sharingSince }), updatedAt: now })
    .where(eq(users.id, id))
    .returning();
  return row;
}
