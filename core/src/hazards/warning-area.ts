import type { LngLat } from '../roads/section.ts';
import type { Warning } from './warning.ts';

/** Forecast regions are outlined with about a dozen vertices, which cuts off capes and islands. */
const AREA_MARGIN_KM = 10;
const KM_PER_DEGREE = 111.195;

/** Kilometres east and north of the position under test. */
type Offset = { x: number; y: number };
type Edge = [start: Offset, end: Offset];

function projectEdges(polygon: readonly LngLat[], [originLng, originLat]: LngLat): Edge[] {
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  const vertices = polygon.map(([lng, lat]) => ({
    x: (lng - originLng) * kmPerLngDegree,
    y: (lat - originLat) * KM_PER_DEGREE,
  }));
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
}

function crossesEastwardRay([start, end]: Edge): boolean {
  if (start.y > 0 === end.y > 0) return false;
  return start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0;
}

function calculateEdgeDistanceKm([start, end]: Edge): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength > 0 ? -(start.x * deltaX + start.y * deltaY) / squaredLength : 0;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

function isInOrNearPolygon(position: LngLat, polygon: readonly LngLat[]): boolean {
  const edges = projectEdges(polygon, position);
  const isInside = edges.filter(crossesEastwardRay).length % 2 === 1;
  return isInside || edges.some((edge) => calculateEdgeDistanceKm(edge) <= AREA_MARGIN_KM);
}

export function isInWarningArea(position: LngLat, { polygons }: Warning): boolean {
  return polygons.length === 0 || polygons.some((polygon) => isInOrNearPolygon(position, polygon));
}
