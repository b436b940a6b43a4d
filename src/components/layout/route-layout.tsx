import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasPainted, useNextFrameValue } from '@/hooks/use-next-frame-value';
import { IsRouteActiveContext } from '@/hooks/use-route-activity';
import { cn } from '@/lib/cn';

interface Props {
  children: ReactNode;
}

/** False in a route's first frame, in which `Screen` renders only its title and navigation buttons. */
export const HasRoutePaintedContext = createContext(true);

function StackRoute({ children }: Props): ReactNode {
  const hasPainted = useHasPainted();
  const isActive = useNextFrameValue(useIsFocused());
  return (
    <HasRoutePaintedContext value={hasPainted}>
      <IsRouteActiveContext value={isActive}>{children}</IsRouteActiveContext>
    </HasRoutePaintedContext>
  );
}

/** Phones detach an unfocused tab. A browser keeps it, within reach of the keyboard. */
function TabRoute({ children }: Props): ReactNode {
  return (
    <View className={cn('flex-1', !useIsFocused() && 'web:[content-visibility:hidden]')}>
      <StackRoute>{children}</StackRoute>
    </View>
  );
}

// Navigators call `screenLayout` as a plain function, so it can't use hooks itself.

export function renderStackRoute({ children }: Props): ReactElement {
  return <StackRoute>{children}</StackRoute>;
}

export function renderTabRoute({ children }: Props): ReactElement {
  return <TabRoute>{children}</TabRoute>;
}
