import Flatbush from 'flatbush';
import type { Point } from '../geo.ts';
import { getKmPerLngDegree, KM_PER_LAT_DEGREE, projectOntoSegment } from '../planar.ts';
import type { AccessLevel } from './access-level.ts';
import { toPoint, type RoadSection } from './section.ts';

/** The projection of a point onto a road section. */
export interface Snap {
  section: RoadSection;
  /** 0 at the section's start junction and 1 at its end junction. */
  fraction: number;
  /** The straight-line distance between the point and the road. */
  gapKm: number;
}

/** Returns the best projections of `point`, best first; empty if none is within `MAX_GAP_KM`. */
export type Snapper = (point: Point, accessLevel: AccessLevel) => Snap[];

export const MAX_GAP_KM = 10;

const SEARCH_RADII_KM = [0.3, 1.5, MAX_GAP_KM + 1];
/** Prefers a short walk from an all-year road to a long detour on a restricted one. */
const PENALTY_KM_PER_ACCESS_LEVEL = 0.3;
/** Distance marks cannot separate two carriageways, so all roads within this tolerance tie. */
const TIE_TOLERANCE_KM = 0.03;

function getPenalisedGapKm({ gapKm, section }: Snap): number {
  return gapKm + section.accessLevel * PENALTY_KM_PER_ACCESS_LEVEL;
}

function snapToSegment(point: Point, section: RoadSection, segmentIndex: number): Snap {
  const start = toPoint(section.line[segmentIndex]);
  const end = toPoint(section.line[segmentIndex + 1]);
  const { fraction, gapKm } = projectOntoSegment(point, start, end);
  return { section, fraction: (segmentIndex + fraction) / (section.line.length - 1), gapKm };
}

export function createSnapper(sections: RoadSection[]): Snapper {
  const segments = sections
    .filter(({ roadClass }) => roadClass !== 'ferry')
    .flatMap((section) => section.line.slice(1).map((_, index) => ({ section, index })));
  const spatialIndex = new Flatbush(segments.length);
  for (const { section, index } of segments) {
    const [x1, y1] = section.line[index];
    const [x2, y2] = section.line[index + 1];
    spatialIndex.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  spatialIndex.finish();

  function findSnapsInRadius(point: Point, radiusKm: number, accessLevel: AccessLevel): Snap[] {
    const { lat, lng } = point;
    const lngRadius = radiusKm / getKmPerLngDegree(lat);
    const latRadius = radiusKm / KM_PER_LAT_DEGREE;
    return spatialIndex
      .search(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius)
      .map((segmentId) => segments[segmentId])
      .filter(({ section }) => section.accessLevel <= accessLevel)
      .map(({ section, index }) => snapToSegment(point, section, index))
      .filter(({ gapKm }) => gapKm <= MAX_GAP_KM)
      .sort((a, b) => getPenalisedGapKm(a) - getPenalisedGapKm(b));
  }

  return (point, accessLevel) => {
    for (const radiusKm of SEARCH_RADII_KM) {
      const snaps = findSnapsInRadius(point, radiusKm, accessLevel);
      if (snaps.length === 0) continue;
      const limitKm = getPenalisedGapKm(snaps[0]) + TIE_TOLERANCE_KM;
      // A better road may lie just outside the searched radius.
      if (limitKm > radiusKm) continue;
      const ties = snaps.filter((snap) => getPenalisedGapKm(snap) <= limitKm);
      return ties.filter((snap) => snap === ties.find(({ section }) => section === snap.section));
    }
    return [];
  };
}
