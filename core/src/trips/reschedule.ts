import { daysBetween } from '../wall-time.ts';
import type { DateRange } from './date-range.ts';
import { isBooking, shiftItem, type Item } from './items.ts';
import { insertItems, listItemsOnDate } from './order.ts';

/** Returns the offset of `startDate` if both ends move in the same direction, otherwise 0. */
function calculateDayOffset(oldRange: DateRange, newRange: DateRange): number {
  const startOffset = daysBetween(oldRange.startDate, newRange.startDate);
  const endOffset = daysBetween(oldRange.endDate, newRange.endDate);
  return Math.sign(startOffset) === Math.sign(endOffset) ? startOffset : 0;
}

/** Returns the items to write when a trip's range changes. Bookings keep their dates. */
export function rescheduleItems(
  oldRange: DateRange,
  newRange: DateRange,
  items: readonly Item[]
): Item[] {
  const dayOffset = calculateDayOffset(oldRange, newRange);
  if (dayOffset === 0) return [];
  const movableItems = items.filter((item) => !isBooking(item));
  const dates = new Set(movableItems.map((item) => item.date));
  const shiftedItems = [...dates]
    .flatMap((date) => listItemsOnDate(date, movableItems))
    .map((item) => shiftItem(item, dayOffset));
  return insertItems(shiftedItems, items.filter(isBooking));
}
