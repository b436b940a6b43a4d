import type { RoadSection } from './section.ts';
import type { Snap } from './snap.ts';
import { calculateSectionCost, calculateSectionMinutes } from './travel-time.ts';

/** A drive along part of one section. Fraction 0 is its start junction and 1 its end junction. */
export interface Traversal {
  section: RoadSection;
  startFraction: number;
  endFraction: number;
  minutes: number;
  cost: number;
}

/** A directed graph edge: one whole section, from junction `tail` to junction `head`. */
export interface Arc extends Traversal {
  tail: number;
  head: number;
}

/** A traversal between a snapped point and `junction`. */
export interface Connector extends Traversal {
  junction: number;
}

function createTraversal(
  section: RoadSection,
  startFraction: number,
  endFraction: number
): Traversal {
  const fraction = Math.abs(endFraction - startFraction);
  return {
    section,
    startFraction,
    endFraction,
    minutes: calculateSectionMinutes(section) * fraction,
    cost: calculateSectionCost(section) * fraction,
  };
}

function isDirectionAllowed({ section, startFraction, endFraction }: Traversal): boolean {
  return !section.isOneWay || endFraction >= startFraction;
}

export function createArcs(sections: RoadSection[]): Arc[] {
  return sections
    .flatMap((section) => [
      { tail: section.startJunction, head: section.endJunction, ...createTraversal(section, 0, 1) },
      { tail: section.endJunction, head: section.startJunction, ...createTraversal(section, 1, 0) },
    ])
    .filter(isDirectionAllowed);
}

export function reverseArcs(arcs: Arc[]): Arc[] {
  return arcs.map((arc) => ({ ...arc, tail: arc.head, head: arc.tail }));
}

export function createOriginConnectors(origins: Snap[]): Connector[] {
  return origins
    .flatMap(({ section, fraction }) => [
      { junction: section.startJunction, ...createTraversal(section, fraction, 0) },
      { junction: section.endJunction, ...createTraversal(section, fraction, 1) },
    ])
    .filter(isDirectionAllowed);
}

export function createDestinationConnectors(destinations: Snap[]): Connector[] {
  return destinations
    .flatMap(({ section, fraction }) => [
      { junction: section.startJunction, ...createTraversal(section, 0, fraction) },
      { junction: section.endJunction, ...createTraversal(section, 1, fraction) },
    ])
    .filter(isDirectionAllowed);
}

/** Returns the drives that pass no junction, because origin and destination share a section. */
export function createDirectTraversals(origins: Snap[], destinations: Snap[]): Traversal[] {
  return origins
    .flatMap((origin) =>
      destinations
        .filter(({ section }) => section === origin.section)
        .map(({ fraction }) => createTraversal(origin.section, origin.fraction, fraction))
    )
    .filter(isDirectionAllowed);
}
