import { expect, jest, test } from '@jest/globals';
import { LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { loadBundledPlaces } from '@varda/content/catalogue';
import { CATEGORIES } from '@varda/core/places/place';
import { Asset } from 'expo-asset';
import { AppState, NativeModules } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PaletteProvider } from '@/components/layout/palette-provider';
import { AppContext } from '@/hooks/use-app';
import { MAX_ZOOM } from '@/services/maps/focus';
import { createPhoneMaps } from '@/services/maps/phone-maps';
import { BASE_ROADS_MIN_ZOOM } from '@/services/maps/style/mapbox-base-style';
import { MapCanvas } from './map-canvas';
import { MAP_IMAGES } from './map-images';

const PLACES = loadBundledPlaces().slice(0, 3);

async function renderCanvas(props = {}, { online = true } = {}) {
  const app = {
    device: { maps: createPhoneMaps() },
    conditions: createStore(() => ({ online })),
    preferences: { state: createStore(() => ({ language: 'en' })) },
  };
  render(<MapCanvas label="Map" places={PLACES} {...props} />, {
    wrapper: ({ children }) => (
      <AppContext value={app}>
        <PaletteProvider>{children}</PaletteProvider>
      </AppContext>
    ),
  });
  // MapView renders its children after the first layout.
  const container = await waitFor(() => screen.UNSAFE_getByType(MapView).children[0]);
  await act(async () =>
    container.props.onLayout({ nativeEvent: { layout: { width: 360, height: 600 } } })
  );
}

function findComponent(type, id) {
  return screen.UNSAFE_getAllByType(type).find(({ props }) => props.id === id);
}

test('createPhoneMaps disables telemetry', async () => {
  createPhoneMaps();
  await new Promise(setImmediate);
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a background launch defers the telemetry call until the foreground', async () => {
  const { setTelemetryEnabled } = NativeModules.RNMBXModule;
  setTelemetryEnabled.mockClear();
  AppState.currentState = 'background';
  createPhoneMaps();
  await new Promise(setImmediate);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');
  await new Promise(setImmediate);
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the Mapbox logo and attribution are enabled', async () => {
  await renderCanvas();
  const { logoEnabled, attributionEnabled } = screen.UNSAFE_getByType(MapView).props;
  expect(logoEnabled).toBe(true);
  expect(attributionEnabled).toBe(true);
});

test('all places are features of one clustered source', async () => {
  await renderCanvas();
  const { cluster, shape } = findComponent(ShapeSource, 'places').props;
  expect(cluster).toBe(true);
  expect(shape.features).toHaveLength(PLACES.length);
});

test.each(['light', 'dark'])('every category has a %s pin image', (themeName) => {
  const expectedNames = CATEGORIES.map((category) => `${category}-${themeName}`);
  expect(Object.keys(MAP_IMAGES[themeName])).toEqual(expect.arrayContaining(expectedNames));
});

test('a press that hits several pins reports the nearest place', async () => {
  const onPressPlace = jest.fn();
  await renderCanvas({ onPressPlace });
  const { onPress, shape } = findComponent(ShapeSource, 'places').props;
  onPress({
    features: shape.features,
    coordinates: { latitude: PLACES[1].lat, longitude: PLACES[1].lng },
  });
  expect(onPressPlace).toHaveBeenCalledWith(PLACES[1].id);
});

test('a press on the base map reports its point', async () => {
  const onPress = jest.fn();
  await renderCanvas({ onPress });
  screen.UNSAFE_getByType(MapView).props.onPress({ geometry: { coordinates: [-20, 64] } });
  expect(onPress).toHaveBeenCalledWith({ lat: 64, lng: -20 });
});

test('a position change does not render the place source again', async () => {
  await renderCanvas({ onPressPlace: jest.fn() });
  const renderSource = jest.spyOn(findComponent(ShapeSource, 'places').instance, 'render');
  screen.rerender(
    <MapCanvas label="Map" places={PLACES} position={PLACES[0]} onPressPlace={jest.fn()} />
  );
  expect(renderSource).not.toHaveBeenCalled();
});

test('the road source receives the file URL of its asset and no shape', async () => {
  const localUri = 'file:///app/road-lines.geojson';
  jest.mocked(Asset.loadAsync).mockResolvedValueOnce([{ localUri }]);
  await renderCanvas();
  expect(findComponent(ShapeSource, 'roads').props).toMatchObject({
    url: localUri,
    shape: undefined,
  });
});

test('online, bundled roads end at the zoom level where Mapbox roads begin', async () => {
  await renderCanvas();
  expect(findComponent(LineLayer, 'roads-trunk').props.maxZoomLevel).toBe(BASE_ROADS_MIN_ZOOM);
});

test('offline, bundled roads are drawn at every zoom level', async () => {
  await renderCanvas({}, { online: false });
  expect(findComponent(LineLayer, 'roads-trunk').props.maxZoomLevel).toBeGreaterThan(MAX_ZOOM);
});

test('after a tile error, bundled roads are drawn at every zoom level', async () => {
  await renderCanvas();
  act(() => screen.UNSAFE_getByType(MapView).props.onMapLoadingError());
  expect(findComponent(LineLayer, 'roads-trunk').props.maxZoomLevel).toBeGreaterThan(MAX_ZOOM);
});
