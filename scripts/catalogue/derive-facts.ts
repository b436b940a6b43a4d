import { KINDS } from '@varda/content/kinds';
import type { Place } from '@varda/core/places/place';
import type { LocatedPlace } from './source-row.ts';
import { findZoneHazards } from './zones.ts';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH_PATTERN = `(${MONTHS.join('|')})`;
const MONTH_RANGE_PATTERN = new RegExp(`^${MONTH_PATTERN}(?: \\d{1,2})? ?- ?${MONTH_PATTERN}`);

/** Returns the month range of `openingHours` if it is one rule that is limited to that range. */
export function parseSeason(openingHours: string): Place['season'] {
  const match = MONTH_RANGE_PATTERN.exec(openingHours);
  if (!match) return undefined;
  const remainder = openingHours.slice(match[0].length);
  if (new RegExp(`;|\\|\\||${MONTH_PATTERN}`).test(remainder)) return undefined;
  return { from: MONTHS.indexOf(match[1]) + 1, to: MONTHS.indexOf(match[2]) + 1 };
}

/** Adds the season implied by the opening hours and the hazards implied by the position. */
export function deriveFacts(place: LocatedPlace): LocatedPlace {
  const extras = { ...place.extras };
  extras.season ??= parseSeason(extras.hours ?? '');
  const zoneHazards = findZoneHazards(place);
  if (zoneHazards.length > 0) {
    const baseHazards = extras.hazards ?? KINDS[place.kind].hazards ?? [];
    extras.hazards = [...new Set([...baseHazards, ...zoneHazards])];
  }
  return { ...place, extras };
}
