import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Point } from '@varda/core/geo';
import type { Feature } from 'geojson';
import { toFeatureCollection, toPointFeature } from '../geojson';
import type { MapSource } from '../map-provider';
import type { MapLine, MapMarker } from '../overlay';
import { BOLD_FONT, buildLabelPaint } from './labels';
import { ROUND_LINE } from './road-source';
import type { MapTheme } from './theme';

const DEFAULT_RADIUS = { stop: 14, friend: 15, destination: 3, quake: 6 };
const IS_QUAKE: ExpressionSpecification = ['==', ['get', 'kind'], 'quake'];
const IS_DESTINATION: ExpressionSpecification = ['==', ['get', 'kind'], 'destination'];
const IS_DASHED: ExpressionSpecification = ['==', ['get', 'dashed'], true];
const LABEL_SIZE = 12;

function toLineFeature({ coordinates, dashed = false, color }: MapLine): Feature {
  const properties = { dashed, ...(color && { color }) };
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function buildLineSource(lines: readonly MapLine[], theme: MapTheme): MapSource {
  // The native GeoJSON parser rejects the whole source if a LineString has under two positions.
  const validLines = lines.filter(({ coordinates }) => coordinates.length >= 2);
  return {
    id: 'lines',
    data: toFeatureCollection(validLines.map(toLineFeature)),
    layers: [
      {
        id: 'line-casings',
        type: 'line',
        filter: ['!', IS_DASHED],
        layout: ROUND_LINE,
        paint: { 'line-color': theme.outline, 'line-width': 8 },
      },
      {
        id: 'lines-solid',
        type: 'line',
        filter: ['!', IS_DASHED],
        layout: ROUND_LINE,
        paint: { 'line-color': ['coalesce', ['get', 'color'], theme.accent], 'line-width': 4.5 },
      },
      {
        id: 'lines-dashed',
        type: 'line',
        filter: IS_DASHED,
        paint: { 'line-color': theme.accent, 'line-width': 2.5, 'line-dasharray': [2, 2] },
      },
    ],
  };
}

function toMarkerFeature(marker: MapMarker, index: number, theme: MapTheme): Feature {
  const { id, kind, badge, label, radius = DEFAULT_RADIUS[kind] } = marker;
  const defaultColor = kind === 'friend' || kind === 'quake' ? theme[kind] : theme.accent;
  return toPointFeature(marker, {
    markerId: id,
    kind,
    index,
    radius,
    color: marker.color ?? defaultColor,
    ...(badge && { badge }),
    ...(label && { label }),
  });
}

function buildPinLayout(theme: MapTheme): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': `destination-${theme.name}`,
    'icon-anchor': 'bottom',
    'icon-allow-overlap': true,
  };
}

/** Where markers overlap, the one with the lower index in `markers` is on top. */
export function buildMarkerSource(markers: readonly MapMarker[], theme: MapTheme): MapSource {
  return {
    id: 'markers',
    data: toFeatureCollection(
      markers.map((marker, index) => toMarkerFeature(marker, index, theme))
    ),
    isPressable: true,
    layers: [
      {
        id: 'marker-circles',
        type: 'circle',
        layout: { 'circle-sort-key': ['-', 0, ['get', 'index']] },
        paint: {
          'circle-radius': ['get', 'radius'],
          'circle-color': ['get', 'color'],
          'circle-opacity': ['case', IS_QUAKE, 0.7, 1],
          'circle-stroke-color': theme.outline,
          'circle-stroke-width': ['case', IS_QUAKE, 0.5, 2],
        },
      },
      {
        id: 'marker-labels',
        type: 'symbol',
        filter: ['has', 'label'],
        layout: {
          'symbol-sort-key': ['get', 'index'],
          'text-field': ['get', 'label'],
          'text-font': BOLD_FONT,
          'text-size': LABEL_SIZE,
          'text-anchor': 'top',
          'text-radial-offset': ['/', ['+', ['get', 'radius'], 8], LABEL_SIZE],
          'text-max-width': 9,
        },
        paint: buildLabelPaint(theme, theme.label),
      },
      {
        id: 'marker-badges',
        type: 'symbol',
        filter: ['has', 'badge'],
        layout: {
          'symbol-sort-key': ['get', 'index'],
          'text-field': ['get', 'badge'],
          'text-font': BOLD_FONT,
          'text-size': 13,
          'text-padding': 4,
        },
        paint: { 'text-color': theme.outline },
      },
      {
        id: 'marker-destinations',
        type: 'symbol',
        filter: IS_DESTINATION,
        layout: buildPinLayout(theme),
      },
    ],
  };
}

export function buildSelectionSource(selection: Point | null, theme: MapTheme): MapSource {
  return {
    id: 'selection',
    data: toFeatureCollection(selection ? [toPointFeature(selection, {})] : []),
    layers: [{ id: 'selection-pin', type: 'symbol', layout: buildPinLayout(theme) }],
  };
}

export function buildPositionSource(position: Point | null, theme: MapTheme): MapSource {
  return {
    id: 'position',
    data: toFeatureCollection(position ? [toPointFeature(position, {})] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        paint: { 'circle-radius': 18, 'circle-color': theme.position, 'circle-opacity': 0.2 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-radius': 7,
          'circle-color': theme.position,
          'circle-stroke-color': '#FFFFFF',
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
