import type { LocationProvider } from './location-provider';

export function createPhoneLocation(): LocationProvider {
  return {};
}
