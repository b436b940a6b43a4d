import { findNearest } from '@varda/content/find-nearest';
import type { Point } from '@varda/core/geo';
import { toPoint, type LngLat } from '@varda/core/roads/section';
import type { Feature } from 'geojson';

export interface PressTarget extends Point {
  isCluster: boolean;
  placeId?: string;
  markerId?: string;
}

/** Returns the point feature in `features` that is nearest to `pressPoint`, or null. */
export function findPressTarget(pressPoint: Point, features: Feature[]): PressTarget | null {
  const targets = features.flatMap(({ geometry, properties }): PressTarget[] => {
    if (geometry.type !== 'Point' || !properties) return [];
    const { placeId, markerId } = properties;
    return [
      {
        ...toPoint(geometry.coordinates as LngLat),
        isCluster: 'point_count' in properties,
        placeId,
        markerId,
      },
    ];
  });
  return targets.length > 0 ? findNearest(pressPoint, targets) : null;
}
