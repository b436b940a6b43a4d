import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { BootGate } from '@/components/layout/boot-gate';
import { Themed } from '@/components/layout/themed';
import { AppContext } from '@/hooks/use-app';
import type { App } from '@/services/create-app';
import { createQueryCache, keepFresh } from '@/stores/query-cache';

/** Everything that stands around the routes. */
export function Providers({ app, children }: { app: App; children: ReactNode }): ReactNode {
  const [cache] = useState(createQueryCache);
  useEffect(() => keepFresh(cache, app), [cache, app]);

  return (
    <AppContext value={app}>
      <QueryClientProvider client={cache}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <Themed>
              <BootGate>{children}</BootGate>
            </Themed>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppContext>
  );
}
