import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findWarningsForDay, isWithinWarningHorizon } from './day-warnings.ts';

const WARNING = {
  onset: '2027-03-01T22:00:00Z',
  expires: '2027-03-03T00:00:00Z',
  polygons: [
    [
      [-20, 64],
      [-19, 64],
      [-19, 64.5],
      [-20, 64.5],
      [-20, 64],
    ],
  ],
};
const INSIDE = { lat: 64.25, lng: -19.5 };
const WEST = { lat: 64.25, lng: -22 };
const EAST = { lat: 64.25, lng: -16 };

const buildStop = (point, leg = null) => ({ point, leg });
const buildEstimatedLeg = (from, to) => ({ status: 'estimated', request: { from, to } });

function isDayWarned(day, warning = WARNING) {
  const fullDay = { date: '2027-03-02', origin: null, entries: [], ...day };
  return findWarningsForDay([warning], fullDay).length === 1;
}

test.each([
  ['2027-02-28', false],
  ['2027-03-01', true],
  ['2027-03-02', true],
  ['2027-03-03', false],
])('a warning from 1 March 22:00 to 3 March 00:00 matches %s: %s', (date, expected) => {
  expect(isDayWarned({ date, entries: [buildStop(INSIDE)] })).toBe(expected);
});

test.each([
  { gapKm: 9, expected: true },
  { gapKm: 11, expected: false },
])('a stop $gapKm km outside the outline matches: $expected', ({ gapKm, expected }) => {
  const stop = buildStop({ lat: 64 - gapKm / 111.2, lng: -19.5 });
  expect(isDayWarned({ entries: [stop] })).toBe(expected);
});

test('a straight leg through the area matches although both stops are outside', () => {
  const latArbitrary = fc.double({ min: 64, max: 64.5, noNaN: true });
  fc.assert(
    fc.property(latArbitrary, latArbitrary, (fromLat, toLat) => {
      const leg = buildEstimatedLeg({ ...WEST, lat: fromLat }, { ...EAST, lat: toLat });
      expect(isDayWarned({ entries: [buildStop(leg.request.to, leg)] })).toBe(true);
    }),
    { seed: 1 }
  );
});

test('a routed leg around the area does not match', () => {
  const route = {
    line: [
      [-22, 64.25],
      [-22, 65.5],
      [-16, 65.5],
      [-16, 64.25],
    ],
  };
  const leg = { ...buildEstimatedLeg(WEST, EAST), status: 'routed', route };
  expect(isDayWarned({ entries: [buildStop(WEST), buildStop(EAST, leg)] })).toBe(false);
});

test.each([
  [INSIDE, true],
  [WEST, false],
])('an empty day is located at the previous stop %j', (point, expected) => {
  expect(isDayWarned({ origin: buildStop(point) })).toBe(expected);
});

test('a day without any position matches every area', () => {
  expect(isDayWarned({})).toBe(true);
});

test('a warning without an area matches every position', () => {
  expect(isDayWarned({ entries: [buildStop(WEST)] }, { ...WARNING, polygons: [] })).toBe(true);
});

test.each([
  ['2027-02-28', false],
  ['2027-03-01', true],
  ['2027-03-06', true],
  ['2027-03-07', false],
])('%s is within the warning horizon on 1 March: %s', (date, expected) => {
  expect(isWithinWarningHorizon(date, new Date('2027-03-01T23:00:00Z'))).toBe(expected);
});
