import {
  countDays,
  includesDate,
  MAX_DAY_COUNT,
  type DateRange,
} from '@varda/core/trips/date-range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { MonthGrid, type DayState } from './month-grid';
import { Text } from './text';

export interface RangeLimits {
  minDate?: string;
  maxDate?: string;
  maxDays?: number;
  /** Displays the length of the range in nights instead of days. */
  nights?: boolean;
}

interface Props extends RangeLimits {
  value?: DateRange | null;
  onChange(range: DateRange): void;
}

/** One press selects a single date. The next press, on a later date, sets `endDate`. */
export function RangeGrid({
  value,
  onChange,
  minDate = '',
  maxDate,
  maxDays = MAX_DAY_COUNT,
  nights,
}: Props): ReactNode {
  const { t, format } = useWording();
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    const extendsRange = anchorDate !== null && date >= anchorDate;
    setAnchorDate(extendsRange ? null : date);
    onChange({ startDate: extendsRange ? anchorDate : date, endDate: date });
  }

  function getDayState(date: string): DayState {
    const highlighted = Boolean(value && includesDate(value, date));
    const exceedsMaxDays =
      anchorDate !== null && countDays({ startDate: anchorDate, endDate: date }) > maxDays;
    return {
      highlighted,
      selected: date === value?.startDate || date === value?.endDate,
      disabled: date < minDate || date > (maxDate ?? date) || exceedsMaxDays,
      description: highlighted ? t('trips.picker.selected') : undefined,
    };
  }

  function describeSelection(): string {
    if (!value) return t('trips.picker.tapFirst');
    if (anchorDate) return t('trips.picker.tapLast');
    const dayCount = countDays(value);
    const length = nights
      ? t('trips.nights', { count: dayCount - 1 })
      : t('trips.days', { count: dayCount });
    return `${formatDateRange(value, format)} · ${length}`;
  }

  return (
    <View className="gap-1">
      <MonthGrid initialDate={value?.startDate} getDayState={getDayState} onPress={selectDate} />
      <Text variant="label" aria-live="polite" className="text-center">
        {describeSelection()}
      </Text>
    </View>
  );
}
