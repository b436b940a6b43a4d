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

// Arcs and connectors are built without object spread, which is slower and uses more memory.

function toArc(traversal: Traversal, tail: number, head: number): Arc {
  const { section, startFraction, endFraction, minutes, cost } = traversal;
  return { section, startFraction, endFraction, minutes, cost, tail, head };
}

export function createArcs(sections: RoadSection[]): Arc[] {
  const arcs: Arc[] = [];
  for (const section of sections) {
    const { startJunction, endJunction } = section;
    arcs.push(toArc(createTraversal(section, 0, 1), startJunction, endJunction));
    arcs.push(toArc(createTraversal(section, 1, 0), endJunction, startJunction));
  }
  return arcs.filter(isDirectionAllowed);
}

export function reverseArcs(arcs: Arc[]): Arc[] {
  return arcs.map((arc) => toArc(arc, arc.head, arc.tail));
}

function toConnector(traversal: Traversal, junction: number): Connector {
  const { section, startFraction, endFraction, minutes, cost } = traversal;
  return { section, startFraction, endFraction, minutes, cost, junction };
}

export function createOriginConnectors(origins: Snap[]): Connector[] {
  return origins
    .flatMap(({ section, fraction }) => [
      toConnector(createTraversal(section, fraction, 0), section.startJunction),
      toConnector(createTraversal(section, fraction, 1), section.endJunction),
    ])
    .filter(isDirectionAllowed);
}

export function createDestinationConnectors(destinations: Snap[]): Connector[] {
  return destinations
    .flatMap(({ section, fraction }) => [
      toConnector(createTraversal(section, 0, fraction), section.startJunction),
      toConnector(createTraversal(section, 1, fraction), section.endJunction),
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
