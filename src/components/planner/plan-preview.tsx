import { listLegs, type TripDay } from '@varda/core/trips/days';
import { sumLegs } from '@varda/core/trips/legs';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { MapCanvas } from '@/components/map/map-canvas';
import { Button, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { joinLabels } from '@/i18n/trip-labels';
import { fitOverlay } from '@/services/maps/focus';
import { createPlanOverlay } from '@/services/planner/plan-overlay';
import type { PlanDraft } from '@/services/planner/planner.service';
import { createDayOverlay } from '@/services/trips/day-overlay';
import { confirm } from '@/stores/confirm-store';
import { PreviewDay } from './preview-day';

const MAP_PADDING = { top: 24, right: 32, bottom: 28, left: 32 };

interface MapProps {
  days: readonly TripDay[];
  /** Null shows the whole route. */
  selectedDate: string | null;
  onSelectDate(date: string | null): void;
}

function PreviewMap({ days, selectedDate, onSelectDate }: MapProps): ReactNode {
  const { t } = useWording();
  const { overlay, focus } = useMemo(() => {
    const selectedDay = days.find(({ date }) => date === selectedDate);
    const overlay = selectedDay ? createDayOverlay(selectedDay) : createPlanOverlay(days);
    return { overlay, focus: fitOverlay(overlay) };
  }, [days, selectedDate]);

  return (
    <View className="h-1/3 border-b border-border">
      <MapCanvas
        label={t('planner.preview.mapLabel')}
        focus={focus}
        padding={MAP_PADDING}
        markers={overlay.markers}
        lines={overlay.lines}
        onPressMarker={selectedDate ? undefined : onSelectDate}
      />
      {selectedDate !== null && (
        <IconButton
          icon={Route}
          variant="outline"
          label={t('planner.preview.showRoute')}
          className="absolute top-2 right-3"
          onPress={() => onSelectDate(null)}
        />
      )}
    </View>
  );
}

function PlanSummary({ draft: { days, insertions } }: { draft: PlanDraft }): ReactNode {
  const { t, format } = useWording();
  const stopCount = insertions.filter(({ item }) => item.kind === 'place').length;
  return (
    <View className="gap-0.5 p-3">
      <Text variant="strong">
        {joinLabels(
          t('trips.days', { count: days.length }),
          t('planner.preview.stops', { count: stopCount }),
          format.distance(sumLegs(listLegs(days)).km)
        )}
      </Text>
      <Text variant="small" tone="muted">
        {t('planner.preview.caution')}
      </Text>
    </View>
  );
}

export function PlanPreview({
  draft,
  onDiscard,
}: {
  draft: PlanDraft;
  onDiscard(): void;
}): ReactNode {
  const { t } = useWording();
  const { planner } = useApp();
  const navigation = useNavigation();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const isAccepted = useRef(false);
  const { days } = draft;

  const accept = useAction(async () => {
    await planner.acceptDraft(draft);
    isAccepted.current = true;
    if (draft.isNewTrip) router.replace(`/trip/${draft.trip.id}`);
    else router.dismissTo(`/trip/${draft.trip.id}?date=${days[0].date}`);
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('planner.preview.discardTitle'),
      action: t('common.discard.action'),
      cancel: t('planner.preview.keep'),
      danger: true,
    });
    if (isConfirmed) onDiscard();
  }

  // Going back returns to the form, which is a step of this same route.
  usePreventRemove(true, ({ data }) => {
    if (isAccepted.current) navigation.dispatch(data.action);
    else void confirmDiscard();
  });

  return (
    <Screen
      fill
      title={t('planner.preview.title')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            label={t('common.discard.action')}
            className="grow"
            onPress={confirmDiscard}
          />
          <Button
            label={t('planner.preview.accept')}
            busy={accept.busy}
            className="grow-3"
            onPress={accept.run}
          />
        </View>
      }>
      <PreviewMap days={days} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        ListHeaderComponent={<PlanSummary draft={draft} />}
        renderItem={({ item: day }) => (
          <PreviewDay
            day={day}
            days={days}
            isOnMap={day.date === selectedDate}
            onToggleMap={() => setSelectedDate(day.date === selectedDate ? null : day.date)}
          />
        )}
      />
    </Screen>
  );
}
