import { formatCoordinates } from '@varda/core/format-coordinates';
import { isInIceland, type Point } from '@varda/core/geo';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { tick } from '@/lib/touch-feedback';
import { ICELAND_FOCUS, type MapFocus } from '@/services/maps/focus';
import type { MapMarker } from '@/services/maps/overlay';
import { MapCanvas } from './map-canvas';

const INITIAL_ZOOM = 8;

interface Props {
  value: Point | null;
  onChange(point: Point): void;
}

/** A form field that selects a point by a tap on the map. */
export function PointPicker({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const { fix } = usePosition();
  const [initialFocus] = useState((): MapFocus => {
    const center = value ?? fix;
    return center && isInIceland(center) ? { center, zoom: INITIAL_ZOOM } : ICELAND_FOCUS;
  });
  const markers = useMemo(
    (): MapMarker[] =>
      value ? [{ id: 'selection', kind: 'destination', lat: value.lat, lng: value.lng }] : [],
    [value]
  );

  function selectPoint(point: Point): void {
    tick();
    onChange(point);
  }

  return (
    <View className="gap-1.5">
      <View className="h-72 overflow-hidden rounded-lg border border-border">
        <MapCanvas
          label={t('maps.picker.label')}
          focus={initialFocus}
          markers={markers}
          position={fix}
          onPress={selectPoint}
        />
      </View>
      <Text variant="small" tone="muted" aria-live="polite">
        {value
          ? t('maps.picker.selected', { coordinates: formatCoordinates(value) })
          : t('maps.picker.hint')}
      </Text>
    </View>
  );
}
