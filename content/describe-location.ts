import { compassPoint, distanceKm, type CompassPoint, type Point } from '@varda/core/geo';
import type { Language } from '@varda/core/language';
import { toTownDative } from '@varda/core/places/town-dative';
import { findNearestTown } from './towns.ts';

const DIRECTIONS: Record<Language, Record<CompassPoint, string>> = {
  en: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  de: { n: 'N', ne: 'NO', e: 'O', se: 'SO', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  is: { n: 'N', ne: 'NA', e: 'A', se: 'SA', s: 'S', sw: 'SV', w: 'V', nw: 'NV' },
};

/** Describes `point` relative to the nearest town, such as "12 km NE of Grindavík". */
export function describeLocation(point: Point): Record<Language, string> {
  const town = findNearestTown(point);
  const km = Math.round(distanceKm(town, point));
  const dative = toTownDative(town.name);
  if (km === 0) return { en: `At ${town.name}`, de: `Bei ${town.name}`, is: `Hjá ${dative}` };

  const direction = compassPoint(town, point);
  return {
    en: `${km} km ${DIRECTIONS.en[direction]} of ${town.name}`,
    de: `${km} km ${DIRECTIONS.de[direction]} von ${town.name}`,
    is: `${km} km ${DIRECTIONS.is[direction]} af ${dative}`,
  };
}
