import { EMERGENCY_NUMBER_FROM_ABROAD } from '@varda/core/emergency';
import type { Fix } from '@varda/core/position/fix';
import { getDestinationPoint } from '@varda/core/tracking/arrival';
import type { SafetyTrip } from '@varda/core/tracking/safety-trip';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MapCanvas } from '@/components/map/map-canvas';
import { PositionCard } from '@/components/safety/position-card';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { fitPoints } from '@/services/maps/focus';
import type { MapMarker } from '@/services/maps/overlay';

const STEPS = ['contact', 'call', 'readOut'] as const;
const DESTINATION_ZOOM = 6;

function getLastFix({ lastLat, lastLng, lastAccuracyM, lastFixAt }: SafetyTrip): Fix | null {
  if (lastLat === null || lastLng === null || lastFixAt === null) return null;
  return { lat: lastLat, lng: lastLng, accuracyM: lastAccuracyM ?? 0, fixAt: lastFixAt };
}

export function LastPosition({ trip }: { trip: SafetyTrip }): ReactNode {
  const { t, format } = useWording();
  const fix = useMemo(() => getLastFix(trip), [trip]);
  if (fix) {
    const label = t('watch.lastPosition', { time: format.moment(fix.fixAt) });
    return <PositionCard label={label} fix={fix} />;
  }
  return (
    <StatusRow
      icon={LocateOff}
      title={t('watch.noPosition')}
      detail={t('watch.noPositionDetail')}
    />
  );
}

export function AlarmSteps({ name }: { name: string }): ReactNode {
  const { t } = useWording();
  const number = EMERGENCY_NUMBER_FROM_ABROAD.replace(/ /g, '\u00a0');
  return (
    <Section title={t('watch.steps.title')} note={t('watch.steps.note')}>
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-2 py-1">
          <Text variant="strong" className="min-w-5">{`${index + 1}.`}</Text>
          <Text className="flex-1">{t(`watch.steps.${step}`, { name, number })}</Text>
        </View>
      ))}
    </Section>
  );
}

/** Shows the destination, and during an alarm the last position. */
export function TripMap({ trip }: { trip: SafetyTrip }): ReactNode {
  const { t } = useWording();
  const markers = useMemo((): MapMarker[] => {
    const fix = getLastFix(trip);
    const destination: MapMarker = {
      ...getDestinationPoint(trip),
      id: 'destination',
      kind: 'destination',
      label: trip.destName,
    };
    if (!fix) return [destination];
    const { lat, lng } = fix;
    return [
      { lat, lng, id: 'traveller', kind: 'friend', badge: '!', label: trip.travellerName },
      destination,
    ];
  }, [trip]);

  return (
    <View className="h-56 overflow-hidden rounded-lg border border-border">
      <MapCanvas
        label={t('watch.map')}
        interactive={false}
        focus={
          markers.length > 1
            ? fitPoints(markers)
            : { center: getDestinationPoint(trip), zoom: DESTINATION_ZOOM }
        }
        markers={markers}
      />
    </View>
  );
}
