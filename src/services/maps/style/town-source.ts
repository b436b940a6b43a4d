import { TOWNS } from '@varda/content/towns';
import { toFeatureCollection, toPointFeature } from '../geojson';
import type { MapSource } from '../map-provider';
import { BOLD_FONT, buildLabelPaint } from './labels';
import type { MapTheme } from './theme';

/** Town names come from the bundle, so they are drawn where the base map has no tiles. */
export function buildTownSource(theme: MapTheme): MapSource {
  const features = TOWNS.map((town) =>
    toPointFeature(town, { name: town.name, population: town.population ?? 0 })
  );
  return {
    id: 'towns',
    data: toFeatureCollection(features),
    layers: [
      {
        id: 'town-labels',
        type: 'symbol',
        filter: ['>=', ['get', 'population'], ['step', ['zoom'], 10_000, 5, 2000, 6, 500, 7, 0]],
        layout: {
          'symbol-sort-key': ['-', 0, ['get', 'population']],
          'text-field': ['get', 'name'],
          'text-font': BOLD_FONT,
          'text-size': [
            'interpolate',
            ['linear'],
            ['zoom'],
            4,
            10,
            11,
            ['step', ['get', 'population'], 12, 1000, 14, 10_000, 16],
          ],
          'text-variable-anchor': [
            'center',
            'bottom',
            'top',
            'left',
            'right',
            'bottom-left',
            'bottom-right',
          ],
          'text-radial-offset': ['interpolate', ['linear'], ['zoom'], 5, 0.3, 6, 1.9],
        },
        paint: buildLabelPaint(theme, theme.mutedLabel),
      },
    ],
  };
}
