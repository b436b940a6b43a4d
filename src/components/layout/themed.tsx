import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/use-app';

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const chosen = useStore(useApp().preferences.state, ({ theme }) => theme);
  const { theme } = useUniwind();
  useLayoutEffect(() => Uniwind.setTheme(chosen), [chosen]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style={theme === 'light' ? 'dark' : 'light'} />
      {children}
    </View>
  );
}
