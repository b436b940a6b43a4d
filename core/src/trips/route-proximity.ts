import { distanceKm, type Point } from '../geo.ts';
import { KM_PER_LAT_DEGREE } from '../planar.ts';
import type { Route } from '../roads/route.ts';
import { toPoint } from '../roads/section.ts';

export interface RouteMatch<T> {
  candidate: T;
  /** Road distance from the start of the route to the matching vertex. */
  offsetKm: number;
}

/** Returns the distance along the line to each of `vertices`. */
function calculateOffsetsKm(vertices: readonly Point[]): number[] {
  const offsetsKm = [0];
  for (let index = 1; index < vertices.length; index++) {
    offsetsKm.push(offsetsKm[index - 1] + distanceKm(vertices[index - 1], vertices[index]));
  }
  return offsetsKm;
}

/** Returns one match for each pair of a line vertex and a candidate within `radiusKm` of it. */
export function findAlongRoute<T extends Point>(
  route: Route,
  candidates: readonly T[],
  radiusKm: number
): RouteMatch<T>[] {
  const vertices = route.line.map(toPoint);
  if (vertices.length === 0) return [];
  const offsetsKm = calculateOffsetsKm(vertices);
  const lineKm = offsetsKm[offsetsKm.length - 1];
  // The simplified line is shorter than the road.
  const scale = lineKm > 0 ? route.km / lineKm : 0;

  // By the triangle inequality, a path through a match is at most 2 * radiusKm longer than the line.
  const [start, end] = [vertices[0], vertices[vertices.length - 1]];
  const nearbyCandidates = candidates.filter(
    (candidate) =>
      distanceKm(start, candidate) + distanceKm(candidate, end) <= lineKm + 2 * radiusKm
  );

  const maxLatitudeDelta = radiusKm / KM_PER_LAT_DEGREE;
  const matches: RouteMatch<T>[] = [];
  vertices.forEach((vertex, index) => {
    const offsetKm = offsetsKm[index] * scale;
    for (const candidate of nearbyCandidates) {
      if (Math.abs(candidate.lat - vertex.lat) > maxLatitudeDelta) continue;
      if (distanceKm(candidate, vertex) <= radiusKm) matches.push({ candidate, offsetKm });
    }
  });
  return matches;
}
