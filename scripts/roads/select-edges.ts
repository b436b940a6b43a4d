import type { Point } from '@varda/core/geo';
import { ACCESS_LEVEL, ACCESS_LEVELS } from '@varda/core/roads/access-level';
import type { RoadClass } from '@varda/core/roads/section';
import { createSnapper } from '@varda/core/roads/snap';
import { findConnectedEdges, propagateAccessLevels, searchBothDirections } from './connectivity.ts';
import type { SourceEdge } from './read-source.ts';

const THROUGH_ROAD_CLASSES: RoadClass[] = ['trunk', 'primary', 'secondary', 'tertiary'];
/** A car park is preferred to a road that is nearer to the destination by at most this. */
const CAR_PARK_TOLERANCE_KM = 0.25;
/** Within this distance of a road, a track to a destination is almost always its footpath. */
const MAX_FOOTPATH_KM = 4;

function isApproachRoad({ roadClass, isUrban }: SourceEdge): boolean {
  return roadClass !== 'track' && !(roadClass === 'service' && isUrban);
}

function listJunctions(edges: SourceEdge[]): number[] {
  return edges.flatMap(({ startJunction, endJunction }) => [startJunction, endJunction]);
}

/** Returns, for each destination, the edge on which a drive to it ends. */
function findArrivalEdges(edges: SourceEdge[], destinations: Point[]): SourceEdge[] {
  const snapToCarPark = createSnapper(edges.filter((edge) => edge.isCarPark && !edge.isUrban));
  const snapToRoad = createSnapper(edges.filter(isApproachRoad));
  const snapToAnyEdge = createSnapper(edges);

  return destinations.flatMap((point) => {
    const road = snapToRoad(point, ACCESS_LEVEL.highland).at(0);
    if (!road || road.gapKm > MAX_FOOTPATH_KM) {
      return snapToAnyEdge(point, ACCESS_LEVEL.highland).at(0)?.section ?? [];
    }
    const carPark = snapToCarPark(point, ACCESS_LEVEL.highland).at(0);
    const isCarParkNear = carPark && carPark.gapKm <= road.gapKm + CAR_PARK_TOLERANCE_KM;
    return isCarParkNear ? carPark.section : road.section;
  });
}

/** Selects the numbered roads, the through roads, and the paths to and from `destinations`. */
export function selectEdges(edges: SourceEdge[], destinations: Point[]): SourceEdge[] {
  const selected = new Set([
    ...edges.filter((edge) => edge.roadNumber || THROUGH_ROAD_CLASSES.includes(edge.roadClass)),
    ...findArrivalEdges(edges, destinations),
  ]);

  for (const level of ACCESS_LEVELS) {
    const sources = listJunctions(findConnectedEdges([...selected], level));
    const targets = listJunctions([...selected].filter((edge) => edge.accessLevel === level));
    for (const { getIncomingArc } of searchBothDirections(edges, sources, level)) {
      for (const junction of targets) {
        for (let arc = getIncomingArc(junction); arc; arc = getIncomingArc(arc.tail)) {
          selected.add(arc.section);
        }
      }
    }
  }
  return propagateAccessLevels([...selected]);
}
