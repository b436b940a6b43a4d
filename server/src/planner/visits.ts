import { isOutdoorPlace } from '@varda/content/outdoor';
import type { Place } from '@varda/core/places/place';
import { calculateReturnWalkMinutes } from '@varda/core/roads/walk';
import { calculateDaylight, MINUTES_PER_DAY } from '@varda/core/trips/daylight';
import { minutesOfTime } from '@varda/core/wall-time';
import { findOpenWindows, type TimeWindow } from './opening-hours.ts';
import type { DayInput } from './plan-input.ts';
import { isBath, type Sight } from './sights.ts';

/** A sight on one date. The whole visit must lie inside one of `windows`. */
export interface Visit extends Sight {
  windows: TimeWindow[];
}

function createWindow(startTime: string, endTime: string): TimeWindow {
  return { start: minutesOfTime(startTime), end: minutesOfTime(endTime) };
}

const ALL_DAY = [{ start: 0, end: MINUTES_PER_DAY }];
const MEAL_TIMES = [createWindow('11:30', '14:45'), createWindow('17:30', '21:30')];
const SNACK_TIMES = [createWindow('10:30', '21:30')];
/** For places without `openingHours`. */
const ASSUMED_HOURS = {
  spa: [createWindow('11:00', '20:00')],
  pool: [createWindow('14:00', '19:00')],
  tour: [createWindow('09:00', '17:30')],
  indoor: [createWindow('10:00', '17:00')],
};
/** The ends of civil twilight are too dark for sightseeing. */
const TWILIGHT_MARGIN_MINUTES = 20;

function intersectWindows(first: TimeWindow[], second: TimeWindow[]): TimeWindow[] {
  return first
    .flatMap((a) =>
      second.map((b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) }))
    )
    .filter(({ start, end }) => start < end);
}

function getAssumedHours(place: Place): TimeWindow[] {
  if (isBath(place)) return place.kind === 'spa' ? ASSUMED_HOURS.spa : ASSUMED_HOURS.pool;
  if (place.kind === 'tour') return ASSUMED_HOURS.tour;
  const isUnrestricted =
    place.kind === 'restaurant' || place.kind === 'town' || isOutdoorPlace(place);
  return isUnrestricted ? ALL_DAY : ASSUMED_HOURS.indoor;
}

function getSuitableTimes(place: Place, date: string): TimeWindow[] {
  const { category, kind } = place;
  if (kind === 'restaurant') return MEAL_TIMES;
  if (category === 'restaurant') return SNACK_TIMES;
  if (category === 'museum') return ALL_DAY;
  if (category === 'hot_spring' && isBath(place)) return ALL_DAY;
  const { dawn, dusk } = calculateDaylight(date, place);
  return [{ start: dawn + TWILIGHT_MARGIN_MINUTES, end: dusk - TWILIGHT_MARGIN_MINUTES }];
}

/** The visit lasts at least the return walk from the road that `network` permits. */
export function createVisit(sight: Sight, { date, network }: DayInput): Visit {
  const { place, score } = sight;
  const openWindows = findOpenWindows(place, date) ?? getAssumedHours(place);
  const returnWalkMinutes = calculateReturnWalkMinutes(network.getGapKm(place));
  return {
    place,
    score,
    durationMinutes: Math.max(sight.durationMinutes, returnWalkMinutes),
    windows: intersectWindows(openWindows, getSuitableTimes(place, date)),
  };
}
