import type { DayPlan } from '@varda/core/trips/day-plan';
import { toItemIndex } from '@varda/core/trips/days';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import { useState } from 'react';
import { failureText } from '@/lib/failure-text';
import { report } from '@/lib/report';
import { showToast } from '@/stores/toast-store';
import { useApp } from './use-app';
import { useWording } from './use-wording';

/** All indexes refer to `entries`. */
export interface EntryOrder {
  /** `plan.entries`, with a drop applied while its write is pending. */
  entries: PlannedEntry[];
  /** The new order appears once it is persisted. */
  moveEntry(fromIndex: number, toIndex: number): void;
  /** Keeps a dragged entry where it was dropped, and reverts it if the write fails. */
  dropEntry(fromIndex: number, toIndex: number): void;
}

function reorderEntries(
  entries: PlannedEntry[],
  fromIndex: number,
  toIndex: number
): PlannedEntry[] {
  const reordered = entries.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, entries[fromIndex]);
  return reordered;
}

export function useEntryOrder(plan: DayPlan): EntryOrder {
  const { trips } = useApp();
  const { t } = useWording();
  const [optimistic, setOptimistic] = useState<{ plan: DayPlan; entries: PlannedEntry[] }>();
  const entries = optimistic?.plan === plan ? optimistic.entries : plan.entries;

  // Not `useAction`, which would ignore a move made while the previous write is pending.
  function moveEntry(fromIndex: number, toIndex: number): void {
    const itemIndex = toItemIndex(reorderEntries(entries, fromIndex, toIndex), toIndex);
    trips.moveItemToIndex(entries[fromIndex].item.id, itemIndex).catch((error: unknown) => {
      report(error);
      setOptimistic(undefined);
      showToast(t(failureText(error)));
    });
  }

  function dropEntry(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    setOptimistic({ plan, entries: reorderEntries(entries, fromIndex, toIndex) });
    moveEntry(fromIndex, toIndex);
  }

  return { entries, moveEntry, dropEntry };
}
