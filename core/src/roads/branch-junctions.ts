import type { Arc } from './traversal.ts';

/** Returns a flag for each junction: 1 if three or more roads that are not dead ends meet there. */
export function markBranchJunctions(arcs: Arc[]): Uint8Array {
  const junctionCount = arcs.reduce((max, { tail, head }) => Math.max(max, tail, head), 0) + 1;
  const neighbourSets = Array.from({ length: junctionCount }, () => new Set<number>());
  for (const { tail, head } of arcs) {
    neighbourSets[tail].add(head);
    neighbourSets[head].add(tail);
  }
  for (const startJunction of neighbourSets.keys()) {
    // Removing a dead end can turn its neighbour into one.
    let junction = startJunction;
    while (neighbourSets[junction].size === 1) {
      const [neighbour] = neighbourSets[junction];
      neighbourSets[junction].clear();
      neighbourSets[neighbour].delete(junction);
      junction = neighbour;
    }
  }
  return new Uint8Array(neighbourSets.map(({ size }) => (size > 2 ? 1 : 0)));
}
