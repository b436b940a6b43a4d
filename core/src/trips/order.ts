import type { Item } from './items.ts';

// Functions that change the order return only the items that must be written.

/** Distance between consecutive `sortIndex` values: 12 bisections fit before a renumbering. */
export const SORT_INDEX_GAP = 4096;

/** Returns the items that start on `date`, ordered by `sortIndex` and then by `id`. */
export function listItemsOnDate(date: string, items: readonly Item[]): Item[] {
  return items
    .filter((item) => item.date === date)
    .sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
}

/** Upserts `updates` into `items` by `id`. */
export function applyUpdates(items: readonly Item[], updates: readonly Item[]): Item[] {
  return [...new Map([...items, ...updates].map((item) => [item.id, item])).values()];
}

function listSiblings(item: Item, items: readonly Item[]): Item[] {
  return listItemsOnDate(item.date, items).filter(({ id }) => id !== item.id);
}

function findSortIndexBetween(previous?: Item, next?: Item): number | null {
  if (!previous) return next ? next.sortIndex - SORT_INDEX_GAP : 0;
  if (!next) return previous.sortIndex + SORT_INDEX_GAP;
  const midpoint = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return midpoint > previous.sortIndex ? midpoint : null;
}

/** Moves `item` to the 0-based `targetIndex` among the items of its date. */
export function moveToIndex(item: Item, targetIndex: number, items: readonly Item[]): Item[] {
  const siblings = listSiblings(item, items);
  const preceding = siblings.slice(0, Math.max(0, targetIndex));
  const following = siblings.slice(preceding.length);
  const sortIndex = findSortIndexBetween(preceding.at(-1), following[0]);
  if (sortIndex !== null) return [{ ...item, sortIndex }];

  return [...preceding, item, ...following].flatMap((current, index) => {
    const renumbered = { ...current, sortIndex: index * SORT_INDEX_GAP };
    return current === item || renumbered.sortIndex !== current.sortIndex ? [renumbered] : [];
  });
}

type OrderingFields = Pick<Item, 'kind' | 'startTime'> & Partial<Pick<Item, 'source'>>;

/** The planner ends a day without a hotel with a drive to the overnight town. */
function isOvernightStop({ kind, source }: OrderingFields): boolean {
  return kind === 'hotel' || (kind === 'drive' && source === 'ai');
}

/** Returns the index before the first later `startTime`, else last but before an overnight stop. */
export function findInsertionIndex(
  { kind, startTime }: OrderingFields,
  siblings: readonly OrderingFields[]
): number {
  if (startTime) {
    const laterIndex = siblings.findIndex((sibling) => (sibling.startTime ?? '') > startTime);
    if (laterIndex >= 0) return laterIndex;
  }
  const last = siblings.at(-1);
  const precedesLast =
    kind !== 'hotel' && last && isOvernightStop(last) && !(startTime && last.startTime);
  return precedesLast ? siblings.length - 1 : siblings.length;
}

/** An untimed pick-up goes first, and a date's only timed item follows it if it is before noon. */
function findDefaultIndex(item: Item, siblings: readonly Item[]): number {
  if (item.kind === 'car_rental' && !item.startTime) return 0;
  const startsBeforeNoon = item.startTime !== null && item.startTime < '12:00';
  if (startsBeforeNoon && siblings.every((sibling) => !sibling.startTime)) {
    return siblings[0]?.kind === 'car_rental' ? 1 : 0;
  }
  return findInsertionIndex(item, siblings);
}

function insertOnSameDate(newItems: readonly Item[], existingItems: readonly Item[]): Item[] {
  let updates: Item[] = [];
  let minIndex = 0;
  for (const item of newItems) {
    const siblings = listSiblings(item, applyUpdates(existingItems, updates));
    const index = Math.max(minIndex, findDefaultIndex(item, siblings));
    updates = applyUpdates(updates, moveToIndex(item, index, siblings));
    minIndex = index + 1;
  }
  return updates;
}

/** Assigns a `sortIndex` to each of `newItems`. Those on the same date keep their relative order. */
export function insertItems(newItems: readonly Item[], existingItems: readonly Item[]): Item[] {
  const dates = new Set(newItems.map((item) => item.date));
  return [...dates].flatMap((date) =>
    insertOnSameDate(
      newItems.filter((item) => item.date === date),
      listItemsOnDate(date, existingItems)
    )
  );
}

function isInTimeOrder(item: Item, items: readonly Item[]): boolean {
  const dayItems = listItemsOnDate(item.date, applyUpdates(items, [item]));
  const itemIndex = dayItems.indexOf(item);
  return dayItems.every(({ startTime }, index) => {
    if (!item.startTime || !startTime) return true;
    return index < itemIndex ? startTime <= item.startTime : startTime >= item.startTime;
  });
}

/** Keeps the index of `edited` unless its new `date` or `startTime` conflicts with it. */
export function reorderAfterEdit(original: Item, edited: Item, items: readonly Item[]): Item[] {
  const keepsIndex =
    edited.date === original.date &&
    (edited.startTime === original.startTime || isInTimeOrder(edited, items));
  return keepsIndex ? [edited] : insertItems([edited], items);
}
