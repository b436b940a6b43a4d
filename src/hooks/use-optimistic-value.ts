import { useAction } from './use-action';

/**
 * Returns the value to display and its setter. The last value that was set is displayed until its
 * `saveValue` call settles, so `saveValue` must resolve only after `storedValue` has been updated.
 */
export function useOptimisticValue<T>(
  storedValue: T,
  saveValue: (value: T) => Promise<unknown>
): [value: T, setValue: (value: T) => void] {
  const { run, pendingArgs } = useAction(saveValue, { allowsOverlap: true });
  return [pendingArgs ? pendingArgs[0] : storedValue, run];
}
