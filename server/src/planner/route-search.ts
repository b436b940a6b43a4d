import { setImmediate } from 'node:timers/promises';
import {
  createEmptyEstimate,
  findInsertion,
  insertSight,
  isFull,
  type DayBudget,
} from './day-estimate.ts';
import {
  calculateStageValue,
  markVisitedSights,
  type RouteNode,
  type RouteStage,
  type SearchDay,
} from './route-stage.ts';
import { SCORE_PER_DRIVE_MINUTE } from './sights.ts';

/** The sign of the bearing change along a route that circles the island. */
export const DIRECTION = { clockwise: 1, anticlockwise: -1, any: 0 } as const;
type Direction = (typeof DIRECTION)[keyof typeof DIRECTION];

interface SearchState {
  stages: RouteStage[];
  node: RouteNode;
  value: number;
  /** Degrees travelled around the island in the search direction, now and at most. */
  progress: number;
  maxProgress: number;
}

/** Peninsulas need a little backtracking. */
const MAX_BACKTRACK_DEGREES = 15;

function getBearingChange(from: RouteNode, to: RouteNode): number {
  return ((to.bearing - from.bearing + 540) % 360) - 180;
}

function createGreedyStage(
  budget: DayBudget,
  start: RouteNode,
  end: RouteNode,
  isVisited: boolean[]
): RouteStage {
  const estimate = createEmptyEstimate(budget, start.index, end.index);
  for (const sightIndex of budget.matrix.listHighlightsBetween(start.index, end.index)) {
    if (isFull(estimate)) break;
    const insertion = isVisited[sightIndex] ? null : findInsertion(estimate, sightIndex);
    if (
      insertion &&
      insertion.addedMinutes * SCORE_PER_DRIVE_MINUTE < budget.highlights[sightIndex].score
    ) {
      insertSight(estimate, sightIndex, insertion);
    }
  }
  return { start, end, estimate };
}

/** Returns the value that a stage would have if its best highlights all fitted without a detour. */
function calculateOptimisticValue(
  { matrix, highlights, maxStopCount }: DayBudget,
  start: RouteNode,
  end: RouteNode,
  isVisited: boolean[]
): number {
  let value = end.score - matrix.minutes[start.index][end.index] * SCORE_PER_DRIVE_MINUTE;
  let stopCount = 0;
  for (const sightIndex of matrix.listHighlightsBetween(start.index, end.index)) {
    if (stopCount >= maxStopCount) break;
    if (isVisited[sightIndex]) continue;
    value += highlights[sightIndex].score;
    stopCount++;
  }
  return value;
}

/** Returns the best state per node, best first. The start and the end of a lap count as different nodes. */
function advanceStates(states: SearchState[], day: SearchDay, direction: Direction): SearchState[] {
  const bestByKey = new Map<number, SearchState>();
  for (const state of states) {
    const isVisited = markVisitedSights(state.stages, day.budget);
    for (const node of day.listEndNodes(state.node)) {
      const progress = state.progress + direction * getBearingChange(state.node, node);
      if (progress < state.maxProgress - MAX_BACKTRACK_DEGREES) continue;
      if (progress > 360 + MAX_BACKTRACK_DEGREES) continue;

      const key = node.index * 2 + (progress > 180 ? 1 : 0);
      const bestValue = bestByKey.get(key)?.value ?? -Infinity;
      const optimisticValue = calculateOptimisticValue(day.budget, state.node, node, isVisited);
      if (state.value + optimisticValue <= bestValue) continue;

      const stage = createGreedyStage(day.budget, state.node, node, isVisited);
      const value = state.value + calculateStageValue(stage);
      if (value <= bestValue) continue;
      const maxProgress = Math.max(progress, state.maxProgress);
      bestByKey.set(key, { stages: [...state.stages, stage], node, value, progress, maxProgress });
    }
  }
  return [...bestByKey.values()].sort((a, b) => b.value - a.value);
}

/** Beam search over overnight bases. Returns null if no route fits `days` and `direction`. */
export async function searchRoute(
  origin: RouteNode,
  days: SearchDay[],
  direction: Direction
): Promise<RouteStage[] | null> {
  let states: SearchState[] = [{ stages: [], node: origin, value: 0, progress: 0, maxProgress: 0 }];
  for (const day of days) {
    states = advanceStates(states, day, direction);
    await setImmediate();
  }
  const completeStates = states.filter(
    ({ progress }) => direction === DIRECTION.any || progress > 180
  );
  return completeStates.at(0)?.stages ?? null;
}
