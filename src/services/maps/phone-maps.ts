import type { MapProvider } from './map-provider';

export function createPhoneMaps(): MapProvider {
  return {};
}
