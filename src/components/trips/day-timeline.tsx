import type { DayPlan } from '@varda/core/trips/day-plan';
import { getDepartureStop, type Stop } from '@varda/core/trips/days';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { Deferred } from '@/components/ui/deferred';
import { Text } from '@/components/ui/text';
import { ITEM_ICONS } from '@/constants/item-icons';
import type { EntryOrder } from '@/hooks/use-entry-order';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';
import { DayHeader } from './day-header';
import { EntryRow } from './entry-row';
import { LegRow } from './leg-row';
import { StopBadge, TimelineRow } from './timeline-row';

/**
 * Exceeds the scroll threshold of iOS and Android, so that a plain swipe scrolls the list. In a
 * browser, Gesture Handler's scroll view takes the gesture after 15 px even if it is disabled.
 */
const DRAG_ACTIVATION_DISTANCE = Platform.OS === 'web' ? 5 : 20;

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: 24 } });

function DepartureRow({ stop, hasTimeColumn }: { stop: Stop; hasTimeColumn: boolean }): ReactNode {
  const { t } = useWording();
  return (
    <TimelineRow
      isFirst
      hasTimeColumn={hasTimeColumn}
      badge={<StopBadge stopNumber={null} icon={ITEM_ICONS[stop.item.kind]} />}>
      <Text variant="small" tone="muted" numberOfLines={2} className="py-2.5 pr-3">
        {t('trips.day.origin', { title: stop.item.title })}
      </Text>
    </TimelineRow>
  );
}

function EmptyDay(): ReactNode {
  const { t } = useWording();
  return (
    <View className="mx-3 gap-1 rounded-lg border border-dashed border-outline p-5">
      <Text variant="heading" className="text-center">
        {t('trips.day.emptyTitle')}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {t('trips.day.emptyBody')}
      </Text>
    </View>
  );
}

interface Props {
  plan: DayPlan;
  order: EntryOrder;
  footer: ReactElement;
  onPressEntry(entry: PlannedEntry): void;
}

export function DayTimeline({ plan, order, footer, onPressEntry }: Props): ReactNode {
  const { entries, dropEntry } = order;
  const departureStop = getDepartureStop(plan);
  const hasTimeColumn = entries.some((entry) => entry.startTime ?? entry.endTime);
  const canReorder = entries.filter((entry) => entry.isSortable).length > 1;

  function renderEntry({ item: entry, drag, isActive }: RenderItemParams<PlannedEntry>): ReactNode {
    return (
      <>
        {entry.leg && (
          <View className={cn(isActive && 'opacity-0')}>
            <LegRow leg={entry.leg} entry={entry} hasTimeColumn={hasTimeColumn} />
          </View>
        )}
        <View
          testID={isActive ? 'dragged-entry' : undefined}
          className={cn(isActive && 'rounded-lg bg-primary-tint')}>
          <EntryRow
            entry={entry}
            date={plan.date}
            warning={plan.warnings.find(
              (warning) => 'item' in warning && warning.item === entry.item
            )}
            hasTimeColumn={hasTimeColumn}
            isFirst={isActive || (entry === entries[0] && !departureStop)}
            isLast={isActive || entry === entries.at(-1)}
            onPress={() => onPressEntry(entry)}
            onDragStart={canReorder && entry.isSortable ? drag : undefined}
          />
        </View>
      </>
    );
  }

  return (
    <DraggableFlatList
      data={entries}
      keyExtractor={(entry) => entry.key}
      renderItem={renderEntry}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={tick}
      onPlaceholderIndexChange={tick}
      onDragEnd={({ from, to }) => dropEntry(from, to)}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View>
          <DayHeader plan={plan} />
          {departureStop && <DepartureRow stop={departureStop} hasTimeColumn={hasTimeColumn} />}
        </View>
      }
      ListEmptyComponent={EmptyDay}
      ListFooterComponent={<Deferred>{footer}</Deferred>}
    />
  );
}
