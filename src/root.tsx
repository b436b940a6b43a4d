import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Providers } from '@/components/layout/providers';
import type { App } from '@/services/create-app';

void preventAutoHideAsync();

const routes = require.context('../app');

export function Root({ app }: { app: App }): ReactNode {
  return (
    <Providers app={app}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
