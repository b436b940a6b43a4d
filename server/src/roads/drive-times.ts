import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Dijkstra, ShortestPathTree } from '@varda/core/roads/dijkstra';
import type { RoadSection } from '@varda/core/roads/section';
import type { Snap } from '@varda/core/roads/snap';
import {
  createDestinationConnectors,
  createDirectTraversals,
  createOriginConnectors,
  type Connector,
  type Traversal,
} from '@varda/core/roads/traversal';

/** Returns the route `minutes` from `origin` to each of a fixed list of destinations. */
export type DriveTimeCalculator = (origin: Snap[]) => number[];

function findCheapestMinutes(
  tree: ShortestPathTree,
  connectors: Connector[],
  directTraversals: Traversal[]
): number {
  let minCost = Infinity;
  let minutes = Infinity;
  for (const connector of connectors) {
    const cost = tree.costs[connector.junction] + connector.cost;
    if (cost >= minCost) continue;
    minCost = cost;
    minutes = tree.minutes[connector.junction] + connector.minutes;
  }
  for (const traversal of directTraversals) {
    if (traversal.cost >= minCost) continue;
    minCost = traversal.cost;
    minutes = traversal.minutes;
  }
  return Math.round(minutes);
}

function indexDestinationsBySection(destinations: Snap[][]): Map<RoadSection, number[]> {
  const indexesBySection = new Map<RoadSection, number[]>();
  destinations.forEach((snaps, index) => {
    for (const { section } of snaps) {
      indexesBySection.set(section, [...(indexesBySection.get(section) ?? []), index]);
    }
  });
  return indexesBySection;
}

/** Each call runs one search. An origin or destination without snaps yields `Infinity`. */
export function createDriveTimeCalculator(
  search: Dijkstra,
  destinations: Snap[][],
  accessLevel: AccessLevel
): DriveTimeCalculator {
  const connectorLists = destinations.map(createDestinationConnectors);
  const destinationIndexesBySection = indexDestinationsBySection(destinations);

  return (origin) => {
    const tree = search(createOriginConnectors(origin), accessLevel);
    const minutes = connectorLists.map((connectors) => findCheapestMinutes(tree, connectors, []));

    // A destination on the origin's own section can also be reached without passing a junction.
    const adjacentIndexes = origin.flatMap(
      ({ section }) => destinationIndexesBySection.get(section) ?? []
    );
    for (const index of adjacentIndexes) {
      const directTraversals = createDirectTraversals(origin, destinations[index]);
      minutes[index] = findCheapestMinutes(tree, connectorLists[index], directTraversals);
    }
    return minutes;
  };
}
