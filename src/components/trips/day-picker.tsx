import type { Point } from '@varda/core/geo';
import type { TripDay } from '@varda/core/trips/days';
import { findClosestDay } from '@varda/core/trips/suggestions';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { DeferredRows } from '@/components/ui/deferred';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle } from '@/i18n/trip-labels';

interface Props {
  days: readonly TripDay[];
  /** Marks the day whose stops are closest to this point. */
  point: Point | null;
  /** Marks the days that already include this place. */
  placeId?: string;
  onSelect(day: TripDay): void;
}

export function DayPicker({ days, point, placeId, onSelect }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const closestDay = point && findClosestDay(days, point);

  function getHint({ date, entries }: TripDay): string | null {
    if (entries.some(({ item }) => item.placeId === placeId)) return t('trips.add.duplicate');
    if (date !== closestDay?.date || closestDay.km === 0) return null;
    return t('trips.add.closest', { distance: format.distance(closestDay.km) });
  }

  function renderDay(day: TripDay): ReactNode {
    const titles = [...new Set(day.entries.map(({ item }) => item.title))];
    const hint = getHint(day);
    return (
      <Pressable
        key={day.date}
        role="button"
        onPress={() => onSelect(day)}
        className="min-h-14 justify-center border-b border-border py-2 active:opacity-60">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text>{formatDayTitle(day, wording)}</Text>
          {hint !== null && (
            <Text variant="label" tone="primary">
              {hint}
            </Text>
          )}
        </View>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {titles.join(', ') || t('trips.day.emptyTitle')}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <DeferredRows>{days.map(renderDay)}</DeferredRows>
    </View>
  );
}
