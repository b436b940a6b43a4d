import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { usePalette, type Palette } from '@/hooks/use-palette';

/** The navigators draw `colors.background` behind screens during a transition. */
function toNavigationTheme({ isDark, background }: Palette): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

/** Must render inside `ExpoRoot`, whose navigation container resets the theme to light. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const navigationTheme = useMemo(() => toNavigationTheme(palette), [palette]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
