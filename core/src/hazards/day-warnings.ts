import { distanceKm } from '../geo.ts';
import { interpolatePosition, toLngLat, toPoint, type LngLat } from '../roads/section.ts';
import { listDayPoints, listLegs, type TripDay } from '../trips/days.ts';
import type { Leg } from '../trips/legs.ts';
import { daysBetween, instantOf, shiftDate, wallDateOf } from '../wall-time.ts';
import { isInWarningArea } from './warning-area.ts';
import { isWarningExpired, type Warning } from './warning.ts';

/** The Met Office issues a warning at most this many days ahead. */
const WARNING_HORIZON_DAYS = 5;
/** At most twice the area margin, so that a line through an area always has a sample in it. */
const SAMPLE_SPACING_KM = 10;

export function isWithinWarningHorizon(date: string, now: Date): boolean {
  const daysAhead = daysBetween(wallDateOf(now), date);
  return daysAhead >= 0 && daysAhead <= WARNING_HORIZON_DAYS;
}

/** Returns a position every `SAMPLE_SPACING_KM` along the leg's road, or its straight line. */
function sampleLeg(leg: Leg): LngLat[] {
  const { from, to } = leg.request;
  const line = leg.status === 'routed' ? leg.route.line : [from, to].map(toLngLat);
  const samples: LngLat[] = [];
  let offsetKm = 0;
  for (let index = 1; index < line.length; index++) {
    const segmentKm = distanceKm(toPoint(line[index - 1]), toPoint(line[index]));
    for (; offsetKm < segmentKm; offsetKm += SAMPLE_SPACING_KM) {
      samples.push(interpolatePosition(line[index - 1], line[index], offsetKm / segmentKm));
    }
    offsetKm -= segmentKm;
  }
  return samples;
}

function listDayPositions(day: TripDay): LngLat[] {
  return [...listDayPoints(day).map(toLngLat), ...listLegs([day]).flatMap(sampleLeg)];
}

function overlapsDate(warning: Warning, date: string): boolean {
  const startsBeforeDayEnds = new Date(warning.onset) < instantOf(shiftDate(date, 1));
  return startsBeforeDayEnds && !isWarningExpired(warning, instantOf(date));
}

/** Returns the warnings on the day's stops and roads. A day without positions matches any area. */
export function findWarningsForDay(warnings: readonly Warning[], day: TripDay): Warning[] {
  const concurrentWarnings = warnings.filter((warning) => overlapsDate(warning, day.date));
  if (concurrentWarnings.length === 0) return [];
  const positions = listDayPositions(day);
  if (positions.length === 0) return concurrentWarnings;
  return concurrentWarnings.filter((warning) =>
    positions.some((position) => isInWarningArea(position, warning))
  );
}
