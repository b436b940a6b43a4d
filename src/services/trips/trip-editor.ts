import type { TripDetails } from '@varda/core/trips/forms';
import { createItem, shiftItem, type Item, type ItemDraft } from '@varda/core/trips/items';
import { insertItems, moveToIndex, reorderAfterEdit } from '@varda/core/trips/order';
import { rescheduleItems } from '@varda/core/trips/reschedule';
import { daysBetween } from '@varda/core/wall-time';
import { ApiError } from '@/services/api/api-client';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { buildTrip, requireItinerary, toItemEdits } from './trip-records';

/** Each method is one SQLite transaction and works offline. */
export interface TripEditor {
  /** Resolves with the id of the new trip. */
  createTrip(details: TripDetails, drafts?: readonly ItemDraft[]): Promise<string>;
  updateTrip(tripId: string, changes: Partial<TripDetails>): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
  /** A draft with an `id` replaces the item with that id, which makes a retry idempotent. */
  addItems(tripId: string, drafts: readonly ItemDraft[]): Promise<void>;
  addItemAtIndex(tripId: string, draft: ItemDraft, targetIndex: number): Promise<void>;
  updateItem(itemId: string, changes: Partial<ItemDraft>): Promise<void>;
  /** Saves `items` as they are, without reordering their days. */
  replaceItems(items: readonly Item[]): Promise<void>;
  moveItemToIndex(itemId: string, targetIndex: number): Promise<void>;
  /** Shifts `endDate` by the same number of days. */
  moveItemToDate(itemId: string, date: string): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  /** Undoes `deleteItem`. */
  restoreItem(item: Item): Promise<void>;
}

export function createTripEditor(dependencies: Foundation & { sync: Sync }): TripEditor {
  const { sync, device } = dependencies;

  async function editItem(
    itemId: string,
    getUpdates: (item: Item, items: readonly Item[]) => Item[]
  ): Promise<void> {
    const item = await sync.get('planItem', itemId);
    if (!item) throw new ApiError(404, 'not_found', `itemId ${itemId} does not exist`);
    await sync.edit(toItemEdits(getUpdates(item, await sync.list('planItem', item.tripId))));
  }

  function createItems(tripId: string, drafts: readonly ItemDraft[]): Item[] {
    return drafts.map((draft) => createItem(draft, draft.id ?? device.newId(), tripId));
  }

  return {
    async createTrip(details, drafts = []) {
      const trip = buildTrip(dependencies, details);
      const items = insertItems(createItems(trip.id, drafts), []);
      await sync.edit([{ kind: 'trip', put: trip }, ...toItemEdits(items)]);
      return trip.id;
    },
    async updateTrip(tripId, changes) {
      const { trip, items } = await requireItinerary(sync, tripId);
      const updatedTrip = { ...trip, ...changes };
      const updatedItems = rescheduleItems(trip, updatedTrip, items);
      await sync.edit([{ kind: 'trip', put: updatedTrip }, ...toItemEdits(updatedItems)]);
    },
    deleteTrip: (tripId) => sync.remove('trip', tripId),
    async addItems(tripId, drafts) {
      const { items } = await requireItinerary(sync, tripId);
      await sync.edit(toItemEdits(insertItems(createItems(tripId, drafts), items)));
    },
    async addItemAtIndex(tripId, draft, targetIndex) {
      const { items } = await requireItinerary(sync, tripId);
      const [item] = createItems(tripId, [draft]);
      await sync.edit(toItemEdits(moveToIndex(item, targetIndex, items)));
    },
    updateItem: (itemId, changes) =>
      editItem(itemId, (item, items) => reorderAfterEdit(item, { ...item, ...changes }, items)),
    replaceItems: (items) => sync.edit(toItemEdits(items)),
    moveItemToIndex: (itemId, targetIndex) =>
      editItem(itemId, (item, items) => moveToIndex(item, targetIndex, items)),
    moveItemToDate: (itemId, date) =>
      editItem(itemId, (item, items) =>
        reorderAfterEdit(item, shiftItem(item, daysBetween(item.date, date)), items)
      ),
    deleteItem: (itemId) => sync.remove('planItem', itemId),
    restoreItem: (item) => sync.put('planItem', item),
  };
}
