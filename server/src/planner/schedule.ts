import type { Point } from '@varda/core/geo';
import type { FixedStop, Waypoint } from './bookings.ts';
import type { DayLimits } from './day-limits.ts';
import type { DayInput } from './plan-input.ts';
import { isWinter } from './seasons.ts';
import { isBath, isMeal } from './sights.ts';
import type { Visit } from './visits.ts';

// All times in this file are minutes since midnight.

/** A day whose two ends are decided. */
export interface RoutedDay extends DayInput {
  start: Waypoint;
  end: Waypoint;
  limits: DayLimits;
}

export type ScheduledStop = { point: Point; start: number; driveMinutes: number } & (
  { visit: Visit } | { fixedStop: FixedStop }
);

export interface Schedule {
  stops: ScheduledStop[];
  driveMinutes: number;
  /** The end of the last stop, or for a complete schedule the arrival at the day's end. */
  endTime: number;
  /** Driving minutes plus penalties for an awkward order. */
  cost: number;
}

interface PartialSchedule extends Schedule {
  position: Point;
  fixedStopCount: number;
  /** True if a visit precedes the next timed stop. Other lateness is not caused by the plan. */
  hasVisitSinceTimedStop: boolean;
  hasHadLunch: boolean;
}

const TIME_STEP_MINUTES = 5;
const PARKING_MINUTES = 3;
/** Road times assume dry roads and no breaks. */
const DRIVE_TIME_MARGINS = { summer: 1.05, winter: 1.2 };
const BOOKING_LEAD_MINUTES = 15;
const LUNCH_TIME = 12 * 60;
/** Winter daylight is too short for a break. */
const LUNCH_BREAK_MINUTES = { summer: 40, winter: 0 };
const COST_PER_WAIT_MINUTE = 0.1;
/** A bath is best at the end of the day. */
const COST_PER_VISIT_AFTER_BATH = 4;

function roundUpToStep(minutes: number): number {
  return Math.ceil(minutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
}

function findVisitStart({ windows, durationMinutes }: Visit, arrival: number): number | null {
  for (const window of windows) {
    const start = roundUpToStep(Math.max(arrival, window.start));
    if (start + durationMinutes <= window.end) return start;
  }
  return null;
}

export function sumDurations(stops: readonly { durationMinutes: number }[]): number {
  return stops.reduce((sum, { durationMinutes }) => sum + durationMinutes, 0);
}

/**
 * Returns the cheapest order and timing of `visits` among the day's fixed stops, or null if none
 * satisfies the time windows and `day.limits`. The search is exhaustive, with branch and bound.
 */
export function scheduleDay(day: RoutedDay, visits: readonly Visit[]): Schedule | null {
  const { fixedStops, limits } = day;
  const { getDriveMinutes } = day.network;
  const season = isWinter(day.date) ? 'winter' : 'summer';
  const maxDriveMinutes = Math.min(
    limits.maxDriveMinutes,
    limits.maxActiveMinutes - sumDurations(visits) - sumDurations(fixedStops)
  );
  let best: Schedule | null = null;

  function calculateArrival({ endTime }: PartialSchedule, driveMinutes: number): number {
    return endTime + driveMinutes * DRIVE_TIME_MARGINS[season] + PARKING_MINUTES;
  }

  function appendVisit(
    partial: PartialSchedule,
    visit: Visit,
    laterVisitCount: number
  ): PartialSchedule | null {
    const driveMinutes = getDriveMinutes(partial.position, visit.place);
    const isLunchDue = !partial.hasHadLunch && partial.endTime >= LUNCH_TIME;
    const breakMinutes = isLunchDue && !isMeal(visit.place) ? LUNCH_BREAK_MINUTES[season] : 0;
    const arrival = calculateArrival(partial, driveMinutes) + breakMinutes;
    const start = findVisitStart(visit, arrival);
    if (start === null) return null;
    const waitCost = partial.hasVisitSinceTimedStop ? (start - arrival) * COST_PER_WAIT_MINUTE : 0;
    const bathCost = isBath(visit.place) ? laterVisitCount * COST_PER_VISIT_AFTER_BATH : 0;
    return {
      stops: [...partial.stops, { point: visit.place, start, driveMinutes, visit }],
      driveMinutes: partial.driveMinutes + driveMinutes,
      endTime: start + visit.durationMinutes,
      cost: partial.cost + driveMinutes + waitCost + bathCost,
      position: visit.place,
      fixedStopCount: partial.fixedStopCount,
      hasVisitSinceTimedStop: true,
      hasHadLunch: partial.hasHadLunch || isLunchDue || isMeal(visit.place),
    };
  }

  function appendFixedStop(partial: PartialSchedule, fixedStop: FixedStop): PartialSchedule | null {
    const point = fixedStop.point ?? partial.position;
    const driveMinutes = getDriveMinutes(partial.position, point);
    const arrival = calculateArrival(partial, driveMinutes);
    const isLate = fixedStop.start !== null && arrival > fixedStop.start - BOOKING_LEAD_MINUTES;
    if (isLate && partial.hasVisitSinceTimedStop) return null;
    const start = fixedStop.start ?? Math.max(arrival, fixedStop.earliestStart);
    return {
      stops: [...partial.stops, { point, start, driveMinutes, fixedStop }],
      driveMinutes: partial.driveMinutes + driveMinutes,
      endTime: Math.max(partial.endTime, start + fixedStop.durationMinutes),
      cost: partial.cost + driveMinutes,
      position: point,
      fixedStopCount: partial.fixedStopCount + 1,
      hasVisitSinceTimedStop: partial.hasVisitSinceTimedStop && fixedStop.start === null,
      hasHadLunch: partial.hasHadLunch,
    };
  }

  function completeSchedule(partial: PartialSchedule): void {
    const finalMinutes = getDriveMinutes(partial.position, day.end.point);
    const driveMinutes = partial.driveMinutes + finalMinutes;
    const endTime = calculateArrival(partial, finalMinutes);
    const cost = partial.cost + finalMinutes;
    const isLate = endTime > limits.latestArrival && partial.hasVisitSinceTimedStop;
    if (isLate || driveMinutes > maxDriveMinutes || cost >= (best?.cost ?? Infinity)) return;
    best = { stops: partial.stops, driveMinutes, endTime, cost };
  }

  function extendSchedule(partial: PartialSchedule | null, remaining: readonly Visit[]): void {
    if (!partial || partial.driveMinutes > maxDriveMinutes) return;
    if (partial.cost >= (best?.cost ?? Infinity)) return;
    const { fixedStopCount } = partial;
    if (fixedStopCount < fixedStops.length) {
      extendSchedule(appendFixedStop(partial, fixedStops[fixedStopCount]), remaining);
    } else if (remaining.length === 0) {
      completeSchedule(partial);
    }
    if (fixedStopCount < day.minInsertIndex || fixedStopCount > day.maxInsertIndex) return;
    for (const visit of remaining) {
      const laterVisits = remaining.filter((other) => other !== visit);
      extendSchedule(appendVisit(partial, visit, laterVisits.length), laterVisits);
    }
  }

  extendSchedule(
    {
      stops: [],
      driveMinutes: 0,
      endTime: limits.earliestDeparture,
      cost: 0,
      position: day.start.point,
      fixedStopCount: 0,
      hasVisitSinceTimedStop: false,
      hasHadLunch: false,
    },
    visits
  );
  return best;
}
