import type { Quake } from '@varda/core/hazards/quake';
import { memo, useMemo, type ReactNode } from 'react';
import { MapCanvas } from '@/components/map/map-canvas';
import { usePalette, type Palette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { ICELAND_FOCUS } from '@/services/maps/focus';
import type { MapMarker } from '@/services/maps/overlay';
import { getMagnitudeTone } from './magnitude-tile';

const SELECTION_ZOOM = 6.5;
const MAP_PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

function toMarker({ id, lat, lng, magnitude }: Quake, palette: Palette): MapMarker {
  const radius = 3 + Math.max(magnitude, 0) * 1.8;
  return { id, lat, lng, kind: 'quake', radius, color: palette[getMagnitudeTone(magnitude)] };
}

interface Props {
  quakes: readonly Quake[];
  selectedQuake?: Quake;
  onSelect(quakeId: string): void;
}

export const QuakeMap = memo(function QuakeMap({
  quakes,
  selectedQuake,
  onSelect,
}: Props): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  const { fix } = usePosition();
  // Strongest first, because earlier markers are drawn on top.
  const markers = useMemo(
    () =>
      [...quakes]
        .sort((a, b) => b.magnitude - a.magnitude)
        .map((quake) => toMarker(quake, palette)),
    [quakes, palette]
  );

  return (
    <MapCanvas
      label={t('quakes.mapLabel')}
      focus={selectedQuake ? { center: selectedQuake, zoom: SELECTION_ZOOM } : ICELAND_FOCUS}
      padding={MAP_PADDING}
      markers={markers}
      selection={selectedQuake}
      position={fix}
      onPressMarker={onSelect}
    />
  );
});
