import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { TrackingState } from '@/services/tracking/tracking-store';
import { useApp } from './use-app';
import { useRouteActiveEffect } from './use-route-activity';

/** Returns the stored tracking state, and refreshes it whenever the screen gains focus. */
export function useTracking(): TrackingState {
  const { tracking } = useApp();
  useRouteActiveEffect(useCallback(() => void tracking.refresh(), [tracking]));
  return useStore(tracking.state);
}
