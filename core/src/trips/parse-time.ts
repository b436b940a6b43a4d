import { timeOfMinutes } from '../wall-time.ts';

// Optional Icelandic "kl." prefix, hour, optional minute and second, optional am/pm, "Uhr" or "h".
const TIME_PATTERN =
  /^(?:kl\.?)?(\d{1,2}?)(?:[:.,h]?(\d{2})(?::\d{2})?)?(?:([ap])\.?m?\.?|uhr|h)?$/;

/** Normalizes input such as "9", "930", "9.30" or "9:30 pm" to `HH:MM`. Returns null if invalid. */
export function parseTime(input: string): string | null {
  const match = TIME_PATTERN.exec(input.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59 || hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return timeOfMinutes(hourOfDay * 60 + minute);
}
