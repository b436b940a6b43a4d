import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, View } from 'react-native';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/use-app';
import { usePalette, type Palette } from '@/hooks/use-palette';

function applyTheme(themeName: Parameters<typeof Uniwind.setTheme>[0]): void {
  Uniwind.setTheme(themeName);
  // Uniwind leaves the keyboard and system dialogs in the system's scheme for a custom theme.
  if (themeName === 'black' && Platform.OS !== 'web') Appearance.setColorScheme('dark');
}

/** The navigators draw `colors.background` behind screens during a transition. */
function toNavigationTheme({ isDark, background }: Palette): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const themeName = useStore(useApp().preferences.state, ({ theme }) => theme);
  const palette = usePalette();
  const navigationTheme = useMemo(() => toNavigationTheme(palette), [palette]);
  useLayoutEffect(() => applyTheme(themeName), [themeName]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </View>
  );
}
