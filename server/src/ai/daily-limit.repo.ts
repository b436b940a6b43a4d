import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { dailyUses } from './daily-limit.tables.ts';

type Use = Omit<typeof dailyUses.$inferSelect, 'count'>;

/** Counts one use in a single statement, and says whether it was within `max`. */
export async function takeUse(db: Db, use: Use, max: number): Promise<boolean> {
  const isNewDay = sql`${dailyUses.day} < ${use.day}`;
  const taken = await db
    .insert(dailyUses)
    .values({ ...use, count: 1 })
    .onConflictDoUpdate({
      target: [dailyUses.userId, dailyUses.kind],
      set: {
        day: sql`greatest(${dailyUses.day}, ${use.day})`,
        count: sql`case when ${isNewDay} then 1 else ${dailyUses.count} + 1 end`,
      },
      setWhere: sql`${isNewDay} or ${dailyUses.count} < ${max}`,
    })
    .returning({ count: dailyUses.count });
  return taken.length > 0;
}

export async function returnUse(db: Db, { userId, kind, day }: Use): Promise<void> {
  await db
    .update(dailyUses)
    .set({ count: sql`${dailyUses.count} - 1` })
    .where(and(eq(dailyUses.userId, userId), eq(dailyUses.kind, kind), eq(dailyUses.day, day)));
}
