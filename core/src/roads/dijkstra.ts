import FlatQueue from 'flatqueue';
import type { AccessLevel } from './access-level.ts';
import type { Arc } from './traversal.ts';

export interface SearchSource {
  junction: number;
  minutes: number;
  cost: number;
}

/** Indexed by junction. An unreachable junction has an infinite cost. */
export interface ShortestPathTree {
  costs: Float64Array;
  minutes: Float64Array;
  incomingArcs: (Arc | undefined)[];
}

export type Dijkstra = (sources: SearchSource[], accessLevel: AccessLevel) => ShortestPathTree;

/** Creates a one-to-all search. ngraph.path only searches between two nodes. */
export function createDijkstra(arcs: Arc[]): Dijkstra {
  const junctionCount = arcs.reduce((max, { tail, head }) => Math.max(max, tail, head), 0) + 1;
  const outgoingArcs = Array.from({ length: junctionCount }, (): Arc[] => []);
  for (const arc of arcs) outgoingArcs[arc.tail].push(arc);

  return (sources, accessLevel) => {
    const costs = new Float64Array(junctionCount).fill(Infinity);
    const minutes = new Float64Array(junctionCount);
    const incomingArcs = new Array<Arc | undefined>(junctionCount);
    const queue = new FlatQueue<number>();

    function relaxJunction(junction: number, cost: number, totalMinutes: number, arc?: Arc): void {
      if (cost >= costs[junction]) return;
      costs[junction] = cost;
      minutes[junction] = totalMinutes;
      incomingArcs[junction] = arc;
      queue.push(junction, cost);
    }

    for (const source of sources) relaxJunction(source.junction, source.cost, source.minutes);
    for (let junction = queue.pop(); junction !== undefined; junction = queue.pop()) {
      for (const arc of outgoingArcs[junction]) {
        if (arc.section.accessLevel > accessLevel) continue;
        relaxJunction(arc.head, costs[junction] + arc.cost, minutes[junction] + arc.minutes, arc);
      }
    }
    return { costs, minutes, incomingArcs };
  };
}
