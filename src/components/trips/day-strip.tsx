import type { TripDay } from '@varda/core/trips/days';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { DayWarningBadge } from '@/components/warnings/day-weather-warnings';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle } from '@/i18n/trip-labels';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';

const TAB_WIDTH = 52;

interface TabProps {
  day: TripDay;
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: string): void;
}

const DayTab = memo(function DayTab({ day, isSelected, isToday, onSelect }: TabProps): ReactNode {
  const wording = useWording();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={formatDayTitle(day, wording)}
      onPress={() => {
        tick();
        onSelect(day.date);
      }}
      style={{ width: TAB_WIDTH }}
      className="px-0.5 py-1.5 active:opacity-60">
      <View
        className={cn(
          'items-center rounded-lg border border-transparent py-1',
          isToday && 'border-outline',
          day.dayNumber === null && 'border-dashed border-outline',
          isSelected && 'border-primary bg-primary'
        )}>
        <Text
          variant="caption"
          tone={isSelected ? 'on-color' : 'muted'}
          maxFontSizeMultiplier={1.3}>
          {wording.format.pattern(day.date, 'EEE')}
        </Text>
        <Text
          variant="strong"
          tone={isSelected ? 'on-color' : 'foreground'}
          maxFontSizeMultiplier={1.3}>
          {Number(day.date.slice(8))}
        </Text>
        <View
          className={cn(
            'size-1 rounded-full',
            day.entries.length > 0 && (isSelected ? 'bg-on-color' : 'bg-primary')
          )}
        />
      </View>
      <DayWarningBadge day={day} />
    </Pressable>
  );
});

interface Props {
  days: readonly TripDay[];
  selectedDate: string;
  onSelect(date: string): void;
  /** A control that stays visible after the scrolling tabs. */
  trailing?: ReactNode;
}

export function DayStrip({ days, selectedDate, onSelect, trailing }: Props): ReactNode {
  const today = useToday();
  const listRef = useRef<FlatList<TripDay>>(null);
  const [listWidth, setListWidth] = useState(0);
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);

  useEffect(() => {
    if (listWidth === 0) return;
    const offset = Math.max(0, (selectedIndex + 0.5) * TAB_WIDTH - listWidth / 2);
    listRef.current?.scrollToOffset({ offset });
  }, [selectedIndex, listWidth]);

  return (
    <View className="flex-row border-b border-border pl-2">
      <FlatList
        ref={listRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        data={days}
        keyExtractor={(day) => day.date}
        getItemLayout={(_days, index) => ({ index, length: TAB_WIDTH, offset: index * TAB_WIDTH })}
        windowSize={5}
        renderItem={({ item: day }) => (
          <DayTab
            day={day}
            isSelected={day.date === selectedDate}
            isToday={day.date === today}
            onSelect={onSelect}
          />
        )}
      />
      {trailing}
    </View>
  );
}
