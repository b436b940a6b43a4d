import { useDeferredValue, type ReactNode } from 'react';

/**
 * Renders `children` at low priority, after the rest of the screen. Use it where late content
 * moves nothing, and never around a FlashList, which does not support interrupted renders.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** The rows that fit on a small phone below a header. */
const VISIBLE_ROW_COUNT = 8;

/** Renders the first rows of a list that is not virtualized immediately, and defers the others. */
export function DeferredRows({ children: rows }: { children: ReactNode[] }): ReactNode {
  return (
    <>
      {rows.slice(0, VISIBLE_ROW_COUNT)}
      {rows.length > VISIBLE_ROW_COUNT && <Deferred>{rows.slice(VISIBLE_ROW_COUNT)}</Deferred>}
    </>
  );
}
