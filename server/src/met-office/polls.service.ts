import { MAX_FEED_AGE_MS } from '@varda/core/hazards/feed';
import type { Context } from '../context.ts';
import { findLastPoll } from './polls.repo.ts';
import type { PollRow } from './polls.tables.ts';

/** Changes with each successful poll, and periodically in an outage so that entries age out. */
export async function readFeedVersion(
  { db, clock }: Context,
  feed: PollRow['feed']
): Promise<string> {
  const fetchedAtMs = (await findLastPoll(db, feed))?.fetchedAt.getTime() ?? 0;
  const outagePeriodCount = Math.trunc((clock.now().getTime() - fetchedAtMs) / MAX_FEED_AGE_MS);
  return `${fetchedAtMs}.${outagePeriodCount}`;
}
