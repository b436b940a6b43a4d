import type { Vehicle } from './route.ts';

/**
 * Nested subsets of the road network. `summer` adds the passes without winter service to
 * `allYear`; `highland` adds F-roads, highland roads, fords and tracks to `summer`.
 */
export const ACCESS_LEVEL = { allYear: 0, summer: 1, highland: 2 } as const;
export type AccessLevel = (typeof ACCESS_LEVEL)[keyof typeof ACCESS_LEVEL];
export const ACCESS_LEVELS: AccessLevel[] = Object.values(ACCESS_LEVEL);

/** An inclusive range of `MM-DD` values. */
type Season = readonly [firstDay: string, lastDay: string];

const SUMMER_SEASON: Season = ['05-20', '10-15'];
const HIGHLAND_SEASON: Season = ['06-15', '09-15'];

function isInSeason(date: string, [firstDay, lastDay]: Season): boolean {
  const monthAndDay = date.slice(5);
  return monthAndDay >= firstDay && monthAndDay <= lastDay;
}

/** Returns the highest access level that `vehicle` may use on `date` (`YYYY-MM-DD`). */
export function getAccessLevel(vehicle: Vehicle, date: string): AccessLevel {
  if (vehicle === '4x4' && isInSeason(date, HIGHLAND_SEASON)) return ACCESS_LEVEL.highland;
  return isInSeason(date, SUMMER_SEASON) ? ACCESS_LEVEL.summer : ACCESS_LEVEL.allYear;
}
