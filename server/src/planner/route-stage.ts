import type { Waypoint } from './bookings.ts';
import { calculateEstimateValue, type DayBudget, type DayEstimate } from './day-estimate.ts';

/** A point at which a day can start or end. */
export interface RouteNode {
  waypoint: Waypoint;
  /** The index in the drive matrix. */
  index: number;
  /** Degrees clockwise from north, seen from the centre of Iceland. */
  bearing: number;
  /** The value of spending a night here. */
  score: number;
}

export interface SearchDay {
  budget: DayBudget;
  listEndNodes(start: RouteNode): RouteNode[];
}

/** One day of a candidate route. */
export interface RouteStage {
  start: RouteNode;
  end: RouteNode;
  estimate: DayEstimate;
}

const HOTEL_CHANGE_PENALTY = 4;

export function calculateStageValue({ start, end, estimate }: RouteStage): number {
  const changePenalty = start.index === end.index ? 0 : HOTEL_CHANGE_PENALTY;
  return calculateEstimateValue(estimate) + end.score - changePenalty;
}

export function calculateRouteValue(stages: readonly RouteStage[]): number {
  return stages.reduce((sum, stage) => sum + calculateStageValue(stage), 0);
}

/** Returns a flag for each highlight: 1 if one of `stages` visits it. */
export function markVisitedSights(
  stages: readonly RouteStage[],
  { highlights }: DayBudget
): Uint8Array {
  const isVisited = new Uint8Array(highlights.length);
  for (const { estimate } of stages) {
    for (const sightIndex of estimate.sightIndexes) isVisited[sightIndex] = 1;
  }
  return isVisited;
}
