import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { LngLat, RoadClass, RoadSection } from '@varda/core/roads/section';
import Flatbush from 'flatbush';
import { addNewRoads, type NewRoadFeature } from './new-roads.ts';
import { getEdgeAccessLevel } from './restrictions.ts';

/** An edge of the source graph. Its `line` is the full geometry, not distance marks. */
export interface SourceEdge extends RoadSection {
  isCarPark?: boolean;
}

interface OsmFeature {
  geometry: { coordinates: LngLat[] };
  properties: {
    a: number;
    b: number;
    m: number;
    highway: string;
    ref?: string;
    name?: string;
    service?: string;
    oneway?: number;
    brunnel?: string;
  };
}

const ROAD_CLASS_BY_HIGHWAY: Record<string, RoadClass> = {
  trunk: 'trunk',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary',
  unclassified: 'minor',
  residential: 'street',
  living_street: 'service',
  service: 'service',
  track: 'track',
  ferry: 'ferry',
};

/** Maps the source name of each car ferry crossing to the ferry's name. */
const CAR_FERRIES: Record<string, string> = {
  'Landeyjahöfn - Vestmannaeyjar': 'Herjólfur',
  Baldur: 'Baldur',
};
const PRIVATE_SERVICE_TYPES = ['power_line', 'power_station', 'emergency_access', 'bus', 'slipway'];

/** An edge is urban if it is short and enough streets lie within about 300 m of its midpoint. */
const URBAN = { minStreetCount: 8, lngRadius: 0.0064, latRadius: 0.0027, maxLengthM: 1500 };

function isPublicCarRoute({
  properties: { highway, name = '', service = '' },
}: OsmFeature): boolean {
  return highway === 'ferry' ? name in CAR_FERRIES : !PRIVATE_SERVICE_TYPES.includes(service);
}

function toSourceEdge({ properties, geometry }: OsmFeature): SourceEdge {
  const { highway, ref = '', name = '' } = properties;
  const edge = {
    startJunction: properties.a,
    endJunction: properties.b,
    lengthM: properties.m,
    roadClass: ref.startsWith('F') ? 'mountain' : ROAD_CLASS_BY_HIGHWAY[highway],
    roadNumber: highway === 'ferry' ? CAR_FERRIES[name] : ref,
    isOneWay: properties.oneway === 1,
    isUrban: false,
    fordCount: properties.brunnel === 'ford' ? 1 : 0,
    line: geometry.coordinates,
    isCarPark: properties.service === 'parking_aisle',
  };
  return { ...edge, accessLevel: getEdgeAccessLevel(edge, name) };
}

function getMidpoint({ line }: SourceEdge): LngLat {
  return line[Math.floor(line.length / 2)];
}

function markUrbanEdges(edges: SourceEdge[]): SourceEdge[] {
  const streets = edges.filter(({ roadClass }) => roadClass === 'street');
  const streetIndex = new Flatbush(streets.length);
  for (const street of streets) streetIndex.add(...getMidpoint(street));
  streetIndex.finish();

  const { minStreetCount, lngRadius, latRadius, maxLengthM } = URBAN;
  return edges.map((edge) => {
    const [lng, lat] = getMidpoint(edge);
    const nearbyStreets = streetIndex.search(
      lng - lngRadius,
      lat - latRadius,
      lng + lngRadius,
      lat + latRadius
    );
    return {
      ...edge,
      isUrban: nearbyStreets.length >= minStreetCount && edge.lengthM < maxLengthM,
    };
  });
}

/** Reads every public road and car ferry from the two source files in `directory`. */
export function readSourceEdges(directory: string): SourceEdge[] {
  const osm: { features: OsmFeature[] } = JSON.parse(
    gunzipSync(readFileSync(join(directory, 'roads.geojson.gz'))).toString()
  );
  const newRoads: { features: NewRoadFeature[] } = JSON.parse(
    readFileSync(join(directory, 'vegagerdin-not-in-osm2021.geojson'), 'utf8')
  );
  const osmEdges = osm.features.filter(isPublicCarRoute).map(toSourceEdge);
  return markUrbanEdges(addNewRoads(osmEdges, newRoads.features));
}
