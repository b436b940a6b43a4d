import { bearingDegrees } from '@varda/core/geo';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import { toPoint, type LngLat, type RoadClass, type RoadSection } from '@varda/core/roads/section';
import { calculateLengthM } from './distance-marks.ts';

// Vegagerðin's file contains only the parts of a new road that lie away from every older road, so
// each part must be extended to the road that it joins.

export interface NewRoadFeature {
  properties: { name: string; road_number: string };
  geometry:
    | { type: 'LineString'; coordinates: LngLat[] }
    | { type: 'MultiLineString'; coordinates: LngLat[][] };
}

interface RoadPart {
  roadNumber: string;
  line: LngLat[];
}

/** Present in both sources with slightly different geometry. */
const DUPLICATE_NAMES = ['Hvalfjarðargöng til suðurs'];
const MAX_JOIN_DISTANCE_M = 250;
const MAX_FORWARD_DISTANCE_M = 2000;
const MAX_FORWARD_ANGLE_DEGREES = 30;

function getRoadClass(roadNumber: string): RoadClass {
  if (roadNumber === '1') return 'trunk';
  return roadNumber.length === 2 ? 'primary' : 'secondary';
}

function toRoadParts({ properties, geometry }: NewRoadFeature): RoadPart[] {
  // The unnumbered features are the Ring Road's realignment across Hornafjörður.
  const roadNumber = /\d+/.exec(properties.road_number)?.[0] ?? '1';
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line) => ({ roadNumber, line }));
}

function isAhead(previous: LngLat, end: LngLat, target: LngLat): boolean {
  const heading = bearingDegrees(toPoint(previous), toPoint(end));
  const angle = Math.abs(bearingDegrees(toPoint(end), toPoint(target)) - heading);
  return Math.min(angle, 360 - angle) <= MAX_FORWARD_ANGLE_DEGREES;
}

/** Appends the nearest of `targets` that is adjacent to the end of `line` or ahead of it. */
function extendLine(line: LngLat[], targets: LngLat[]): LngLat[] {
  const [previous, end] = line.slice(-2);
  const match = targets
    .map((position) => ({ position, distanceM: calculateLengthM([end, position]) }))
    .filter(({ distanceM }) => distanceM <= MAX_FORWARD_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM)
    .find(
      ({ position, distanceM }) =>
        distanceM <= MAX_JOIN_DISTANCE_M || isAhead(previous, end, position)
    );
  return match ? [...line, match.position] : line;
}

/** Splits `edge` at every interior position that is a key of `junctionsByPosition`. */
function splitEdge(edge: RoadSection, junctionsByPosition: Map<string, number>): RoadSection[] {
  for (let index = 1; index < edge.line.length - 1; index++) {
    const junction = junctionsByPosition.get(String(edge.line[index]));
    if (junction === undefined) continue;
    const [first, rest] = [edge.line.slice(0, index + 1), edge.line.slice(index)];
    const restEdge = {
      ...edge,
      startJunction: junction,
      line: rest,
      lengthM: calculateLengthM(rest),
    };
    return [
      { ...edge, endJunction: junction, line: first, lengthM: calculateLengthM(first) },
      ...splitEdge(restEdge, junctionsByPosition),
    ];
  }
  return [edge];
}

export function addNewRoads(edges: RoadSection[], features: NewRoadFeature[]): RoadSection[] {
  const numberedEdges = edges.filter(({ roadNumber }) => /^\d{1,3}$/.test(roadNumber));
  const existingPositions = numberedEdges.flatMap(({ line }) => line);
  const parts = features
    .filter(({ properties }) => !DUPLICATE_NAMES.includes(properties.name))
    .flatMap(toRoadParts);

  for (const part of parts) {
    const otherPositions = parts.filter((other) => other !== part).flatMap(({ line }) => line);
    const targets = existingPositions.concat(otherPositions);
    part.line = extendLine([...extendLine(part.line, targets)].reverse(), targets);
  }

  const existingJunctions = new Map<string, number>();
  for (const { startJunction, endJunction, line } of numberedEdges) {
    existingJunctions.set(String(line[0]), startJunction).set(String(line.at(-1)), endJunction);
  }
  let maxJunction = edges.reduce(
    (max, edge) => Math.max(max, edge.startJunction, edge.endJunction),
    0
  );
  const partJunctions = new Map<string, number>();
  function assignJunction(position: LngLat): number {
    const key = String(position);
    const junction = partJunctions.get(key) ?? existingJunctions.get(key) ?? ++maxJunction;
    partJunctions.set(key, junction);
    return junction;
  }

  const newEdges = parts.map(({ roadNumber, line }) => ({
    startJunction: assignJunction(line[0]),
    endJunction: assignJunction(line[line.length - 1]),
    lengthM: calculateLengthM(line),
    roadClass: getRoadClass(roadNumber),
    roadNumber,
    accessLevel: ACCESS_LEVEL.allYear,
    isOneWay: false,
    isUrban: false,
    fordCount: 0,
    line,
  }));
  return [...edges, ...newEdges].flatMap((edge) =>
    edge.roadNumber ? splitEdge(edge, partJunctions) : [edge]
  );
}
