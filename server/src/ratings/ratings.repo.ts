import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { isBeforeKeyset } from '../db/keyset.ts';
import { buildNotBlockedCondition } from '../friends/blocks.repo.ts';
import type { PageRange } from '../http/pagination.ts';
import { ratings, ratingTotals } from './ratings.tables.ts';

export interface AuthoredRating {
  rating: typeof ratings.$inferSelect;
  displayName: string;
}
export type TotalsRow = typeof ratingTotals.$inferSelect;

/** Lists ratings with a comment or a recommendation, newest first. `viewerId` is '' for a guest. */
export function listRatings(
  db: Db,
  viewerId: string,
  placeId: string,
  { before, limit }: PageRange
): Promise<AuthoredRating[]> {
  return db
    .select({ rating: ratings, displayName: users.displayName })
    .from(ratings)
    .innerJoin(users, eq(users.id, ratings.userId))
    .where(
      and(
        eq(ratings.placeId, placeId),
        sql`(${ratings.recommend} or ${ratings.comment} <> '')`,
        viewerId ? buildNotBlockedCondition(viewerId, ratings.userId) : undefined,
        isBeforeKeyset(ratings.updatedAt, ratings.userId, before)
      )
    )
    .orderBy(desc(ratings.updatedAt), desc(ratings.userId))
    .limit(limit);
}

export async function findTotals(db: Db, placeId: string): Promise<TotalsRow | undefined> {
  const [row] = await db.select().from(ratingTotals).where(eq(ratingTotals.placeId, placeId));
  return row;
}
