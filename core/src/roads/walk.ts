/** For straight-line distances, so it allows for a winding path. */
export const WALK_MINUTES_PER_KM = 20;

/** A shorter gap is usually a street or a driveway that the road table omits. */
const MIN_WALK_GAP_KM = 1;
const ROUNDING_MINUTES = 5;

export function requiresWalk(gapKm: number): boolean {
  return gapKm >= MIN_WALK_GAP_KM;
}

/** Returns the one-way walking time between the road and a point that is `gapKm` from it. */
export function calculateWalkMinutes(gapKm: number): number {
  if (!requiresWalk(gapKm)) return 0;
  return Math.round((gapKm * WALK_MINUTES_PER_KM) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

export function calculateReturnWalkMinutes(gapKm: number): number {
  return 2 * calculateWalkMinutes(gapKm);
}
