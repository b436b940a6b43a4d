import { calculateDaylight } from '@varda/core/trips/daylight';
import { listFixedPoints } from './bookings.ts';
import { getMaxDriveMinutes, MEAL_MINUTES } from './day-limits.ts';
import type { DriveMatrix, SearchArea } from './drive-matrix.ts';
import type { DayInput, PlanInput } from './plan-input.ts';
import { sumDurations } from './schedule.ts';
import { isAccessible, isBath, SCORE_PER_DRIVE_MINUTE, type Sight } from './sights.ts';

// The route search rates tens of thousands of days, so this estimate ignores opening hours,
// addresses points by matrix index and is mutated in place.

export interface DayBudget {
  matrix: DriveMatrix;
  highlights: Sight[];
  /** Indexed like `highlights`. */
  isAvailable: boolean[];
  /** Indexed like `highlights`. */
  isBath: boolean[];
  fixedIndexes: number[];
  maxStopCount: number;
  maxDriveMinutes: number;
  maxActiveMinutes: number;
  /** The drives to the first and from the last fixed stop that avoid a very early or late hour. */
  maxMorningMinutes: number;
  maxEveningMinutes: number;
}

export interface DayEstimate {
  budget: DayBudget;
  path: number[];
  sightIndexes: number[];
  driveMinutes: number;
  visitMinutes: number;
  score: number;
  hasBath: boolean;
}

export interface Insertion {
  pathIndex: number;
  addedMinutes: number;
}

/** Driving and indoor stops can use this much time outside daylight. */
const ACTIVE_MINUTES_IN_DARKNESS = 45;
const SCORE_PER_OFF_HOURS_MINUTE = 1;
/** Driving above this share of the limit counts twice, which spreads it evenly over the days. */
const LONG_DRIVE_RATIO = 0.7;
/** Outweighs every sight of a route, so the limit is exceeded only where it cannot be met. */
const SCORE_PER_EXCESS_MINUTE = 100_000;

function getOverrun(minutes: number, maxMinutes: number): number {
  return minutes > maxMinutes ? minutes - maxMinutes : 0;
}

export function createDayBudget(
  { limits, origin, request }: PlanInput,
  day: DayInput,
  { points, highlights }: SearchArea,
  matrix: DriveMatrix
): DayBudget {
  const { dawn, dusk } = calculateDaylight(day.date, origin.point);
  const mealCount = request.interests.includes('food') ? 1 : 0;
  const activeMinutes = Math.min(
    limits.maxActiveMinutes - mealCount * MEAL_MINUTES,
    dusk - dawn + ACTIVE_MINUTES_IN_DARKNESS
  );
  const startTimes = day.fixedStops.flatMap(({ start }) => start ?? []);
  const endTimes = day.fixedStops.flatMap(({ start, durationMinutes }) =>
    start === null ? [] : start + durationMinutes
  );
  return {
    matrix,
    highlights,
    isAvailable: highlights.map(({ place }) => isAccessible(place, day.date, day.network)),
    isBath: highlights.map(({ place }) => isBath(place)),
    fixedIndexes: listFixedPoints(day).map((point) => points.indexOf(point)),
    maxStopCount: limits.maxStopCount - day.activityCount - mealCount,
    maxDriveMinutes: getMaxDriveMinutes(limits, day),
    maxActiveMinutes: activeMinutes - sumDurations(day.fixedStops),
    maxMorningMinutes: Math.max(0, Math.min(...startTimes) - limits.earliestDeparture),
    maxEveningMinutes: Math.max(0, limits.latestArrival - Math.max(...endTimes)),
  };
}

export function createEmptyEstimate(budget: DayBudget, from: number, to: number): DayEstimate {
  const { minutes } = budget.matrix;
  const path = [from, ...budget.fixedIndexes, to];
  let driveMinutes = 0;
  for (let index = 1; index < path.length; index++) {
    driveMinutes += minutes[path[index - 1]][path[index]];
  }
  const offHoursMinutes =
    getOverrun(minutes[from][path[1]], budget.maxMorningMinutes) +
    getOverrun(minutes[path[path.length - 2]][to], budget.maxEveningMinutes);
  const score = -offHoursMinutes * SCORE_PER_OFF_HOURS_MINUTE;
  return { budget, path, sightIndexes: [], driveMinutes, visitMinutes: 0, score, hasBath: false };
}

export function isFull({ budget, sightIndexes }: DayEstimate): boolean {
  return sightIndexes.length >= budget.maxStopCount;
}

/** Returns where a sight adds the least driving, or null if it exceeds the day's budget. */
export function findInsertion(estimate: DayEstimate, sightIndex: number): Insertion | null {
  const { budget, path, driveMinutes, visitMinutes } = estimate;
  if (isFull(estimate) || !budget.isAvailable[sightIndex]) return null;
  const { durationMinutes } = budget.highlights[sightIndex];
  const spareMinutes =
    Math.min(budget.maxDriveMinutes, budget.maxActiveMinutes - visitMinutes - durationMinutes) -
    driveMinutes;
  if (spareMinutes < 0 || (estimate.hasBath && budget.isBath[sightIndex])) return null;

  const { minutes } = budget.matrix;
  // Rules out most sights before the loop.
  const minutesVia = minutes[path[0]][sightIndex] + minutes[sightIndex][path[path.length - 1]];
  if (minutesVia > driveMinutes + spareMinutes) return null;

  let pathIndex = 0;
  let addedMinutes = Infinity;
  for (let index = 1; index < path.length; index++) {
    const previousRow = minutes[path[index - 1]];
    const detourMinutes =
      previousRow[sightIndex] + minutes[sightIndex][path[index]] - previousRow[path[index]];
    if (detourMinutes >= addedMinutes) continue;
    pathIndex = index;
    addedMinutes = detourMinutes;
  }
  return addedMinutes <= spareMinutes ? { pathIndex, addedMinutes } : null;
}

export function insertSight(
  estimate: DayEstimate,
  sightIndex: number,
  { pathIndex, addedMinutes }: Insertion
): void {
  const { score, durationMinutes } = estimate.budget.highlights[sightIndex];
  estimate.path.splice(pathIndex, 0, sightIndex);
  estimate.sightIndexes.push(sightIndex);
  estimate.driveMinutes += addedMinutes;
  estimate.visitMinutes += durationMinutes;
  estimate.score += score;
  estimate.hasBath ||= estimate.budget.isBath[sightIndex];
}

/** Returns the driving above the pace's limit, which only bookings can make necessary. */
export function getExcessMinutes({ budget, driveMinutes }: DayEstimate): number {
  return getOverrun(driveMinutes, budget.maxDriveMinutes);
}

export function calculateEstimateValue(estimate: DayEstimate): number {
  const { budget, score, driveMinutes } = estimate;
  const excessPenalty = getExcessMinutes(estimate) * SCORE_PER_EXCESS_MINUTE;
  const longDriveMinutes = getOverrun(driveMinutes, budget.maxDriveMinutes * LONG_DRIVE_RATIO);
  return score - (driveMinutes + longDriveMinutes) * SCORE_PER_DRIVE_MINUTE - excessPenalty;
}
