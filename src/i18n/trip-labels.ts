import type { Route } from '@varda/core/roads/route';
import { calculateWalkMinutes, requiresWalk } from '@varda/core/roads/walk';
import { inLanguage } from '@varda/core/language';
import type { TripDay } from '@varda/core/trips/days';
import type { DayEntry } from '@varda/core/trips/entries';
import { getEndDate } from '@varda/core/trips/items';
import { sumLegs, type DrivingTotal, type Leg } from '@varda/core/trips/legs';
import type { DayWarning } from '@varda/core/trips/warnings';
import { daysBetween, timeOfMinutes } from '@varda/core/wall-time';
import type { Wording } from './wording';

export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** "Day 3 · Fri 3 Dec", or only the date if it is outside the trip's range. */
export function formatDayTitle({ date, dayNumber }: TripDay, { t, format }: Wording): string {
  return joinLabels(
    dayNumber !== null && t('trips.day.number', { number: dayNumber }),
    format.day(date)
  );
}

export function formatPhase({ item, phase }: DayEntry, date: string, { t }: Wording): string {
  if (phase === 'single') return t(`trips.kind.${item.kind}`);
  const nights = daysBetween(item.date, getEndDate(item));
  if (phase === 'check_in') {
    return joinLabels(t('trips.phase.check_in'), t('trips.nights', { count: nights }));
  }
  return t(`trips.phase.${phase}`, { night: daysBetween(item.date, date) + 1, nights });
}

/** A hotel's times are bounds, not appointments: "from" for check-in and "until" for check-out. */
export function formatTimeBound({ phase, startTime }: DayEntry, { t }: Wording): string | null {
  if (!startTime) return null;
  if (phase === 'check_in') return t('trips.day.from');
  return phase === 'check_out' ? t('trips.day.until') : null;
}

export function formatDriving(total: DrivingTotal, { t, format }: Wording): string {
  const text = joinLabels(format.duration(total.minutes), format.distance(total.km));
  if (total.isEstimated) return `≈ ${text}`;
  return total.isPartial ? t('trips.day.atLeast', { time: text }) : text;
}

export function formatLeg(leg: Leg, wording: Wording): string {
  if (leg.status === 'no_route') return wording.t(`trips.noRoute.${leg.reason}`);
  return formatDriving(sumLegs([leg]), wording);
}

/** Lists the ferries, F-roads and fords of a leg, and the walk that remains where its road ends. */
export function formatLegNotes(leg: Leg, wording: Wording): string {
  return leg.status === 'routed' ? formatRouteNotes(leg.route, wording) : '';
}

export function formatRouteNotes(route: Route, { t, format }: Wording): string {
  const { ferries, fRoads, fords, endGapKm } = route;
  return joinLabels(
    ferries.length > 0 && t('trips.leg.ferry', { names: ferries.join(', ') }),
    fRoads.join(', '),
    fords > 0 && t('trips.leg.fords', { count: fords }),
    requiresWalk(endGapKm) &&
      t('trips.leg.gap', {
        distance: format.distance(endGapKm),
        duration: format.duration(calculateWalkMinutes(endGapKm)),
      })
  );
}

export function formatWarning(warning: DayWarning, { t, format, language }: Wording): string {
  switch (warning.type) {
    case 'late':
      return t('trips.warning.late', {
        title: warning.item.title,
        time: format.duration(warning.minutes),
      });
    case 'dark':
      return t('trips.warning.dark', {
        title: warning.item.title,
        from: timeOfMinutes(warning.dawn),
        until: timeOfMinutes(warning.dusk),
      });
    case 'short_daylight':
      return t('trips.warning.short_daylight', {
        required: format.duration(warning.requiredMinutes),
        available: format.duration(warning.availableMinutes),
      });
    case 'fuel': {
      const distance = format.distance(warning.km);
      if (!warning.lastStation) return t('trips.warning.fuel', { distance });
      const station = inLanguage(warning.lastStation.name, language);
      return t('trips.warning.fuelAfter', { distance, station });
    }
    default:
      return t(`trips.warning.${warning.type}`, { title: warning.item.title });
  }
}
