import type { StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Conditions } from './device/device';

interface ReconcileOptions<T> {
  conditions: StoreApi<Conditions>;
  stores: { subscribe(listener: () => void): () => void }[];
  /** Returns a JSON value, or undefined to leave the system's state as it is. */
  getTarget(): T | undefined;
  applyTarget(target: T): Promise<unknown> | void;
}

/**
 * Keeps a system resource, such as a geofence, in line with app state. `applyTarget` runs at
 * once, whenever the target changes, and on each return to the foreground, because the system may
 * have dropped the resource. Returns the unsubscribe function.
 */
export function reconcileState<T>(options: ReconcileOptions<T>): () => void {
  const { conditions, stores, getTarget, applyTarget } = options;
  const enqueue = createSerialQueue();
  let appliedJson: string | undefined;

  function applyIfChanged(): void {
    const target = getTarget();
    const targetJson = JSON.stringify(target);
    if (target === undefined || targetJson === appliedJson) return;
    appliedJson = targetJson;
    enqueue(async () => applyTarget(target)).catch(report);
  }

  applyIfChanged();
  return combineUnsubscribes([
    ...stores.map((store) => store.subscribe(applyIfChanged)),
    conditions.subscribe((current, previous) => {
      if (current.foreground && !previous.foreground) appliedJson = undefined;
      applyIfChanged();
    }),
  ]);
}
