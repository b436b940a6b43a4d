import { timeOfMinutes } from '../wall-time.ts';
import { MINUTES_PER_DAY } from './daylight.ts';
import { getEntryMinutes } from './entries.ts';
import { isBooking, type Item } from './items.ts';
import { scheduleEntries } from './schedule.ts';
import type { PlannedEntry } from './warnings.ts';

const STEP_MINUTES = 5;

function isTimedVisit({ item, phase, startTime }: PlannedEntry): boolean {
  return item.kind === 'place' && phase === 'single' && startTime !== null && !isBooking(item);
}

/** Returns the arrival at `entry` after `previousEntries`, rounded up; 0 if they have no time. */
function calculateArrivalMinutes(
  previousEntries: readonly PlannedEntry[],
  entry: PlannedEntry
): number {
  const entries = [...previousEntries, { ...entry, startTime: null, endTime: null }];
  const visitMinutesById = new Map(
    entries.map(({ item, visitMinutes }) => [item.id, visitMinutes])
  );
  const schedule = scheduleEntries(entries, ({ id }) => visitMinutesById.get(id) ?? 0);
  return Math.ceil((schedule.at(-1)?.expectedStart ?? 0) / STEP_MINUTES) * STEP_MINUTES;
}

/**
 * Assigns the start times of a day's visits in display order, and delays each visit until it can be
 * reached. Durations and bookings are unchanged. Returns the changed items, or none if a visit would
 * run past midnight.
 */
export function retimeVisits(entries: readonly PlannedEntry[]): Item[] {
  const visits = entries.filter(isTimedVisit);
  const sortedStarts = visits
    .flatMap((visit) => getEntryMinutes(visit).start ?? [])
    .sort((a, b) => a - b);
  const retimedEntries = [...entries];
  const changedItems: Item[] = [];

  for (const [visitIndex, visit] of visits.entries()) {
    const entryIndex = entries.indexOf(visit);
    const arrival = calculateArrivalMinutes(retimedEntries.slice(0, entryIndex), visit);
    const newStart = Math.max(sortedStarts[visitIndex], arrival);
    const { start, end } = getEntryMinutes(visit);
    const newEnd = start === null || end === null ? null : newStart + end - start;
    if ((newEnd ?? newStart) >= MINUTES_PER_DAY) return [];

    const times = {
      startTime: timeOfMinutes(newStart),
      endTime: newEnd === null ? null : timeOfMinutes(newEnd),
    };
    retimedEntries[entryIndex] = { ...visit, ...times };
    if (newStart !== start) changedItems.push({ ...visit.item, ...times });
  }
  return changedItems;
}
