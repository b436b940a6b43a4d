import type { Box, Point } from '@varda/core/geo';
import { toPoint } from '@varda/core/roads/section';
import type { MapOverlay } from './overlay';

/** A camera target. Without `zoom` the camera keeps its zoom level. */
export type MapFocus = { center: Point; zoom?: number } | { bounds: Box };

export const ICELAND_FOCUS: MapFocus = { bounds: [-23.4, 63.4, -14.6, 66.5] };
export const MIN_ZOOM = 3.5;
export const MAX_ZOOM = 18;

/** Keeps the camera from zooming to street level on coincident points. */
const FIT_MARGIN_KM = 1.5;
const KM_PER_DEGREE_LAT = 111;
/** At 65° north, the middle of Iceland. */
const KM_PER_DEGREE_LNG = 47;

/** Returns the bounding box of a non-empty `points`, extended by `marginKm` on every side. */
export function calculateBounds(points: readonly Point[], marginKm: number): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  const latMargin = marginKm / KM_PER_DEGREE_LAT;
  const lngMargin = marginKm / KM_PER_DEGREE_LNG;
  return [
    west - lngMargin,
    Math.max(south - latMargin, -90),
    east + lngMargin,
    Math.min(north + latMargin, 90),
  ];
}

/** Returns a focus that shows all of `points`, or Iceland if there are none. */
export function fitPoints(points: readonly Point[]): MapFocus {
  return points.length === 0 ? ICELAND_FOCUS : { bounds: calculateBounds(points, FIT_MARGIN_KM) };
}

export function fitOverlay({ markers, lines }: MapOverlay): MapFocus {
  return fitPoints([...markers, ...lines.flatMap((line) => line.coordinates.map(toPoint))]);
}

/** Omits a zoom equal to that of `previousFocus`, so following a point keeps the user's zoom. */
export function omitUnchangedZoom(focus: MapFocus, previousFocus: MapFocus | null): MapFocus {
  if (!previousFocus || 'bounds' in focus || 'bounds' in previousFocus) return focus;
  return focus.zoom === previousFocus.zoom ? { center: focus.center } : focus;
}
