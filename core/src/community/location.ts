import { z } from 'zod';
import { DAY_MS } from '../clock.ts';
import { idSchema, instantSchema } from '../fields.ts';
import { pointSchema, type Point } from '../geo.ts';

export const MAX_LOCATION_AGE_MS = DAY_MS;

const GRID_CELL_KM = 1;
const EARTH_CIRCUMFERENCE_KM = 40_030;

const friendLocationSchema = pointSchema.extend({ userId: idSchema, lastSeenAt: instantSchema });
export type FriendLocation = z.infer<typeof friendLocationSchema>;

export const friendLocationsSchema = z.object({ locations: z.array(friendLocationSchema) });

/** Returns the centre of the cell of `degrees`, on an axis from `-maxDegrees` to `maxDegrees`. */
function snapToCellCenter(degrees: number, maxDegrees: number, axisLengthKm: number): number {
  const cellCount = Math.floor(axisLengthKm / GRID_CELL_KM);
  const cellDegrees = (2 * maxDegrees) / cellCount;
  const cellIndex = Math.min(Math.floor((degrees + maxDegrees) / cellDegrees), cellCount - 1);
  return Number(((cellIndex + 0.5) * cellDegrees - maxDegrees).toFixed(5));
}

/**
 * Returns the centre of the 1 km by 1 km cell that contains `point`. The cell width is derived from
 * the snapped latitude, because a width derived from `point.lat` would disclose that value.
 */
export function snapToGrid(point: Point): Point {
  const lat = snapToCellCenter(point.lat, 90, EARTH_CIRCUMFERENCE_KM / 2);
  const parallelLengthKm = EARTH_CIRCUMFERENCE_KM * Math.cos((lat * Math.PI) / 180);
  return { lat, lng: snapToCellCenter(point.lng, 180, parallelLengthKm) };
}
