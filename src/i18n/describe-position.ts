import { findNearest } from '@varda/content/find-nearest';
import { findNearestTown } from '@varda/content/towns';
import { compassPoint, distanceKm, type Point } from '@varda/core/geo';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import type { Wording } from './wording';

const AT_LANDMARK_KM = 0.1;
const MAX_LANDMARK_DISTANCE_KM = 150;

/**
 * Describes `point` relative to the nearest place and the nearest town, such as "2 km north of
 * Gullfoss". It uses the Icelandic names, which dispatchers know. Empty far from Iceland.
 */
export function describePosition(
  point: Point,
  places: readonly Place[],
  { t, format }: Wording
): string[] {
  const town = findNearestTown(point);
  if (distanceKm(point, town) > MAX_LANDMARK_DISTANCE_KM) return [];

  function describeOffset(landmark: Point, name: string): string {
    const km = distanceKm(landmark, point);
    if (km < AT_LANDMARK_KM) return t('safety.position.at', { name });
    const direction = t(`safety.position.direction.${compassPoint(landmark, point)}`);
    return t('safety.position.offset', { distance: format.distance(km), direction, name });
  }

  const fromTown = describeOffset(town, town.name);
  const place = places.length > 0 ? findNearest(point, places) : null;
  if (!place || place.id === town.id) return [fromTown];
  return [describeOffset(place, inLanguage(place.name, 'is')), fromTown];
}
