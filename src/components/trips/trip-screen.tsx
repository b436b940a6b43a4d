import { isStop } from '@varda/core/trips/days';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSelectedDay } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { setActiveTripId } from '@/stores/active-trip-store';
import { AddItemSheet } from './add-item-sheet';
import { DayContent } from './day-content';
import { DayStrip } from './day-strip';
import { ItineraryLoader } from './itinerary-loader';
import { OfflineButton } from './offline-button';
import { TripMenu } from './trip-menu';

function selectDate(date: string): void {
  router.setParams({ date });
}

function CalendarButton({ tripId, date }: { tripId: string; date: string }): ReactNode {
  const { t } = useWording();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/trip/${tripId}/calendar?date=${date}`)}
      className="items-center justify-center gap-1 border-l border-border px-2.5 active:opacity-60">
      <Icon glyph={CalendarDays} />
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {t('trips.trip.calendarView')}
      </Text>
    </Pressable>
  );
}

function DayView({ itinerary }: { itinerary: RoutedItinerary }): ReactNode {
  const { t } = useWording();
  const { trip, days } = itinerary;
  const selectedDay = useSelectedDay(days);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  useEffect(() => setActiveTripId(trip.id), [trip.id]);

  return (
    <Screen
      fill
      title={trip.title}
      actions={
        <>
          {/* Map coverage is calculated for the whole trip, so the day is rendered first. */}
          <Deferred>
            {days.some((day) => day.entries.some(isStop)) && (
              <OfflineButton itinerary={itinerary} />
            )}
          </Deferred>
          <TripMenu itinerary={itinerary} />
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          {selectedDay.entries.some(isStop) && (
            <Button
              variant="outline"
              icon={MapIcon}
              label={t('trips.day.showOnMap')}
              className="grow px-2.5"
              onPress={() => router.push(`/trip/${trip.id}/map?date=${selectedDay.date}`)}
            />
          )}
          <Button
            icon={Plus}
            label={t('trips.item.add')}
            className="grow px-2.5"
            onPress={() => setIsAddSheetOpen(true)}
          />
        </View>
      }>
      <DayStrip
        days={days}
        selectedDate={selectedDay.date}
        onSelect={selectDate}
        trailing={<CalendarButton tripId={trip.id} date={selectedDay.date} />}
      />
      <DayContent itinerary={itinerary} date={selectedDay.date} />
      <AddItemSheet
        open={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        tripId={trip.id}
        date={selectedDay.date}
      />
    </Screen>
  );
}

export function TripScreen(): ReactNode {
  return <ItineraryLoader>{(itinerary) => <DayView itinerary={itinerary} />}</ItineraryLoader>;
}
