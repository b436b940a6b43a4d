import { isDateInSeason } from '@varda/core/places/season';

const WINTER = { from: 11, to: 3 };

export function isWinter(date: string): boolean {
  return isDateInSeason(date, WINTER);
}
