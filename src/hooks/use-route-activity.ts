import { createContext, use, useEffect, type EffectCallback } from 'react';

export const IsRouteActiveContext = createContext(true);

/** Follows `useIsFocused` one frame late, so that reloading a screen does not delay its transition. */
export function useIsRouteActive(): boolean {
  return use(IsRouteActiveContext);
}

/** `useFocusEffect` with the timing of `useIsRouteActive`. Memoize `effect`. */
export function useRouteActiveEffect(effect: EffectCallback): void {
  const isActive = useIsRouteActive();
  useEffect(() => (isActive ? effect() : undefined), [isActive, effect]);
}
