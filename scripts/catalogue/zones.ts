import type { Access } from '@varda/content/place-row';
import { distanceKm, type Point } from '@varda/core/geo';
import type { Hazard } from '@varda/core/places/place';
import type { Candidate } from './source-row.ts';

type Zone = Point & { name: string; radiusKm: number };

/** Areas that no car can reach. The road table has no coastline, so it cannot identify them. */
const BOAT_ZONES: Zone[] = [
  { name: 'Viðey', lat: 64.165, lng: -21.855, radiusKm: 0.6 },
  { name: 'Flatey', lat: 65.375, lng: -22.915, radiusKm: 4 },
  { name: 'Vigur', lat: 66.055, lng: -22.83, radiusKm: 1.2 },
  { name: 'Æðey', lat: 66.095, lng: -22.665, radiusKm: 1 },
  { name: 'Hornstrandir west', lat: 66.42, lng: -22.9, radiusKm: 17 },
  { name: 'Hornstrandir east', lat: 66.38, lng: -22.3, radiusKm: 20 },
  { name: 'Grímsey in Steingrímsfjörður', lat: 65.683, lng: -21.395, radiusKm: 1 },
  { name: 'Drangey', lat: 65.945, lng: -19.685, radiusKm: 2 },
  { name: 'Hrísey', lat: 66.0, lng: -18.385, radiusKm: 3 },
  { name: 'Grímsey', lat: 66.545, lng: -18.0, radiusKm: 6 },
];

/** The lava fields of the eruptions since 2021 and their surroundings. */
const RECENT_LAVA_ZONES: Zone[] = [
  { name: 'Sundhnúkur and Grindavík', lat: 63.87, lng: -22.41, radiusKm: 5.5 },
  { name: 'Fagradalsfjall', lat: 63.895, lng: -22.26, radiusKm: 4.5 },
];

/** Beaches south of this latitude face the open Atlantic. */
const SOUTH_COAST_MAX_LAT = 64.06;

function isInZones(point: Point, zones: Zone[]): boolean {
  return zones.some((zone) => distanceKm(point, zone) <= zone.radiusKm);
}

export function findBoatAccess(point: Point): Access | undefined {
  return isInZones(point, BOAT_ZONES) ? { by: 'boat', walkKm: 0 } : undefined;
}

/** Returns the hazards that follow from the position of `place`, in addition to its kind's. */
export function findZoneHazards(place: Candidate): Hazard[] {
  const hazards: Hazard[] = [];
  if (isInZones(place, RECENT_LAVA_ZONES)) hazards.push('recent_lava');
  if (place.kind === 'beach' && place.lat <= SOUTH_COAST_MAX_LAT) hazards.push('sneaker_waves');
  return hazards;
}
