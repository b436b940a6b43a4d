import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { toFeatureCollection } from '../geojson';
import type { MapSource } from '../map-provider';
import { BOLD_FONT, buildLabelPaint } from './labels';
import type { MapTheme } from './theme';

export const ROAD_SOURCE_ID = 'roads';
export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const NEEDS_4X4: ExpressionSpecification = ['==', ['get', 'needs4x4'], true];

export function matchClasses(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** A line width of `widthAtZoom12` points that scales with the zoom level. */
export function scaleLineWidth(widthAtZoom12: number): ExpressionSpecification {
  const [minWidth, maxWidth] = [widthAtZoom12 * 0.3, widthAtZoom12 * 3];
  return [
    'interpolate',
    ['exponential', 1.2],
    ['zoom'],
    4,
    minWidth,
    12,
    widthAtZoom12,
    18,
    maxWidth,
  ];
}

/** `asset` is the Metro asset module of a file with the output of `loadRoadLines`. */
export function buildRoadSource(asset: number, theme: MapTheme): MapSource {
  return {
    id: ROAD_SOURCE_ID,
    data: toFeatureCollection([]),
    asset,
    layers: [
      {
        id: 'roads-ferry',
        type: 'line',
        minzoom: 6,
        filter: matchClasses('ferry'),
        paint: { 'line-color': theme.shore, 'line-width': 1.5, 'line-dasharray': [3, 2] },
      },
      {
        id: 'roads-highland',
        type: 'line',
        minzoom: 6,
        filter: NEEDS_4X4,
        paint: {
          'line-color': theme.highlandRoad,
          'line-width': scaleLineWidth(1.8),
          'line-dasharray': [3, 2],
        },
      },
      {
        id: 'roads-minor',
        type: 'line',
        minzoom: 7,
        filter: ['!', ['any', NEEDS_4X4, matchClasses('trunk', 'primary', 'secondary', 'ferry')]],
        layout: ROUND_LINE,
        paint: { 'line-color': theme.road, 'line-width': scaleLineWidth(1.5) },
      },
      {
        id: 'roads-major',
        type: 'line',
        filter: ['all', ['!', NEEDS_4X4], matchClasses('primary', 'secondary')],
        layout: ROUND_LINE,
        paint: { 'line-color': theme.road, 'line-width': scaleLineWidth(2.6) },
      },
      {
        id: 'roads-trunk',
        type: 'line',
        filter: matchClasses('trunk'),
        layout: ROUND_LINE,
        paint: { 'line-color': theme.mainRoad, 'line-width': scaleLineWidth(4) },
      },
      {
        id: 'road-numbers',
        type: 'symbol',
        minzoom: 8,
        filter: ['!=', ['get', 'number'], ''],
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'number'],
          'text-font': BOLD_FONT,
          'text-size': 10,
          'text-rotation-alignment': 'viewport',
          'text-padding': 16,
        },
        paint: buildLabelPaint(theme, theme.mutedLabel),
      },
    ],
  };
}
