import type { Point } from '@varda/core/geo';
import { toLngLat } from '@varda/core/roads/section';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export function toFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function toPointFeature(point: Point, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLngLat(point) } };
}
