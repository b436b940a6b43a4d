import { sumValues } from '@varda/core/math';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import type { Route } from '@varda/core/roads/route';
import { interpolatePosition, type LngLat, type RoadClass } from '@varda/core/roads/section';
import type { Snap } from '@varda/core/roads/snap';
import type { Traversal } from '@varda/core/roads/traversal';

function roundToDigits(value: number, digits: number): number {
  return Math.round(value * 10 ** digits) / 10 ** digits;
}

function getPositionAt(line: LngLat[], fraction: number): LngLat {
  const offset = fraction * (line.length - 1);
  const index = Math.min(Math.floor(offset), line.length - 2);
  const [lng, lat] = interpolatePosition(line[index], line[index + 1], offset - index);
  return [roundToDigits(lng, 5), roundToDigits(lat, 5)];
}

/** Returns the distance marks that a traversal passes, followed by its end position. */
function listPositionsAfterStart({ section, startFraction, endFraction }: Traversal): LngLat[] {
  const { line } = section;
  const lowOffset = Math.min(startFraction, endFraction) * (line.length - 1);
  const highOffset = Math.max(startFraction, endFraction) * (line.length - 1);
  const marks = line.slice(Math.floor(lowOffset) + 1, Math.ceil(highOffset));
  if (endFraction < startFraction) marks.reverse();
  return [...marks, getPositionAt(line, endFraction)];
}

function listRoadNumbers(traversals: Traversal[], roadClass: RoadClass): string[] {
  const matches = traversals.filter(({ section }) => section.roadClass === roadClass);
  return [...new Set(matches.map(({ section }) => section.roadNumber))];
}

function getLengthKm({ section, startFraction, endFraction }: Traversal): number {
  return (section.lengthM / 1000) * Math.abs(endFraction - startFraction);
}

export function getRoundedGapKm({ gapKm }: Snap): number {
  return roundToDigits(gapKm, 2);
}

export function toRouteResponse(path: Traversal[], origin: Snap, destination: Snap): Route {
  const driven = path.filter(({ startFraction, endFraction }) => startFraction !== endFraction);
  const startPosition = getPositionAt(path[0].section.line, path[0].startFraction);
  return {
    minutes: Math.round(sumValues(driven.map(({ minutes }) => minutes))),
    km: roundToDigits(sumValues(driven.map(getLengthKm)), 1),
    line: [startPosition, ...path.flatMap(listPositionsAfterStart)],
    ferries: listRoadNumbers(driven, 'ferry'),
    fRoads: listRoadNumbers(driven, 'mountain'),
    fords: sumValues(driven.map(({ section }) => section.fordCount)),
    needs4x4: driven.some(({ section }) => section.accessLevel === ACCESS_LEVEL.highland),
    startGapKm: getRoundedGapKm(origin),
    endGapKm: getRoundedGapKm(destination),
  };
}
