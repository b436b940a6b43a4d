import { MINUTE_MS } from '@varda/core/clock';
import type { PlanOptions } from '@varda/core/planner/form';
import { planSchema, type PlanRequest } from '@varda/core/planner/plan';
import {
  createPlanInsertions,
  resolveInsertions,
  toLegResults,
  type ItemInsertion,
} from '@varda/core/planner/plan-items';
import { countDays, includesDate } from '@varda/core/trips/date-range';
import { listLegs, listTripDays, type TripDay } from '@varda/core/trips/days';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { applyUpdates } from '@varda/core/trips/order';
import type { Trip } from '@varda/core/trips/trip';
import type { Foundation, Startable } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import {
  buildTrip,
  findItinerary,
  requireItinerary,
  toItemEdits,
} from '@/services/trips/trip-records';
import type { Trips } from '@/services/trips/trips.service';

/** A plan that is not saved yet. Its ids are final, which makes `acceptDraft` idempotent. */
export interface PlanDraft {
  trip: Trip;
  isNewTrip: boolean;
  insertions: ItemInsertion[];
  /** The planned days as the trip will show them, existing items included. */
  days: TripDay[];
}

export interface Planner extends Startable {
  /** Plans a new trip, or around the items of `tripId`. Needs a connection. */
  createDraft(options: PlanOptions, tripId?: string, signal?: AbortSignal): Promise<PlanDraft>;
  /** Caches the legs of `draft`, then saves it in one transaction. Works offline. */
  acceptDraft(draft: PlanDraft): Promise<void>;
}

const BASE_TIMEOUT_MS = MINUTE_MS;
const TIMEOUT_MS_PER_DAY = MINUTE_MS / 2;

export function createPlanner(dependencies: Foundation & { sync: Sync; trips: Trips }): Planner {
  const { api, sync, device, trips, wording } = dependencies;

  function createEmptyItinerary({ startDate, endDate, vehicle }: PlanOptions): Itinerary {
    const title = wording().t('planner.tripTitle', { count: countDays({ startDate, endDate }) });
    return { trip: buildTrip(dependencies, { title, startDate, endDate, vehicle }), items: [] };
  }

  /** The server plans around its own copy of the trip, so both copies must be equal. */
  async function loadSyncedItinerary(tripId: string): Promise<Itinerary> {
    if (!(await sync.flush())) throw new Error(`Sync failed before planning tripId ${tripId}`);
    return requireItinerary(sync, tripId);
  }

  return {
    async createDraft(options, tripId, signal) {
      const { t, language } = wording();
      const itinerary = tripId ? await loadSyncedItinerary(tripId) : createEmptyItinerary(options);
      const plan = await api.call('POST', '/ai/plan', {
        body: { ...options, language, tripId } satisfies PlanRequest,
        reply: planSchema,
        timeout: BASE_TIMEOUT_MS + TIMEOUT_MS_PER_DAY * countDays(options),
        signal,
      });

      const { trip } = itinerary;
      const notes = {
        start: t('planner.note.start'),
        night: t('planner.note.night'),
        end: t('planner.note.end'),
      };
      const insertions = createPlanInsertions(plan, itinerary, notes, device.newId);
      const items = applyUpdates(itinerary.items, resolveInsertions(insertions, itinerary.items));
      const days = listTripDays({ trip, items }, toLegResults(plan, trip.vehicle)).filter(
        ({ date }) => includesDate(options, date)
      );
      return { trip, isNewTrip: !tripId, insertions, days };
    },

    async acceptDraft({ trip, isNewTrip, insertions, days }) {
      await trips.legs.storeRoutedLegs(listLegs(days));
      const saved = isNewTrip
        ? await findItinerary(sync, trip.id)
        : await requireItinerary(sync, trip.id);
      const itemEdits = toItemEdits(resolveInsertions(insertions, saved?.items ?? []));
      await sync.edit(saved ? itemEdits : [{ kind: 'trip', put: trip }, ...itemEdits]);
    },
  };
}
