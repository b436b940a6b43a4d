import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { loadBundledPlaces } from '@varda/content/catalogue';
import { expect, test } from 'vitest';
import { buildMapboxBaseStyle } from './mapbox-base-style';
import {
  buildLineSource,
  buildMarkerSource,
  buildPositionSource,
  buildSelectionSource,
} from './overlay-sources';
import { buildHighlightSource, buildPlaceSource } from './place-sources';
import { buildRoadSource } from './road-source';
import { MAP_THEMES } from './theme';
import { buildTownSource } from './town-source';

test.each(Object.values(MAP_THEMES))(
  'the $name layers conform to the style specification',
  (theme) => {
    const style = buildMapboxBaseStyle(theme);
    const sources = [
      buildRoadSource(1, theme),
      buildLineSource([], theme),
      buildTownSource(theme),
      buildPlaceSource([], 'en', theme),
      buildHighlightSource([], 'en', theme),
      buildMarkerSource([], theme),
      buildSelectionSource(null, theme),
      buildPositionSource(null, theme),
    ];
    for (const { id, data, layers } of sources) {
      style.sources[id] = { type: 'geojson', data };
      style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
    }
    expect(validateStyleMin(style)).toEqual([]);
  }
);

test.each([
  [4, 5],
  [6, 4],
  [7, 3],
  [10, 2],
])('at zoom %i the lowest highlighted notability is %i', (zoom, expectedNotability) => {
  const places = [0, 1, 2, 3, 4, 5].map((notability) => ({
    ...loadBundledPlaces()[0],
    notability,
  }));
  const { data, layers } = buildHighlightSource(places, 'en', MAP_THEMES.light);
  const { filter } = featureFilter(layers[0].filter);
  const visibleFeatures = data.features.filter((feature) => filter({ zoom }, feature));
  expect(Math.min(...visibleFeatures.map(({ properties }) => properties.notability))).toBe(
    expectedNotability
  );
});

test('buildLineSource omits a line with one position', () => {
  expect(buildLineSource([{ coordinates: [[-20, 64]] }], MAP_THEMES.light).data.features).toEqual(
    []
  );
});
