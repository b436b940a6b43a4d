import { isStop, selectDay } from '@varda/core/trips/days';
import type { PlannedEntry } from '@varda/core/trips/warnings';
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
import { useEntryOrder } from '@/hooks/use-entry-order';
import { useNextFrameValue } from '@/hooks/use-next-frame-value';
import { useToday } from '@/hooks/use-today';
import { useDayPlan, useSelectedDay } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { setActiveTripId } from '@/stores/active-trip-store';
import { AddItemSheet } from './add-item-sheet';
import { DayStrip } from './day-strip';
import { DaySuggestions } from './day-suggestions';
import { DayTimeline } from './day-timeline';
import { EntrySheet } from './entry-sheet';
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
  const selectedDate = useSelectedDay(days).date;
  // The day strip shows the selection before the timeline is replaced.
  const plan = useDayPlan(selectDay(days, useToday(), useNextFrameValue(selectedDate)), days);
  const order = useEntryOrder(plan);
  const [openSheet, setOpenSheet] = useState<'add' | 'entry' | null>(null);
  const [pressedEntry, setPressedEntry] = useState<PlannedEntry>();
  const currentEntry = plan.entries.find((entry) => entry.key === pressedEntry?.key);
  const closeSheet = (): void => setOpenSheet(null);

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
          {plan.entries.some(isStop) && (
            <Button
              variant="outline"
              icon={MapIcon}
              label={t('trips.day.showOnMap')}
              className="grow px-2.5"
              onPress={() => router.push(`/trip/${trip.id}/map?date=${plan.date}`)}
            />
          )}
          <Button
            icon={Plus}
            label={t('trips.item.add')}
            className="grow px-2.5"
            onPress={() => setOpenSheet('add')}
          />
        </View>
      }>
      <DayStrip
        days={days}
        selectedDate={selectedDate}
        onSelect={selectDate}
        trailing={<CalendarButton tripId={trip.id} date={plan.date} />}
      />
      <DayTimeline
        key={plan.date}
        plan={plan}
        order={order}
        footer={<DaySuggestions itinerary={itinerary} day={plan} />}
        onPressEntry={(entry) => {
          setPressedEntry(entry);
          setOpenSheet('entry');
        }}
      />
      <AddItemSheet
        open={openSheet === 'add'}
        onClose={closeSheet}
        tripId={trip.id}
        date={plan.date}
      />
      {/* `pressedEntry` keeps the content of a moved or deleted entry while the sheet closes. */}
      {pressedEntry && (
        <EntrySheet
          open={openSheet === 'entry' && currentEntry !== undefined}
          onClose={closeSheet}
          entry={currentEntry ?? pressedEntry}
          order={order}
          days={days}
        />
      )}
    </Screen>
  );
}

export function TripScreen(): ReactNode {
  return <ItineraryLoader>{(itinerary) => <DayView itinerary={itinerary} />}</ItineraryLoader>;
}
