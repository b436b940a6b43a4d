import { FlashList } from '@shopify/flash-list';
import { listLegs, type TripDay } from '@varda/core/trips/days';
import { sumLegs } from '@varda/core/trips/legs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/ui/icon';
import { MonthGrid, type DayState } from '@/components/ui/month-grid';
import { Text } from '@/components/ui/text';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useSelectedDay } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle, formatDriving, formatPhase, formatTimeBound } from '@/i18n/trip-labels';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { ItineraryLoader } from './itinerary-loader';

function AgendaDay({ day, onPress }: { day: TripDay; onPress(): void }): ReactNode {
  const wording = useWording();
  const driving = sumLegs(listLegs([day]));
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="mx-3 gap-1.5 border-t border-border py-3 active:opacity-60">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong">{formatDayTitle(day, wording)}</Text>
        {driving.minutes > 0 && (
          <Text variant="small" tone="muted">
            {formatDriving(driving, wording)}
          </Text>
        )}
      </View>
      {day.entries.length === 0 && (
        <Text variant="small" tone="muted">
          {wording.t('trips.day.emptyTitle')}
        </Text>
      )}
      {day.entries.map((entry) => (
        <View key={entry.key} className="flex-row items-center gap-2">
          <Icon glyph={ITEM_ICONS[entry.item.kind]} tone="muted" size={16} />
          <Text variant="small" numberOfLines={4} className="flex-1">
            {entry.item.title}
            {entry.phase !== 'single' && (
              <Text
                variant="small"
                tone="muted">{` · ${formatPhase(entry, day.date, wording)}`}</Text>
            )}
          </Text>
          <Text variant="small" tone="muted">
            {formatTimeBound(entry, wording)}
          </Text>
          <Text variant="label">{entry.startTime}</Text>
        </View>
      ))}
    </Pressable>
  );
}

function CalendarView({ itinerary: { trip, days } }: { itinerary: RoutedItinerary }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const selectedDate = useSelectedDay(days).date;
  const driving = sumLegs(listLegs(days));
  const openDay = (date: string): void => router.dismissTo(`/trip/${trip.id}?date=${date}`);

  function getDayState(date: string): DayState {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return { disabled: true };
    const itemCount = new Set(day.entries.map((entry) => entry.item.id)).size;
    return {
      selected: date === selectedDate,
      highlighted: day.dayNumber !== null,
      dotCount: itemCount,
      description: t('trips.items', { count: itemCount }),
    };
  }

  return (
    <Screen fill title={trip.title}>
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => <AgendaDay day={day} onPress={() => openDay(day.date)} />}
        ListHeaderComponent={
          <View className="px-3 pb-3">
            <MonthGrid
              compact
              initialDate={selectedDate}
              getDayState={getDayState}
              onPress={openDay}
            />
            {driving.minutes > 0 && (
              <Text variant="small" tone="muted" className="pt-1 text-center">
                {t('trips.day.driving', { time: formatDriving(driving, wording) })}
              </Text>
            )}
          </View>
        }
      />
    </Screen>
  );
}

export function CalendarScreen(): ReactNode {
  return <ItineraryLoader>{(itinerary) => <CalendarView itinerary={itinerary} />}</ItineraryLoader>;
}
