import type { Warning } from '@varda/core/hazards/warning';
import { inLanguage } from '@varda/core/language';
import { wallDateOf, wallTimeOf } from '@varda/core/wall-time';
import type { Wording } from './wording';

export function formatWarningArea({ areaName }: Warning, { t, language }: Wording): string {
  return inLanguage(areaName, language) || t('warnings.unknownArea');
}

/** "Wed 14 Oct, 05:00–10:00", or "Now, until Wed 14 Oct, 10:00" once it is in force. */
export function formatWarningPeriod(
  { onset, expires }: Warning,
  now: Date,
  { t, format }: Wording
): string {
  const isInForce = new Date(onset) <= now;
  const start = format.moment(onset);
  if (expires === null) {
    return isInForce ? t('warnings.period.now') : t('warnings.period.from', { time: start });
  }
  if (isInForce) return t('warnings.period.until', { time: format.moment(expires) });
  const isSingleDay = wallDateOf(new Date(onset)) === wallDateOf(new Date(expires));
  return isSingleDay
    ? `${start}–${wallTimeOf(new Date(expires))}`
    : `${start} – ${format.moment(expires)}`;
}
