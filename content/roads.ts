import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import type { RoadClass, RoadSection } from '@varda/core/roads/section';
import { decodeRoadTable } from '@varda/core/roads/table';
import type { Feature, FeatureCollection, MultiLineString } from 'geojson';
import table from './roads.json';

interface RoadProperties {
  class: RoadClass;
  /** The road number, the ferry name, or an empty string. */
  number: string;
  needs4x4: boolean;
}
export type RoadLines = FeatureCollection<MultiLineString, RoadProperties>;

/** Decodes the bundled table on every call. */
export function loadRoadSections(): RoadSection[] {
  return decodeRoadTable(table);
}

/** Builds GeoJSON for the maps on every call, with one feature per distinct set of properties. */
export function loadRoadLines(): RoadLines {
  const featuresByKey = new Map<string, Feature<MultiLineString, RoadProperties>>();
  for (const { roadClass, roadNumber, accessLevel, line } of loadRoadSections()) {
    const needs4x4 = accessLevel === ACCESS_LEVEL.highland;
    const key = `${roadClass} ${roadNumber} ${needs4x4}`;
    const feature = featuresByKey.get(key) ?? {
      type: 'Feature',
      properties: { class: roadClass, number: roadNumber, needs4x4 },
      geometry: { type: 'MultiLineString', coordinates: [] },
    };
    featuresByKey.set(key, feature);
    feature.geometry.coordinates.push(line);
  }
  return { type: 'FeatureCollection', features: [...featuresByKey.values()] };
}
