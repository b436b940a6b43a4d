import type { MapProvider } from '@/services/maps/map-provider';

export function createBrowserMaps(): MapProvider {
  return {};
}
