import { distanceKm } from '../geo.ts';
import type { Vehicle } from '../roads/route.ts';
import { listTripDays } from '../trips/days.ts';
import { createItem, getItemPoint, type Item, type ItemDraft } from '../trips/items.ts';
import type { Itinerary } from '../trips/itinerary.ts';
import { createLegKey, type LegResults } from '../trips/legs.ts';
import { applyUpdates, listItemsOnDate, moveToIndex } from '../trips/order.ts';
import type { Plan, PlanDay } from './plan.ts';

/** A new item, to be inserted before `nextItemId`, or at the end of its date if that is null. */
export interface ItemInsertion {
  item: Item;
  nextItemId: string | null;
}

/** The notes of the `drive` items that mark where the plan starts, stays overnight and ends. */
export interface WaypointNotes {
  start: string;
  night: string;
  end: string;
}

type DraftInsertion = ItemDraft & { nextItemId: string | null };

const SAME_POINT_KM = 0.1;

function createWaypointDraft(
  date: string,
  { name, lat, lng }: Plan['startsAt'],
  note: string
): ItemDraft {
  return { kind: 'drive', date, title: name, lat, lng, note };
}

/** Returns no draft if an existing stop at `startsAt` precedes the plan's first stop. */
function listStartDrafts(
  { startsAt, days: [firstDay] }: Plan,
  itinerary: Itinerary,
  note: string
): DraftInsertion[] {
  const { date } = firstDay;
  const origin = listTripDays(itinerary).find((day) => day.date === date)?.origin;
  const firstItem = listItemsOnDate(date, itinerary.items).at(0);
  const staysFirst = firstItem && firstItem.id !== firstDay.items.at(0)?.nextItemId;
  const existingStart = origin?.point ?? (staysFirst ? getItemPoint(firstItem) : null);
  if (existingStart && distanceKm(existingStart, startsAt) < SAME_POINT_KM) return [];
  return [{ ...createWaypointDraft(date, startsAt, note), nextItemId: firstItem?.id ?? null }];
}

function listDayDrafts(day: PlanDay, endNote: string): DraftInsertion[] {
  const { date, endsAt, endsAtTripItem, legs } = day;
  const stopDrafts = day.items.map(({ name, tip, ...fields }): DraftInsertion => ({
    ...fields,
    kind: 'place',
    date,
    title: name,
    note: tip || null,
  }));
  if (endsAtTripItem) return stopDrafts;
  const driveMinutesFromPrev = legs[legs.length - 1].route.minutes;
  return [
    ...stopDrafts,
    { ...createWaypointDraft(date, endsAt, endNote), driveMinutesFromPrev, nextItemId: null },
  ];
}

/** Converts `plan` into new items of `itinerary`, in driving order. */
export function createPlanInsertions(
  plan: Plan,
  itinerary: Itinerary,
  notes: WaypointNotes,
  createId: () => string
): ItemInsertion[] {
  const lastDay = plan.days.at(-1);
  return [
    ...listStartDrafts(plan, itinerary, notes.start),
    ...plan.days.flatMap((day) => listDayDrafts(day, day === lastDay ? notes.end : notes.night)),
  ].map(({ nextItemId, ...draft }) => ({
    item: createItem({ ...draft, source: 'ai' }, createId(), itinerary.trip.id),
    nextItemId,
  }));
}

/** Returns the items to write. An insertion that is already in `items` is skipped. */
export function resolveInsertions(
  insertions: readonly ItemInsertion[],
  items: readonly Item[]
): Item[] {
  const existingIds = new Set(items.map(({ id }) => id));
  let updates: Item[] = [];
  for (const { item, nextItemId } of insertions) {
    if (existingIds.has(item.id)) continue;
    const siblings = listItemsOnDate(item.date, applyUpdates(items, updates));
    const nextIndex = siblings.findIndex(({ id }) => id === nextItemId);
    updates = applyUpdates(
      updates,
      moveToIndex(item, nextIndex < 0 ? siblings.length : nextIndex, siblings)
    );
  }
  return updates;
}

export function toLegResults({ days }: Plan, vehicle: Vehicle): LegResults {
  return new Map(
    days.flatMap(({ date, legs }) =>
      legs.map(
        ({ from, to, route }) =>
          [createLegKey({ from, to, vehicle, date }), { status: 'routed', route }] as const
      )
    )
  );
}
