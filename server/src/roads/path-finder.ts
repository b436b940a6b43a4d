import { setImmediate } from 'node:timers/promises';
import { ACCESS_LEVELS, type AccessLevel } from '@varda/core/roads/access-level';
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
import { createHeuristic, selectLandmarks } from './landmarks.ts';
import { createShortcutFinder, type Shortcut, type ShortcutFinder } from './shortcuts.ts';

/** Returns the cheapest path in driving order. */
export type PathFinder = (
  origins: Snap[],
  destinations: Snap[],
  accessLevel: AccessLevel
) => Traversal[];

type ShortcutGraph = Graph<undefined, Shortcut>;

const ORIGIN_NODE = -1;
const DESTINATION_NODE = -2;

function findCheapestShortcut(from: Node, to: Node, accessLevel: AccessLevel): Shortcut {
  return [...(from.links ?? [])]
    .filter(({ toId, data }) => toId === to.id && data.accessLevel <= accessLevel)
    .map(({ data }) => data)
    .reduce((cheapest, shortcut) => (shortcut.cost < cheapest.cost ? shortcut : cheapest));
}

function toShortcut(traversal: Traversal): Shortcut {
  const { cost, section } = traversal;
  return { cost, accessLevel: section.accessLevel, traversals: [traversal] };
}

/** The graph's nodes are the branch junctions. It has the cheapest links of every access level. */
async function buildGraph(
  isBranch: Uint8Array,
  findShortcutsFrom: ShortcutFinder
): Promise<ShortcutGraph> {
  const graph: ShortcutGraph = createGraph({ multigraph: true });
  const branchJunctions = [...isBranch.keys()].filter((junction) => isBranch[junction]);
  for (const accessLevel of ACCESS_LEVELS) {
    await setImmediate();
    for (const tail of branchJunctions) {
      for (const [head, shortcut] of findShortcutsFrom(tail, accessLevel)) {
        if (isBranch[head] && shortcut.accessLevel === accessLevel)
          graph.addLink(tail, head, shortcut);
      }
    }
  }
  return graph;
}

/**
 * `arcs` must be strongly connected at every access level, as the road table is. `isBranch` and
 * `searchForward` must be built from the same arcs.
 */
export async function createPathFinder(
  arcs: Arc[],
  isBranch: Uint8Array,
  searchForward: Dijkstra
): Promise<PathFinder> {
  const searchBackward = createDijkstra(reverseArcs(arcs), isBranch);
  const landmarks = await selectLandmarks(searchForward, searchBackward, arcs[0].tail);
  await setImmediate();
  const findShortcutsFrom = createShortcutFinder(arcs, isBranch, 'forward');
  const findReversedShortcutsTo = createShortcutFinder(arcs, isBranch, 'backward');
  const graph = await buildGraph(isBranch, findShortcutsFrom);

  function listNonBranchJunctions(connectors: Connector[]): number[] {
    return connectors.map(({ junction }) => junction).filter((junction) => !isBranch[junction]);
  }

  return (origins, destinations, accessLevel) => {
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
      for (const [tail, shortcut] of findReversedShortcutsTo(head, accessLevel)) {
        if (!isBranch[tail]) continue;
        shortcut.traversals.reverse();
        graph.addLink(tail, head, shortcut);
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
        blocked: (_from, _to, { data }) => data.accessLevel > accessLevel,
        distance: (_from, _to, { data }) => data.cost,
        heuristic: ({ id }) => (Number(id) < 0 ? 0 : estimateCost(Number(id))),
      });
      const nodes = [...search.find(ORIGIN_NODE, DESTINATION_NODE)].reverse();
      return nodes
        .slice(1)
        .flatMap((node, index) => findCheapestShortcut(nodes[index], node, accessLevel).traversals);
    } finally {
      for (const node of temporaryNodes) graph.removeNode(node);
    }
  };
}
