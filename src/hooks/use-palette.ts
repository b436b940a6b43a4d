import { useMemo } from 'react';
import { useCSSVariable, useUniwind } from 'uniwind';

const TOKENS = [
  'background',
  'card',
  'sunken',
  'border',
  'outline',
  'foreground',
  'muted',
  'primary',
  'primary-tint',
  'warning',
  'danger',
  'on-color',
  'star',
  'daylight',
] as const;
const VARIABLES = TOKENS.map((token) => `--color-${token}`);

export type ColorToken = (typeof TOKENS)[number];
export type Palette = Record<ColorToken, string> & { isDark: boolean };

/** Cheaper than `usePalette`, which reads and subscribes to every colour. */
export function useIsDark(): boolean {
  return useUniwind().theme !== 'light';
}

/** The theme's colours from global.css, for whatever takes no class name. */
export function usePalette(): Palette {
  const isDark = useIsDark();
  const colors = useCSSVariable(VARIABLES).join(';');
  return useMemo(() => {
    const entries = colors.split(';').map((color, index) => [TOKENS[index], color]);
    return { ...Object.fromEntries(entries), isDark };
  }, [colors, isDark]);
}
