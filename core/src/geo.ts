import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });
export type Point = z.infer<typeof pointSchema>;

export type Box = readonly [west: number, south: number, east: number, north: number];

export const ICELAND: Box = [-24.7, 63.2, -13.2, 66.7];

export const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord =
    halfLat ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * halfLng ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The direction to set off in, in degrees clockwise from true north. */
export function bearingDegrees(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lngGap = (to.lng - from.lng) * RADIANS;
  const east = Math.sin(lngGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngGap);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(from: Point, to: Point): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees(from, to) / 45) % 8];
}

export function isInside({ lat, lng }: Point, [west, south, east, north]: Box): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function isInIceland(point: Point): boolean {
  return isInside(point, ICELAND);
}
