import { setImmediate } from 'node:timers/promises';
import { bearingDegrees, type Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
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

type RouteShape = 'ring' | 'regional';

const ICELAND_CENTRE = { lat: 64.9, lng: -18.6 };
const MIN_RING_ROAD_DAYS: Record<Pace, number> = { relaxed: 10, normal: 8, packed: 7 };
const EXTRA_RING_ROAD_DAYS_IN_WINTER = 2;
/** A regional route stays within this drive of a required point, per day of the plan. */
const RADIUS_MINUTES_PER_DAY = 55;
/** With a farther base, the way there and back would fill a regional plan. */
const MAX_DRIVING_DAYS_TO_BASE = 2.2;
/** Highland roads are slow, so a near highland destination takes longer than the radius allows. */
const EXTRA_HIGHLAND_RADIUS_MINUTES = 90;
/** The direct drive between two bases leaves this much of the limit for detours to sights. */
const MIN_DETOUR_MINUTES = 15;
const HIGHLIGHT_COUNT = { base: 30, perDay: 10, max: 170 };
const MIN_LAYOUT_NOTABILITY = 2;

export function isHighlightCandidate(place: Place): boolean {
  return place.notability >= MIN_LAYOUT_NOTABILITY && !isMeal(place);
}

function hasTimeForRingRoad({ days, request }: PlanInput): boolean {
  const extraDays = isWinter(request.startDate) ? EXTRA_RING_ROAD_DAYS_IN_WINTER : 0;
  return days.length >= MIN_RING_ROAD_DAYS[request.pace] + extraDays;
}

function calculateRadius(
  { days, limits: { maxDriveMinutes } }: PlanInput,
  shape: RouteShape
): { sightMinutes: number; baseMinutes: number } {
  if (shape === 'ring') return { sightMinutes: Infinity, baseMinutes: Infinity };
  const sightMinutes = Math.max(maxDriveMinutes / 2, days.length * RADIUS_MINUTES_PER_DAY);
  const baseMinutes = Math.min(sightMinutes, MAX_DRIVING_DAYS_TO_BASE * maxDriveMinutes);
  return { sightMinutes, baseMinutes };
}

/** Returns the candidates within `radiusMinutes` of a required point. */
async function findPointsInRange(
  { days, requiredPoints }: PlanInput,
  candidates: Place[],
  radiusMinutes: number
): Promise<Set<Point>> {
  if (radiusMinutes === Infinity) return new Set(candidates);
  const { getDriveMinutes } = days[0].network;
  const getMaxMinutes = ({ region }: Place): number =>
    radiusMinutes + (region === 'Highlands' ? EXTRA_HIGHLAND_RADIUS_MINUTES : 0);
  const points: Point[] = [];
  for (const from of requiredPoints) {
    points.push(...candidates.filter((to) => getDriveMinutes(from, to) <= getMaxMinutes(to)));
    await setImmediate();
  }
  return new Set(points);
}

async function selectCandidates(
  input: PlanInput,
  shape: RouteShape
): Promise<{ highlights: Sight[]; bases: OvernightBase[] }> {
  const { days } = input;
  const sights = input.sights.filter(
    ({ place }) =>
      isHighlightCandidate(place) &&
      days.some(({ date, network }) => isAccessible(place, date, network))
  );
  const { sightMinutes, baseMinutes } = calculateRadius(input, shape);
  const sightsInRange = await findPointsInRange(
    input,
    sights.map(({ place }) => place),
    sightMinutes
  );
  const basesInRange = await findPointsInRange(
    input,
    input.bases.map(({ place }) => place),
    baseMinutes
  );
  const { base, perDay, max } = HIGHLIGHT_COUNT;
  return {
    highlights: sights
      .filter(({ place }) => sightsInRange.has(place))
      .slice(0, Math.min(max, base + perDay * days.length)),
    bases: input.bases.filter(({ place }) => basesInRange.has(place)),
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

/** Returns the better direction around the island, unless bookings or the driving limit rule both out. */
async function searchRingRoute(origin: RouteNode, days: SearchDay[]): Promise<RouteStage[] | null> {
  const routes = [
    await searchRoute(origin, days, DIRECTION.anticlockwise),
    await searchRoute(origin, days, DIRECTION.clockwise),
  ]
    .filter((stages) => stages !== null)
    .filter((stages) => stages.every(({ estimate }) => getExcessMinutes(estimate) === 0))
    .sort((a, b) => calculateRouteValue(b) - calculateRouteValue(a));
  return routes.at(0) ?? null;
}

async function findLayout(input: PlanInput, shape: RouteShape): Promise<DayLayout[] | null> {
  const { highlights, bases } = await selectCandidates(input, shape);
  const places = [...highlights, ...bases].map(({ place }) => place);
  const area = { highlights, points: [...new Set([...places, ...input.requiredPoints])] };
  const days = await loadSearchDays(input, area, bases);
  const origin = createNode(area, input.origin);

  const route =
    shape === 'ring'
      ? await searchRingRoute(origin, days)
      : await searchRoute(origin, days, DIRECTION.any);
  if (!route) return null;
  return (await refineRoute(route, days)).map(({ end, estimate }) => ({
    end: end.waypoint,
    highlights: estimate.sightIndexes.map((sightIndex) => highlights[sightIndex]),
  }));
}

export async function layOutRoute(input: PlanInput): Promise<DayLayout[]> {
  const ringLayout = hasTimeForRingRoad(input) ? await findLayout(input, 'ring') : null;
  const layout = ringLayout ?? (await findLayout(input, 'regional'));
  if (layout) return layout;
  throw new Refusal(422, 'hotel_unreachable', 'No permitted road connects the bookings of tripId.');
}
