import { isOutdoorPlace } from '@varda/content/outdoor';
import type { Place } from '@varda/core/places/place';
import { calculateDaylight, MINUTES_PER_DAY } from '@varda/core/trips/daylight';
import { minutesOfTime } from '@varda/core/wall-time';
import { findOpenWindows, type TimeWindow } from './opening-hours.ts';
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
const ASSUMED_BATH_HOURS = [createWindow('13:00', '19:00')];
const ASSUMED_INDOOR_HOURS = [createWindow('11:00', '17:00')];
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
  if (isBath(place)) return ASSUMED_BATH_HOURS;
  return place.kind === 'restaurant' || isOutdoorPlace(place) ? ALL_DAY : ASSUMED_INDOOR_HOURS;
}

function getSuitableTimes(place: Place, date: string): TimeWindow[] {
  const { category, kind } = place;
  if (kind === 'restaurant') return MEAL_TIMES;
  if (category === 'restaurant' || category === 'museum') return ALL_DAY;
  if (category === 'hot_spring' && isBath(place)) return ALL_DAY;
  const { dawn, dusk } = calculateDaylight(date, place);
  return [{ start: dawn + TWILIGHT_MARGIN_MINUTES, end: dusk - TWILIGHT_MARGIN_MINUTES }];
}

export function createVisit(sight: Sight, date: string): Visit {
  const { place } = sight;
  const openWindows = findOpenWindows(place, date) ?? getAssumedHours(place);
  return { ...sight, windows: intersectWindows(openWindows, getSuitableTimes(place, date)) };
}
