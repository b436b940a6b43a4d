import type { Place } from './place.ts';

/** `month` is 1 for January. `season` may wrap the year, and undefined means all year. */
export function isMonthInSeason(month: number, season: Place['season']): boolean {
  if (!season) return true;
  const { from, to } = season;
  return from <= to ? month >= from && month <= to : month >= from || month <= to;
}

/** `date` is `YYYY-MM-DD`. */
export function isDateInSeason(date: string, season: Place['season']): boolean {
  return isMonthInSeason(Number(date.slice(5, 7)), season);
}
