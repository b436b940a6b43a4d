import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Point } from '@varda/core/geo';
import type { FeatureCollection, LineString } from 'geojson';

export type StreetPoint = Point & { street: string };

/** Returns the vertices of all named streets. The bundled road table has no street names. */
export function readStreets(dataDirectory: string): StreetPoint[] {
  const text = gunzipSync(
    readFileSync(join(dataDirectory, 'roads', 'roads.geojson.gz'))
  ).toString();
  const roads: FeatureCollection<LineString, { name?: string }> = JSON.parse(text);
  return roads.features.flatMap(({ geometry, properties: { name } }) =>
    name ? geometry.coordinates.map(([lng, lat]) => ({ lat, lng, street: name })) : []
  );
}
