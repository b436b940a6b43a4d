import { wallDateSchema } from '@varda/core/fields';
import type { WrittenDate } from './parse-date.ts';

/** Returns the valid dates of `written`, ascending. Without a year, those around `nearDate`. */
function listCandidates({ year, month, day }: WrittenDate, nearDate: string): string[] {
  const nearYear = Number(nearDate.slice(0, 4));
  const monthAndDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return (year ? [year] : [nearYear - 1, nearYear, nearYear + 1])
    .map((candidateYear) => `${candidateYear}-${monthAndDay}`)
    .filter((date) => wallDateSchema.safeParse(date).success);
}

/** `minDate` applies only if `written` has no year. */
export function resolveOnOrAfter(written: WrittenDate, minDate: string): string | undefined {
  return listCandidates(written, minDate).find((date) => written.year || date >= minDate);
}

/** `maxDate` applies only if `written` has no year. */
export function resolveOnOrBefore(written: WrittenDate, maxDate: string): string | undefined {
  return listCandidates(written, maxDate).findLast((date) => written.year || date <= maxDate);
}
