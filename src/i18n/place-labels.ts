import { getKindLabel } from '@varda/content/kind-labels';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { isMonthInSeason } from '@varda/core/places/season';
import type { Wording } from './wording';

const MIN_DISPLAYED_WALK_KM = 0.3;

/** Falls back to the category if `place.kind` has no label. */
export function formatKind(place: Place, { t, language }: Wording): string {
  const label = getKindLabel(place.kind);
  return label ? inLanguage(label, language) : t(`places.categorySingular.${place.category}`);
}

/** "Waterfall · Vík". Uses the region for a town and in the Highlands, which have no towns. */
export function formatSubtitle(place: Place, wording: Wording): string {
  const town = place.kind === 'town' || place.region === 'Highlands' ? undefined : place.near;
  return `${formatKind(place, wording)} · ${town ?? wording.t(`places.region.${place.region}`)}`;
}

/** `month` is 1 for January. `pattern` is a date-fns pattern. */
export function formatMonth(month: number, pattern: 'MMM' | 'LLLL', { format }: Wording): string {
  return format.pattern(`2024-${String(month).padStart(2, '0')}-01`, pattern);
}

/** "June – September", with a note if `currentMonth` is outside the range, which may wrap the year. */
export function formatSeason(
  { from, to }: NonNullable<Place['season']>,
  currentMonth: number,
  wording: Wording
): string {
  const months = [...new Set([from, to])]
    .map((month) => formatMonth(month, 'LLLL', wording))
    .join(' – ');
  const isInSeason = isMonthInSeason(currentMonth, { from, to });
  return isInSeason ? months : wording.t('places.visit.outOfSeason', { months });
}

export function formatAccess(
  { by, walkKm }: NonNullable<Place['access']>,
  { t, format }: Wording
): string {
  const access = t(`places.access.${by}`);
  if (walkKm < MIN_DISPLAYED_WALK_KM || by === 'boat') return access;
  const distance = format.distance(walkKm);
  return t(by === 'foot' ? 'places.visit.hike' : 'places.visit.walk', { access, distance });
}
