import { useDeferredValue, type ReactNode } from 'react';

/**
 * Renders `children` at low priority, after the rest of the screen. Use it where late content
 * moves nothing, and never around a FlashList, which does not support interrupted renders.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
