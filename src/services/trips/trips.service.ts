import { MINUTE_MS } from '@varda/core/clock';
import { createCalendarFile } from '@varda/core/trips/calendar-file';
import { listLegs, listTripDays, type TripDay } from '@varda/core/trips/days';
import type { Itinerary } from '@varda/core/trips/itinerary';
import type { Trip } from '@varda/core/trips/trip';
import { wallDateOf } from '@varda/core/wall-time';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { createLane } from '@/services/sync/lane';
import type { Sync } from '@/services/sync/sync.service';
import { createLegCache, type LegCache } from './leg-cache';
import { createTripEditor, type TripEditor } from './trip-editor';
import { findItinerary } from './trip-records';

export const TRIP_TOPICS = ['trip', 'planItem'];

/** Lets a screen read an edit before the leg worker takes the database connection. */
const DEBOUNCE_MS = 150;

/** An itinerary expanded into days, with legs resolved from the cache. */
export interface RoutedItinerary extends Itinerary {
  days: TripDay[];
}

export interface Trips extends TripEditor, Startable {
  legs: LegCache;
  /** Ordered by `startDate`. */
  listTrips(): Promise<Trip[]>;
  /** Ordered by `startDate`. */
  listItineraries(): Promise<Itinerary[]>;
  findItinerary(tripId: string): Promise<RoutedItinerary | null>;
  /** Fetches the missing legs of all trips now. Resolves with false if a request failed. */
  refreshLegs(): Promise<boolean>;
  shareCalendarFile(itinerary: Itinerary): Promise<void>;
}

export function createTrips(dependencies: Foundation & { sync: Sync }): Trips {
  const { sync, db, clock, conditions, session, device, wording } = dependencies;
  const legs = createLegCache(dependencies);

  async function listTrips(): Promise<Trip[]> {
    const trips = await sync.list('trip');
    return trips.sort((a, b) => a.startDate.localeCompare(b.startDate));
  }

  async function listItineraries(): Promise<Itinerary[]> {
    const [trips, items] = await Promise.all([listTrips(), sync.list('planItem')]);
    return trips.map((trip) => ({ trip, items: items.filter((item) => item.tripId === trip.id) }));
  }

  async function reconcileLegs(): Promise<void> {
    if (!conditions.getState().online || session.state.getState().expired) return;
    const today = wallDateOf(clock.now());
    const days = (await listItineraries()).flatMap((itinerary) => listTripDays(itinerary));
    const requests = listLegs(days).map((leg) => leg.request);
    await legs.reconcile([
      ...requests.filter(({ date }) => date >= today),
      ...requests.filter(({ date }) => date < today),
    ]);
  }

  const legWorker = createLane(reconcileLegs, MINUTE_MS, async () => {});

  return {
    ...createTripEditor(dependencies),
    legs,
    listTrips,
    listItineraries,
    async findItinerary(tripId) {
      const itinerary = await findItinerary(sync, tripId);
      if (!itinerary) return null;
      const legKeys = listLegs(listTripDays(itinerary)).map((leg) => leg.key);
      return { ...itinerary, days: listTripDays(itinerary, await legs.findResults(legKeys)) };
    },
    refreshLegs: legWorker.run,
    async shareCalendarFile(itinerary) {
      const { t } = wording();
      const file = createCalendarFile(itinerary, t('trips.item.reference'), clock.now());
      await device.handover.shareFile(file);
    },
    run() {
      let debounceTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromWrites = db.watch((topics) => {
        if (!topics.some((topic) => TRIP_TOPICS.includes(topic))) return;
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(legWorker.nudge, DEBOUNCE_MS);
      });
      return combineUnsubscribes([
        unsubscribeFromWrites,
        onEachOccasion(dependencies, legWorker.run),
        () => clearTimeout(debounceTimer),
        legWorker.stop,
      ]);
    },
  };
}
