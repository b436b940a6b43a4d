import type { Foundation, Startable } from '@/services/foundation';

export type Trips = Startable;

export function createTrips(_needs: Foundation): Trips {
  return {};
}
