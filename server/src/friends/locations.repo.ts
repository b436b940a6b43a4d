import { and, gt, gte, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { buildFriendsSubquery } from './friendships.repo.ts';

interface SharedFix {
  userId: string;
  lat: number;
  lng: number;
  fixAt: Date;
}

/** Returns the exact last fixes that friends took after `cutoff` and while sharing was on. */
export async function findSharedFixes(
  db: Db,
  viewerId: string,
  cutoff: Date
): Promise<SharedFix[]> {
  const rows = await db
    .select({ userId: users.id, lat: users.lastLat, lng: users.lastLng, fixAt: users.lastSeenAt })
    .from(users)
    .where(
      and(
        sql`${users.id} in (select id from ${buildFriendsSubquery(viewerId)} as friend)`,
        // sharingSince is null while sharing is off, so the comparison excludes that row.
        gte(users.lastSeenAt, users.sharingSince),
        gt(users.lastSeenAt, cutoff)
      )
    )
    .orderBy(users.searchName, users.id);
  // lastLat, lastLng and lastSeenAt are always written together.
  return rows as SharedFix[];
}
