import { distanceKm, type Point } from '../geo.ts';

const DETOUR_FACTOR = 1.3;
const SPEED_KMH = 70;

/** The offline estimate, shown with "≈" while no road time is cached. */
export function estimateDrive(from: Point, to: Point): { minutes: number; km: number } {
  const km = distanceKm(from, to) * DETOUR_FACTOR;
  return { minutes: Math.round((km / SPEED_KMH) * 60), km };
}
