import { DAY_MS, HOUR_MS, MINUTE_MS } from '@varda/core/clock';
import type { Language } from '@varda/core/language';
import { wallDateOf, wallTimeOf } from '@varda/core/wall-time';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { is } from 'date-fns/locale/is';
import { parseISO } from 'date-fns/parseISO';
import type { Translate } from './translate';

export interface Formats {
  number(value: number, decimals?: number): string;
  /** "350 m", "4.2 km", "1,204 km". */
  distance(km: number): string;
  /** "45 min", "2 h 5 min". */
  duration(minutes: number): string;
  /** A `YYYY-MM-DD` date in any date-fns pattern. */
  pattern(date: string, pattern: string): string;
  /** "Fri 3 Dec". */
  day(date: string): string;
  /** "3 Dec 2027". */
  date(date: string): string;
  /** An instant in Iceland's time: "Fri 3 Dec, 23:30". */
  moment(instant: string | Date): string;
  /** "5 minutes ago". */
  age(instant: string | Date, now: Date): string;
}

const CONVENTIONS = {
  en: { locale: enGB, numbers: 'en-GB', day: 'EEE d MMM', date: 'd MMM y' },
  de: { locale: de, numbers: 'de-DE', day: 'EEE, d. MMM', date: 'd. MMM y' },
  // Icelandic writes numbers as German does, and not every engine has Icelandic data.
  is: { locale: is, numbers: 'de-DE', day: 'EEE d. MMM', date: 'd. MMM y' },
};

export function formatsFor(language: Language, t: Translate): Formats {
  const { locale, numbers, ...patterns } = CONVENTIONS[language];
  const byDecimals: Intl.NumberFormat[] = [];

  const number = (value: number, decimals = 0): string => {
    byDecimals[decimals] ??= new Intl.NumberFormat(numbers, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return byDecimals[decimals].format(value);
  };
  const pattern = (date: string, shape: string): string =>
    format(parseISO(date), shape, { locale });

  return {
    number,
    pattern,
    distance(km) {
      if (km < 0.995) return `${Math.round(km * 100) * 10}\u00a0m`;
      return `${number(km, km < 9.95 ? 1 : 0)}\u00a0km`;
    },
    duration(total) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      if (hours === 0) return t('common.duration.minutes', { minutes });
      return t(minutes === 0 ? 'common.duration.hours' : 'common.duration.both', {
        hours,
        minutes,
      });
    },
    day: (date) => pattern(date, patterns.day),
    date: (date) => pattern(date, patterns.date),
    moment(instant) {
      const at = new Date(instant);
      return `${pattern(wallDateOf(at), patterns.day)}, ${wallTimeOf(at)}`;
    },
    age(instant, now) {
      // The Icelandic locale of date-fns doesn't decline its units, so the bundles hold these texts.
      const ageMs = now.getTime() - new Date(instant).getTime();
      if (ageMs < MINUTE_MS) return t('common.justNow');
      if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}
