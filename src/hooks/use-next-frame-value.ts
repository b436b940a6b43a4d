import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late, starting with `initialValue`. Unlike the render that
 * `useDeferredValue` schedules, this one is never interrupted, so it may contain a FlashList.
 */
export function useNextFrameValue<T extends string | boolean>(
  value: T,
  initialValue: T = value
): T {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    if (value === delayedValue) return;
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value, delayedValue]);
  return delayedValue;
}

/** Returns false in the component's first frame, and true afterwards. */
export function useHasPainted(): boolean {
  return useNextFrameValue<boolean>(true, false);
}
