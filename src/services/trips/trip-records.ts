import type { TripDetails } from '@varda/core/trips/forms';
import type { Item } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import type { Trip } from '@varda/core/trips/trip';
import { ApiError } from '@/services/api/api-client';
import type { Foundation } from '@/services/foundation';
import type { LocalEdit } from '@/services/sync/records';
import type { Sync } from '@/services/sync/sync.service';

/** Returns a trip with a new id. It does not save the trip. */
export function buildTrip({ device, clock }: Foundation, details: TripDetails): Trip {
  const createdAt = clock.now().toISOString();
  return { ...details, id: device.newId(), createdAt, updatedAt: createdAt };
}

export async function findItinerary(sync: Sync, tripId: string): Promise<Itinerary | null> {
  const [trip, items] = await Promise.all([
    sync.get('trip', tripId),
    sync.list('planItem', tripId),
  ]);
  return trip && { trip, items };
}

/** Throws a 404 error if `tripId` does not exist. */
export async function requireItinerary(sync: Sync, tripId: string): Promise<Itinerary> {
  const itinerary = await findItinerary(sync, tripId);
  if (!itinerary) throw new ApiError(404, 'not_found', `tripId ${tripId} does not exist`);
  return itinerary;
}

export function toItemEdits(items: readonly Item[]): LocalEdit[] {
  return items.map((item) => ({ kind: 'planItem', put: item }));
}
