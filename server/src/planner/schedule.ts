import { calculateWalkMinutes } from '@varda/core/roads/walk';
import type { Waypoint } from './bookings.ts';
import type { DayLimits } from './day-limits.ts';
import type { DayInput } from './plan-input.ts';
import {
  addDriveMargin,
  appendFixedStop,
  appendVisit,
  type PartialSchedule,
} from './schedule-steps.ts';
import type { Visit } from './visits.ts';

/** A day whose two ends are decided. */
export interface RoutedDay extends DayInput {
  start: Waypoint;
  end: Waypoint;
  limits: DayLimits;
}

/** `driveMinutes` and `cost` include the drive to the day's end. */
export type Schedule = Pick<PartialSchedule, 'stops' | 'driveMinutes' | 'maxWaitMinutes' | 'cost'>;

export function sumDurations(stops: readonly { durationMinutes: number }[]): number {
  return stops.reduce((sum, { durationMinutes }) => sum + durationMinutes, 0);
}

/**
 * Returns the cheapest order and timing of `visits` among the day's fixed stops, or null if none
 * satisfies the time windows and `day.limits`. The search is exhaustive, with branch and bound.
 */
export function scheduleDay(day: RoutedDay, visits: readonly Visit[]): Schedule | null {
  const { fixedStops, limits } = day;
  const maxDriveMinutes = Math.min(
    limits.maxDriveMinutes,
    limits.maxActiveMinutes - sumDurations(visits) - sumDurations(fixedStops)
  );
  const [startWalkMinutes, endWalkMinutes] = [day.start, day.end].map(({ point }) =>
    calculateWalkMinutes(day.network.getGapKm(point))
  );
  let best: Schedule | null = null;

  function completeSchedule(partial: PartialSchedule): void {
    const finalMinutes = day.network.getDriveMinutes(partial.position, day.end.point);
    const driveMinutes = partial.driveMinutes + finalMinutes;
    const cost = partial.cost + finalMinutes;
    const arrival = partial.endTime + addDriveMargin(finalMinutes, day.date) + endWalkMinutes;
    const isLate = arrival > limits.latestArrival && partial.hasVisitSinceTimedStop;
    if (isLate || driveMinutes > maxDriveMinutes || cost >= (best?.cost ?? Infinity)) return;
    best = { stops: partial.stops, driveMinutes, maxWaitMinutes: partial.maxWaitMinutes, cost };
  }

  function extendSchedule(partial: PartialSchedule | null, remaining: readonly Visit[]): void {
    if (!partial || partial.driveMinutes > maxDriveMinutes) return;
    if (partial.cost >= (best?.cost ?? Infinity)) return;
    const { fixedStopCount } = partial;
    if (fixedStopCount < fixedStops.length) {
      extendSchedule(appendFixedStop(day, partial, fixedStops[fixedStopCount]), remaining);
    } else if (remaining.length === 0) {
      completeSchedule(partial);
    }
    if (fixedStopCount < day.minInsertIndex || fixedStopCount > day.maxInsertIndex) return;
    for (const visit of remaining) {
      const laterVisits = remaining.filter((other) => other !== visit);
      extendSchedule(appendVisit(day, partial, visit, laterVisits.length), laterVisits);
    }
  }

  const emptySchedule: PartialSchedule = {
    stops: [],
    position: day.start.point,
    endTime: limits.earliestDeparture + startWalkMinutes,
    driveMinutes: 0,
    maxWaitMinutes: 0,
    cost: 0,
    fixedStopCount: 0,
    hasVisitSinceTimedStop: false,
    hasHadLunch: false,
  };
  extendSchedule(emptySchedule, visits);
  return best;
}
