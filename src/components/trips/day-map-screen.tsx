import { isStop, type Stop, type TripDay } from '@varda/core/trips/days';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { MapCanvas } from '@/components/map/map-canvas';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { ITEM_ICONS } from '@/constants/item-icons';
import { usePosition } from '@/hooks/use-position';
import { useSelectedDay } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle, formatLeg } from '@/i18n/trip-labels';
import { openNavigate } from '@/lib/open-navigate';
import { fitOverlay } from '@/services/maps/focus';
import { createDayOverlay } from '@/services/trips/day-overlay';
import { DayStrip } from './day-strip';
import { ItineraryLoader } from './itinerary-loader';
import { StopBadge } from './timeline-row';

const STOP_ZOOM = 12;

interface StopRowProps {
  stop: Stop;
  isSelected: boolean;
  onPress(): void;
}

function StopRow({ stop, isSelected, onPress }: StopRowProps): ReactNode {
  const wording = useWording();
  const { item, leg, point } = stop;
  return (
    <Row
      testID="map-stop"
      leading={<StopBadge stopNumber={stop.stopNumber} icon={ITEM_ICONS[item.kind]} />}
      title={item.title}
      tone={isSelected ? 'primary' : undefined}
      detail={leg ? formatLeg(leg, wording) : undefined}
      value={stop.startTime ?? undefined}
      onPress={onPress}
      trailing={
        <IconButton
          icon={Navigation}
          label={`${wording.t('trips.item.navigate')}: ${item.title}`}
          onPress={() => openNavigate({ ...point, name: item.title })}
        />
      }
    />
  );
}

function DayMap({ days }: { days: readonly TripDay[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fix } = usePosition();
  const day = useSelectedDay(days);
  const overlay = useMemo(() => createDayOverlay(day), [day]);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const stops = day.entries.filter(isStop);
  const selectedStop = stops.find((stop) => stop.item.id === selectedItemId);
  const toggleStop = (itemId: string): void =>
    setSelectedItemId(itemId === selectedItemId ? null : itemId);

  function selectDate(date: string): void {
    setSelectedItemId(null);
    router.setParams({ date });
  }

  return (
    <Screen fill title={formatDayTitle(day, wording)}>
      <DayStrip days={days} selectedDate={day.date} onSelect={selectDate} />
      <View className="flex-1">
        <MapCanvas
          label={t('trips.day.mapLabel')}
          focus={
            selectedStop ? { center: selectedStop.point, zoom: STOP_ZOOM } : fitOverlay(overlay)
          }
          markers={overlay.markers}
          lines={overlay.lines}
          position={fix}
          onPressMarker={toggleStop}
        />
      </View>
      <ScrollView
        className="max-h-52 grow-0 border-t border-border"
        contentContainerClassName="px-3">
        {stops.length === 0 && (
          <Text tone="muted" className="py-4 text-center">
            {t('trips.day.noStops')}
          </Text>
        )}
        {overlay.lines.some((line) => line.dashed) && (
          <Text variant="small" tone="warning" className="pt-2">
            {t('trips.day.straightLines')}
          </Text>
        )}
        {stops.map((stop) => (
          <StopRow
            key={stop.key}
            stop={stop}
            isSelected={stop.item.id === selectedItemId}
            onPress={() => toggleStop(stop.item.id)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

export function DayMapScreen(): ReactNode {
  return <ItineraryLoader>{({ days }) => <DayMap days={days} />}</ItineraryLoader>;
}
