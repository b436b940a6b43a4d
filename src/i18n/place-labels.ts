import { getKindLabel } from '@varda/content/kind-labels';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import type { Wording } from './wording';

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
