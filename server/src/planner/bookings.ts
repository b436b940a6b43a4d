import type { Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { MINUTES_PER_DAY } from '@varda/core/trips/daylight';
import { getEntryMinutes, listDayEntries, type DayEntry } from '@varda/core/trips/entries';
import { getEndDate, getItemPoint, isOvernight, type Item } from '@varda/core/trips/items';
import type { ItemKind } from '@varda/core/trips/trip';
import { calculateItemWalk } from '@varda/core/trips/walks';
import { Refusal } from '../http/refusal.ts';
import type { RoadNetwork } from './road-network.ts';

export interface Waypoint {
  name: string;
  point: Point;
}

interface BookedNight extends Waypoint {
  item: Item;
}

/** An entry of the existing trip. A plan keeps the order and times of these. */
export interface FixedStop {
  /** Null for an entry that has no `sortIndex` on this date, such as a rental's return. */
  itemId: string | null;
  /** Null if the entry only blocks time, because it has no position that the car can reach. */
  point: Point | null;
  /** Minutes since midnight, or null if the time is free. */
  start: number | null;
  /** True if `start` is when the drive to `point` begins, not when the traveller is there. */
  isDeparture: boolean;
  /** The check-in time of a hotel, otherwise 0. */
  earliestStart: number;
  durationMinutes: number;
  /** The walk between the road and `point`, before the start and again after the end. */
  approachMinutes: number;
}

export interface DayBookings {
  fixedStops: FixedStop[];
  /** The existing places and tours, which count towards the day's stop limit. */
  activityCount: number;
  /** Visits go between these indexes of `fixedStops`: after a car pick-up, before its return. */
  minInsertIndex: number;
  maxInsertIndex: number;
  /** False if the trip has a car rental and none covers the date. */
  hasCar: boolean;
  bookedNight: BookedNight | null;
  /** The check-in or untimed drive that stays the last item of the day. */
  finalItemId: string | null;
}

const DEFAULT_MINUTES: Record<ItemKind, number> = {
  place: 60,
  tour: 180,
  car_rental: 30,
  hotel: 15,
  drive: 0,
  note: 0,
};

function getTiming(
  entry: DayEntry,
  places: readonly Place[]
): Pick<FixedStop, 'start' | 'earliestStart' | 'durationMinutes'> {
  const { item, phase } = entry;
  const { start, end } = getEntryMinutes(entry);
  const place = item.kind === 'place' ? places.find(({ id }) => id === item.placeId) : undefined;
  const durationMinutes = place?.visitMinutes ?? DEFAULT_MINUTES[item.kind];

  if (phase === 'check_in') return { start: null, earliestStart: start ?? 0, durationMinutes };
  if (phase === 'start' || phase === 'ongoing' || phase === 'end') {
    const blockStart = start ?? 0;
    return {
      start: blockStart,
      earliestStart: 0,
      durationMinutes: (end ?? MINUTES_PER_DAY) - blockStart,
    };
  }
  if (end === null) return { start, earliestStart: 0, durationMinutes };
  const impliedStart = start ?? end - durationMinutes;
  return { start: impliedStart, earliestStart: 0, durationMinutes: end - impliedStart };
}

function getReachablePoint(point: Point | null, network: RoadNetwork): Point | null {
  return point && Number.isFinite(network.getGapKm(point)) ? point : null;
}

function toFixedStop(entry: DayEntry, places: readonly Place[], network: RoadNetwork): FixedStop {
  const point = getReachablePoint(entry.point, network);
  const timing = getTiming(entry, places);
  const walk = calculateItemWalk(entry.item, point ? network.getGapKm(point) : 0);
  return {
    ...timing,
    itemId: entry.isSortable ? entry.item.id : null,
    point,
    isDeparture: entry.item.kind === 'drive' && entry.startTime !== null,
    durationMinutes: Math.max(timing.durationMinutes, walk.minDurationMinutes),
    approachMinutes: walk.approachMinutes,
  };
}

/** Returns the last stop of a day that ends with a drive or on which the car is returned. */
function findTerminalItem(entries: DayEntry[]): Item | undefined {
  const stops = entries.filter(({ point }) => point !== null);
  const isTerminal =
    stops.at(-1)?.item.kind === 'drive' || stops.some(({ phase }) => phase === 'return');
  return isTerminal ? stops.at(-1)?.item : undefined;
}

/**
 * Returns where the trip spends the night after `date`: at its hotel, else at the start of a
 * multi-day tour, else at its terminal item. Throws a 422 `Refusal` if the hotel has no position
 * or no usable road.
 */
export function findBookedNight(
  date: string,
  items: readonly Item[],
  network: RoadNetwork
): BookedNight | null {
  const entries = listDayEntries(date, items);
  const stays = entries
    .map(({ item }) => item)
    .filter((item) => getEndDate(item) > date && !isOvernight(item));
  const hotel = stays.filter(({ kind }) => kind === 'hotel').at(-1);
  const stay = hotel ?? stays.find(({ kind }) => kind === 'tour') ?? findTerminalItem(entries);
  if (!stay) return null;

  const point = getReachablePoint(getItemPoint(stay), network);
  if (point) return { item: stay, name: stay.title, point };
  if (!hotel) return null;
  throw getItemPoint(hotel)
    ? new Refusal(
        422,
        'hotel_unreachable',
        `Hotel item ${hotel.id} has no usable road on date ${date}.`
      )
    : new Refusal(422, 'hotel_without_location', `Hotel item ${hotel.id} has no lat and lng.`);
}

function hasFlexibleArrival({ item, startTime, endTime }: DayEntry): boolean {
  return item.kind === 'hotel' || (item.kind === 'drive' && !startTime && !endTime);
}

function hasCarOnDate(date: string, items: readonly Item[]): boolean {
  const rentals = items.filter(({ kind }) => kind === 'car_rental');
  return (
    rentals.length === 0 ||
    rentals.some((rental) => rental.date <= date && date <= (rental.endDate ?? date))
  );
}

export function readDayBookings(
  date: string,
  items: readonly Item[],
  places: readonly Place[],
  network: RoadNetwork
): DayBookings {
  const dayEntries = listDayEntries(date, items)
    .filter(({ phase }) => phase !== 'check_out' && phase !== 'night')
    .filter(
      ({ item, point, startTime, endTime }) =>
        item.kind !== 'note' || point || (startTime && endTime)
    );
  const bookedNight = findBookedNight(date, items, network);
  const finalEntry = dayEntries
    .slice(-1)
    .find((entry) => entry.item === bookedNight?.item && hasFlexibleArrival(entry));
  const entries = dayEntries.filter((entry) => entry !== finalEntry);
  const pickUpIndex = entries.findIndex(({ phase }) => phase === 'pick_up');
  const returnIndex = entries.findIndex(({ phase }) => phase === 'return');

  return {
    fixedStops: entries.map((entry) => toFixedStop(entry, places, network)),
    activityCount: entries.filter(({ item }) => item.kind === 'place' || item.kind === 'tour')
      .length,
    minInsertIndex: pickUpIndex + 1,
    maxInsertIndex: returnIndex > pickUpIndex ? returnIndex : entries.length,
    hasCar: hasCarOnDate(date, items),
    bookedNight,
    finalItemId: finalEntry?.item.id ?? null,
  };
}

export function listFixedPoints({ fixedStops }: DayBookings): Point[] {
  return fixedStops.flatMap(({ point }) => point ?? []);
}
