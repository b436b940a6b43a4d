import { setImmediate } from 'node:timers/promises';
import { bearingDegrees, type Point } from '@varda/core/geo';
import type { Pace } from '@varda/core/planner/plan';
import { Refusal } from '../http/refusal.ts';
import type { Waypoint } from './bookings.ts';
import { createDayEstimator, loadDriveMatrix, type DriveMatrix } from './day-estimator.ts';
import type { PlanInput } from './plan-input.ts';
import { DIRECTION, searchRoute, type RouteNode, type SearchDay } from './route-search.ts';
import { isWinter } from './seasons.ts';
import { isAccessible, type Sight } from './sights.ts';

const ICELAND_CENTRE = { lat: 64.9, lng: -18.6 };
const MIN_RING_ROAD_DAYS: Record<Pace, number> = { relaxed: 10, normal: 8, packed: 7 };
const EXTRA_RING_ROAD_DAYS_IN_WINTER = 2;
/** A route stays within this drive of a required point, per day of the plan. */
const RADIUS_MINUTES_PER_DAY = 55;
/** The direct drive between two bases leaves the rest of the limit for detours to sights. */
const MAX_TRANSFER_RATIO = 0.85;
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
  const getDriveMinutes = days[0].network.createLookup(candidates);
  const points: Point[] = [];
  for (const from of requiredPoints) {
    points.push(...candidates.filter((to) => getDriveMinutes(from, to) <= radiusMinutes));
    await setImmediate();
  }
  return new Set(points);
}

async function selectSearchArea(
  input: PlanInput
): Promise<{ highlights: Sight[]; bases: Waypoint[] }> {
  const { days } = input;
  const sights = input.sights.filter(
    ({ place }) =>
      place.notability >= MIN_LAYOUT_NOTABILITY &&
      days.some(({ date, network }) => isAccessible(place, date, network))
  );
  const pointsInRange = await findPointsInRange(input, [
    ...sights.map(({ place }) => place),
    ...input.bases.map(({ point }) => point),
  ]);
  const { base, perDay, max } = HIGHLIGHT_COUNT;
  return {
    highlights: sights
      .filter(({ place }) => pointsInRange.has(place))
      .slice(0, Math.min(max, base + perDay * days.length)),
    bases: input.bases.filter(({ point }) => pointsInRange.has(point)),
  };
}

/** Chooses where each day ends. */
export async function layOutRoute(input: PlanInput): Promise<Waypoint[]> {
  const { highlights, bases } = await selectSearchArea(input);
  const points = [
    ...new Set([
      ...highlights.map(({ place }) => place),
      ...bases.map(({ point }) => point),
      ...input.requiredPoints,
    ]),
  ];
  const toNode = (waypoint: Waypoint): RouteNode => ({
    waypoint,
    index: points.indexOf(waypoint.point),
    bearing: bearingDegrees(ICELAND_CENTRE, waypoint.point),
  });
  const baseNodes = bases.map(toNode);
  const maxTransferMinutes = input.limits.maxDriveMinutes * MAX_TRANSFER_RATIO;

  const matricesByLevel: DriveMatrix[] = [];
  const searchDays: SearchDay[] = [];
  for (const day of input.days) {
    const { network, bookedNight, fixedStops } = day;
    matricesByLevel[network.accessLevel] ??= await loadDriveMatrix(
      input,
      network,
      points,
      highlights
    );
    const matrix = matricesByLevel[network.accessLevel];
    const fixedEnd = bookedNight ?? (day === input.days.at(-1) ? input.startTown : null);
    const endNodes = fixedEnd ? [toNode(fixedEnd)] : baseNodes;
    const isUnconstrained = !fixedEnd && fixedStops.length === 0;
    searchDays.push({
      estimateDay: createDayEstimator(input, day, matrix, points, highlights),
      listNextNodes: (from) =>
        isUnconstrained
          ? endNodes.filter(({ index }) => matrix.minutes[from.index][index] <= maxTransferMinutes)
          : endNodes,
    });
  }

  const origin = toNode(input.origin);
  if (hasTimeForRingRoad(input)) {
    const ringRoute = [
      await searchRoute(origin, searchDays, DIRECTION.anticlockwise, highlights.length),
      await searchRoute(origin, searchDays, DIRECTION.clockwise, highlights.length),
    ]
      .flatMap((route) => (route?.excessMinutes === 0 ? route : []))
      .sort((a, b) => b.value - a.value)
      .at(0);
    if (ringRoute) return ringRoute.nights;
  }
  const route = await searchRoute(origin, searchDays, DIRECTION.any, highlights.length);
  if (!route)
    throw new Refusal(
      422,
      'hotel_unreachable',
      'No permitted road connects the bookings of tripId.'
    );
  return route.nights;
}
