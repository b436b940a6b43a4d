import type { RoadSection } from '@varda/core/roads/section';

/** A two-way all-year road running north along longitude -20, with 0.01° between junctions. */
export function createSection(
  startJunction: number,
  endJunction: number,
  overrides: Partial<RoadSection> = {}
): RoadSection {
  return {
    startJunction,
    endJunction,
    lengthM: 1112 * Math.abs(endJunction - startJunction),
    roadClass: 'trunk',
    roadNumber: '1',
    accessLevel: 0,
    isOneWay: false,
    isUrban: false,
    fordCount: 0,
    line: [startJunction, endJunction].map((junction) => [-20, (6400 + junction) / 100]),
    ...overrides,
  };
}
