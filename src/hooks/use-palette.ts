import { createContext, use } from 'react';

export const COLOR_TOKENS = [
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

export type ColorToken = (typeof COLOR_TOKENS)[number];
export type Palette = Record<ColorToken, string> & { isDark: boolean };

export const PaletteContext = createContext<Palette | null>(null);

/** The theme's colours from global.css, for whatever takes no class name. */
export function usePalette(): Palette {
  const palette = use(PaletteContext);
  if (!palette) throw new Error('usePalette must be called inside PaletteProvider');
  return palette;
}

export function useIsDark(): boolean {
  return usePalette().isDark;
}
