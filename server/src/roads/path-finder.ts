import type { AccessLevel } from '@varda/core/roads/access-level';
import { markBranchJunctions } from '@varda/core/roads/branch-junctions';
import { createDijkstra, type Dijkstra } from '@varda/core/roads/dijkstra';
import type { Snap } from '@varda/core/roads/snap';
import {
  createDestinationConnectors,
  createDirectTraversals,
  createOriginConnectors,
  reverseArcs,
  type Arc,
  type Connector,
  type Traversal,
} from '@varda/core/roads/traversal';
import createGraph, { type Graph, type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { createHeuristic, selectLandmarks, type Landmark } from './landmarks.ts';
import { createShortcutFinder, type Shortcut } from './shortcuts.ts';

/** Returns the cheapest path in driving order. */
export type PathFinder = (
  origins: Snap[],
  destinations: Snap[],
  accessLevel: AccessLevel
) => Traversal[];

type ShortcutGraph = Graph<undefined, Shortcut>;

const ORIGIN_NODE = -1;
const DESTINATION_NODE = -2;

function findCheapestShortcut(from: Node, to: Node): Shortcut {
  return [...(from.links ?? [])]
    .filter(({ toId }) => toId === to.id)
    .map(({ data }) => data)
    .reduce((cheapest, shortcut) => (shortcut.cost < cheapest.cost ? shortcut : cheapest));
}

function toShortcut(traversal: Traversal): Shortcut {
  return { cost: traversal.cost, traversals: [traversal] };
}

/**
 * `arcs` must be strongly connected at every access level, as the road table is. `searchForward`
 * must search the same arcs.
 */
export function createPathFinder(arcs: Arc[], searchForward: Dijkstra): PathFinder {
  const isBranch = markBranchJunctions(arcs);
  const reversedArcs = reverseArcs(arcs);
  const searchBackward = createDijkstra(reversedArcs);
  const findShortcutsFrom = createShortcutFinder(arcs, isBranch);
  const findReversedShortcutsTo = createShortcutFinder(reversedArcs, isBranch);
  const graphsByLevel: ShortcutGraph[] = [];
  const landmarksByLevel: Landmark[][] = [];

  /** The graph's nodes are the branch junctions. */
  function buildGraph(accessLevel: AccessLevel): ShortcutGraph {
    const graph: ShortcutGraph = createGraph({ multigraph: true });
    for (const tail of isBranch.keys()) {
      if (!isBranch[tail]) continue;
      for (const [head, shortcut] of findShortcutsFrom(tail, accessLevel)) {
        if (isBranch[head]) graph.addLink(tail, head, shortcut);
      }
    }
    return graph;
  }

  function buildLandmarks(accessLevel: AccessLevel): Landmark[] {
    const [firstArc] = arcs.filter(({ section }) => section.accessLevel <= accessLevel);
    return selectLandmarks(searchForward, searchBackward, firstArc.tail, accessLevel);
  }

  function listNonBranchJunctions(connectors: Connector[]): number[] {
    return connectors.map(({ junction }) => junction).filter((junction) => !isBranch[junction]);
  }

  return (origins, destinations, accessLevel) => {
    const graph = (graphsByLevel[accessLevel] ??= buildGraph(accessLevel));
    const landmarks = (landmarksByLevel[accessLevel] ??= buildLandmarks(accessLevel));
    const originConnectors = createOriginConnectors(origins);
    const destinationConnectors = createDestinationConnectors(destinations);
    const estimateCost = createHeuristic(landmarks, destinationConnectors);
    const startJunctions = listNonBranchJunctions(originConnectors);
    const endJunctions = listNonBranchJunctions(destinationConnectors);

    // These nodes exist only during this synchronous search.
    const temporaryNodes = [ORIGIN_NODE, DESTINATION_NODE, ...startJunctions, ...endJunctions];
    for (const connector of originConnectors) {
      graph.addLink(ORIGIN_NODE, connector.junction, toShortcut(connector));
    }
    for (const tail of startJunctions) {
      for (const [head, shortcut] of findShortcutsFrom(tail, accessLevel)) {
        if (isBranch[head] || endJunctions.includes(head)) graph.addLink(tail, head, shortcut);
      }
    }
    for (const head of endJunctions) {
      for (const [tail, { cost, traversals }] of findReversedShortcutsTo(head, accessLevel)) {
        if (isBranch[tail]) graph.addLink(tail, head, { cost, traversals: traversals.reverse() });
      }
    }
    for (const connector of destinationConnectors) {
      graph.addLink(connector.junction, DESTINATION_NODE, toShortcut(connector));
    }
    for (const traversal of createDirectTraversals(origins, destinations)) {
      graph.addLink(ORIGIN_NODE, DESTINATION_NODE, toShortcut(traversal));
    }
    try {
      const search = aStar(graph, {
        oriented: true,
        distance: (_from, _to, { data }) => data.cost,
        heuristic: ({ id }) => (Number(id) < 0 ? 0 : estimateCost(Number(id))),
      });
      const nodes = [...search.find(ORIGIN_NODE, DESTINATION_NODE)].reverse();
      return nodes
        .slice(1)
        .flatMap((node, index) => findCheapestShortcut(nodes[index], node).traversals);
    } finally {
      for (const node of temporaryNodes) graph.removeNode(node);
    }
  };
}
