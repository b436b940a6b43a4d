import { MINUTE_MS } from '../clock.ts';
import { distanceKm, type Point } from '../geo.ts';
import type { Fix } from '../position/fix.ts';

export const ARRIVAL_RADIUS_M = 300;
/** Hysteresis: without it, GPS drift at the radius would count as leaving and returning. */
const DEPARTURE_MARGIN_M = 50;
const MAX_START_FIX_AGE_MS = 15 * MINUTE_MS;

export interface Destination {
  destLat: number;
  destLng: number;
}

export type FixZone = 'inaccurate' | 'inside' | 'boundary' | 'outside';

export function getDestinationPoint({ destLat, destLng }: Destination): Point {
  return { lat: destLat, lng: destLng };
}

export function classifyFix(fix: Fix, destination: Destination): FixZone {
  if (fix.accuracyM > ARRIVAL_RADIUS_M) return 'inaccurate';
  const distanceM = distanceKm(fix, getDestinationPoint(destination)) * 1000;
  if (distanceM <= ARRIVAL_RADIUS_M) return 'inside';
  return distanceM - fix.accuracyM > ARRIVAL_RADIUS_M + DEPARTURE_MARGIN_M ? 'outside' : 'boundary';
}

/** Whether `fix` is recent enough to be taken as the position at `startedAt`. */
export function isStartFix(fix: Fix, startedAt: Date): boolean {
  return startedAt.getTime() - Date.parse(fix.fixAt) < MAX_START_FIX_AGE_MS;
}

/** The phone and the server both apply this rule to every fix of an open trip. */
export function detectTransition(
  fix: Fix,
  trip: Destination & { startedAt: Date; departedAt: Date | null }
): 'departure' | 'arrival' | null {
  const fixAt = new Date(fix.fixAt);
  if (fixAt < trip.startedAt) return null;
  const zone = classifyFix(fix, trip);
  if (trip.departedAt === null) return zone === 'outside' ? 'departure' : null;
  return zone === 'inside' && fixAt >= trip.departedAt ? 'arrival' : null;
}
