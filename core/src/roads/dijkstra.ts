import FlatQueue from 'flatqueue';
import type { AccessLevel } from './access-level.ts';
import { markBranchJunctions } from './branch-junctions.ts';
import type { Arc } from './traversal.ts';

interface SearchSource {
  junction: number;
  minutes: number;
  cost: number;
}

/** Indexed by junction. An unreachable junction has an infinite cost. */
export interface ShortestPathTree {
  costs: Float64Array;
  minutes: Float64Array;
  /** Returns the last arc of the path to `junction`; undefined for a source or if unreachable. */
  getIncomingArc(junction: number): Arc | undefined;
}

/**
 * A junction that costs more than `maxCost` counts as unreachable. The next call overwrites the
 * returned tree.
 */
export type Dijkstra = (
  sources: SearchSource[],
  accessLevel: AccessLevel,
  maxCost?: number
) => ShortestPathTree;

const NO_ARC = -1;

/** Creates a one-to-many search. ngraph.path only searches between two nodes. */
export function createDijkstra(arcs: Arc[], isBranch = markBranchJunctions(arcs)): Dijkstra {
  const junctionCount = isBranch.length;

  // Adjacency lists in typed arrays, because one plan runs hundreds of searches.
  const firstArcIndexes = new Int32Array(junctionCount).fill(NO_ARC);
  const nextArcIndexes = new Int32Array(arcs.length);
  arcs.forEach(({ tail }, index) => {
    nextArcIndexes[index] = firstArcIndexes[tail];
    firstArcIndexes[tail] = index;
  });
  const arcHeads = new Int32Array(arcs.map(({ head }) => head));
  const arcCosts = new Float64Array(arcs.map(({ cost }) => cost));
  const arcMinutes = new Float64Array(arcs.map(({ minutes }) => minutes));
  const arcLevels = new Uint8Array(arcs.map(({ section }) => section.accessLevel));

  const costs = new Float64Array(junctionCount);
  const minutes = new Float64Array(junctionCount);
  const incomingArcIndexes = new Int32Array(junctionCount);
  const queue = new FlatQueue<number>();

  return (sources, accessLevel, maxCost = Infinity) => {
    costs.fill(Infinity);
    incomingArcIndexes.fill(NO_ARC);
    // Only branch junctions need the priority queue. Any other is expanded immediately, and again
    // if its cost drops.
    const stack: number[] = [];

    for (const source of sources) {
      if (source.cost >= costs[source.junction]) continue;
      costs[source.junction] = source.cost;
      minutes[source.junction] = source.minutes;
      queue.push(source.junction, source.cost);
    }

    for (let tail = queue.pop(); tail !== undefined; tail = stack.pop() ?? queue.pop()) {
      for (let index = firstArcIndexes[tail]; index !== NO_ARC; index = nextArcIndexes[index]) {
        const head = arcHeads[index];
        const cost = costs[tail] + arcCosts[index];
        if (cost >= costs[head] || cost > maxCost || arcLevels[index] > accessLevel) continue;
        costs[head] = cost;
        minutes[head] = minutes[tail] + arcMinutes[index];
        incomingArcIndexes[head] = index;
        if (isBranch[head]) queue.push(head, cost);
        else stack.push(head);
      }
    }
    return { costs, minutes, getIncomingArc: (junction) => arcs[incomingArcIndexes[junction]] };
  };
}
