import type { Point } from './geo.ts';

// An equirectangular approximation, for distances of up to a few tens of kilometres.

export const KM_PER_LAT_DEGREE = 111.195;

export function getKmPerLngDegree(lat: number): number {
  return KM_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

interface SegmentProjection {
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  /** The distance between the point and the segment. */
  gapKm: number;
}

/** Locates the position on the segment from `start` to `end` that is nearest to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): SegmentProjection {
  const kmPerLngDegree = getKmPerLngDegree(point.lat);
  const segmentX = (end.lng - start.lng) * kmPerLngDegree;
  const segmentY = (end.lat - start.lat) * KM_PER_LAT_DEGREE;
  const pointX = (point.lng - start.lng) * kmPerLngDegree;
  const pointY = (point.lat - start.lat) * KM_PER_LAT_DEGREE;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const projection =
    squaredLength > 0 ? (pointX * segmentX + pointY * segmentY) / squaredLength : 0;
  const fraction = Math.max(0, Math.min(1, projection));
  return {
    fraction,
    gapKm: Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY),
  };
}
