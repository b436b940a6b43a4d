import { getTimes } from 'suncalc';
import { MINUTE_MS } from '../clock.ts';
import type { Point } from '../geo.ts';
import { instantOf, shiftDate } from '../wall-time.ts';

export const MINUTES_PER_DAY = 24 * 60;

/** Times are minutes since midnight. Near midsummer, `sunset` and `dusk` can exceed 1,440. */
export interface Daylight {
  /** Null if the sun does not cross the horizon. */
  sunrise: number | null;
  sunset: number | null;
  /** Civil dawn and dusk, or the bounds of the solar day if civil twilight never ends. */
  dawn: number;
  dusk: number;
  /** False if civil twilight lasts all night. */
  hasDarkness: boolean;
}

export function calculateDaylight(date: string, { lat, lng }: Point): Daylight {
  const times = getTimes(instantOf(date, '12:00'), lat, lng);
  const toMinutes = (instant: Date): number =>
    Math.round((instant.getTime() - instantOf(date).getTime()) / MINUTE_MS);
  const solarNoon = toMinutes(times.solarNoon);
  return {
    sunrise: times.sunrise && toMinutes(times.sunrise),
    sunset: times.sunset && toMinutes(times.sunset),
    dawn: times.dawn ? toMinutes(times.dawn) : solarNoon - MINUTES_PER_DAY / 2,
    dusk: times.dusk ? toMinutes(times.dusk) : solarNoon + MINUTES_PER_DAY / 2,
    hasDarkness: times.dusk !== null,
  };
}

/** True if `minutes` since the midnight of `date` is between civil dusk and civil dawn. */
export function isDark(date: string, minutes: number, point: Point): boolean {
  // Twilight can cross midnight, so the adjacent solar days are checked too.
  return [0, -1, 1].every((dayOffset) => {
    const { dawn, dusk } = calculateDaylight(shiftDate(date, dayOffset), point);
    const relativeMinutes = minutes - dayOffset * MINUTES_PER_DAY;
    return relativeMinutes < dawn || relativeMinutes > dusk;
  });
}
