import { ACCESS_LEVEL } from './access-level.ts';
import type { RoadClass, RoadSection } from './section.ts';

const SPEEDS_KMH: Record<RoadClass, { rural: number; urban: number }> = {
  trunk: { rural: 80, urban: 55 },
  primary: { rural: 72, urban: 50 },
  secondary: { rural: 55, urban: 42 },
  tertiary: { rural: 45, urban: 38 },
  minor: { rural: 35, urban: 30 },
  street: { rural: 25, urban: 25 },
  service: { rural: 18, urban: 18 },
  mountain: { rural: 30, urban: 30 },
  track: { rural: 15, urban: 15 },
  ferry: { rural: 20, urban: 20 },
};
const MAX_HIGHLAND_SPEED_KMH = 42;
/** Accounts for junctions, bends and single-lane bridges. */
const DELAY_FACTOR = 1.08;
const FERRY_CHECK_IN_MINUTES = 30;

const FERRY_COST_FACTOR = 1.5;
const HIGHLAND_COST_FACTOR = 1.05;
const FORD_COST_MINUTES = 10;

export function calculateSectionMinutes(section: RoadSection): number {
  const { lengthM, roadClass, isUrban, accessLevel } = section;
  const classSpeedKmh = SPEEDS_KMH[roadClass][isUrban ? 'urban' : 'rural'];
  const speedKmh =
    accessLevel === ACCESS_LEVEL.highland
      ? Math.min(classSpeedKmh, MAX_HIGHLAND_SPEED_KMH)
      : classSpeedKmh;
  const minutes = (lengthM / 1000 / speedKmh) * 60 * DELAY_FACTOR;
  return roadClass === 'ferry' ? minutes + FERRY_CHECK_IN_MINUTES : minutes;
}

/**
 * Returns the edge weight that searches minimise. Ferries, highland roads and fords carry a small
 * penalty, so they are chosen only when they save real time. A large penalty causes long detours.
 */
export function calculateSectionCost(section: RoadSection): number {
  const minutes = calculateSectionMinutes(section);
  if (section.roadClass === 'ferry') return minutes * FERRY_COST_FACTOR;
  if (section.accessLevel !== ACCESS_LEVEL.highland) return minutes;
  return minutes * HIGHLAND_COST_FACTOR + section.fordCount * FORD_COST_MINUTES;
}
