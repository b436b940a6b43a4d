import type { Locator, Page } from '@playwright/test';
import type { Point } from '@varda/core/geo';
import type { Map as MapLibreMap } from 'maplibre-gl';

export type MapElement = HTMLElement & { map: MapLibreMap };

/** The topmost visible map. */
function getMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Returns the properties of the features that `layerId` currently draws. Use with expect.poll. */
export function listRenderedFeatures(page: Page, layerId: string) {
  return getMap(page).evaluate(
    ({ map }: MapElement, id) =>
      map.getLayer(id)
        ? map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => properties)
        : [],
    layerId
  );
}

/** Waits until the app's sources are added, the camera has stopped and all tiles have settled. */
export function waitForMapIdle(page: Page) {
  return getMap(page).evaluate(async ({ map }: MapElement) => {
    // MapLibre emits 'idle' only after a frame, and a tile that fails offline schedules none.
    const errorSubscription = map.on('error', () => map.triggerRepaint());
    do {
      map.triggerRepaint();
      await map.once('idle');
    } while (!map.getSource('places'));
    errorSubscription.unsubscribe();
  });
}

export async function jumpMapTo(page: Page, center: Point, zoom: number) {
  await waitForMapIdle(page);
  await getMap(page).evaluate(({ map }: MapElement, camera) => void map.jumpTo(camera), {
    center,
    zoom,
  });
  await waitForMapIdle(page);
}

export function getMapCamera(page: Page) {
  return getMap(page).evaluate(({ map }: MapElement) => ({
    ...map.getCenter(),
    zoom: map.getZoom(),
  }));
}

export async function tapMapAt(page: Page, point: Point) {
  await waitForMapIdle(page);
  const { x, y } = await getMap(page).evaluate(
    ({ map }: MapElement, lngLat) => map.project(lngLat),
    point
  );
  await getMap(page).click({ position: { x, y } });
}

/** Taps the point feature of `layerId` nearest to the map's centre and returns its properties. */
export async function tapFeature(page: Page, layerId: string) {
  await waitForMapIdle(page);
  const { point, properties } = await getMap(page).evaluate(({ map }: MapElement, id) => {
    const candidates = map.queryRenderedFeatures({ layers: [id] }).map((feature) => {
      const [lng, lat] = (feature.geometry as GeoJSON.Point).coordinates;
      return { point: { lat, lng }, properties: feature.properties };
    });
    const center = map.project(map.getCenter());
    return candidates.sort(
      (a, b) => center.dist(map.project(a.point)) - center.dist(map.project(b.point))
    )[0];
  }, layerId);
  await tapMapAt(page, point);
  return properties;
}
