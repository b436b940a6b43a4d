import type { DayWarning, PlannedEntry } from '@varda/core/trips/warnings';
import { timeOfMinutes } from '@varda/core/wall-time';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getCategoryColor } from '@/constants/category-colors';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useIsDark } from '@/hooks/use-palette';
import { useWording } from '@/hooks/use-wording';
import { formatKind } from '@/i18n/place-labels';
import { formatPhase, formatTimeBound, joinLabels } from '@/i18n/trip-labels';
import { WARNING_ICONS } from './day-warnings';
import { StopBadge, TimelineRow, type TimelineLayout } from './timeline-row';

const PROJECTION_STEP_MINUTES = 5;

/** Shows the entry's own times, or its projected arrival in a muted tone. */
function EntryTimes({ entry }: { entry: PlannedEntry }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const timeBound = formatTimeBound(entry, wording);
  const { startTime, endTime, expectedStart, leg } = entry;
  const isAppointment = startTime !== null && timeBound === null;
  const secondTime = timeBound ? startTime : endTime;
  const projectedTime =
    !startTime && !endTime && leg && expectedStart !== null
      ? timeOfMinutes(Math.round(expectedStart / PROJECTION_STEP_MINUTES) * PROJECTION_STEP_MINUTES)
      : null;
  return (
    <>
      <Text
        variant={isAppointment ? 'label' : 'small'}
        tone={isAppointment ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={1.3}>
        {timeBound ?? startTime ?? projectedTime ?? (endTime && t('trips.day.until'))}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        {projectedTime ? t('trips.day.projected') : secondTime}
      </Text>
    </>
  );
}

function EntrySubtitle({ entry, date }: { entry: PlannedEntry; date: string }): ReactNode {
  const wording = useWording();
  const isDark = useIsDark();
  const { item, visitMinutes } = entry;
  const place = item.kind === 'place' ? entry.place : undefined;
  return (
    <View className="flex-row gap-1.5">
      <View className="h-5 justify-center">
        <Icon
          glyph={place ? CATEGORY_ICONS[place.category] : ITEM_ICONS[item.kind]}
          color={place && getCategoryColor(place.category, isDark)}
          tone="muted"
          size={15}
        />
      </View>
      <Text variant="small" tone="muted" className="flex-1">
        {joinLabels(
          place ? formatKind(place, wording) : formatPhase(entry, date, wording),
          !entry.endTime && visitMinutes > 0 && wording.format.duration(visitMinutes),
          entry.isSortable && !entry.point && wording.t('trips.item.noLocation')
        )}
      </Text>
    </View>
  );
}

interface Props extends TimelineLayout {
  entry: PlannedEntry;
  date: string;
  warning?: DayWarning;
  /** 0 shows the whole note. */
  maxNoteLines?: number;
  onPress(): void;
  /** Undefined if the entry cannot be reordered. */
  onDragStart?(): void;
}

export function EntryRow({
  entry,
  date,
  warning,
  maxNoteLines = 2,
  onPress,
  onDragStart,
  ...layout
}: Props): ReactNode {
  const { item } = entry;
  const isNote = item.kind === 'note';
  return (
    <View testID="entry" className="flex-row">
      <Pressable
        role="button"
        onPress={onPress}
        onLongPress={onDragStart}
        className="flex-1 pr-1 active:opacity-60">
        <TimelineRow
          {...layout}
          time={<EntryTimes entry={entry} />}
          badge={<StopBadge stopNumber={entry.stopNumber} icon={ITEM_ICONS[item.kind]} />}>
          <View className="py-2">
            <View className="flex-row items-center gap-1.5">
              <Text
                testID="entry-title"
                variant={isNote ? 'body' : 'strong'}
                numberOfLines={3}
                className="shrink">
                {item.title}
              </Text>
              {warning && <Icon glyph={WARNING_ICONS[warning.type]} tone="warning" size={16} />}
            </View>
            {!isNote && <EntrySubtitle entry={entry} date={date} />}
            {entry.isSortable && item.note ? (
              <Text variant="small" tone="muted" numberOfLines={maxNoteLines} className="pt-0.5">
                {item.note}
              </Text>
            ) : null}
          </View>
        </TimelineRow>
      </Pressable>
      {/* Screen readers and keyboards reorder with Move up and Move down instead. */}
      {onDragStart && (
        <Pressable
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          onPressIn={onDragStart}
          className="h-14 w-11 items-center justify-center">
          <Icon glyph={GripVertical} tone="muted" size={18} />
        </Pressable>
      )}
    </View>
  );
}
