import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Dijkstra, ShortestPathTree } from '@varda/core/roads/dijkstra';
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

/** Each call runs one search. An origin or destination without snaps yields `Infinity`. */
export function createDriveTimeCalculator(
  search: Dijkstra,
  destinations: Snap[][],
  accessLevel: AccessLevel
): DriveTimeCalculator {
  const connectorLists = destinations.map(createDestinationConnectors);

  return (origin) => {
    const tree = search(createOriginConnectors(origin), accessLevel);
    const originSections = origin.map(({ section }) => section);
    const isOnOriginSection = ({ section }: Snap): boolean => originSections.includes(section);
    return destinations.map((destination, index) => {
      const directTraversals = destination.some(isOnOriginSection)
        ? createDirectTraversals(origin, destination)
        : [];
      return findCheapestMinutes(tree, connectorLists[index], directTraversals);
    });
  };
}
