import { datesFromTo } from '../wall-time.ts';
import { getLastEntryDate } from './entries.ts';
import type { Item } from './items.ts';
import type { Trip } from './trip.ts';

/** A trip with all of its items. */
export interface Itinerary {
  trip: Trip;
  items: readonly Item[];
}

/** Returns the dates on which `item` has an entry. A rental has only its first and last date. */
function listEntryDates(item: Item): string[] {
  const lastDate = getLastEntryDate(item);
  if (lastDate === item.date) return [item.date];
  return item.kind === 'car_rental' ? [item.date, lastDate] : datesFromTo(item.date, lastDate);
}

/** Maps each date to the items that have an entry on it. */
export function groupItemsByDate(items: readonly Item[]): Map<string, Item[]> {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    for (const date of listEntryDates(item)) {
      itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
    }
  }
  return itemsByDate;
}

/** Returns the trip's dates plus any date outside its range that has an entry, ascending. */
export function listItineraryDates({ trip, items }: Itinerary): string[] {
  const dates = [...datesFromTo(trip.startDate, trip.endDate), ...items.flatMap(listEntryDates)];
  return [...new Set(dates)].sort();
}
