import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Kind } from './kinds.ts';
import { createMergeState } from '../../../test/support/sync/merge-state.ts';
import { MAX_LIVE_RECORDS, MAX_TOTAL_RECORDS, mergeEdit } from './merge.ts';
import type { ValidEdit } from './validate-edit.ts';

const NOW_MS = 1000;

function createPut(kind: Kind, id: string, timeMs: number, parentId?: string): ValidEdit {
  const updatedAt = new Date(timeMs).toISOString();
  const editId = crypto.randomUUID();
  return { editId, kind, id, updatedAt, parentId: parentId ?? null, record: { id, updatedAt } };
}

function createDeletion(kind: Kind, id: string, timeMs: number): ValidEdit {
  return { ...createPut(kind, id, timeMs), record: null };
}

function mergeEdits(edits: ValidEdit[], initialState = {}) {
  const state = { ...createMergeState(['gullfoss']), ...initialState };
  const results = edits.map((edit) => mergeEdit(state, edit, new Date(NOW_MS)));
  return { ...state, lastResult: results.at(-1) };
}

describe('last write wins', () => {
  const createEditsArbitrary = (maxTimeMs: number) =>
    fc.array(
      fc
        .tuple(fc.constantFrom(createPut, createDeletion), fc.nat(maxTimeMs), fc.noBias(fc.uuid()))
        .map(([createEdit, timeMs, editId]) => ({
          ...createEdit('rating', 'gullfoss', timeMs),
          editId,
        })),
      { minLength: 1 }
    );

  test('the winner does not depend on arrival order', () => {
    const findWinner = (edits: ValidEdit[]) => mergeEdits(edits).records.get('rating/gullfoss');
    const property = fc.property(createEditsArbitrary(3), (edits) => {
      expect(findWinner([...edits].reverse())?.editId).toBe(findWinner(edits)?.editId);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a replay changes nothing, even with future timestamps', () => {
    const property = fc.property(createEditsArbitrary(2 * NOW_MS), (edits) => {
      expect(mergeEdits([...edits, ...edits]).records).toEqual(mergeEdits(edits).records);
    });
    fc.assert(property, { seed: 1 });
  });

  test('the greater editId wins a tie', () => {
    const { records } = mergeEdits([
      { ...createPut('trip', 'a', 1), editId: '2' },
      { ...createPut('trip', 'a', 1), editId: '1' },
    ]);
    expect(records.get('trip/a')?.editId).toBe('2');
  });

  test('edits clamped in the same millisecond keep their arrival order', () => {
    const edits = [
      { ...createPut('trip', 'a', NOW_MS + 500), editId: '2' },
      { ...createPut('trip', 'a', NOW_MS + 600), editId: '1' },
    ];
    expect(mergeEdits(edits).records.get('trip/a')?.editId).toBe('1');
  });

  test('a place can be saved again after its deletion', () => {
    const { lastResult } = mergeEdits([
      createDeletion('savedPlace', 'gullfoss', 1),
      createPut('savedPlace', 'gullfoss', 2),
    ]);
    expect(lastResult).toEqual({ outcome: 'applied' });
  });
});

describe('deleting a trip', () => {
  const setupEdits = [createPut('trip', 'a', 1), createPut('planItem', 'item', 5, 'a')];
  const deletion = createDeletion('trip', 'a', 10);

  test('is superseded by a later write to one of its items', () => {
    const { lastResult } = mergeEdits([...setupEdits, createDeletion('trip', 'a', 4)]);
    expect(lastResult).toEqual({ outcome: 'superseded' });
  });

  test('makes a later write to the trip fail', () => {
    const { lastResult } = mergeEdits([...setupEdits, deletion, createPut('trip', 'a', 11)]);
    expect(lastResult).toEqual({ outcome: 'refused', reason: 'trip_deleted' });
  });

  test("does not turn an item's replayed edit into a refusal", () => {
    const { lastResult } = mergeEdits([...setupEdits, deletion, ...setupEdits]);
    expect(lastResult).toEqual({ outcome: 'applied' });
  });

  test('keeps an item that another phone moved to another trip', () => {
    const moveEdits = [createPut('trip', 'b', 6), createPut('planItem', 'item', 7, 'b')];
    const { records } = mergeEdits([...setupEdits, deletion, ...moveEdits]);
    expect(records.get('planItem/item')).toMatchObject(moveEdits[1]);
  });

  test('subtracts the trip and its items from liveCount', () => {
    expect(mergeEdits([...setupEdits, deletion])).toMatchObject({ liveCount: 0, totalCount: 2 });
  });
});

describe('record limits', () => {
  const initialState = { liveCount: MAX_LIVE_RECORDS - 1 };

  test('refuse a new record beyond MAX_LIVE_RECORDS', () => {
    const edits = [createPut('trip', 'a', 1), createPut('trip', 'b', 2)];
    expect(mergeEdits(edits, initialState).lastResult?.reason).toBe('too_many');
  });

  test('allow an update at MAX_LIVE_RECORDS', () => {
    const edits = [createPut('trip', 'a', 1), createPut('trip', 'a', 2)];
    expect(mergeEdits(edits, initialState).lastResult).toEqual({ outcome: 'applied' });
  });

  test('refuse a new tombstone beyond MAX_TOTAL_RECORDS', () => {
    const edits = [createDeletion('trip', 'a', 1)];
    const { lastResult } = mergeEdits(edits, { totalCount: MAX_TOTAL_RECORDS });
    expect(lastResult?.reason).toBe('too_many');
  });
});
