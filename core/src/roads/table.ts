import { decode, encode } from 'vlq';
import { ACCESS_LEVELS } from './access-level.ts';
import { ROAD_CLASSES, type LngLat, type RoadSection } from './section.ts';

/**
 * The serialised road network; docs/developer/roads.md describes the columns. Integer lists are
 * Base64 VLQ strings, which take less than half the space of arrays in Hermes bytecode.
 */
export interface RoadTable {
  numbers: string[];
  junctions: string;
  sections: string[];
}

const UNITS_PER_DEGREE = 10_000;
const ONE_WAY_FLAG = 1;
const URBAN_FLAG = 2;
const ORIGIN: LngLat = [0, 0];

const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);

function encodeDeltas(start: LngLat, positions: LngLat[]): number[] {
  return positions.flatMap(([lng, lat], index) => {
    const [previousLng, previousLat] = positions[index - 1] ?? start;
    return [toUnits(lng) - toUnits(previousLng), toUnits(lat) - toUnits(previousLat)];
  });
}

function decodeDeltas(start: LngLat, deltas: number[]): LngLat[] {
  const positions: LngLat[] = [];
  let lngUnits = toUnits(start[0]);
  let latUnits = toUnits(start[1]);
  for (let index = 0; index < deltas.length; index += 2) {
    lngUnits += deltas[index];
    latUnits += deltas[index + 1];
    positions.push([lngUnits / UNITS_PER_DEGREE, latUnits / UNITS_PER_DEGREE]);
  }
  return positions;
}

/** Serialises `sections`, renumbering their junctions from 0 in order of first use. */
export function encodeRoadTable(sections: RoadSection[]): RoadTable {
  const numbers = [...new Set(sections.map(({ roadNumber }) => roadNumber))];
  const junctionPositions = new Map<number, LngLat>();
  for (const { startJunction, endJunction, line } of sections) {
    junctionPositions.set(startJunction, line[0]).set(endJunction, line[line.length - 1]);
  }
  const junctionIndexes = Object.fromEntries(
    [...junctionPositions.keys()].map((junction, index) => [junction, index])
  );

  return {
    numbers,
    junctions: encode(encodeDeltas(ORIGIN, [...junctionPositions.values()])),
    sections: sections.map((section) =>
      encode([
        junctionIndexes[section.startJunction],
        junctionIndexes[section.endJunction],
        Math.round(section.lengthM),
        ROAD_CLASSES.indexOf(section.roadClass),
        numbers.indexOf(section.roadNumber),
        section.accessLevel,
        (section.isOneWay ? ONE_WAY_FLAG : 0) | (section.isUrban ? URBAN_FLAG : 0),
        section.fordCount,
        ...encodeDeltas(section.line[0], section.line.slice(1, -1)),
      ])
    ),
  };
}

export function decodeRoadTable(table: RoadTable): RoadSection[] {
  const junctions = decodeDeltas(ORIGIN, decode(table.junctions));
  return table.sections.map((row) => {
    const [start, end, lengthM, classIndex, numberIndex, level, flags, fordCount, ...deltas] =
      decode(row);
    return {
      startJunction: start,
      endJunction: end,
      lengthM,
      roadClass: ROAD_CLASSES[classIndex],
      roadNumber: table.numbers[numberIndex],
      accessLevel: ACCESS_LEVELS[level],
      isOneWay: (flags & ONE_WAY_FLAG) > 0,
      isUrban: (flags & URBAN_FLAG) > 0,
      fordCount,
      // Unlike array spread, `concat` allocates no spare capacity.
      line: [junctions[start]].concat(decodeDeltas(junctions[start], deltas), [junctions[end]]),
    };
  });
}
