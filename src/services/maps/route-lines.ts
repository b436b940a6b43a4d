import type { Point } from '@varda/core/geo';
import type { Route } from '@varda/core/roads/route';
import { toLngLat } from '@varda/core/roads/section';
import { requiresWalk } from '@varda/core/roads/walk';
import type { MapLine } from './overlay';

/** Returns the road, and a dashed line for the walk from its end to `destination`. */
export function listRouteLines({ line, endGapKm }: Route, destination: Point): MapLine[] {
  const roadLine = { coordinates: line };
  if (!requiresWalk(endGapKm)) return [roadLine];
  return [roadLine, { coordinates: [line[line.length - 1], toLngLat(destination)], dashed: true }];
}
