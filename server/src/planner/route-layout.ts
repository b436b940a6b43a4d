import { setImmediate } from 'node:timers/promises';
import { bearingDegrees, type Point } from '@varda/core/geo';
import type { Pace } from '@varda/core/planner/plan';
import { Refusal } from '../http/refusal.ts';
import type { Waypoint } from './bookings.ts';
import { createDayBudget, getExcessMinutes } from './day-estimate.ts';
import { loadDriveMatrix, type DriveMatrix, type SearchArea } from './drive-matrix.ts';
import type { OvernightBase } from './overnight-bases.ts';
import { toWaypoint, type PlanInput } from './plan-input.ts';
import { refineRoute } from './route-refinement.ts';
import { DIRECTION, searchRoute } from './route-search.ts';
import {
  calculateRouteValue,
  type RouteNode,
  type RouteStage,
  type SearchDay,
} from './route-stage.ts';
import { isWinter } from './seasons.ts';
import { isAccessible, isMeal, type Sight } from './sights.ts';

/** Where a day ends, and the sights that the route was chosen for. */
export interface DayLayout {
  end: Waypoint;
  highlights: Sight[];
}

const ICELAND_CENTRE = { lat: 64.9, lng: -18.6 };
const MIN_RING_ROAD_DAYS: Record<Pace, number> = { relaxed: 10, normal: 8, packed: 7 };
const EXTRA_RING_ROAD_DAYS_IN_WINTER = 2;
/** A route stays within this drive of a required point, per day of the plan. */
const RADIUS_MINUTES_PER_DAY = 55;
/** The direct drive between two bases leaves this much of the limit for detours to sights. */
const MIN_DETOUR_MINUTES = 15;
const HIGHLIGHT_COUNT = { base: 30, perDay: 10, max: 170 };
const MIN_LAYOUT_NOTABILITY = 2;

function hasTimeForRingRoad({ days, request }: PlanInput): boolean {
  const extraDays = isWinter(request.startDate) ? EXTRA_RING_ROAD_DAYS_IN_WINTER : 0;
  return days.length >= MIN_RING_ROAD_DAYS[request.pace] + extraDays;
}

/** Returns the candidates within the plan's radius of a required point. */
async function findPointsInRange(input: PlanInput, candidates: Point[]): Promise<Set<Point>> {
  if (hasTimeForRingRoad(input)) return new Set(candidates);
  const { days, limits, requiredPoints } = input;
  const radiusMinutes = Math.max(limits.maxDriveMinutes / 2, days.length * RADIUS_MINUTES_PER_DAY);
  const { getDriveMinutes } = days[0].network;
  const points: Point[] = [];
  for (const from of requiredPoints) {
    points.push(...candidates.filter((to) => getDriveMinutes(from, to) <= radiusMinutes));
    await setImmediate();
  }
  return new Set(points);
}

async function selectCandidates(
  input: PlanInput
): Promise<{ highlights: Sight[]; bases: OvernightBase[] }> {
  const { days } = input;
  const sights = input.sights.filter(
    ({ place }) =>
      place.notability >= MIN_LAYOUT_NOTABILITY &&
      !isMeal(place) &&
      days.some(({ date, network }) => isAccessible(place, date, network))
  );
  const pointsInRange = await findPointsInRange(input, [
    ...sights.map(({ place }) => place),
    ...input.bases.map(({ place }) => place),
  ]);
  const { base, perDay, max } = HIGHLIGHT_COUNT;
  return {
    highlights: sights
      .filter(({ place }) => pointsInRange.has(place))
      .slice(0, Math.min(max, base + perDay * days.length)),
    bases: input.bases.filter(({ place }) => pointsInRange.has(place)),
  };
}

function createNode({ points }: SearchArea, waypoint: Waypoint, score = 0): RouteNode {
  const { point } = waypoint;
  return {
    waypoint,
    score,
    index: points.indexOf(point),
    bearing: bearingDegrees(ICELAND_CENTRE, point),
  };
}

async function loadSearchDays(
  input: PlanInput,
  area: SearchArea,
  bases: OvernightBase[]
): Promise<SearchDay[]> {
  const { maxDriveMinutes } = input.limits;
  const baseNodes = bases.map(({ place, score }) =>
    createNode(area, toWaypoint(place, input.request), score)
  );
  const matricesByLevel: DriveMatrix[] = [];
  for (const { network } of input.days) {
    matricesByLevel[network.accessLevel] ??= await loadDriveMatrix(area, network, maxDriveMinutes);
  }

  return input.days.map((day) => {
    const matrix = matricesByLevel[day.network.accessLevel];
    const fixedEnd = day.bookedNight ?? (day === input.days.at(-1) ? input.startTown : null);
    const fixedEndNode = fixedEnd && createNode(area, fixedEnd);
    const maxTransferMinutes =
      day.fixedStops.length > 0 ? Infinity : maxDriveMinutes - MIN_DETOUR_MINUTES;
    const findEndNodes = (start: RouteNode): RouteNode[] =>
      fixedEndNode
        ? [fixedEndNode]
        : baseNodes.filter(({ index }) => matrix.minutes[start.index][index] <= maxTransferMinutes);
    const endNodesByStart = new Array<RouteNode[] | undefined>(area.points.length);
    return {
      budget: createDayBudget(input, day, area, matrix),
      listEndNodes: (start) => (endNodesByStart[start.index] ??= findEndNodes(start)),
    };
  });
}

/** Returns the better direction around the island, unless bookings rule both out. */
async function searchRingRoute(
  origin: RouteNode,
  days: SearchDay[]
): Promise<RouteStage[] | undefined> {
  return [
    await searchRoute(origin, days, DIRECTION.anticlockwise),
    await searchRoute(origin, days, DIRECTION.clockwise),
  ]
    .filter((stages) => stages !== null)
    .filter((stages) => stages.every(({ estimate }) => getExcessMinutes(estimate) === 0))
    .sort((a, b) => calculateRouteValue(b) - calculateRouteValue(a))
    .at(0);
}

export async function layOutRoute(input: PlanInput): Promise<DayLayout[]> {
  const { highlights, bases } = await selectCandidates(input);
  const places = [...highlights, ...bases].map(({ place }) => place);
  const area = { highlights, points: [...new Set([...places, ...input.requiredPoints])] };
  const days = await loadSearchDays(input, area, bases);
  const origin = createNode(area, input.origin);

  const ringRoute = hasTimeForRingRoad(input) ? await searchRingRoute(origin, days) : undefined;
  const route = ringRoute ?? (await searchRoute(origin, days, DIRECTION.any));
  if (!route)
    throw new Refusal(
      422,
      'hotel_unreachable',
      'No permitted road connects the bookings of tripId.'
    );
  return (await refineRoute(route, days)).map(({ end, estimate }) => ({
    end: end.waypoint,
    highlights: estimate.sightIndexes.map((sightIndex) => highlights[sightIndex]),
  }));
}
