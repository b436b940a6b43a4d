import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildItem,
  itemsArbitrary,
  numberItems,
  PROPERTY_OPTIONS,
  TRIP,
} from '../../../test/support/trips.ts';
import {
  applyUpdates,
  insertItems,
  listItemsOnDate,
  moveToIndex,
  reorderAfterEdit,
} from './order.ts';

function listIds(items, updates, date = TRIP.startDate) {
  return listItemsOnDate(date, applyUpdates(items, updates)).map((item) => item.id);
}

describe('moveToIndex', () => {
  test('writes one row when the neighbours have a sortIndex gap', () => {
    const items = numberItems(['a', 'b', 'c'].map((id) => buildItem(id)));
    expect(moveToIndex(items[2], 1, items)).toHaveLength(1);
  });

  test('matches an array splice for any sequence of moves, also with equal sortIndex values', () => {
    const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40, size: 'max' });
    const property = fc.property(itemsArbitrary, movesArbitrary, (generatedItems, moves) => {
      let items = generatedItems.map((item) => ({ ...item, date: TRIP.startDate }));
      const expectedIds = listIds(items, []);
      for (const [from, to] of moves) {
        const [id] = expectedIds.splice(from % items.length, 1);
        expectedIds.splice(to % items.length, 0, id);
        const item = items.find((candidate) => candidate.id === id);
        items = applyUpdates(items, moveToIndex(item, to % items.length, items));
      }
      expect(listIds(items, [])).toEqual(expectedIds);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('insertItems', () => {
  const items = numberItems([
    buildItem('morning', { startTime: '09:00' }),
    buildItem('afternoon', { startTime: '14:00' }),
    buildItem('hotel', { kind: 'hotel' }),
  ]);

  test.each([
    ['a timed item in time order', { startTime: '11:00' }, 1],
    ['an untimed item before the trailing hotel', {}, 2],
    ['an untimed rental first', { kind: 'car_rental' }, 0],
  ])('inserts %s', (_description, fields, expectedIndex) => {
    const updates = insertItems([buildItem('new', fields)], items);
    expect(listIds(items, updates).indexOf('new')).toBe(expectedIndex);
  });

  test.each([
    ['09:00', ['new', 'untimed']],
    ['19:00', ['untimed', 'new']],
  ])('orders an item at %s and an untimed item as %j', (startTime, expectedIds) => {
    const untimedItems = [buildItem('untimed')];
    const updates = insertItems([buildItem('new', { startTime })], untimedItems);
    expect(listIds(untimedItems, updates)).toEqual(expectedIds);
  });

  test('inserts an item before the trailing drive of an AI plan', () => {
    const plannedItems = [buildItem('drive', { kind: 'drive', source: 'ai' })];
    const updates = insertItems([buildItem('new')], plannedItems);
    expect(listIds(plannedItems, updates)).toEqual(['new', 'drive']);
  });

  test('preserves the relative order of the existing items', () => {
    const property = fc.property(itemsArbitrary, itemsArbitrary, (existingItems, drafts) => {
      const newItems = drafts.map((item) => ({ ...item, id: `new-${item.id}` }));
      const ids = listIds(existingItems, insertItems(newItems, existingItems));
      expect(ids.filter((id) => !id.startsWith('new-'))).toEqual(listIds(existingItems, []));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('reorderAfterEdit', () => {
  const items = numberItems([
    buildItem('a'),
    buildItem('b'),
    buildItem('c', { startTime: '12:00' }),
  ]);

  test('keeps the index when the new startTime fits it', () => {
    const updates = reorderAfterEdit(items[0], { ...items[0], startTime: '10:00' }, items);
    expect(listIds(items, updates)).toEqual(['a', 'b', 'c']);
  });

  test('moves the item when the new startTime is after a later item', () => {
    const updates = reorderAfterEdit(items[0], { ...items[0], startTime: '15:00' }, items);
    expect(listIds(items, updates)).toEqual(['b', 'c', 'a']);
  });
});
