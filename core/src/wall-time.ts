import { DAY_MS } from './clock.ts';

// Iceland keeps UTC all year, so its wall time is read and written with the UTC accessors and
// never depends on the zone of the phone or the server.

export function wallDateOf(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function wallTimeOf(instant: Date): string {
  return instant.toISOString().slice(11, 16);
}

export function instantOf(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function shiftDate(date: string, days: number): string {
  return wallDateOf(new Date(instantOf(date).getTime() + days * DAY_MS));
}

export function daysBetween(from: string, to: string): number {
  return (instantOf(to).getTime() - instantOf(from).getTime()) / DAY_MS;
}

/** Every date from `first` to `last`, both included. */
export function datesFromTo(first: string, last: string): string[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => shiftDate(first, day));
}

export function minutesOfTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `HH:MM` for whole minutes since midnight. */
export function timeOfMinutes(minutes: number): string {
  return wallTimeOf(new Date(minutes * 60_000));
}
