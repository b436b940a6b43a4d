import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Snap } from '@varda/core/roads/snap';
import {
  createDestinationConnectors,
  createDirectTraversals,
  createOriginConnectors,
  type Arc,
  type Traversal,
} from '@varda/core/roads/traversal';
import createGraph, { type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { createHeuristic, selectLandmarks, type Landmark } from './landmarks.ts';

/** Returns the cheapest path in driving order. */
export type PathFinder = (
  origins: Snap[],
  destinations: Snap[],
  accessLevel: AccessLevel
) => Traversal[];

const ORIGIN_NODE = -1;
const DESTINATION_NODE = -2;

function findCheapestLink(from: Node, to: Node, accessLevel: AccessLevel): Traversal {
  return [...(from.links ?? [])]
    .filter(({ toId, data }) => toId === to.id && data.section.accessLevel <= accessLevel)
    .map(({ data }) => data)
    .reduce((cheapest, traversal) => (traversal.cost < cheapest.cost ? traversal : cheapest));
}

/** `arcs` must be strongly connected at every access level, as the road table is. */
export function createPathFinder(arcs: Arc[]): PathFinder {
  const graph = createGraph<undefined, Traversal>({ multigraph: true });
  for (const arc of arcs) graph.addLink(arc.tail, arc.head, arc);

  const landmarksByLevel: Landmark[][] = [];

  return (origins, destinations, accessLevel) => {
    landmarksByLevel[accessLevel] ??= selectLandmarks(arcs, accessLevel);
    const destinationConnectors = createDestinationConnectors(destinations);
    const estimateCost = createHeuristic(landmarksByLevel[accessLevel], destinationConnectors);

    // The two end nodes exist only during this synchronous search.
    for (const connector of createOriginConnectors(origins)) {
      graph.addLink(ORIGIN_NODE, connector.junction, connector);
    }
    for (const connector of destinationConnectors) {
      graph.addLink(connector.junction, DESTINATION_NODE, connector);
    }
    for (const traversal of createDirectTraversals(origins, destinations)) {
      graph.addLink(ORIGIN_NODE, DESTINATION_NODE, traversal);
    }
    try {
      const search = aStar(graph, {
        oriented: true,
        distance: (_from, _to, { data }) => data.cost,
        heuristic: ({ id }) => (Number(id) < 0 ? 0 : estimateCost(Number(id))),
        blocked: (_from, _to, { data }) => data.section.accessLevel > accessLevel,
      });
      const nodes = [...search.find(ORIGIN_NODE, DESTINATION_NODE)].reverse();
      return nodes.slice(1).map((node, index) => findCheapestLink(nodes[index], node, accessLevel));
    } finally {
      graph.removeNode(ORIGIN_NODE);
      graph.removeNode(DESTINATION_NODE);
    }
  };
}
