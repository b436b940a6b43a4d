import { describeLocation } from '@varda/content/describe-location';
import { HOUR_MS } from '@varda/core/clock';
import { QUAKE_WINDOW_MS, type Quake, type QuakeList } from '@varda/core/hazards/quake';
import type { Context } from '../context.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import { parseQuakes } from '../met-office/parse-quakes.ts';
import { findLastPoll, recordPoll } from '../met-office/polls.repo.ts';
import { diffQuakes } from './diff-quakes.ts';
import { quakeAlertSweep } from './quake-alerts.service.ts';
import {
  deleteQuakesBefore,
  findAllQuakes,
  findListedQuakes,
  upsertQuakes,
} from './quakes.repo.ts';
import type { QuakeRow } from './quakes.tables.ts';

/** An event dated further into the future than this is ignored. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - QUAKE_WINDOW_MS);
}

/** Fetches the whole window, because the API reports neither revisions nor withdrawals. */
async function pollQuakes({ db, log, metOffice }: Context, now: Date): Promise<void> {
  const windowStart = getWindowStart(now);
  const windowEnd = new Date(now.getTime() + MAX_CLOCK_SKEW_MS);
  const { events, invalidIds } = parseQuakes(await metOffice.fetchQuakeEvents(windowStart));
  const isComplete = invalidIds.length === 0;
  if (!isComplete) log.warn({ invalidCount: invalidIds.length }, 'skipped invalid quake features');

  const changedRows = diffQuakes(await findAllQuakes(db), {
    events: events.filter(({ time }) => time >= windowStart && time <= windowEnd),
    invalidIds,
  });
  await db.transaction(async (transaction) => {
    await upsertQuakes(transaction, changedRows);
    await deleteQuakesBefore(transaction, windowStart);
    await recordPoll(transaction, { feed: 'quakes', fetchedAt: now, isComplete });
    await wakeSweep(transaction, quakeAlertSweep.name);
  });
}

export const quakePollSweep: Sweep = { name: 'poll_quakes', everyMinutes: 5, run: pollQuakes };

function toQuake(row: QuakeRow): Quake {
  return {
    id: row.id,
    time: row.time.toISOString(),
    lat: row.lat,
    lng: row.lng,
    depthKm: row.depthKm,
    magnitude: row.magnitude,
    isReviewed: row.isReviewed,
    locationText: describeLocation(row).en,
  };
}

export async function listQuakes({ db, clock }: Context): Promise<Omit<QuakeList, 'version'>> {
  // Read first, so that a concurrent poll cannot make the rows look newer than they are.
  const poll = await findLastPoll(db, 'quakes');
  const rows = await findListedQuakes(db, getWindowStart(clock.now()));
  return { fetchedAt: poll?.fetchedAt.toISOString() ?? null, quakes: rows.map(toQuake) };
}
