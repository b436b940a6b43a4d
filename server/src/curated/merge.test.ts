import { expect, test } from 'vitest';
import { indexById, mergeRows } from './merge.ts';

const ROW = { id: 'a', name: 'original', lat: 64, lng: -20 };
const NO_WRITES = { upsertedRows: [], deletedIds: [], retainedBaseRows: [] };

function mergeRow({ base, current, incoming }) {
  const toMap = (row) => indexById(row ? [row] : []);
  const input = { base: toMap(base), current: toMap(current), incoming: toMap(incoming) };
  return mergeRows([ROW.id], input, [['lat', 'lng']]);
}

test('a new row is inserted', () => {
  expect(mergeRow({ incoming: ROW }).upsertedRows).toEqual([ROW]);
});

test('changes to different columns are combined', () => {
  const result = mergeRow({
    base: ROW,
    current: { ...ROW, name: 'edited' },
    incoming: { ...ROW, lat: 65 },
  });
  expect(result.upsertedRows).toEqual([{ ...ROW, name: 'edited', lat: 65 }]);
});

test("a curator's value wins a conflict", () => {
  const result = mergeRow({
    base: ROW,
    current: { ...ROW, name: 'edited' },
    incoming: { ...ROW, name: 'bundled' },
  });
  expect(result.upsertedRows).toEqual([{ ...ROW, name: 'edited' }]);
});

test('an edit preserves its whole column group', () => {
  const result = mergeRow({
    base: ROW,
    current: { ...ROW, lat: 65 },
    incoming: { ...ROW, lng: -21 },
  });
  expect(result.upsertedRows).toEqual([{ ...ROW, lat: 65 }]);
});

test('a row that a curator deleted is not inserted again', () => {
  expect(mergeRow({ base: ROW, incoming: { ...ROW, name: 'bundled' } })).toEqual(NO_WRITES);
});

test('an unedited row that the bundle drops is deleted', () => {
  expect(mergeRow({ base: ROW, current: ROW }).deletedIds).toEqual([ROW.id]);
});

test('an edited row that the bundle drops is retained', () => {
  const result = mergeRow({ base: ROW, current: { ...ROW, name: 'edited' } });
  expect(result).toEqual({ ...NO_WRITES, retainedBaseRows: [ROW] });
});
