import { distanceKm, type Point } from '../geo.ts';
import { getDayNumber } from './date-range.ts';
import { listDayEntries, type DayEntry } from './entries.ts';
import { groupItemsByDate, listItineraryDates, type Itinerary } from './itinerary.ts';
import { resolveLeg, type Leg, type LegResults } from './legs.ts';

/** Consecutive stops that are closer than this have no leg between them. */
const MIN_LEG_KM = 0.1;

export interface RoutedEntry extends DayEntry {
  /** The drive from the previous stop. */
  leg: Leg | null;
  /** 1-based, and shared by all entries of one item. Null if the entry is not a stop. */
  stopNumber: number | null;
}

export type Stop = RoutedEntry & { point: Point };

export interface TripDay {
  date: string;
  /** Null for a date outside the trip's range. */
  dayNumber: number | null;
  /** The last stop before this date, which is the hotel if the previous night has one. */
  origin: Stop | null;
  entries: RoutedEntry[];
}

export function isStop(entry: RoutedEntry): entry is Stop {
  return entry.point !== null;
}

/** Expands an itinerary into days, with a leg between each pair of consecutive stops. */
export function listTripDays(itinerary: Itinerary, legResults: LegResults = new Map()): TripDay[] {
  const { trip } = itinerary;
  const itemsByDate = groupItemsByDate(itinerary.items);
  let previousStop: Stop | null = null;

  function findLeg(to: Point | null, date: string): Leg | null {
    const from = previousStop?.point;
    if (!from || !to || distanceKm(from, to) < MIN_LEG_KM) return null;
    return resolveLeg({ from, to, vehicle: trip.vehicle, date }, legResults);
  }

  return listItineraryDates(itinerary).map((date) => {
    const origin = previousStop;
    const dayEntries = listDayEntries(date, itemsByDate.get(date) ?? []);
    const stopIds = [...new Set(dayEntries.flatMap(({ item, point }) => (point ? item.id : [])))];
    const entries = dayEntries.map((dayEntry) => {
      const stopNumber = dayEntry.point && stopIds.indexOf(dayEntry.item.id) + 1;
      const entry = { ...dayEntry, stopNumber, leg: findLeg(dayEntry.point, date) };
      if (isStop(entry)) previousStop = entry;
      return entry;
    });
    return { date, dayNumber: getDayNumber(trip, date), origin, entries };
  });
}

/** Returns the positions of `origin` and of the day's stops, in driving order. */
export function listDayPoints({ origin, entries }: TripDay): Point[] {
  const stops = entries.filter(isStop);
  return (origin ? [origin, ...stops] : stops).map((stop) => stop.point);
}

export function listLegs(days: readonly TripDay[]): Leg[] {
  return days.flatMap((day) => day.entries).flatMap((entry) => entry.leg ?? []);
}

/** Returns `origin` if the day's first leg starts there, otherwise null. */
export function getDepartureStop({ origin, entries }: TripDay): Stop | null {
  return entries.find(isStop)?.leg ? origin : null;
}

/** Returns the day with `date`, else the one with `today`, else the trip's first day. */
export function selectDay(days: readonly TripDay[], today: string, date?: string): TripDay {
  return (
    days.find((day) => day.date === date) ??
    days.find((day) => day.date === today) ??
    days.find((day) => day.dayNumber === 1) ??
    days[0]
  );
}

/** Converts an index into `entries` to an index among the date's sortable items. */
export function toItemIndex(entries: readonly DayEntry[], entryIndex: number): number {
  return entries.slice(0, entryIndex).filter((entry) => entry.isSortable).length;
}
