import { setImmediate } from 'node:timers/promises';
import type { Point } from '@varda/core/geo';
import { calculateDaylight } from '@varda/core/trips/daylight';
import { listFixedPoints } from './bookings.ts';
import type { DayInput, PlanInput } from './plan-input.ts';
import type { RoadNetwork } from './road-network.ts';
import { isAccessible, SCORE_PER_DRIVE_MINUTE, type Sight } from './sights.ts';

// The route search rates tens of thousands of days, so this estimate ignores opening hours and
// addresses points by their index in a dense matrix. Indexes below `highlights.length` are sights.

export interface DayEstimate {
  value: number;
  /** The driving above the pace's limit that bookings make unavoidable. */
  excessMinutes: number;
  sightIndexes: number[];
}

/** `isVisited` is indexed like `highlights`. */
export type DayEstimator = (from: number, to: number, isVisited: Uint8Array) => DayEstimate;

export interface DriveMatrix {
  minutes: number[][];
  /** Returns the indexes of the best highlights between two points, best first. */
  listHighlightsBetween(from: number, to: number): number[];
}

const MAX_HIGHLIGHTS_PER_PAIR = 20;
/** Driving and indoor stops can use this much time outside daylight. */
const ACTIVE_MINUTES_IN_DARKNESS = 120;
const SCORE_PER_EXCESS_MINUTE = 10;

export async function loadDriveMatrix(
  { limits }: PlanInput,
  network: RoadNetwork,
  points: Point[],
  highlights: Sight[]
): Promise<DriveMatrix> {
  const getDriveMinutes = network.createLookup(points);
  const minutes: number[][] = [];
  for (const from of points) {
    minutes.push(points.map((to) => getDriveMinutes(from, to)));
    await setImmediate();
  }

  function rankHighlights(from: number, to: number): number[] {
    const getMinutesVia = (index: number): number => minutes[from][index] + minutes[index][to];
    const getGain = (index: number): number =>
      highlights[index].score - getMinutesVia(index) * SCORE_PER_DRIVE_MINUTE;
    return [...highlights.keys()]
      .filter((index) => getMinutesVia(index) <= limits.maxDriveMinutes)
      .sort((a, b) => getGain(b) - getGain(a))
      .slice(0, MAX_HIGHLIGHTS_PER_PAIR);
  }

  const rankings = points.map(() => new Array<number[] | undefined>(points.length));
  return {
    minutes,
    listHighlightsBetween: (from, to) => (rankings[from][to] ??= rankHighlights(from, to)),
  };
}

/** Returns where `stop` adds the least driving to `path`. */
function findCheapestInsertion(
  minutes: number[][],
  path: number[],
  stop: number
): { index: number; addedMinutes: number } {
  const cheapest = { index: 1, addedMinutes: Infinity };
  for (let index = 1; index < path.length; index++) {
    const previousRow = minutes[path[index - 1]];
    const addedMinutes = previousRow[stop] + minutes[stop][path[index]] - previousRow[path[index]];
    if (addedMinutes < cheapest.addedMinutes) {
      cheapest.index = index;
      cheapest.addedMinutes = addedMinutes;
    }
  }
  return cheapest;
}

/** The estimator greedily inserts unvisited highlights into the day, within the pace's limits. */
export function createDayEstimator(
  { limits, origin }: PlanInput,
  day: DayInput,
  { minutes, listHighlightsBetween }: DriveMatrix,
  points: Point[],
  highlights: Sight[]
): DayEstimator {
  const isAvailable = highlights.map(({ place }) => isAccessible(place, day.date, day.network));
  const fixedIndexes = listFixedPoints(day).map((point) => points.indexOf(point));
  const fixedMinutes = day.fixedStops.reduce((sum, stop) => sum + stop.durationMinutes, 0);
  const { dawn, dusk } = calculateDaylight(day.date, origin.point);
  const maxActiveMinutes = Math.min(
    limits.maxActiveMinutes,
    dusk - dawn + ACTIVE_MINUTES_IN_DARKNESS
  );

  return (from, to, isVisited) => {
    const path = [from, ...fixedIndexes, to];
    let driveMinutes = 0;
    for (let index = 1; index < path.length; index++)
      driveMinutes += minutes[path[index - 1]][path[index]];
    let visitMinutes = fixedMinutes;
    let totalScore = 0;
    const sightIndexes: number[] = [];

    for (const sightIndex of listHighlightsBetween(from, to)) {
      if (sightIndexes.length + day.activityCount >= limits.maxStopCount) break;
      if (isVisited[sightIndex] || !isAvailable[sightIndex]) continue;
      const { score, durationMinutes } = highlights[sightIndex];
      const { index, addedMinutes } = findCheapestInsertion(minutes, path, sightIndex);
      const newDriveMinutes = driveMinutes + addedMinutes;
      if (newDriveMinutes > limits.maxDriveMinutes) continue;
      if (newDriveMinutes + visitMinutes + durationMinutes > maxActiveMinutes) continue;
      if (score <= addedMinutes * SCORE_PER_DRIVE_MINUTE) continue;
      path.splice(index, 0, sightIndex);
      sightIndexes.push(sightIndex);
      driveMinutes = newDriveMinutes;
      visitMinutes += durationMinutes;
      totalScore += score;
    }

    const excessMinutes = Math.max(0, driveMinutes - limits.maxDriveMinutes);
    const penalty = driveMinutes * SCORE_PER_DRIVE_MINUTE + excessMinutes * SCORE_PER_EXCESS_MINUTE;
    return { value: totalScore - penalty, excessMinutes, sightIndexes };
  };
}
