import type { Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import type { Route } from '@varda/core/roads/route';
import { listLegs, listTripDays } from '@varda/core/trips/days';
import { createItem, type Item } from '@varda/core/trips/items';
import type { LegRequest, LegResult } from '@varda/core/trips/legs';
import { SORT_INDEX_GAP } from '@varda/core/trips/order';
import { ITEM_KINDS, type Trip } from '@varda/core/trips/trip';
import { shiftDate, timeOfMinutes } from '@varda/core/wall-time';
import fc from 'fast-check';
import { createPlace } from './places';

export const REYKJAVIK = { lat: 64.146, lng: -21.942 };
export const GULLFOSS = { lat: 64.3271, lng: -20.1199 };
export const VIK = { lat: 63.4186, lng: -19.006 };
export const LANDMANNALAUGAR = { lat: 63.9905, lng: -19.0605 };

export const TRIP: Trip = {
  id: 'trip',
  title: 'South coast',
  startDate: '2027-12-03',
  endDate: '2027-12-07',
  vehicle: '2wd',
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
};

/** Creates a place item on the first date of `TRIP`, with `title` as its id. */
export function buildItem(title: string, overrides: Partial<Item> = {}): Item {
  const item = createItem({ kind: 'place', title, date: TRIP.startDate }, title, TRIP.id);
  return { ...item, ...overrides };
}

/** Assigns `sortIndex` in array order. */
export function numberItems(items: Item[]) {
  return items.map((item, index) => ({ ...item, sortIndex: index * SORT_INDEX_GAP }));
}

export function createSight(id: string, overrides: Partial<Place> & Point): Place {
  return createPlace(id, { notability: 4, visitMinutes: 30, ...overrides });
}

export function interpolatePoint(from: Point, to: Point, fraction: number) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Creates a straight route of 60 minutes and 100 km. */
export function buildRoutedResult(
  { from, to }: LegRequest,
  overrides: Partial<Route> = {}
): LegResult {
  const line = Array.from({ length: 201 }, (_, index): [number, number] => {
    const { lng, lat } = interpolatePoint(from, to, index / 200);
    return [lng, lat];
  });
  const defaults = { minutes: 60, km: 100, ferries: [], fRoads: [], fords: 0, needs4x4: false };
  return {
    status: 'routed',
    route: { ...defaults, line, startGapKm: 0, endGapKm: 0, ...overrides },
  };
}

/** Expands `items`, in array order, into the days of `TRIP` with every leg cached. */
export function buildRoutedDays(
  items: Item[],
  getResult: (request: LegRequest) => LegResult = buildRoutedResult
) {
  const itinerary = { trip: TRIP, items: numberItems(items) };
  const legs = listLegs(listTripDays(itinerary));
  return listTripDays(itinerary, new Map(legs.map((leg) => [leg.key, getResult(leg.request)])));
}

const timeArbitrary = fc.option(fc.nat(1439).map(timeOfMinutes), { freq: 2 });

/** Items of every kind, with colliding `sortIndex` values and dates in and around `TRIP`. */
export const itemsArbitrary = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...ITEM_KINDS),
      dayOffset: fc.integer({ min: -1, max: 3 }),
      nightCount: fc.option(fc.nat(4), { freq: 2 }),
      startTime: timeArbitrary,
      endTime: timeArbitrary,
      point: fc.constantFrom(null, REYKJAVIK, GULLFOSS, VIK),
      sortIndex: fc.nat(5),
    }),
    { minLength: 1, maxLength: 20, size: 'max' }
  )
  .map((records) =>
    records.map(({ dayOffset, nightCount, point, ...fields }, index) => {
      const date = shiftDate(TRIP.startDate, dayOffset);
      const endDate = nightCount === null ? null : shiftDate(date, nightCount);
      return buildItem(`item-${index}`, { ...fields, ...point, date, endDate });
    })
  );

export const PROPERTY_OPTIONS = { seed: 20271203 };
