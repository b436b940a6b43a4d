import { distanceKm, type Point } from '../geo.ts';
import type { Route } from '../roads/route.ts';
import { toPoint } from '../roads/section.ts';

const KM_PER_DEGREE_LATITUDE = 111;

export interface RouteMatch<T> {
  candidate: T;
  /** Road distance from the start of the route to the matching vertex. */
  offsetKm: number;
}

/** Returns one match for each pair of a line vertex and a candidate within `radiusKm` of it. */
export function findAlongRoute<T extends Point>(
  route: Route,
  candidates: readonly T[],
  radiusKm: number
): RouteMatch<T>[] {
  const vertices = route.line.map(toPoint);
  const maxLatitudeDelta = radiusKm / KM_PER_DEGREE_LATITUDE;
  const matches: RouteMatch<T>[] = [];
  let lineKm = 0;

  vertices.forEach((vertex, index) => {
    if (index > 0) lineKm += distanceKm(vertices[index - 1], vertex);
    for (const candidate of candidates) {
      if (Math.abs(candidate.lat - vertex.lat) > maxLatitudeDelta) continue;
      if (distanceKm(candidate, vertex) <= radiusKm) matches.push({ candidate, offsetKm: lineKm });
    }
  });

  // The simplified line is shorter than the road.
  const scale = lineKm > 0 ? route.km / lineKm : 0;
  return matches.map(({ candidate, offsetKm }) => ({ candidate, offsetKm: offsetKm * scale }));
}
