import { SECOND_MS } from '@varda/core/clock';
import type { Destination } from '@varda/core/imports/destinations';
import { applyTimeout } from '@varda/core/timeout';
import { listTripDays } from '@varda/core/trips/days';
import { createItem, type ItemDraft } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { applyUpdates, insertItems, reorderAfterEdit } from '@varda/core/trips/order';
import type { Trip } from '@varda/core/trips/trip';
import { report } from '@/lib/report';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { buildTrip, toItemEdits } from '@/services/trips/trip-records';
import type { Trips } from '@/services/trips/trips.service';

export type ImportDependencies = Foundation & { sync: Sync; trips: Trips };

const ROUTE_TIMEOUT_MS = 3 * SECOND_MS;

function resolveTrip(foundation: Foundation, destination: Destination): Trip {
  if (destination.action !== 'create') return { ...destination.trip, ...destination.range };
  const title = foundation.wording().t('trips.form.defaultName');
  return buildTrip(foundation, { ...destination.range, title, vehicle: '2wd' });
}

/** Returns null without a previous stop or a connection. The leg cache fetches the route later. */
async function fetchDriveMinutes(
  trips: Trips,
  itinerary: Itinerary,
  itemId: string
): Promise<number | null> {
  const entries = listTripDays(itinerary).flatMap((day) => day.entries);
  const leg = entries.find(({ item }) => item.id === itemId)?.leg;
  if (!leg) return null;
  const result = await applyTimeout(trips.legs.fetchLeg(leg.request), ROUTE_TIMEOUT_MS).catch(
    report
  );
  return result?.status === 'routed' ? Math.round(result.route.minutes) : null;
}

/** Writes `draft`, and its new or extended trip, in one transaction. */
export async function saveBooking(
  dependencies: ImportDependencies,
  newItemId: string,
  draft: ItemDraft,
  destination: Destination
): Promise<{ tripId: string; itemId: string }> {
  const { sync, trips } = dependencies;
  const trip = resolveTrip(dependencies, destination);
  const items = await sync.list('planItem', trip.id);
  const replacedItem = destination.action === 'update' ? destination.item : null;
  const item = createItem({ ...draft, source: 'import' }, replacedItem?.id ?? newItemId, trip.id);
  const updates = replacedItem
    ? reorderAfterEdit(replacedItem, item, items)
    : insertItems([item], items);

  const itinerary = { trip, items: applyUpdates(items, updates) };
  const driveMinutesFromPrev = await fetchDriveMinutes(trips, itinerary, item.id);
  const itemEdits = toItemEdits(
    updates.map((update) => (update.id === item.id ? { ...update, driveMinutesFromPrev } : update))
  );
  await sync.edit(
    destination.action === 'add' ? itemEdits : [{ kind: 'trip', put: trip }, ...itemEdits]
  );
  return { tripId: trip.id, itemId: item.id };
}
