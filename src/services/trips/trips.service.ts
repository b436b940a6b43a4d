import type { Itinerary } from '@varda/core/trips/itinerary';
import type { Trip } from '@varda/core/trips/trip';
import type { Foundation, Startable } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { createTripEditor, findItinerary, type TripEditor } from './trip-editor';

export interface Trips extends TripEditor, Startable {
  /** Ordered by `startDate`. */
  listTrips(): Promise<Trip[]>;
  findItinerary(tripId: string): Promise<Itinerary | null>;
}

export function createTrips(dependencies: Foundation & { sync: Sync }): Trips {
  const { sync } = dependencies;
  return {
    ...createTripEditor(dependencies),
    async listTrips() {
      const trips = await sync.list('trip');
      return trips.sort((a, b) => a.startDate.localeCompare(b.startDate));
    },
    findItinerary: (tripId) => findItinerary(sync, tripId),
  };
}
