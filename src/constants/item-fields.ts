import type { ItemKind } from '@varda/core/trips/trip';
import type { TextKey } from '@/i18n/translate';

const DEFAULT_TIME_LABELS = { start: 'trips.phase.start', end: 'trips.phase.end' } as const;

/** Labels of `startTime` and `endTime`. */
export const TIME_LABELS: Record<ItemKind, { start: TextKey; end: TextKey }> = {
  place: DEFAULT_TIME_LABELS,
  hotel: { start: 'trips.phase.check_in', end: 'trips.phase.check_out' },
  car_rental: { start: 'trips.phase.pick_up', end: 'trips.phase.return' },
  tour: DEFAULT_TIME_LABELS,
  note: DEFAULT_TIME_LABELS,
  drive: { start: 'trips.item.departure', end: 'trips.item.arrival' },
};
