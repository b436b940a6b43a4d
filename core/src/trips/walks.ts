import { calculateReturnWalkMinutes, calculateWalkMinutes } from '../roads/walk.ts';
import type { RoutedEntry } from './days.ts';
import type { Item } from './items.ts';

interface ItemWalk {
  /** The walk that precedes the item's start and follows its end. */
  approachMinutes: number;
  /** The walk that lies between the item's start and end. */
  minDurationMinutes: number;
}

/**
 * A visit starts and ends at the road, like the catalogue's `visitMinutes`. The times of any other
 * item, such as a tour or a hut, apply at its position, which is `gapKm` from the road.
 */
export function calculateItemWalk({ kind }: Item, gapKm: number): ItemWalk {
  return kind === 'place'
    ? { approachMinutes: 0, minDurationMinutes: calculateReturnWalkMinutes(gapKm) }
    : { approachMinutes: calculateWalkMinutes(gapKm), minDurationMinutes: 0 };
}

export function calculateMinDurationMinutes({ item, leg }: RoutedEntry): number {
  if (leg?.status !== 'routed') return 0;
  return calculateItemWalk(item, leg.route.endGapKm).minDurationMinutes;
}

/** Returns the drive to an entry plus the approach at either end. */
export function calculateTravelMinutes({ item, leg }: RoutedEntry, previousItem?: Item): number {
  if (leg?.status !== 'routed') return leg?.minutes ?? 0;
  const { startGapKm, endGapKm } = leg.route;
  const startMinutes = previousItem
    ? calculateItemWalk(previousItem, startGapKm).approachMinutes
    : 0;
  return startMinutes + leg.minutes + calculateItemWalk(item, endGapKm).approachMinutes;
}
