import type { AccessLevel } from '@varda/core/roads/access-level';
import { createDijkstra } from '@varda/core/roads/dijkstra';
import type { Snap } from '@varda/core/roads/snap';
import {
  createDestinationConnectors,
  createDirectTraversals,
  createOriginConnectors,
  type Arc,
} from '@varda/core/roads/traversal';

/** Returns the route `minutes` from one origin to each destination, using a single search. */
export type DriveTimeCalculator = (
  origin: Snap[],
  destinations: Snap[][],
  accessLevel: AccessLevel
) => number[];

export function createDriveTimeCalculator(arcs: Arc[]): DriveTimeCalculator {
  const search = createDijkstra(arcs);

  return (origin, destinations, accessLevel) => {
    const connectorLists = destinations.map(createDestinationConnectors);
    const targets = connectorLists.flat().map(({ junction }) => junction);
    const tree = search(createOriginConnectors(origin), accessLevel, targets);

    return destinations.map((destination, index) => {
      const paths = connectorLists[index].map(({ junction, cost, minutes }) => ({
        cost: tree.costs[junction] + cost,
        minutes: tree.minutes[junction] + minutes,
      }));
      paths.push(...createDirectTraversals(origin, destination));
      const cheapest = paths.reduce((best, path) => (path.cost < best.cost ? path : best));
      return Math.round(cheapest.minutes);
    });
  };
}
