import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Arc, Traversal } from '@varda/core/roads/traversal';

/** Consecutive traversals that the A* search treats as one link. */
export interface Shortcut {
  cost: number;
  /** The highest access level of `traversals`. */
  accessLevel: number;
  traversals: Traversal[];
}

/** Returns the cheapest path to each junction that `start` reaches without crossing a branch. */
export type ShortcutFinder = (start: number, accessLevel: AccessLevel) => Map<number, Shortcut>;

/** A `backward` finder follows arcs from head to tail, and lists traversals in that order. */
export function createShortcutFinder(
  arcs: Arc[],
  isBranch: Uint8Array,
  direction: 'forward' | 'backward'
): ShortcutFinder {
  const isForward = direction === 'forward';
  const arcsByJunction = new Array<Arc[]>(isBranch.length).fill([]);
  for (const arc of arcs) {
    const junction = isForward ? arc.tail : arc.head;
    // `push` would reserve 17 elements in each of these short arrays.
    arcsByJunction[junction] = arcsByJunction[junction].concat([arc]);
  }

  return (start, accessLevel) => {
    const shortcutsByEnd = new Map<number, Shortcut>();

    function extendShortcut(shortcut: Shortcut, junction: number): void {
      for (const arc of arcsByJunction[junction]) {
        const end = isForward ? arc.head : arc.tail;
        if (end === start || arc.section.accessLevel > accessLevel) continue;
        const cost = shortcut.cost + arc.cost;
        if (cost >= (shortcutsByEnd.get(end)?.cost ?? Infinity)) continue;
        const extension = {
          cost,
          accessLevel: Math.max(shortcut.accessLevel, arc.section.accessLevel),
          traversals: shortcut.traversals.concat([arc]),
        };
        shortcutsByEnd.set(end, extension);
        if (!isBranch[end]) extendShortcut(extension, end);
      }
    }

    extendShortcut({ cost: 0, accessLevel: 0, traversals: [] }, start);
    return shortcutsByEnd;
  };
}
