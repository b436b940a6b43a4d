import type { Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { listFixedPoints } from './bookings.ts';
import { getMaxDriveMinutes, type DayLimits } from './day-limits.ts';
import type { DayInput, PlanInput } from './plan-input.ts';
import type { RoadNetwork } from './road-network.ts';
import type { DayLayout } from './route-layout.ts';
import { scheduleDay, sumDurations, type RoutedDay, type Schedule } from './schedule.ts';
import {
  isAccessible,
  isBath,
  isMeal,
  SCORE_PER_DRIVE_MINUTE,
  servesInterest,
  type Sight,
} from './sights.ts';
import type { Visit } from './visits.ts';

/** A feasible day. */
export interface DayDraft {
  day: RoutedDay;
  /** In order of addition. `schedule` has the driving order. */
  visits: Visit[];
  schedule: Schedule;
}

const POOL_SIZE = { base: 30, perDayAtSameBase: 10, perInterest: 5 };
/** What a plan may add to a day whose bookings alone reach the pace's limits. */
const BOOKED_DAY_ALLOWANCE = { driveMinutes: 15, activeMinutes: 60 };

/** Uses only drive times from `path`, which are cached, and assumes that they are symmetric. */
export function estimateDetourMinutes(
  path: Point[],
  place: Place,
  { getDriveMinutes }: RoadNetwork
): number {
  let minMinutes = Infinity;
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1], path[index]];
    const minutes =
      getDriveMinutes(from, place) + getDriveMinutes(to, place) - getDriveMinutes(from, to);
    minMinutes = Math.min(minMinutes, minutes);
  }
  return Math.max(0, minMinutes);
}

function adjustLimits(limits: DayLimits, day: DayInput, requiredDriveMinutes: number): DayLimits {
  const requiredActiveMinutes = requiredDriveMinutes + sumDurations(day.fixedStops);
  const maxDriveMinutes = getMaxDriveMinutes(limits, day);
  const exceedsDriveLimit = requiredDriveMinutes > maxDriveMinutes;
  return {
    ...limits,
    minStopCount: limits.minStopCount - day.activityCount,
    maxStopCount: limits.maxStopCount - day.activityCount,
    maxDriveMinutes: exceedsDriveLimit
      ? requiredDriveMinutes + BOOKED_DAY_ALLOWANCE.driveMinutes
      : maxDriveMinutes,
    maxActiveMinutes: Math.max(
      limits.maxActiveMinutes,
      requiredActiveMinutes + BOOKED_DAY_ALLOWANCE.activeMinutes
    ),
  };
}

/** Returns the best of `rankedSights`, plus the best for each interest and the best hidden gems. */
function selectPool(
  { request }: PlanInput,
  rankedSights: Sight[],
  sameBaseDayCount: number
): Sight[] {
  const selectBest = (isMatch: (place: Place) => boolean): Sight[] =>
    rankedSights
      .filter(({ place }) => isMatch(place))
      .slice(0, POOL_SIZE.perInterest + sameBaseDayCount);
  return [
    ...new Set([
      ...rankedSights.slice(0, POOL_SIZE.base + POOL_SIZE.perDayAtSameBase * sameBaseDayCount),
      ...request.interests.flatMap((interest) =>
        selectBest((place) => servesInterest(place, interest))
      ),
      ...selectBest(({ category }) => category === 'hidden_gem'),
    ]),
  ];
}

/** Returns the day at `dayIndex` without visits, and the pool of sights that could join it. */
export function createEmptyDraft(
  input: PlanInput,
  layout: DayLayout[],
  dayIndex: number
): { draft: DayDraft; pool: Sight[] } {
  const dayInput = input.days[dayIndex];
  const { date, network } = dayInput;
  const start = layout[dayIndex - 1]?.end ?? input.origin;
  const { end, highlights } = layout[dayIndex];
  const path = [start.point, ...listFixedPoints(dayInput), end.point];

  const requiredMinutes = path
    .slice(1)
    .reduce((sum, to, index) => sum + network.getDriveMinutes(path[index], to), 0);
  const limits = adjustLimits(input.limits, dayInput, requiredMinutes);

  const nearbySights = input.sights.filter(({ place }) => {
    const spareMinutes = limits.maxDriveMinutes - network.getDriveMinutes(start.point, place);
    return (
      spareMinutes >= 0 &&
      network.getDriveMinutes(end.point, place) <= spareMinutes &&
      isAccessible(place, date, network)
    );
  });
  const rankedSights = nearbySights
    .map((sight) => ({
      sight,
      detourMinutes: estimateDetourMinutes(path, sight.place, network),
    }))
    .filter(({ detourMinutes }) => requiredMinutes + detourMinutes <= limits.maxDriveMinutes)
    .map(({ sight, detourMinutes }) => ({
      sight,
      gain: sight.score - detourMinutes * SCORE_PER_DRIVE_MINUTE,
    }))
    .sort((a, b) => b.gain - a.gain)
    .map(({ sight }) => sight);

  const sameBaseDayCount = layout.filter((day) => day.end.name === end.name).length;
  const pool = [...new Set([...highlights, ...selectPool(input, rankedSights, sameBaseDayCount)])];
  const day = { ...dayInput, start, end, limits };
  const schedule = scheduleDay(day, []);
  if (!schedule) throw new Error(`The day without visits is infeasible on date ${date}`);
  return { draft: { day, visits: [], schedule }, pool };
}

/** False if `draft` is full, or if `place` would be its second bath or second meal. */
export function hasSlotFor({ day, visits }: DayDraft, place: Place): boolean {
  const isSecond = (isOfType: (place: Place) => boolean): boolean =>
    isOfType(place) && visits.some((visit) => isOfType(visit.place));
  return visits.length < day.limits.maxStopCount && !isSecond(isBath) && !isSecond(isMeal);
}

/** Returns `draft` with `visit`, reordered and retimed, or null if that day is infeasible. */
export function addVisit(draft: DayDraft, visit: Visit): DayDraft | null {
  if (visit.windows.length === 0 || !hasSlotFor(draft, visit.place)) return null;
  const visits = [...draft.visits, visit];
  const schedule = scheduleDay(draft.day, visits);
  return schedule && { day: draft.day, visits, schedule };
}

export function listPathPoints({ day, schedule }: DayDraft): Point[] {
  return [day.start.point, ...schedule.stops.map(({ point }) => point), day.end.point];
}
