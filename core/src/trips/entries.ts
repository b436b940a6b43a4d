import type { Point } from '../geo.ts';
import { minutesOfTime } from '../wall-time.ts';
import { MINUTES_PER_DAY } from './daylight.ts';
import { getEndDate, getItemPoint, isOvernight, type Item } from './items.ts';
import { findInsertionIndex, listItemsOnDate } from './order.ts';

/** The phase of an item on one date. A single-day item has only `single`. */
type Phase =
  | 'single'
  | 'check_in'
  | 'night'
  | 'check_out'
  | 'pick_up'
  | 'return'
  | 'start'
  | 'ongoing'
  | 'end';

/** One row of the Day view. A multi-day item produces entries on several dates. */
export interface DayEntry {
  key: string;
  item: Item;
  phase: Phase;
  startTime: string | null;
  endTime: string | null;
  /** Null if the entry is not a stop on the day's route. */
  point: Point | null;
  /** True for an item's first entry, which `sortIndex` orders. Derived entries are not sortable. */
  isSortable: boolean;
}

function getFirstPhase(item: Item): Phase {
  if (item.kind === 'hotel') return 'check_in';
  if (item.kind === 'car_rental') return 'pick_up';
  return getEndDate(item) === item.date || isOvernight(item) ? 'single' : 'start';
}

function createFirstEntry(item: Item): DayEntry {
  const phase = getFirstPhase(item);
  return {
    key: item.id,
    item,
    phase,
    startTime: item.startTime,
    endTime: phase === 'single' ? item.endTime : null,
    point: getItemPoint(item),
    isSortable: true,
  };
}

function createDerivedEntry(item: Item, phase: Phase, point = getItemPoint(item)): DayEntry {
  return {
    key: `${item.id}:${phase}`,
    item,
    phase,
    startTime: phase === 'night' || phase === 'ongoing' ? null : item.endTime,
    endTime: null,
    point,
    isSortable: false,
  };
}

/** Returns the last date on which `item` has an entry. */
export function getLastEntryDate(item: Item): string {
  return getFirstPhase(item) === 'single' ? item.date : getEndDate(item);
}

/** Inserts the return of `rental` in time order, and never before its pick-up. */
function insertRentalReturn(entries: DayEntry[], rental: Item): DayEntry[] {
  const minIndex = entries.findIndex(({ item }) => item === rental) + 1;
  const candidates = entries
    .slice(minIndex)
    .map(({ item, startTime }) => ({ kind: item.kind, startTime }));
  const index =
    minIndex + findInsertionIndex({ kind: rental.kind, startTime: rental.endTime }, candidates);
  return [
    ...entries.slice(0, index),
    createDerivedEntry(rental, 'return'),
    ...entries.slice(index),
  ];
}

/** Of overlapping `hotels`, only the first (the latest check-in) is a stop. */
function listNightEntries(hotels: readonly Item[], dayEntries: readonly DayEntry[]): DayEntry[] {
  const [activeHotel, ...otherHotels] = hotels;
  if (!activeHotel) return [];
  const hasCheckIn = (hotel: Item): boolean => dayEntries.some(({ item }) => item === hotel);
  const lastStop = dayEntries.filter(({ point }) => point).at(-1);
  const endsAtCheckIn =
    hasCheckIn(activeHotel) && (lastStop?.item === activeHotel || !getItemPoint(activeHotel));
  return [
    ...otherHotels
      .filter((hotel) => !hasCheckIn(hotel))
      .map((hotel) => createDerivedEntry(hotel, 'night', null)),
    ...(endsAtCheckIn ? [] : [createDerivedEntry(activeHotel, 'night')]),
  ];
}

/** Of overlapping `hotels` (latest check-in first), only the previous night's is a stop. */
function listCheckOutEntries(hotels: readonly Item[], date: string): DayEntry[] {
  const previousNightHotel = hotels.find((hotel) => hotel.date < date);
  return hotels
    .filter((hotel) => getEndDate(hotel) === date)
    .map((hotel) =>
      createDerivedEntry(
        hotel,
        'check_out',
        hotel === previousNightHotel ? getItemPoint(hotel) : null
      )
    );
}

function compareLatestFirst(a: Item, b: Item): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return b.sortIndex - a.sortIndex || (a.id < b.id ? 1 : -1);
}

/** Returns the entries of `date` in display order: check-outs first, the night's hotel last. */
export function listDayEntries(date: string, items: readonly Item[]): DayEntry[] {
  const activeItems = items
    .filter((item) => item.date <= date && date <= getLastEntryDate(item))
    .sort(compareLatestFirst);
  const endsOnDate = (item: Item): boolean => getEndDate(item) === date;
  const hotels = activeItems.filter(({ kind }) => kind === 'hotel');
  const ongoingItems = activeItems.filter(
    (item) => item.date < date && getFirstPhase(item) === 'start'
  );
  const dayEntries = activeItems
    .filter(({ kind, endDate }) => kind === 'car_rental' && endDate === date)
    .reduce(insertRentalReturn, listItemsOnDate(date, activeItems).map(createFirstEntry));

  return [
    ...listCheckOutEntries(hotels, date),
    ...ongoingItems.map((item) =>
      createDerivedEntry(item, endsOnDate(item) ? 'end' : 'ongoing', null)
    ),
    ...dayEntries,
    ...listNightEntries(
      hotels.filter((hotel) => !endsOnDate(hotel)),
      dayEntries
    ),
  ];
}

/** Returns the times in minutes since midnight. `end` exceeds 1,440 for an overnight item. */
export function getEntryMinutes({ item, startTime, endTime }: DayEntry): {
  start: number | null;
  end: number | null;
} {
  return {
    start: startTime ? minutesOfTime(startTime) : null,
    end: endTime ? minutesOfTime(endTime) + (isOvernight(item) ? MINUTES_PER_DAY : 0) : null,
  };
}
