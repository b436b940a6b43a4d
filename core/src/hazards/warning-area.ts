import type { Point } from '../geo.ts';
import { projectOntoSegment } from '../planar.ts';
import { toPoint, type LngLat } from '../roads/section.ts';
import type { Warning } from './warning.ts';

/** Forecast regions are outlined with about a dozen vertices, which cuts off capes and islands. */
const AREA_MARGIN_KM = 10;

type Edge = [start: Point, end: Point];

function crossesEastwardRay(point: Point, [start, end]: Edge): boolean {
  const startsNorth = start.lat > point.lat;
  const endsNorth = end.lat > point.lat;
  if (startsNorth === endsNorth) return false;
  const fraction = (point.lat - start.lat) / (end.lat - start.lat);
  return start.lng + fraction * (end.lng - start.lng) > point.lng;
}

function isInOrNearPolygon(point: Point, polygon: readonly LngLat[]): boolean {
  const vertices = polygon.map(toPoint);
  const edges = vertices.map((vertex, index): Edge => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
  const isInside = edges.filter((edge) => crossesEastwardRay(point, edge)).length % 2 === 1;
  return (
    isInside || edges.some((edge) => projectOntoSegment(point, ...edge).gapKm <= AREA_MARGIN_KM)
  );
}

export function isInWarningArea(position: LngLat, { polygons }: Warning): boolean {
  return (
    polygons.length === 0 ||
    polygons.some((polygon) => isInOrNearPolygon(toPoint(position), polygon))
  );
}
