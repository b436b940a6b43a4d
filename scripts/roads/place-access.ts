import { loadRoadSections } from '@varda/content/roads';
import { distanceKm, type Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import { createDijkstra } from '@varda/core/roads/dijkstra';
import { toPoint } from '@varda/core/roads/section';
import { createSnapper } from '@varda/core/roads/snap';
import { createArcs } from '@varda/core/roads/traversal';

type PlaceAccess = NonNullable<Place['access']>;

/** A place needs a 4x4 only if a highland road shortens the walk by more than this. */
const MIN_4X4_SAVING_KM = 2.5;

const sections = loadRoadSections();
const snapPoint = createSnapper(sections);
const landArcs = createArcs(sections.filter(({ roadClass }) => roadClass !== 'ferry'));
const ringRoadSources = sections
  .filter(({ roadNumber }) => roadNumber === '1')
  .map(({ startJunction }) => ({ junction: startJunction, cost: 0, minutes: 0 }));
const mainlandCosts = createDijkstra(landArcs)(ringRoadSources, ACCESS_LEVEL.highland).costs;

function findNearestMarkKm(point: Point): number {
  return landArcs
    .flatMap(({ section }) => section.line)
    .reduce((minKm, mark) => Math.min(minKm, distanceKm(point, toPoint(mark))), Infinity);
}

/**
 * Returns how to get closest to `point` and the straight-line distance that remains. With no road
 * within `MAX_GAP_KM` the mode is `foot`. The table has no coastline, so it never returns `boat`.
 */
export function findPlaceAccess(point: Point): PlaceAccess {
  const carSnap = snapPoint(point, ACCESS_LEVEL.summer).at(0);
  const highlandSnap = snapPoint(point, ACCESS_LEVEL.highland).at(0);
  if (!highlandSnap) return { by: 'foot', walkKm: Math.round(findNearestMarkKm(point)) };
  if (!carSnap || carSnap.gapKm - highlandSnap.gapKm > MIN_4X4_SAVING_KM) {
    return { by: '4x4', walkKm: Number(highlandSnap.gapKm.toFixed(1)) };
  }
  const isMainland = Number.isFinite(mainlandCosts[carSnap.section.startJunction]);
  return { by: isMainland ? 'car' : 'ferry', walkKm: Number(carSnap.gapKm.toFixed(1)) };
}
