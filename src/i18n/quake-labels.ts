import type { User } from '@varda/core/account/user';
import type { Formats } from './formats';
import type { Wording } from './wording';

export function formatMagnitude(magnitude: number, format: Formats): string {
  return `M${format.number(magnitude, 1)}`;
}

/** "M3.0 or more · within 100 km". */
export function formatAlertRule(
  { quakeMinMag, quakeRadiusKm }: User,
  { t, format }: Wording
): string {
  const magnitude = t('quakes.alerts.atLeast', { magnitude: formatMagnitude(quakeMinMag, format) });
  const radius =
    quakeRadiusKm === null
      ? t('quakes.alerts.allIceland')
      : t('quakes.alerts.within', { km: quakeRadiusKm });
  return `${magnitude} · ${radius}`;
}
