import { expect, test } from 'vitest';
import { buildCapMessage } from '../../../dev/server/met-office-replies.ts';
import { parseCapMessage, parseCapReferences } from './parse-cap.ts';

const PERIOD = { onset: '2027-03-01T05:00:00.000Z', expires: '2027-03-01T10:00:00.000Z' };
const TRIANGLE = '64,-20 65,-20 65,-19 64,-20';
const REFERENCES = 'IMO,old-1,2027-02-27T10:00:00-00:00 IMO,old-2,2027-02-28T10:00:00-00:00';

const parseMessage = (options) => parseCapMessage(buildCapMessage({ ...PERIOD, ...options }));
const parseWarning = (info) => parseMessage({ info }).warnings[0];

test('merges the English and Icelandic info elements into one warning', () => {
  expect(parseMessage({ color: 'Orange' }).warnings).toMatchObject([
    {
      ...PERIOD,
      color: 'orange',
      headline: { en: 'Northeast gale', is: 'Norðaustan hvassviðri' },
      areaName: { en: 'Southeast Iceland', is: 'Suðausturland' },
    },
  ]);
});

test('converts lat,lon pairs to [lng, lat] positions', () => {
  expect(parseWarning({ area: { polygon: TRIANGLE } }).polygons[0][2]).toEqual([-19, 65]);
});

test('accepts arrays of areas, polygons and parameters', () => {
  const warning = parseWarning({
    area: [
      { areaDesc: 'A', polygon: [TRIANGLE, TRIANGLE] },
      { areaDesc: 'B', polygon: TRIANGLE },
    ],
    parameter: [
      { valueName: 'Other', value: 'Yellow' },
      { valueName: 'Color', value: 'Red' },
    ],
  });
  expect(warning).toMatchObject({ color: 'red', areaName: { en: 'A, B' } });
  expect(warning.polygons).toHaveLength(3);
});

test('uses a single Icelandic info object for every language', () => {
  const info = { language: 'is-IS', event: 'Hríð' };
  expect(parseMessage({ alert: { info } }).warnings).toMatchObject([
    { headline: { en: 'Hríð', is: 'Hríð' }, expires: null },
  ]);
});

test('treats the area as unknown if one polygon is invalid', () => {
  expect(parseWarning({ area: { polygon: [TRIANGLE, 'north'] } }).polygons).toEqual([]);
});

test('derives the colour from severity without a Color parameter', () => {
  expect(parseWarning({ parameter: null, severity: 'Extreme' }).color).toBe('red');
});

test('ignores responseType AllClear', () => {
  expect(parseWarning({ responseType: 'AllClear' }).color).toBe('yellow');
});

test('reads the identifiers that an Update replaces', () => {
  const message = parseMessage({ alert: { msgType: 'Update', references: REFERENCES } });
  expect(message.replacedIdentifiers).toEqual(['old-1', 'old-2']);
});

test('a Cancel message has no warnings', () => {
  const message = parseMessage({ alert: { msgType: 'Cancel', references: REFERENCES } });
  expect(message).toMatchObject({ warnings: [], replacedIdentifiers: ['old-1', 'old-2'] });
});

test('a message with status Test neither warns nor replaces', () => {
  const alert = { status: 'Test', msgType: 'Update', references: REFERENCES };
  expect(parseMessage({ alert })).toMatchObject({ warnings: [], replacedIdentifiers: [] });
});

test('throws for an Alert without an info element', () => {
  expect(() => parseMessage({ alert: { info: undefined } })).toThrow('has no info element');
});

test.each([[''], [null], [{}]])('throws for the reference list %j', (body) => {
  expect(() => parseCapReferences(body)).toThrow();
});
