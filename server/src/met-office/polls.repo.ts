import { eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { metOfficePolls, type PollRow } from './polls.tables.ts';

export async function recordPoll(db: Db, poll: PollRow): Promise<void> {
  await db
    .insert(metOfficePolls)
    .values(poll)
    .onConflictDoUpdate({ target: metOfficePolls.feed, set: poll });
}

export async function findLastPoll(db: Db, feed: PollRow['feed']): Promise<PollRow | undefined> {
  const [poll] = await db.select().from(metOfficePolls).where(eq(metOfficePolls.feed, feed));
  return poll;
}
