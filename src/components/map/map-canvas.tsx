import type { Point } from '@varda/core/geo';
import type { Feature } from 'geojson';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useApp } from '@/hooks/use-app';
import { useHasPainted } from '@/hooks/use-next-frame-value';
import { useOnline } from '@/hooks/use-online';
import { useIsDark } from '@/hooks/use-palette';
import { cn } from '@/lib/cn';
import { report } from '@/lib/report';
import { ICELAND_FOCUS, omitUnchangedZoom, type MapFocus } from '@/services/maps/focus';
import type { MapCamera, MapPadding } from '@/services/maps/map-provider';
import { findPressTarget } from '@/services/maps/press-target';
import { MAP_THEMES } from '@/services/maps/style/theme';
import { MAP_IMAGES } from './map-images';
import { useMapSources, type MapContent } from './use-map-sources';

const CAMERA_ANIMATION_MS = 500;
const CLUSTER_ZOOM_STEP = 2;
const DEFAULT_PADDING: MapPadding = { top: 48, right: 48, bottom: 48, left: 48 };

interface Props extends MapContent {
  /** The accessibility label. */
  label: string;
  /** The camera moves when the value changes to another focus. Null leaves the camera as it is. */
  focus?: MapFocus | null;
  padding?: MapPadding;
  /** False disables panning and zooming. */
  interactive?: boolean;
  /** Receives every tap that no cluster, `onPressPlace` or `onPressMarker` handles. */
  onPress?(point: Point): void;
  onPressPlace?(placeId: string): void;
  onPressMarker?(markerId: string): void;
  /** The user moved the camera, by a gesture or by tapping a cluster. */
  onUserMove?(): void;
  className?: string;
}

/** Fills its parent. The lower left corner holds the attribution and must stay uncovered. */
export function MapCanvas({
  label,
  focus = ICELAND_FOCUS,
  padding = DEFAULT_PADDING,
  interactive = true,
  onPress,
  onPressPlace,
  onPressMarker,
  onUserMove,
  className,
  ...content
}: Props): ReactNode {
  const { MapView } = useApp().device.maps;
  const online = useOnline();
  const theme = MAP_THEMES[useIsDark() ? 'dark' : 'light'];
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  // Creating a map is slow, so the content around it is shown first.
  const hasPainted = useHasPainted();
  const [isReady, setIsReady] = useState(false);
  const [initialFocus] = useState(focus ?? ICELAND_FOCUS);
  const sources = useMapSources(content, theme);
  const cameraRef = useRef<MapCamera>(null);
  const appliedFocusRef = useRef(focus);

  useEffect(() => {
    const previousFocus = appliedFocusRef.current;
    if (!isReady || JSON.stringify(focus) === JSON.stringify(previousFocus)) return;
    appliedFocusRef.current = focus;
    if (focus) cameraRef.current?.moveTo(omitUnchangedZoom(focus, previousFocus), animationMs);
  }, [focus, isReady, animationMs]);

  async function zoomIntoCluster(center: Point): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    onUserMove?.();
    camera.moveTo({ center, zoom: (await camera.getZoom()) + CLUSTER_ZOOM_STEP }, animationMs);
  }

  // A stable identity keeps the native sources from serializing their data on every render.
  const handlePress = useLatestCallback((point: Point, features: Feature[]) => {
    const target = findPressTarget(point, features);
    if (target?.isCluster && interactive) zoomIntoCluster(target).catch(report);
    else if (target?.placeId && onPressPlace) onPressPlace(target.placeId);
    else if (target?.markerId && onPressMarker) onPressMarker(target.markerId);
    else onPress?.(point);
  });

  return (
    <View
      role="group"
      aria-label={label}
      className={cn('grow overflow-hidden', className)}
      style={{ backgroundColor: theme.land }}>
      {hasPainted && (
        <MapView
          cameraRef={cameraRef}
          theme={theme}
          sources={sources}
          images={MAP_IMAGES[theme.name]}
          initialFocus={initialFocus}
          padding={padding}
          interactive={interactive}
          online={online}
          onPress={handlePress}
          onGesture={() => onUserMove?.()}
          onReady={() => setIsReady(true)}
        />
      )}
    </View>
  );
}
