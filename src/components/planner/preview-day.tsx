import type { TripDay } from '@varda/core/trips/days';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayWarnings } from '@/components/trips/day-warnings';
import { EntryRow } from '@/components/trips/entry-row';
import { LegRow } from '@/components/trips/leg-row';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDayPlan } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle, formatDriving } from '@/i18n/trip-labels';

interface Props {
  day: TripDay;
  days: readonly TripDay[];
  isOnMap: boolean;
  onToggleMap(): void;
}

export function PreviewDay({ day, days, isOnMap, onToggleMap }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { entries, driving, warnings } = useDayPlan(day, days);

  return (
    <View testID="plan-day" className="border-t border-border pb-3">
      <View className="gap-2 p-3 pb-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="heading">{formatDayTitle(day, wording)}</Text>
            <Text variant="small" tone="muted">
              {t('trips.day.driving', { time: formatDriving(driving, wording) })}
            </Text>
          </View>
          <IconButton
            icon={MapIcon}
            variant={isOnMap ? 'selected' : 'outline'}
            label={t(isOnMap ? 'planner.preview.showRoute' : 'trips.day.showOnMap')}
            onPress={onToggleMap}
          />
        </View>
        <DayWarnings warnings={warnings} />
      </View>
      {entries.map((entry, index) => (
        <Fragment key={entry.key}>
          {entry.leg && <LegRow leg={entry.leg} entry={entry} hasTimeColumn />}
          <EntryRow
            entry={entry}
            date={day.date}
            maxNoteLines={0}
            hasTimeColumn
            isFirst={index === 0 && !entry.leg}
            isLast={index === entries.length - 1}
            onPress={entry.place ? () => router.push(`/place/${entry.item.placeId}`) : onToggleMap}
          />
        </Fragment>
      ))}
    </View>
  );
}
