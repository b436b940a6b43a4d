import { ACCESS_LEVELS, type AccessLevel } from '@varda/core/roads/access-level';
import { createDijkstra, type ShortestPathTree } from '@varda/core/roads/dijkstra';
import { createArcs, reverseArcs } from '@varda/core/roads/traversal';
import type { SourceEdge } from './read-source.ts';

/** Returns the shortest-path trees away from `junctions` and towards them. */
export function searchBothDirections(
  edges: SourceEdge[],
  junctions: number[],
  accessLevel: AccessLevel
): ShortestPathTree[] {
  const forwardArcs = createArcs(edges);
  const sources = junctions.map((junction) => ({ junction, cost: 0, minutes: 0 }));
  return [forwardArcs, reverseArcs(forwardArcs)].map((arcs) =>
    createDijkstra(arcs)(sources, accessLevel)
  );
}

/** Returns the edges that are strongly connected to the Ring Road at `accessLevel`. */
export function findConnectedEdges(edges: SourceEdge[], accessLevel: AccessLevel): SourceEdge[] {
  const ringRoad = edges.find(({ roadNumber, isOneWay }) => roadNumber === '1' && !isOneWay);
  if (!ringRoad) throw new Error('edges contains no two-way edge with roadNumber "1"');
  const trees = searchBothDirections(edges, [ringRoad.startJunction], accessLevel);
  return edges.filter(
    (edge) =>
      edge.accessLevel <= accessLevel &&
      trees.every(({ costs }) =>
        Number.isFinite(costs[edge.startJunction] + costs[edge.endJunction])
      )
  );
}

/** Drops disconnected edges and raises each edge to the lowest level at which it is reachable. */
export function propagateAccessLevels(edges: SourceEdge[]): SourceEdge[] {
  const connectedByLevel = ACCESS_LEVELS.map((level) => new Set(findConnectedEdges(edges, level)));
  return edges.flatMap((edge) => {
    const accessLevel = ACCESS_LEVELS.find((level) => connectedByLevel[level].has(edge));
    return accessLevel === undefined ? [] : [{ ...edge, accessLevel }];
  });
}
