import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { serializeComponent, serializeText } from './icalendar.ts';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'an \n\\;,:"þ€🌋'),
  minLength: 1,
  size: 'medium',
});

const serializeEvent = (summary) =>
  serializeComponent('VEVENT', { SUMMARY: serializeText(summary) });

test('ical.js parses serialized text back to the original', () => {
  const property = fc.property(textArbitrary, (summary) => {
    const fileText = Buffer.from(serializeEvent(summary)).toString();
    expect(ICAL.Component.fromString(fileText).getFirstPropertyValue('summary')).toBe(summary);
  });
  fc.assert(property);
});

test('no line exceeds 75 bytes', () => {
  const property = fc.property(textArbitrary, (summary) => {
    for (const line of serializeEvent(summary).split('\r\n')) {
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    }
  });
  fc.assert(property);
});

test('a control character becomes a space', () => {
  expect(serializeText('a\u0000b\u007fc')).toBe('a b c');
});

test('null and empty properties are omitted', () => {
  expect(serializeComponent('VEVENT', { GEO: null, LOCATION: '' })).toBe(
    'BEGIN:VEVENT\r\nEND:VEVENT\r\n'
  );
});
