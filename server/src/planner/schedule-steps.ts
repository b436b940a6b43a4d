import type { Point } from '@varda/core/geo';
import type { FixedStop } from './bookings.ts';
import type { DayInput } from './plan-input.ts';
import { isWinter } from './seasons.ts';
import { isBath, isMeal } from './sights.ts';
import type { Visit } from './visits.ts';

// All times in this file are minutes since midnight.

type ScheduledStop =
  | { point: Point; visit: Visit; start: number; driveMinutes: number }
  | { point: Point; fixedStop: FixedStop };

/** The first stops of a day, in order. */
export interface PartialSchedule {
  stops: ScheduledStop[];
  position: Point;
  endTime: number;
  driveMinutes: number;
  /** The longest wait between two visits for a place to open. A wait for a meal is free time. */
  maxWaitMinutes: number;
  /** Driving minutes plus penalties for an awkward order. */
  cost: number;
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
const LUNCH_BREAK_MINUTES = 40;
const COST_PER_WAIT_MINUTE = 0.1;
/** A bath is best at the end of the day. */
const COST_PER_VISIT_AFTER_BATH = 4;

export function addDriveMargin(driveMinutes: number, date: string): number {
  return driveMinutes * DRIVE_TIME_MARGINS[isWinter(date) ? 'winter' : 'summer'] + PARKING_MINUTES;
}

function findVisitStart({ windows, durationMinutes }: Visit, arrival: number): number | null {
  for (const window of windows) {
    const start =
      Math.ceil(Math.max(arrival, window.start) / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
    if (start + durationMinutes <= window.end) return start;
  }
  return null;
}

/** Returns null if `visit` fits none of its remaining windows. */
export function appendVisit(
  { date, network }: DayInput,
  partial: PartialSchedule,
  visit: Visit,
  laterVisitCount: number
): PartialSchedule | null {
  const { place } = visit;
  const driveMinutes = network.getDriveMinutes(partial.position, place);
  const isLunchDue = !partial.hasHadLunch && partial.endTime >= LUNCH_TIME;
  // Winter daylight is too short for a break.
  const breakMinutes = isLunchDue && !isMeal(place) && !isWinter(date) ? LUNCH_BREAK_MINUTES : 0;
  const arrival = partial.endTime + breakMinutes + addDriveMargin(driveMinutes, date);
  const start = findVisitStart(visit, arrival);
  if (start === null) return null;

  const waitMinutes = partial.hasVisitSinceTimedStop ? start - arrival : 0;
  const bathCost = isBath(place) ? laterVisitCount * COST_PER_VISIT_AFTER_BATH : 0;
  return {
    stops: [...partial.stops, { point: place, visit, start, driveMinutes }],
    position: place,
    endTime: start + visit.durationMinutes,
    driveMinutes: partial.driveMinutes + driveMinutes,
    maxWaitMinutes: Math.max(partial.maxWaitMinutes, isMeal(place) ? 0 : waitMinutes),
    cost: partial.cost + driveMinutes + waitMinutes * COST_PER_WAIT_MINUTE + bathCost,
    fixedStopCount: partial.fixedStopCount,
    hasVisitSinceTimedStop: true,
    hasHadLunch: partial.hasHadLunch || isLunchDue || isMeal(place),
  };
}

function calculateFixedTiming(
  { start, earliestStart, durationMinutes, isDeparture }: FixedStop,
  readyTime: number,
  travelMinutes: number
): { endTime: number; isLate: boolean } {
  const arrival = readyTime + travelMinutes;
  if (start === null)
    return { endTime: Math.max(arrival, earliestStart) + durationMinutes, isLate: false };
  if (isDeparture) {
    return {
      endTime: Math.max(arrival, start + travelMinutes, start + durationMinutes),
      isLate: readyTime > start || (durationMinutes > 0 && travelMinutes > durationMinutes),
    };
  }
  return {
    endTime: Math.max(arrival, start + durationMinutes),
    isLate: arrival > start - BOOKING_LEAD_MINUTES,
  };
}

/** Returns null if a visit makes the traveller late for `fixedStop`. */
export function appendFixedStop(
  { date, network }: DayInput,
  partial: PartialSchedule,
  fixedStop: FixedStop
): PartialSchedule | null {
  const point = fixedStop.point ?? partial.position;
  const driveMinutes = network.getDriveMinutes(partial.position, point);
  const { endTime, isLate } = calculateFixedTiming(
    fixedStop,
    partial.endTime,
    addDriveMargin(driveMinutes, date) + fixedStop.approachMinutes
  );
  if (isLate && partial.hasVisitSinceTimedStop) return null;
  return {
    stops: [...partial.stops, { point, fixedStop }],
    position: point,
    endTime: endTime + fixedStop.approachMinutes,
    driveMinutes: partial.driveMinutes + driveMinutes,
    maxWaitMinutes: partial.maxWaitMinutes,
    cost: partial.cost + driveMinutes,
    fixedStopCount: partial.fixedStopCount + 1,
    hasVisitSinceTimedStop: partial.hasVisitSinceTimedStop && fixedStop.start === null,
    hasHadLunch: partial.hasHadLunch,
  };
}
