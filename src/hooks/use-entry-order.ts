import type { DayPlan } from '@varda/core/trips/day-plan';
import { toItemIndex } from '@varda/core/trips/days';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import { useState } from 'react';
import { useAction } from './use-action';
import { useApp } from './use-app';

export interface EntryOrder {
  /** `plan.entries`, with a move applied while its write is pending. */
  entries: PlannedEntry[];
  /** Both indexes refer to `entries`. */
  moveEntry(fromIndex: number, toIndex: number): void;
}

/** Shows a move immediately, and reverts it if the write fails. */
export function useEntryOrder(plan: DayPlan): EntryOrder {
  const { trips } = useApp();
  const [optimistic, setOptimistic] = useState<{ plan: DayPlan; entries: PlannedEntry[] }>();
  const entries = optimistic?.plan === plan ? optimistic.entries : plan.entries;

  const saveMove = useAction(async (itemId: string, itemIndex: number) => {
    try {
      await trips.moveItemToIndex(itemId, itemIndex);
    } catch (error) {
      setOptimistic(undefined);
      throw error;
    }
  });

  function moveEntry(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const reordered = [...entries];
    const [movedEntry] = reordered.splice(fromIndex, 1);
    reordered.splice(toIndex, 0, movedEntry);
    setOptimistic({ plan, entries: reordered });
    saveMove.run(movedEntry.item.id, toItemIndex(reordered, toIndex));
  }

  return { entries, moveEntry };
}
