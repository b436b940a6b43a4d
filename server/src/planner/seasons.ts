import type { Place } from '@varda/core/places/place';
import { isMonthInSeason } from '@varda/core/places/season';

const WINTER = { from: 11, to: 3 };

export function isDateInSeason(date: string, season: NonNullable<Place['season']>): boolean {
  return isMonthInSeason(Number(date.slice(5, 7)), season);
}

export function isWinter(date: string): boolean {
  return isDateInSeason(date, WINTER);
}
