import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Dijkstra } from '@varda/core/roads/dijkstra';
import type { RoadSection } from '@varda/core/roads/section';
import type { Snap } from '@varda/core/roads/snap';
import {
  createDestinationConnectors,
  createDirectTraversals,
  createOriginConnectors,
} from '@varda/core/roads/traversal';

export const UNREACHABLE_MINUTES = 0xffff;

/**
 * Returns the route `minutes` from `origin` to each of a fixed list of destinations. A destination
 * that costs more than `maxCost` yields `UNREACHABLE_MINUTES`.
 */
export type DriveTimeCalculator = (origin: Snap[], maxCost?: number) => Uint16Array;

function indexDestinationsBySection(destinations: Snap[][]): Map<RoadSection, number[]> {
  const indexesBySection = new Map<RoadSection, number[]>();
  destinations.forEach((snaps, index) => {
    for (const { section } of snaps) {
      indexesBySection.set(section, [...(indexesBySection.get(section) ?? []), index]);
    }
  });
  return indexesBySection;
}

/** Each call runs one search. An origin or destination without snaps yields `UNREACHABLE_MINUTES`. */
export function createDriveTimeCalculator(
  search: Dijkstra,
  destinations: Snap[][],
  accessLevel: AccessLevel
): DriveTimeCalculator {
  const connectorLists = destinations.map(createDestinationConnectors);
  const destinationIndexesBySection = indexDestinationsBySection(destinations);

  // Typed arrays, because each call reads every connector.
  const connectors = connectorLists.flat();
  const connectorJunctions = new Int32Array(connectors.map(({ junction }) => junction));
  const connectorCosts = new Float64Array(connectors.map(({ cost }) => cost));
  const connectorMinutes = new Float64Array(connectors.map(({ minutes }) => minutes));
  const connectorDestinations = new Int32Array(
    connectorLists.flatMap((list, destinationIndex) => list.map(() => destinationIndex))
  );

  const bestCosts = new Float64Array(destinations.length);

  return (origin, maxCost = Infinity) => {
    const tree = search(createOriginConnectors(origin), accessLevel, maxCost);
    const bestMinutes = new Uint16Array(destinations.length).fill(UNREACHABLE_MINUTES);
    bestCosts.fill(Infinity);

    function relaxDestination(index: number, cost: number, minutes: number): void {
      if (cost >= bestCosts[index] || cost > maxCost) return;
      bestCosts[index] = cost;
      bestMinutes[index] = Math.round(minutes);
    }

    for (let index = 0; index < connectorJunctions.length; index++) {
      const junction = connectorJunctions[index];
      relaxDestination(
        connectorDestinations[index],
        tree.costs[junction] + connectorCosts[index],
        tree.minutes[junction] + connectorMinutes[index]
      );
    }

    // A destination on the origin's own section can also be reached without passing a junction.
    const adjacentIndexes = origin.flatMap(
      ({ section }) => destinationIndexesBySection.get(section) ?? []
    );
    for (const index of adjacentIndexes) {
      for (const { cost, minutes } of createDirectTraversals(origin, destinations[index])) {
        relaxDestination(index, cost, minutes);
      }
    }
    return bestMinutes;
  };
}
