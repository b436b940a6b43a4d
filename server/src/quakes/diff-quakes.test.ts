import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EPICENTRE } from '../../../test/support/hazards.ts';
import { moveNorth } from '../../../test/support/safety.ts';
import { diffQuakes } from './diff-quakes.ts';

function buildEvent(id, { offsetMs = 0, offsetKm = 0, magnitude = 3, isReviewed = false } = {}) {
  const time = new Date(Date.UTC(2027, 2, 1) + offsetMs);
  return { id, time, ...moveNorth(EPICENTRE, offsetKm * 1000), depthKm: 5, magnitude, isReviewed };
}

/** Returns the table after one poll for each element of `replies`. */
function applyReplies(...replies) {
  const rowsById = new Map();
  for (const events of replies) {
    const changedRows = diffQuakes([...rowsById.values()], { events, invalidIds: [] });
    for (const row of changedRows) rowsById.set(row.id, row);
  }
  return [...rowsById.values()];
}

const getListedIds = (rows) =>
  rows
    .filter((row) => row.isListed)
    .map((row) => row.id)
    .sort();

test.each([
  ['automatic, 2.9 s and 4 km apart', { offsetMs: 2900, offsetKm: 4 }, ['a']],
  ['automatic, 4.5 s and 1 km apart', { offsetMs: 4500, offsetKm: 1 }, ['a', 'b']],
  ['automatic, simultaneous and 20 km apart', { offsetKm: 20 }, ['a', 'b']],
  ['automatic, coincident, M3 and M5', { magnitude: 5 }, ['a', 'b']],
  ['reviewed, 0.07 s and 0.3 km apart', { offsetMs: -70, offsetKm: 0.3, isReviewed: true }, ['a']],
  ['reviewed, 1.3 s and 4 km apart', { offsetMs: 1300, offsetKm: 4, isReviewed: true }, ['a', 'b']],
])('duplicate detection for two events: %s', (_description, options, expectedIds) => {
  const events = [buildEvent('a', { isReviewed: options.isReviewed }), buildEvent('b', options)];
  expect(getListedIds(applyReplies(events))).toEqual(expectedIds);
});

test('prefers a reviewed solution to a stronger automatic duplicate', () => {
  const events = [buildEvent('a', { magnitude: 3.4 }), buildEvent('b', { isReviewed: true })];
  expect(getListedIds(applyReplies(events))).toEqual(['b']);
});

test('a new id inherits the alertId of a withdrawn duplicate', () => {
  const rows = applyReplies([buildEvent('a')], [], [buildEvent('b', { offsetMs: 800 })]);
  expect(rows.find((row) => row.isListed)).toMatchObject({ id: 'b', alertId: 'a' });
});

test('an event that became invalid keeps its stored row', () => {
  const rows = applyReplies([buildEvent('a')]);
  expect(diffQuakes(rows, { events: [], invalidIds: ['a'] })).toEqual([]);
});

const replyArbitrary = fc
  .dictionary(
    fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    fc.record({
      offsetMs: fc.nat(10_000),
      offsetKm: fc.nat(8),
      magnitude: fc.nat(5),
      isReviewed: fc.boolean(),
    })
  )
  .map((optionsById) =>
    Object.entries(optionsById).map(([id, options]) => buildEvent(id, options))
  );

test('the listed quakes depend only on the last reply', () => {
  fc.assert(
    fc.property(fc.array(replyArbitrary), replyArbitrary, (earlierReplies, reply) => {
      const expectedIds = getListedIds(applyReplies(reply));
      expect(getListedIds(applyReplies(...earlierReplies, reply))).toEqual(expectedIds);
    }),
    { seed: 1 }
  );
});

test('a repeated reply changes no row', () => {
  fc.assert(
    fc.property(fc.array(replyArbitrary), replyArbitrary, (earlierReplies, events) => {
      const rows = applyReplies(...earlierReplies, events);
      expect(diffQuakes(rows, { events, invalidIds: [] })).toEqual([]);
    }),
    { seed: 1 }
  );
});
