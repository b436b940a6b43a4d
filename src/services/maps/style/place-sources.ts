import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { inLanguage, type Language } from '@varda/core/language';
import { CATEGORIES, type Place } from '@varda/core/places/place';
import type { Feature } from 'geojson';
import { CATEGORY_COLORS } from '@/constants/category-colors';
import { toFeatureCollection, toPointFeature } from '../geojson';
import type { MapLayer, MapSource } from '../map-provider';
import { BOLD_FONT, buildLabelPaint, LABEL_FONT } from './labels';
import type { MapTheme } from './theme';

const MIN_HIGHLIGHT_NOTABILITY = 2;
/** The notability that a place needs to be drawn outside its cluster, by zoom level. */
const REQUIRED_NOTABILITY: ExpressionSpecification = ['step', ['zoom'], 5, 6, 4, 7, 3, 10, 2];
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];

function toPlaceFeature(place: Place, language: Language): Feature {
  return toPointFeature(place, {
    placeId: place.id,
    // The parenthesised suffix only disambiguates equal names in lists.
    name: inLanguage(place.name, language).replace(/ \([^()]*\)$/, ''),
    category: place.category,
    notability: place.notability,
  });
}

function buildCategoryColor(theme: MapTheme): ExpressionSpecification {
  const colors = CATEGORIES.map((category) => [category, CATEGORY_COLORS[category][theme.name]]);
  const [[firstCategory, firstColor], ...otherColors] = colors;
  return [
    'match',
    ['get', 'category'],
    firstCategory,
    firstColor,
    ...otherColors.flat(),
    theme.road,
  ];
}

/** Where pins collide, the one with the highest notability is drawn. */
function buildPinLayer(id: string, theme: MapTheme, filter: ExpressionSpecification): MapLayer {
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'symbol-sort-key': ['-', 5, ['get', 'notability']],
      'icon-image': ['concat', ['get', 'category'], `-${theme.name}`],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 4, 0.85, 7, 1],
      'icon-padding': 0,
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': ['interpolate', ['linear'], ['zoom'], 4, 11, 9, 12],
      'text-anchor': 'top',
      'text-offset': [0, 1.3],
      'text-max-width': 8,
      'text-line-height': 1.1,
      'text-optional': true,
    },
    paint: buildLabelPaint(theme, theme.label),
  };
}

/** All of `places`, clustered. */
export function buildPlaceSource(
  places: readonly Place[],
  language: Language,
  theme: MapTheme
): MapSource {
  return {
    id: 'places',
    data: toFeatureCollection(places.map((place) => toPlaceFeature(place, language))),
    cluster: { radius: 42, maxZoom: 14 },
    isPressable: true,
    layers: [
      // Circles need no glyphs and never collide, so they mark whatever has no visible symbol.
      {
        id: 'place-dots',
        type: 'circle',
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 4, 1.5, 10, 4],
          'circle-color': buildCategoryColor(theme),
        },
      },
      {
        id: 'place-clusters',
        type: 'symbol',
        filter: IS_CLUSTER,
        layout: {
          'symbol-sort-key': ['-', 0, ['get', 'point_count']],
          'icon-image': `cluster-${theme.name}`,
          'icon-size': ['step', ['get', 'point_count'], 0.9, 10, 1.02, 100, 1.2],
          'icon-padding': 0,
          'text-field': ['to-string', ['get', 'point_count_abbreviated']],
          'text-font': BOLD_FONT,
          'text-size': 11,
        },
        paint: { 'text-color': theme.accent },
      },
      buildPinLayer('place-pins', theme, ['!', IS_CLUSTER]),
    ],
  };
}

/** The notable sights among `places`, drawn at their own position while still in a cluster. */
export function buildHighlightSource(
  places: readonly Place[],
  language: Language,
  theme: MapTheme
): MapSource {
  const highlights = places.filter(
    ({ notability, kind }) => notability >= MIN_HIGHLIGHT_NOTABILITY && kind !== 'town'
  );
  return {
    id: 'highlights',
    data: toFeatureCollection(highlights.map((place) => toPlaceFeature(place, language))),
    isPressable: true,
    layers: [
      buildPinLayer('highlight-pins', theme, ['>=', ['get', 'notability'], REQUIRED_NOTABILITY]),
    ],
  };
}
