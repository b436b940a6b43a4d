import { timeOfMinutes } from '@varda/core/wall-time';

/** Formats a local `date` (`YYYY-MM-DD`) and `time` (`HH:MM`) as ISO 8601 with a UTC offset. */
export function formatInstant(date: string, time: string, offsetMinutes: number): string {
  if (offsetMinutes === 0) return `${date}T${time}:00Z`;
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${date}T${time}:00${sign}${timeOfMinutes(Math.abs(offsetMinutes))}`;
}
