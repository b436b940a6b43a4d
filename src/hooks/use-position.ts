import { useStore } from 'zustand';
import type { LocationPermission } from '@/services/position/location-provider';
import type { PositionState } from '@/services/position/locator';
import { useApp } from './use-app';

/** Re-renders on every fix. */
export function usePosition(): PositionState {
  return useStore(useApp().position.state);
}

export function useLocationPermission(): LocationPermission {
  return useStore(useApp().position.state, ({ permission }) => permission);
}
