import { countDays, getDayNumber } from '@varda/core/trips/date-range';
import type { Trip } from '@varda/core/trips/trip';
import { daysBetween } from '@varda/core/wall-time';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { joinLabels } from '@/i18n/trip-labels';

export function TripRow({ trip, today }: { trip: Trip; today: string }): ReactNode {
  const { t, format } = useWording();
  const dayNumber = getDayNumber(trip, today);

  function describeProgress(): string {
    if (dayNumber) return t('trips.list.dayOf', { day: dayNumber, days: countDays(trip) });
    if (trip.endDate < today) return t('trips.days', { count: countDays(trip) });
    const count = daysBetween(today, trip.startDate);
    return count === 1 ? t('trips.list.tomorrow') : t('trips.list.startsIn', { count });
  }

  return (
    <Row
      leading={<IconTile glyph={Route} tone={dayNumber ? 'primary' : 'muted'} />}
      title={trip.title}
      detail={joinLabels(formatDateRange(trip, format), describeProgress())}
      onPress={() => router.push(`/trip/${trip.id}`)}
    />
  );
}
