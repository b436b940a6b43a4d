import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';

function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View className={cn('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}

/** Phones detach a tab that is left. A browser keeps it, within reach of the keyboard. */
export function coverWhenLeft({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
