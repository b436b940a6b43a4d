import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from './use-app';

/** Opens the route of a tapped notification, including one that launched the app. */
export function useAlertNavigation(): void {
  const { push } = useApp();
  const pendingPath = useStore(push.state, (state) => state.pendingPath);

  useEffect(() => {
    if (pendingPath === null) return;
    push.state.setState({ pendingPath: null });
    router.navigate(pendingPath as Href);
  }, [pendingPath, push]);
}
