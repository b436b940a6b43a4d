import { eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { users, type UserRow } from './account.tables.ts';

export async function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.id, id));
  return row;
}

export async function findOrInsertUser(db: Db, user: typeof users.$inferInsert): Promise<UserRow> {
  const [row] = await db
    .insert(users)
    .values(user)
    .onConflictDoUpdate({ target: users.email, set: { email: user.email } })
    .returning();
  return row;
}
