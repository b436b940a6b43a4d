import { includesDate, type DateRange } from '@varda/core/trips/date-range';
import { isBooking } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { applyUpdates } from '@varda/core/trips/order';
import { rescheduleItems } from '@varda/core/trips/reschedule';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useWording } from '@/hooks/use-wording';

interface Props {
  itinerary: Itinerary;
  newRange: DateRange;
}

/** Previews the effect of `newRange` on the trip's items. */
export function RescheduleNotice({ itinerary: { trip, items }, newRange }: Props): ReactNode {
  const { t } = useWording();
  const movedItems = rescheduleItems(trip, newRange, items);
  const outsideCount = applyUpdates(items, movedItems).filter(
    (item) => !includesDate(newRange, item.date)
  ).length;
  const [title, ...details] = [
    movedItems.length > 0 && t('trips.form.moves', { count: movedItems.length }),
    movedItems.length > 0 && items.some(isBooking) && t('trips.form.bookingsUnchanged'),
    outsideCount > 0 && t('trips.form.outside', { count: outsideCount }),
  ].filter(Boolean);

  return title ? <StatusRow title={title} detail={details.join(' ')} /> : null;
}
