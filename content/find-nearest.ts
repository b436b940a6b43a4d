import { distanceKm, type Point } from '@varda/core/geo';

/** Returns the element of `candidates` closest to `point`. `candidates` must not be empty. */
export function findNearest<T extends Point>(point: Point, candidates: readonly T[]): T {
  let nearest = candidates[0];
  let minDistanceKm = Infinity;
  for (const candidate of candidates) {
    const candidateKm = distanceKm(point, candidate);
    if (candidateKm < minDistanceKm) {
      nearest = candidate;
      minDistanceKm = candidateKm;
    }
  }
  return nearest;
}
