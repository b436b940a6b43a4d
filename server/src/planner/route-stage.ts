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
const NO_HIGHLIGHT_PENALTY = 15;
const BACKTRACK_PENALTY = 15;

export function calculateStageValue({ start, end, estimate }: RouteStage): number {
  const changePenalty = start.index === end.index ? 0 : HOTEL_CHANGE_PENALTY;
  const emptyPenalty = estimate.sightIndexes.length === 0 ? NO_HIGHLIGHT_PENALTY : 0;
  return calculateEstimateValue(estimate) + end.score - changePenalty - emptyPenalty;
}

/** Counts the nights that return to a base which was left one or two nights before. */
function countBacktracks(stages: readonly RouteStage[]): number {
  const nights = stages.slice(0, -1).map(({ end }) => end.index);
  return nights.filter(
    (night, index) =>
      index >= 2 &&
      night !== nights[index - 1] &&
      nights.lastIndexOf(night, index - 2) >= Math.max(0, index - 3)
  ).length;
}

export function calculateRouteValue(stages: readonly RouteStage[]): number {
  const stageValue = stages.reduce((sum, stage) => sum + calculateStageValue(stage), 0);
  return stageValue - countBacktracks(stages) * BACKTRACK_PENALTY;
}

/** Returns a flag for each highlight: true if one of `stages` visits it. */
export function markVisitedSights(
  stages: readonly RouteStage[],
  { highlights }: DayBudget
): boolean[] {
  const isVisited = new Array<boolean>(highlights.length).fill(false);
  for (const { estimate } of stages) {
    for (const sightIndex of estimate.sightIndexes) isVisited[sightIndex] = true;
  }
  return isVisited;
}
