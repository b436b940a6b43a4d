import { setImmediate } from 'node:timers/promises';
import type { PlacePredicate } from '@varda/core/places/filter';
import type { Place } from '@varda/core/places/place';
import { addVisit, type DayDraft } from './day-draft.ts';
import { isSameSight, rankOptions, type SightOption } from './sight-options.ts';
import { createVisit } from './visits.ts';

/** A day while sights are assigned. Both fields are replaced as visits are added. */
export interface DayState {
  draft: DayDraft;
  options: SightOption[];
}

export interface VisitQuery {
  /** The days to choose from. Defaults to all. */
  days?: DayState[];
  isMatch?: PlacePredicate;
  /** Accepts a visit whose detour costs more than its score. */
  isForced?: boolean;
}

/** The extra driving that opening hours or daylight may cause by forcing another order. */
const MAX_BACKTRACK_MINUTES = 20;
/** Only a forced visit may cause a longer wait for its opening hours. */
const MAX_WAIT_MINUTES = 45;

export function hasMatchingVisit(days: DayState[], isMatch: PlacePredicate): boolean {
  return days.some(({ draft }) => draft.visits.some(({ place }) => isMatch(place)));
}

/** Removes `place` from the options of every day. */
export function reservePlace(allDays: DayState[], place: Place): void {
  for (const day of allDays) {
    day.options = day.options.filter(({ sight }) => !isSameSight(place, sight.place));
  }
}

function findBestOption(
  days: DayState[],
  isMatch: PlacePredicate
): { day: DayState; option: SightOption } | undefined {
  return days
    .flatMap((day) => {
      const option = day.options.find(({ sight, mayFit }) => mayFit && isMatch(sight.place));
      return option ? { day, option } : [];
    })
    .sort((a, b) => b.option.gain - a.option.gain)
    .at(0);
}

function causesBacktrack(before: DayDraft, after: DayDraft, option: SightOption): boolean {
  const addedMinutes = after.schedule.driveMinutes - before.schedule.driveMinutes;
  return addedMinutes > option.detourMinutes + MAX_BACKTRACK_MINUTES;
}

function causesWait(before: DayDraft, after: DayDraft): boolean {
  return after.schedule.maxWaitMinutes > Math.max(MAX_WAIT_MINUTES, before.schedule.maxWaitMinutes);
}

/** Adds the feasible match with the highest gain to its day. Returns false if there is none. */
export async function addBestVisit(allDays: DayState[], query: VisitQuery): Promise<boolean> {
  const { days = allDays, isMatch = () => true, isForced = false } = query;
  const best = findBestOption(days, isMatch);
  if (!best || (!isForced && best.option.gain <= 0)) return false;
  await setImmediate();

  const { day, option } = best;
  const draft = addVisit(day.draft, createVisit(option.sight, day.draft.day));
  if (
    !draft ||
    causesBacktrack(day.draft, draft, option) ||
    (!isForced && causesWait(day.draft, draft))
  ) {
    day.options = day.options.filter((other) => other !== option);
    return addBestVisit(allDays, query);
  }

  reservePlace(allDays, option.sight.place);
  day.draft = draft;
  day.options = rankOptions(
    draft,
    day.options.map(({ sight }) => sight)
  );
  return true;
}
