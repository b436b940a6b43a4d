import {
  MAX_DRIVE_MINUTES,
  MAX_ITEMS_PER_DAY,
  type Pace,
  type PlanRequest,
} from '@varda/core/planner/plan';
import { minutesOfTime } from '@varda/core/wall-time';
import type { DayBookings } from './bookings.ts';

export interface DayLimits {
  /** A model's choice with fewer stops is filled up to this count where possible. */
  minStopCount: number;
  maxStopCount: number;
  maxDriveMinutes: number;
  /** Driving plus visits. */
  maxActiveMinutes: number;
  /** Minutes since midnight. */
  earliestDeparture: number;
  latestArrival: number;
}

export const MEAL_MINUTES = 60;
/** In driving minutes. Keeps a day within one town. */
const MAX_TRAVEL_MINUTES_WITHOUT_CAR = 20;

const LIMITS_BY_PACE: Record<Pace, DayLimits> = {
  relaxed: {
    minStopCount: 2,
    maxStopCount: 4,
    maxDriveMinutes: MAX_DRIVE_MINUTES.relaxed,
    maxActiveMinutes: 420,
    earliestDeparture: minutesOfTime('09:30'),
    latestArrival: minutesOfTime('19:30'),
  },
  normal: {
    minStopCount: 3,
    maxStopCount: 5,
    maxDriveMinutes: MAX_DRIVE_MINUTES.normal,
    maxActiveMinutes: 560,
    earliestDeparture: minutesOfTime('09:00'),
    latestArrival: minutesOfTime('20:30'),
  },
  packed: {
    minStopCount: 4,
    maxStopCount: MAX_ITEMS_PER_DAY,
    maxDriveMinutes: MAX_DRIVE_MINUTES.packed,
    maxActiveMinutes: 700,
    earliestDeparture: minutesOfTime('08:00'),
    latestArrival: minutesOfTime('22:00'),
  },
};

/** With the `food` interest, a daily meal comes on top of the pace's sights. */
export function getDayLimits({ pace, interests }: PlanRequest): DayLimits {
  const limits = LIMITS_BY_PACE[pace];
  if (!interests.includes('food')) return limits;
  return {
    ...limits,
    maxStopCount: Math.min(limits.maxStopCount + 1, MAX_ITEMS_PER_DAY),
    maxActiveMinutes: limits.maxActiveMinutes + MEAL_MINUTES,
  };
}

export function getMaxDriveMinutes(limits: DayLimits, { hasCar }: DayBookings): number {
  return hasCar ? limits.maxDriveMinutes : MAX_TRAVEL_MINUTES_WITHOUT_CAR;
}
