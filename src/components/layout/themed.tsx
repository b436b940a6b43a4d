import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance, Platform, View } from 'react-native';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/use-app';
import { useIsDark } from '@/hooks/use-palette';
import { PaletteProvider } from './palette-provider';

function applyTheme(themeName: Parameters<typeof Uniwind.setTheme>[0]): void {
  Uniwind.setTheme(themeName);
  // Uniwind leaves the keyboard and system dialogs in the system's scheme for a custom theme.
  if (themeName === 'black' && Platform.OS !== 'web') Appearance.setColorScheme('dark');
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useIsDark() ? 'light' : 'dark'} />;
}

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const themeName = useStore(useApp().preferences.state, ({ theme }) => theme);
  useLayoutEffect(() => applyTheme(themeName), [themeName]);

  return (
    <View className="flex-1 bg-background">
      <PaletteProvider>
        <ThemedStatusBar />
        {children}
      </PaletteProvider>
    </View>
  );
}
