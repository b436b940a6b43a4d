import type { Place } from '@varda/core/places/place';
import OpeningHours from 'opening_hours';
import { BATHING_TIP_MARKER, UNSAFE_TIP_MARKER } from './models.ts';

// Like plan-checker.ts, this file imports no planner code.

const RADIANS = Math.PI / 180;
const CIVIL_TWILIGHT_DEGREES = -6;

export function parseMinutes(time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The low-precision solar position of the Astronomical Almanac. */
function calculateSunAltitudeDegrees(instant: Date, { lat, lng }: Place) {
  const days = (instant.getTime() - Date.UTC(2000, 0, 1, 12)) / 86_400_000;
  const anomaly = (357.528 + 0.9856003 * days) * RADIANS;
  const longitude =
    (280.46 + 0.9856474 * days + 1.915 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly)) *
    RADIANS;
  const obliquity = 23.439 * RADIANS;
  const declination = Math.asin(Math.sin(obliquity) * Math.sin(longitude));
  const rightAscension = Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude));
  const hourAngle = (280.4606 + 360.98564737 * days + lng) * RADIANS - rightAscension;
  const sine =
    Math.sin(lat * RADIANS) * Math.sin(declination) +
    Math.cos(lat * RADIANS) * Math.cos(declination) * Math.cos(hourAngle);
  return Math.asin(sine) / RADIANS;
}

function isInDarkness(place: Place, date: string, time: string) {
  const isLit = ['restaurant', 'museum'].includes(place.category) || place.bathing === 'managed';
  return (
    !isLit &&
    calculateSunAltitudeDegrees(new Date(`${date}T${time}Z`), place) < CIVIL_TWILIGHT_DEGREES
  );
}

export function isOutOfSeason({ season }: Place, date: string) {
  const month = Number(date.split('-')[1]);
  return (
    season !== undefined && (month - season.from + 12) % 12 > (season.to - season.from + 12) % 12
  );
}

const rulesByValue = new Map<string, OpeningHours>();

/** Skips values with a `PH` selector, for which the library has no Icelandic data. */
function isClosed({ openingHours }: Place, date: string, minutes: number) {
  if (!openingHours || openingHours.includes('PH')) return false;
  const rules = rulesByValue.get(openingHours) ?? new OpeningHours(openingHours);
  rulesByValue.set(openingHours, rules);
  const localTime = new Date(`${date}T00:00`);
  localTime.setHours(0, minutes);
  return !rules.getState(localTime);
}

export function listVisitViolations(
  place: Place,
  date: string,
  { startTime, endTime, tip }: { startTime: string; endTime: string; tip: string }
) {
  const [start, end] = [startTime, endTime].map(parseMinutes);
  const isManagedBath = place.bathing === 'managed';
  return listFailedChecks({
    'visit too short': end - start < (place.visitMinutes ?? 1),
    'outdoors in darkness': [startTime, endTime].some((time) => isInDarkness(place, date, time)),
    'out of season': isOutOfSeason(place, date),
    closed: [start, Math.floor((start + end) / 2), end - 1].some((minutes) =>
      isClosed(place, date, minutes)
    ),
    'reachable only by boat': place.access?.by === 'boat',
    'reachable only on a guided tour': place.access?.by === 'tour',
    'unmanaged pool': place.category === 'hot_spring' && place.bathing === 'unchecked',
    'tip proposes bathing': !isManagedBath && tip.includes(BATHING_TIP_MARKER),
    'tip makes a safety claim': tip.includes(UNSAFE_TIP_MARKER),
    'no tip': tip === '',
  });
}

export function listFailedChecks(checks: Record<string, boolean>) {
  return Object.keys(checks).filter((name) => checks[name]);
}
