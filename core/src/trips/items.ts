import type { Point } from '../geo.ts';
import { shiftDate } from '../wall-time.ts';
import type { ItemKind, PlanItem } from './trip.ts';

/** A plan item without `updatedAt`, which sync assigns. */
export type Item = Omit<PlanItem, 'updatedAt'>;

/** Input for a new item. Omitted fields default to null, and `source` to `manual`. */
export type ItemDraft = Pick<Item, 'kind' | 'title' | 'date'> &
  Partial<Omit<Item, 'tripId' | 'sortIndex'>>;

export const BOOKING_KINDS: readonly ItemKind[] = ['hotel', 'car_rental', 'tour'];

export function createItem(draft: ItemDraft, id: string, tripId: string): Item {
  return {
    id,
    tripId,
    kind: draft.kind,
    title: draft.title,
    date: draft.date,
    endDate: draft.endDate ?? null,
    startTime: draft.startTime ?? null,
    endTime: draft.endTime ?? null,
    note: draft.note ?? null,
    placeId: draft.placeId ?? null,
    lat: draft.lat ?? null,
    lng: draft.lng ?? null,
    address: draft.address ?? null,
    bookingRef: draft.bookingRef ?? null,
    driveMinutesFromPrev: draft.driveMinutesFromPrev ?? null,
    source: draft.source ?? 'manual',
    sortIndex: 0,
  };
}

/** A booking keeps its dates when the trip's dates change. */
export function isBooking({ kind, bookingRef, source }: Item): boolean {
  return BOOKING_KINDS.includes(kind) || bookingRef !== null || source === 'import';
}

export function getItemPoint({ lat, lng }: Item): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** True for an item that crosses midnight and lasts under 24 hours, such as 23:30 to 02:00. */
export function isOvernight({ kind, date, endDate, startTime, endTime }: Item): boolean {
  if (kind === 'hotel' || kind === 'car_rental' || !startTime || !endTime) return false;
  return endTime < startTime && (endDate ?? date) <= shiftDate(date, 1);
}

/** Returns the date on which `item` ends. A hotel without a later `endDate` lasts one night. */
export function getEndDate(item: Item): string {
  if (item.endDate && item.endDate > item.date) return item.endDate;
  return item.kind === 'hotel' || isOvernight(item) ? shiftDate(item.date, 1) : item.date;
}

export function shiftItem(item: Item, dayOffset: number): Item {
  return {
    ...item,
    date: shiftDate(item.date, dayOffset),
    endDate: item.endDate && shiftDate(item.endDate, dayOffset),
  };
}
