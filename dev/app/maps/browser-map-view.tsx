import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { MIN_ZOOM } from '@/services/maps/focus';
import type { MapViewProps } from '@/services/maps/map-provider';
import { createMapController, type MapController } from './map-controller';

const ATTRIBUTION_STYLE: CSSProperties = {
  position: 'absolute',
  bottom: 6,
  left: 8,
  font: '10px Inter-Regular',
  pointerEvents: 'none',
};

export function BrowserMapView({ cameraRef, ...options }: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<MapController>(null);
  const createController = useEffectEvent((container: HTMLElement) =>
    createMapController(container, options)
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const controller = createController(container);
    controllerRef.current = controller;
    // Journeys and benchmarks query the rendered features through this property.
    Object.assign(container, { map: controller.map });
    return controller.destroy;
  }, []);

  useEffect(() => controllerRef.current?.updateOptions(options));

  useImperativeHandle(cameraRef, () => ({
    moveTo: (focus, durationMs) => controllerRef.current?.moveTo(focus, durationMs),
    getZoom: async () => controllerRef.current?.map.getZoom() ?? MIN_ZOOM,
  }));

  const touchAction = options.interactive ? 'none' : 'auto';
  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction }}
      />
      <span style={{ ...ATTRIBUTION_STYLE, color: options.theme.label }}>
        © OpenStreetMap contributors
      </span>
    </>
  );
}
