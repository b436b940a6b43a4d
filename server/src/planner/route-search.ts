import { setImmediate } from 'node:timers/promises';
import type { Waypoint } from './bookings.ts';
import type { DayEstimator } from './day-estimator.ts';

export interface RouteNode {
  waypoint: Waypoint;
  /** The index in the drive matrix. */
  index: number;
  /** Degrees clockwise from north, seen from the centre of Iceland. */
  bearing: number;
}

export interface SearchDay {
  listNextNodes(from: RouteNode): RouteNode[];
  estimateDay: DayEstimator;
}

export interface RouteCandidate {
  /** The end of each day. */
  nights: Waypoint[];
  value: number;
  excessMinutes: number;
}

/** The sign of the bearing change along a route that circles the island. */
export const DIRECTION = { clockwise: 1, anticlockwise: -1, any: 0 } as const;
type Direction = (typeof DIRECTION)[keyof typeof DIRECTION];

interface SearchState {
  previous: SearchState | null;
  node: RouteNode;
  value: number;
  excessMinutes: number;
  sightIndexes: number[];
  /** Degrees travelled around the island in the search direction, now and at most. */
  progress: number;
  maxProgress: number;
}

/** Peninsulas need a little backtracking. */
const MAX_BACKTRACK_DEGREES = 15;
const HOTEL_CHANGE_PENALTY = 3;
/** Without a direction, routes to one base differ more in what they leave for later days. */
const STATES_PER_NODE = { circling: 1, any: 3 };

function getBearingChange(from: RouteNode, to: RouteNode): number {
  return ((to.bearing - from.bearing + 540) % 360) - 180;
}

function listDayStates(state: SearchState): SearchState[] {
  return state.previous ? [...listDayStates(state.previous), state] : [];
}

function listSuccessors(
  state: SearchState,
  day: SearchDay,
  direction: Direction,
  sightCount: number
): SearchState[] {
  const isVisited = new Uint8Array(sightCount);
  for (let current: SearchState | null = state; current; current = current.previous) {
    for (const sightIndex of current.sightIndexes) isVisited[sightIndex] = 1;
  }

  const successors: SearchState[] = [];
  for (const node of day.listNextNodes(state.node)) {
    const progress = state.progress + direction * getBearingChange(state.node, node);
    if (progress < state.maxProgress - MAX_BACKTRACK_DEGREES) continue;
    if (progress > 360 + MAX_BACKTRACK_DEGREES) continue;
    const estimate = day.estimateDay(state.node.index, node.index, isVisited);
    if (!Number.isFinite(estimate.value)) continue;
    const changePenalty = node.index === state.node.index ? 0 : HOTEL_CHANGE_PENALTY;
    successors.push({
      previous: state,
      node,
      value: state.value + estimate.value - changePenalty,
      excessMinutes: state.excessMinutes + estimate.excessMinutes,
      sightIndexes: estimate.sightIndexes,
      progress,
      maxProgress: Math.max(progress, state.maxProgress),
    });
  }
  return successors;
}

/** Keeps the best states of each node. The start and the end of a lap count as different nodes. */
function pruneStates(states: SearchState[], statesPerNode: number): SearchState[] {
  const statesByKey = new Map<number, SearchState[]>();
  for (const state of states) {
    const key = state.node.index * 2 + (state.progress > 180 ? 1 : 0);
    const rivals = statesByKey.get(key) ?? [];
    if (rivals.length === statesPerNode && rivals[statesPerNode - 1].value >= state.value) continue;
    statesByKey.set(
      key,
      [...rivals, state].sort((a, b) => b.value - a.value).slice(0, statesPerNode)
    );
  }
  return [...statesByKey.values()].flat();
}

/** Beam search over overnight bases. Returns null if no route fits `days` and `direction`. */
export async function searchRoute(
  origin: RouteNode,
  days: SearchDay[],
  direction: Direction,
  sightCount: number
): Promise<RouteCandidate | null> {
  const isCircling = direction !== DIRECTION.any;
  let states: SearchState[] = [
    {
      previous: null,
      node: origin,
      value: 0,
      excessMinutes: 0,
      sightIndexes: [],
      progress: 0,
      maxProgress: 0,
    },
  ];
  for (const day of days) {
    const successors = states.flatMap((state) => listSuccessors(state, day, direction, sightCount));
    states = pruneStates(successors, STATES_PER_NODE[isCircling ? 'circling' : 'any']);
    await setImmediate();
  }

  const best = states
    .filter(({ progress }) => !isCircling || progress > 180)
    .sort((a, b) => b.value - a.value)
    .at(0);
  if (!best) return null;
  const nights = listDayStates(best).map(({ node }) => node.waypoint);
  return { nights, value: best.value, excessMinutes: best.excessMinutes };
}
