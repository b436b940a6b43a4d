import type { Point } from '../geo.ts';
import type { AccessLevel } from './access-level.ts';

export const ROAD_CLASSES = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'street',
  'service',
  'mountain',
  'track',
  'ferry',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export type LngLat = [lng: number, lat: number];

/** The road between two junctions. */
export interface RoadSection {
  startJunction: number;
  endJunction: number;
  lengthM: number;
  /** `mountain` is an F-road. */
  roadClass: RoadClass;
  /** The road number, the ferry name, or an empty string. */
  roadNumber: string;
  /** The lowest level at which the section is reachable from the Ring Road, and back. */
  accessLevel: AccessLevel;
  isOneWay: boolean;
  isUrban: boolean;
  fordCount: number;
  /** The two junctions, and distance marks at equal intervals between them. */
  line: LngLat[];
}

export function toPoint([lng, lat]: LngLat): Point {
  return { lat, lng };
}

export function toLngLat({ lat, lng }: Point): LngLat {
  return [lng, lat];
}

export function interpolatePosition(start: LngLat, end: LngLat, fraction: number): LngLat {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}
