import { datesFromTo, shiftDate } from '@varda/core/wall-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';
import { IconButton } from './button';
import { Text } from './text';

export interface DayState {
  selected?: boolean;
  /** The date is inside a range. */
  highlighted?: boolean;
  disabled?: boolean;
  dotCount?: number;
  /** Appended to the accessibility label. */
  description?: string;
}

interface Props {
  /** Any date in the initially visible month. Defaults to today. */
  initialDate?: string;
  /** Uses only the height of the visible month's weeks. */
  compact?: boolean;
  getDayState(date: string): DayState;
  onPress(date: string): void;
}

const WEEKDAY_SAMPLE_DATES = datesFromTo('2024-01-01', '2024-01-07');
const MAX_DOT_COUNT = 4;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const COMPACT_STYLE = { paddingLeft: 0, paddingRight: 0 };
/** Reserves six week rows, so that a sheet keeps its height between months. */
const FIXED_HEIGHT_STYLE = { ...COMPACT_STYLE, minHeight: 6 * 46 };

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;

// The default day and header components of react-native-calendars use a global locale and fail
// contrast and ARIA checks, so both are replaced.
const GridContext = createContext<(Props & { today: string }) | null>(null);
const EmptyHeader = (): ReactNode => null;

function DayCell({ date }: { date?: DateData }): ReactNode {
  const { format } = useWording();
  const grid = use(GridContext);
  if (!date || !grid) return null;
  const {
    selected,
    highlighted,
    disabled,
    dotCount = 0,
    description,
  } = grid.getDayState(date.dateString);

  return (
    <Pressable
      role="button"
      aria-label={[format.pattern(date.dateString, 'PPPP'), description].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => {
        tick();
        grid.onPress(date.dateString);
      }}
      className={cn(
        'mx-px min-h-11 items-center justify-center self-stretch rounded-md active:opacity-60',
        date.dateString === grid.today && 'border border-outline',
        highlighted && 'bg-primary-tint',
        selected && 'bg-primary',
        disabled && 'opacity-40'
      )}>
      <Text
        variant={selected || highlighted ? 'strong' : 'body'}
        tone={selected ? 'on-color' : 'foreground'}
        maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
      <View className="absolute bottom-1 flex-row gap-0.5">
        {Array.from({ length: Math.min(dotCount, MAX_DOT_COUNT) }, (_, index) => (
          <View
            key={index}
            className={cn('size-[5px] rounded-full', selected ? 'bg-on-color' : 'bg-primary')}
          />
        ))}
      </View>
    </Pressable>
  );
}

/** Month calendar whose weeks start on Monday. */
export function MonthGrid(props: Props): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(props.initialDate ?? today));

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t('trips.picker.previousMonth')}
          onPress={() => setMonth(getMonthStart(shiftDate(month, -1)))}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {format.pattern(month, 'LLLL y')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('trips.picker.nextMonth')}
          onPress={() => setMonth(getMonthStart(shiftDate(month, 31)))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_SAMPLE_DATES.map((date) => (
          <Text key={date} variant="caption" tone="muted" className="flex-1 text-center">
            {format.pattern(date, 'EEEEEE')}
          </Text>
        ))}
      </View>
      <GridContext value={{ ...props, today }}>
        <Calendar
          key={month}
          current={month}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={DayCell}
          theme={THEME}
          style={props.compact ? COMPACT_STYLE : FIXED_HEIGHT_STYLE}
        />
      </GridContext>
    </View>
  );
}
