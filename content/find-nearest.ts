import { distanceKm, type Point } from '@varda/core/geo';
import { KM_PER_LAT_DEGREE } from '@varda/core/planar';

/** Returns the element of `candidates` closest to `point`. `candidates` must not be empty. */
export function findNearest<T extends Point>(point: Point, candidates: readonly T[]): T {
  let nearest = candidates[0];
  let minDistanceKm = Infinity;
  for (const candidate of candidates) {
    // The latitude difference gives a lower bound of the distance.
    if (Math.abs(candidate.lat - point.lat) * KM_PER_LAT_DEGREE > minDistanceKm) continue;
    const candidateKm = distanceKm(point, candidate);
    if (candidateKm < minDistanceKm) {
      nearest = candidate;
      minDistanceKm = candidateKm;
    }
  }
  return nearest;
}
