import { Camera, Images, MapView, type CameraStop } from '@rnmapbox/maps';
import { toLngLat, toPoint, type LngLat } from '@varda/core/roads/section';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type MapFocus } from './focus';
import { IMAGE_SCALE, type MapPadding, type MapViewProps } from './map-provider';
import { PhoneMapSource } from './phone-map-source';
import {
  BASE_ROADS_MIN_ZOOM,
  buildMapboxBaseStyle,
  FIRST_BASE_ROAD_LAYER_ID,
} from './style/mapbox-base-style';
import { ROAD_SOURCE_ID } from './style/road-source';

// Mapbox's terms require both ornaments to be visible. Screens keep the lower left corner free.
const LOGO_POSITION = { bottom: 8, left: 8 };
const ATTRIBUTION_POSITION = { bottom: 8, left: 96 };
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const FILL_PARENT = { flex: 1 };

function toCameraStop(focus: MapFocus, boundsPadding: MapPadding): CameraStop {
  // The native camera keeps the padding of the previous stop unless it is reset.
  const { top, right, bottom, left } = 'bounds' in focus ? boundsPadding : NO_PADDING;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  if ('center' in focus) {
    return { centerCoordinate: toLngLat(focus.center), zoomLevel: focus.zoom, padding };
  }
  const [west, south, east, north] = focus.bounds;
  return { bounds: { ne: [east, north], sw: [west, south] }, padding };
}

export function PhoneMapView({
  cameraRef,
  theme,
  sources,
  images,
  initialFocus,
  padding,
  interactive,
  online,
  onPress,
  onGesture,
  onReady,
}: MapViewProps): ReactNode {
  const nativeMapRef = useRef<MapView>(null);
  const nativeCameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => toCameraStop(initialFocus, padding));
  // A weak signal counts as online, but its tile requests fail. Going offline resets the flag.
  const [hasLoadError, setHasLoadError] = useState(false);
  if (hasLoadError && !online) setHasLoadError(false);
  const bundledRoadsMaxZoom = online && !hasLoadError ? BASE_ROADS_MIN_ZOOM : MAX_ZOOM + 1;

  const styleJson = useMemo(() => JSON.stringify(buildMapboxBaseStyle(theme)), [theme]);
  const scaledImages = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(images).map(([name, image]) => [name, { image, scale: IMAGE_SCALE }])
      ),
    [images]
  );

  useImperativeHandle(cameraRef, () => ({
    moveTo: (focus, durationMs) =>
      nativeCameraRef.current?.setCamera({
        ...toCameraStop(focus, padding),
        animationMode: 'easeTo',
        animationDuration: durationMs,
      }),
    getZoom: async () => (await nativeMapRef.current?.getZoom()) ?? MIN_ZOOM,
  }));

  return (
    <MapView
      ref={nativeMapRef}
      style={FILL_PARENT}
      styleJSON={styleJson}
      logoEnabled
      logoPosition={LOGO_POSITION}
      attributionEnabled
      attributionPosition={ATTRIBUTION_POSITION}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      // Android: a SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      // Android: keeps an enclosing ScrollView from intercepting a pan.
      requestDisallowInterceptTouchEvent={interactive}
      onPress={({ geometry }) => onPress(toPoint(geometry.coordinates as LngLat), [])}
      onCameraChanged={({ gestures }) => gestures.isGestureActive && onGesture()}
      onDidFinishLoadingStyle={onReady}
      onMapLoadingError={() => setHasLoadError(online)}>
      <Camera
        ref={nativeCameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={scaledImages} />
      {sources.map((source) =>
        source.id === ROAD_SOURCE_ID ? (
          <PhoneMapSource
            key={source.id}
            source={source}
            belowLayerId={FIRST_BASE_ROAD_LAYER_ID}
            maxZoom={bundledRoadsMaxZoom}
          />
        ) : (
          <PhoneMapSource
            key={source.id}
            source={source}
            onPress={source.isPressable ? onPress : undefined}
          />
        )
      )}
    </MapView>
  );
}
