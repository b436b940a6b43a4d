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
import { listTripDays, type TripDay } from '@varda/core/trips/days';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { applyUpdates } from '@varda/core/trips/order';
import type { Trip } from '@varda/core/trips/trip';
import { ApiError } from '@/services/api/api-client';
import type { Foundation, Startable } from '@/services/foundation';
import type { LocalEdit } from '@/services/sync/records';
import type { Sync } from '@/services/sync/sync.service';
import { findItinerary } from '@/services/trips/trip-editor';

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
  /** Saves `draft` in one transaction. Works offline. */
  acceptDraft(draft: PlanDraft): Promise<void>;
}

const BASE_TIMEOUT_MS = MINUTE_MS;
const TIMEOUT_MS_PER_DAY = MINUTE_MS / 2;

export function createPlanner({
  api,
  sync,
  device,
  clock,
  wording,
}: Foundation & { sync: Sync }): Planner {
  function createEmptyItinerary({ startDate, endDate, vehicle }: PlanOptions): Itinerary {
    const title = wording().t('planner.tripTitle', { count: countDays({ startDate, endDate }) });
    const createdAt = clock.now().toISOString();
    return {
      trip: {
        id: device.newId(),
        title,
        startDate,
        endDate,
        vehicle,
        createdAt,
        updatedAt: createdAt,
      },
      items: [],
    };
  }

  async function requireItinerary(tripId: string): Promise<Itinerary> {
    const itinerary = await findItinerary(sync, tripId);
    if (!itinerary) throw new ApiError(404, 'not_found', `tripId ${tripId} does not exist`);
    return itinerary;
  }

  /** The server plans around its own copy of the trip, so both copies must be equal. */
  async function loadSyncedItinerary(tripId: string): Promise<Itinerary> {
    if (!(await sync.flush())) throw new Error(`Sync failed before planning tripId ${tripId}`);
    return requireItinerary(tripId);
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

    async acceptDraft({ trip, isNewTrip, insertions }) {
      const saved = isNewTrip
        ? await findItinerary(sync, trip.id)
        : await requireItinerary(trip.id);
      const itemEdits = resolveInsertions(insertions, saved?.items ?? []).map(
        (item): LocalEdit => ({ kind: 'planItem', put: item })
      );
      await sync.edit(saved ? itemEdits : [{ kind: 'trip', put: trip }, ...itemEdits]);
    },
  };
}
