import Flatbush from 'flatbush';
import type { Point } from '../geo.ts';
import { sumValues } from '../math.ts';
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
  const roads = sections.filter(({ roadClass }) => roadClass !== 'ferry');
  const segmentCount = sumValues(roads.map(({ line }) => line.length - 1));
  const spatialIndex = new Flatbush(segmentCount);
  // Indexed by segment id. An object per segment would take several megabytes.
  const roadIndexes = new Uint32Array(segmentCount);
  const segmentIndexes = new Uint32Array(segmentCount);
  roads.forEach(({ line }, roadIndex) => {
    for (let index = 0; index < line.length - 1; index++) {
      const start = toPoint(line[index]);
      const end = toPoint(line[index + 1]);
      const segmentId = spatialIndex.add(
        Math.min(start.lng, end.lng),
        Math.min(start.lat, end.lat),
        Math.max(start.lng, end.lng),
        Math.max(start.lat, end.lat)
      );
      roadIndexes[segmentId] = roadIndex;
      segmentIndexes[segmentId] = index;
    }
  });
  spatialIndex.finish();

  function findSnapsInRadius(point: Point, radiusKm: number, accessLevel: AccessLevel): Snap[] {
    const { lat, lng } = point;
    const lngRadius = radiusKm / getKmPerLngDegree(lat);
    const latRadius = radiusKm / KM_PER_LAT_DEGREE;
    return spatialIndex
      .search(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius)
      .filter((id) => roads[roadIndexes[id]].accessLevel <= accessLevel)
      .map((id) => snapToSegment(point, roads[roadIndexes[id]], segmentIndexes[id]))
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
