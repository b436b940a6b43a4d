import { Asset } from 'expo-asset';
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type LayerSpecification,
  type MapMouseEvent,
} from 'maplibre-gl';
import { report } from '@/lib/report';
import { MAX_ZOOM, MIN_ZOOM, type MapFocus } from '@/services/maps/focus';
import {
  HITBOX_SIZE,
  IMAGE_SCALE,
  type MapSource,
  type MapViewProps,
} from '@/services/maps/map-provider';
import { BASE_SOURCE_ID, buildBaseStyle } from './base-style';
import { loadMapAssets } from './map-assets';

type MapOptions = Omit<MapViewProps, 'cameraRef'>;

export interface MapController {
  map: MapLibreMap;
  moveTo(focus: MapFocus, durationMs: number): void;
  updateOptions(options: MapOptions): void;
  destroy(): void;
}

function addSource(map: MapLibreMap, { id, data, cluster }: MapSource): void {
  map.addSource(id, {
    type: 'geojson',
    data,
    ...(cluster && {
      cluster: true,
      clusterRadius: cluster.radius,
      clusterMaxZoom: cluster.maxZoom,
    }),
  });
}

function loadSourceAsset(map: MapLibreMap, { id, asset }: MapSource): void {
  if (asset) map.getSource<GeoJSONSource>(id)?.setData(Asset.fromModule(asset).uri);
}

function addLayers(map: MapLibreMap, { id, layers }: MapSource): void {
  for (const layer of layers) map.addLayer({ ...layer, source: id } as LayerSpecification);
}

/** Submits the queued draw calls without waiting for them. Without a fence, ANGLE defers a flush. */
function submitDrawCalls(map: MapLibreMap): void {
  const gl = map.getCanvas().getContext('webgl2');
  if (!gl) return;
  const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  gl.flush();
  gl.deleteSync(fence);
}

/** Applies the declarative options of a map view to an imperative MapLibre map. */
export function createMapController(
  container: HTMLElement,
  initialOptions: MapOptions
): MapController {
  let options = initialOptions;
  /** The sources in the current style; empty until it has loaded. */
  let appliedSources: readonly MapSource[] = [];
  let isDestroyed = false;

  // Starts the requests before the constructor blocks on creating the WebGL context.
  loadMapAssets(options.images).catch(report);
  const map = new MapLibreMap({
    container,
    style: buildBaseStyle(options.theme),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    fadeDuration: matchMedia('(prefers-reduced-motion)').matches ? 0 : 200,
    dragRotate: false,
    interactive: options.interactive,
    attributionControl: false,
    // The layers are validated by a unit test.
    validateStyle: false,
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  // Compositing a frame of software WebGL blocks the main thread until its shaders are compiled,
  // which delays the worker's glyph requests. Incomplete first frames are therefore not composited.
  map.getCanvas().style.visibility = 'hidden';

  function moveTo(focus: MapFocus, duration: number): void {
    if ('bounds' in focus) {
      map.fitBounds([...focus.bounds], { padding: options.padding, linear: true, duration });
    } else {
      map.easeTo({ center: focus.center, zoom: focus.zoom ?? map.getZoom(), duration });
    }
  }

  async function populateStyle(): Promise<void> {
    const { theme, images } = options;
    await map.once('style.load');
    if (theme !== options.theme) return;
    // The worker clusters the sources while the images load.
    appliedSources = options.sources;
    for (const source of appliedSources) addSource(map, source);

    const bitmaps = await loadMapAssets(images);
    if (isDestroyed || theme !== options.theme) return;
    for (const [name, bitmap] of bitmaps) map.addImage(name, bitmap, { pixelRatio: IMAGE_SCALE });
    for (const source of appliedSources) addLayers(map, source);
    map.on('render', notifyWhenDrawn);
  }

  function notifyWhenDrawn(): void {
    submitDrawCalls(map);
    if (!appliedSources.every(({ id }) => map.isSourceLoaded(id))) return;
    map.off('render', notifyWhenDrawn);
    map.getCanvas().style.removeProperty('visibility');
    // The sources share workers, so parsing the assets any earlier would delay the pins.
    for (const source of appliedSources) loadSourceAsset(map, source);
    options.onReady();
  }

  function handleClick({ point: { x, y }, lngLat: { lat, lng } }: MapMouseEvent): void {
    const margin = HITBOX_SIZE / 2;
    const layers = appliedSources
      .filter(({ isPressable }) => isPressable)
      .flatMap((source) => source.layers.map(({ id }) => id))
      .filter((id) => map.getLayer(id));
    const hits = map.queryRenderedFeatures(
      [
        [x - margin, y - margin],
        [x + margin, y + margin],
      ],
      { layers }
    );
    options.onPress(
      { lat, lng },
      hits.filter(({ source }) => source === hits[0].source)
    );
  }

  function updateOptions(nextOptions: MapOptions): void {
    const previousOptions = options;
    options = nextOptions;
    if (options.theme !== previousOptions.theme) {
      appliedSources = [];
      map.setStyle(buildBaseStyle(options.theme), { diff: false });
      populateStyle().catch(report);
    }
    if (appliedSources.length === 0) return;
    if (options.online && !previousOptions.online) map.refreshTiles(BASE_SOURCE_ID);
    for (const source of options.sources) {
      if (!appliedSources.includes(source))
        map.getSource<GeoJSONSource>(source.id)?.setData(source.data);
    }
    appliedSources = options.sources;
  }

  // MapLibre's own observer redraws at a default size whenever another screen hides this one.
  const resizeObserver = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = container;
    const canvas = map.getCanvas();
    const hasNewSize = clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight;
    if (clientWidth > 0 && hasNewSize) map.resize().redraw();
  });
  resizeObserver.observe(container);

  // Otherwise a hidden map's frames are drawn only when it is shown again.
  map.on('idle', () => submitDrawCalls(map));
  map.on('click', handleClick);
  map.on('wheel', () => options.onGesture());
  map.on('movestart', ({ originalEvent }) => originalEvent && options.onGesture());
  map.on('error', (event) => {
    // Base tiles are expected to fail offline.
    const isTileError = 'sourceId' in event && event.sourceId === BASE_SOURCE_ID;
    if (!isTileError) console.error(event.error);
  });
  moveTo(options.initialFocus, 0);
  populateStyle().catch(report);

  return {
    map,
    moveTo,
    updateOptions,
    destroy() {
      isDestroyed = true;
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
