import type { Point } from '@varda/core/geo';
import type { Town } from '@varda/core/places/place';
import { findNearest } from './find-nearest.ts';
import towns from './towns.json';

export const TOWNS = towns as Town[];

export function findNearestTown(point: Point): Town {
  return findNearest(point, TOWNS);
}
