import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { buildLabelPaint, LABEL_FONT } from './labels';
import { matchClasses, ROUND_LINE, scaleLineWidth } from './road-source';
import type { MapTheme } from './theme';

/** Offline packs need a hosted style. They store its tiles and glyphs, which both themes read. */
export const PACK_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
/** The source and glyph URLs of `PACK_STYLE_URL`. Any other URL is unavailable offline. */
const TILESET_URL =
  'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2,mapbox.mapbox-bathymetry-v2';
const GLYPHS_URL = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';

/** The zoom level from which Mapbox's roads replace the bundled roads. */
export const BASE_ROADS_MIN_ZOOM = 11;
/** The bundled roads are inserted below this layer. */
export const FIRST_BASE_ROAD_LAYER_ID = 'base-paths';

function selectSourceLayer(name: string): { source: string; 'source-layer': string } {
  return { source: 'composite', 'source-layer': name };
}

function buildTerrainLayers(theme: MapTheme): LayerSpecification[] {
  return [
    { id: 'base-land', type: 'background', paint: { 'background-color': theme.land } },
    {
      id: 'base-landcover',
      type: 'fill',
      ...selectSourceLayer('landcover'),
      paint: {
        'fill-color': ['case', matchClasses('snow'), theme.glacier, theme.vegetation],
        'fill-opacity': ['case', matchClasses('snow'), 1, 0.5],
        'fill-antialias': false,
      },
    },
    {
      id: 'base-hillshade',
      type: 'fill',
      ...selectSourceLayer('hillshade'),
      filter: matchClasses('shadow'),
      paint: { 'fill-color': theme.relief, 'fill-opacity': 0.06, 'fill-antialias': false },
    },
    {
      id: 'base-contours',
      type: 'line',
      ...selectSourceLayer('contour'),
      minzoom: 11,
      filter: ['>=', ['get', 'index'], 5],
      paint: { 'line-color': theme.mutedLabel, 'line-opacity': 0.15 },
    },
    {
      id: 'base-rivers',
      type: 'line',
      ...selectSourceLayer('waterway'),
      paint: { 'line-color': theme.shore, 'line-width': scaleLineWidth(1.2) },
    },
    {
      id: 'base-water',
      type: 'fill',
      ...selectSourceLayer('water'),
      paint: { 'fill-color': theme.water, 'fill-outline-color': theme.shore },
    },
    {
      id: 'base-buildings',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 14,
      paint: { 'fill-color': theme.building },
    },
  ];
}

function buildRoadLayers(theme: MapTheme): LayerSpecification[] {
  const roadLayer = {
    type: 'line',
    ...selectSourceLayer('road'),
    minzoom: BASE_ROADS_MIN_ZOOM,
  } as const;
  return [
    {
      id: FIRST_BASE_ROAD_LAYER_ID,
      ...roadLayer,
      filter: matchClasses('path', 'pedestrian', 'ferry'),
      paint: { 'line-color': theme.mutedLabel, 'line-width': 1, 'line-dasharray': [1, 2] },
    },
    {
      id: 'base-tracks',
      ...roadLayer,
      filter: matchClasses('track'),
      paint: {
        'line-color': theme.highlandRoad,
        'line-width': scaleLineWidth(1.8),
        'line-dasharray': [3, 2],
      },
    },
    {
      id: 'base-streets',
      ...roadLayer,
      filter: matchClasses('tertiary', 'tertiary_link', 'street', 'street_limited', 'service'),
      layout: ROUND_LINE,
      paint: { 'line-color': theme.road, 'line-width': scaleLineWidth(1.5) },
    },
    {
      id: 'base-major-roads',
      ...roadLayer,
      filter: matchClasses('primary', 'primary_link', 'secondary', 'secondary_link'),
      layout: ROUND_LINE,
      paint: { 'line-color': theme.road, 'line-width': scaleLineWidth(2.6) },
    },
    {
      id: 'base-f-roads',
      ...roadLayer,
      filter: ['in', 'F', ['to-string', ['get', 'ref']]],
      paint: {
        'line-color': theme.highlandRoad,
        'line-width': scaleLineWidth(1.8),
        'line-dasharray': [3, 2],
      },
    },
    {
      id: 'base-trunk-roads',
      ...roadLayer,
      filter: matchClasses('motorway', 'motorway_link', 'trunk', 'trunk_link'),
      layout: ROUND_LINE,
      paint: { 'line-color': theme.mainRoad, 'line-width': scaleLineWidth(4) },
    },
  ];
}

function buildLabelLayers(theme: MapTheme): LayerSpecification[] {
  const paint = buildLabelPaint(theme, theme.mutedLabel);
  return [
    {
      id: 'base-road-labels',
      type: 'symbol',
      ...selectSourceLayer('road'),
      minzoom: BASE_ROADS_MIN_ZOOM,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['concat', ['get', 'ref'], ' ', ['get', 'name']],
        'text-font': LABEL_FONT,
        'text-size': 11,
      },
      paint,
    },
    {
      id: 'base-nature-labels',
      type: 'symbol',
      ...selectSourceLayer('natural_label'),
      minzoom: 6,
      filter: ['all', ['==', ['geometry-type'], 'Point'], ['<=', ['get', 'filterrank'], 2]],
      layout: { 'text-field': ['get', 'name'], 'text-font': LABEL_FONT, 'text-size': 11 },
      paint,
    },
  ];
}

/** A local style loads without a network, so pins and roads are drawn on a first start offline. */
export function buildMapboxBaseStyle(theme: MapTheme): StyleSpecification {
  return {
    version: 8,
    glyphs: GLYPHS_URL,
    sources: { composite: { type: 'vector', url: TILESET_URL } },
    layers: [...buildTerrainLayers(theme), ...buildRoadLayers(theme), ...buildLabelLayers(theme)],
  };
}
