import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useCSSVariable, useUniwind } from 'uniwind';
import { COLOR_TOKENS, PaletteContext, type Palette } from '@/hooks/use-palette';

const VARIABLE_NAMES = COLOR_TOKENS.map((token) => `--color-${token}`);

/** Reads the theme's colours once for all icons and maps. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useUniwind().theme !== 'light';
  const colors = useCSSVariable(VARIABLE_NAMES);
  const palette = useMemo((): Palette => {
    const entries = COLOR_TOKENS.map((token, index) => [token, colors[index]]);
    return { ...Object.fromEntries(entries), isDark };
  }, [colors, isDark]);

  // A new palette re-renders the icons of every mounted screen, which must not block the tap.
  return <PaletteContext value={useDeferredValue(palette)}>{children}</PaletteContext>;
}
