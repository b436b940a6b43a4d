import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Arc, Traversal } from '@varda/core/roads/traversal';

/** Consecutive traversals that the A* search treats as one link. */
export interface Shortcut {
  cost: number;
  traversals: Traversal[];
}

/** Returns the cheapest path to each junction that `start` reaches without crossing a branch. */
type ShortcutFinder = (start: number, accessLevel: AccessLevel) => Map<number, Shortcut>;

export function createShortcutFinder(arcs: Arc[], isBranch: Uint8Array): ShortcutFinder {
  const arcsByTail = Array.from(isBranch, (): Arc[] => []);
  for (const arc of arcs) arcsByTail[arc.tail].push(arc);

  return (start, accessLevel) => {
    const shortcutsByEnd = new Map<number, Shortcut>();

    function extendShortcut(shortcut: Shortcut, junction: number): void {
      for (const arc of arcsByTail[junction]) {
        if (arc.head === start || arc.section.accessLevel > accessLevel) continue;
        const cost = shortcut.cost + arc.cost;
        if (cost >= (shortcutsByEnd.get(arc.head)?.cost ?? Infinity)) continue;
        const extension = { cost, traversals: shortcut.traversals.concat(arc) };
        shortcutsByEnd.set(arc.head, extension);
        if (!isBranch[arc.head]) extendShortcut(extension, arc.head);
      }
    }

    extendShortcut({ cost: 0, traversals: [] }, start);
    return shortcutsByEnd;
  };
}
