import { selectDay } from '@varda/core/trips/days';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import { useState, type ReactNode } from 'react';
import { useEntryOrder } from '@/hooks/use-entry-order';
import { useNextFrameValue } from '@/hooks/use-next-frame-value';
import { useToday } from '@/hooks/use-today';
import { useDayPlan } from '@/hooks/use-trips';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { DaySuggestions } from './day-suggestions';
import { DayTimeline } from './day-timeline';
import { EntrySheet } from './entry-sheet';

interface Props {
  itinerary: RoutedItinerary;
  date: string;
}

/** One day's timeline, and the sheet of the pressed entry. */
export function DayContent({ itinerary, date }: Props): ReactNode {
  const { days } = itinerary;
  // The day strip shows the selection before the timeline is replaced.
  const renderedDate = useNextFrameValue(date);
  const plan = useDayPlan(selectDay(days, useToday(), renderedDate), days);
  const order = useEntryOrder(plan);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pressedEntry, setPressedEntry] = useState<PlannedEntry>();
  const currentEntry = plan.entries.find((entry) => entry.key === pressedEntry?.key);

  return (
    <>
      <DayTimeline
        key={plan.date}
        plan={plan}
        order={order}
        footer={<DaySuggestions itinerary={itinerary} day={plan} />}
        onPressEntry={(entry) => {
          setPressedEntry(entry);
          setIsSheetOpen(true);
        }}
      />
      {/* `pressedEntry` keeps the content of a moved or deleted entry while the sheet closes. */}
      {pressedEntry && (
        <EntrySheet
          open={isSheetOpen && currentEntry !== undefined}
          onClose={() => setIsSheetOpen(false)}
          entry={currentEntry ?? pressedEntry}
          order={order}
          days={days}
        />
      )}
    </>
  );
}
