import type { LocationProvider } from '@/services/position/location-provider';

export function createBrowserLocation(): LocationProvider {
  return {};
}
