import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { buildItem, itemsArbitrary, PROPERTY_OPTIONS, TRIP } from '../../../test/support/trips.ts';
import { createCalendarFile } from './calendar-file.ts';

function exportTrip(items, trip = TRIP) {
  return createCalendarFile({ trip, items }, 'Reference', new Date('2027-01-01T00:00:00Z'));
}

function parseEvents(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

test('an overnight tour ends on the next date, in UTC', () => {
  const { text } = exportTrip([buildItem('tour', { startTime: '23:30', endTime: '02:00' })]);
  expect(text).toContain('DTSTART:20271203T233000Z\r\nDTEND:20271204T020000Z');
});

test('an untimed item is an all-day event', () => {
  const { text } = exportTrip([buildItem('visit', { date: '2027-12-05' })]);
  expect(text).toContain('DTSTART;VALUE=DATE:20271205\r\nDTEND;VALUE=DATE:20271206');
});

test('the description contains bookingRef and note', () => {
  const { text } = exportTrip([
    buildItem('hotel', { bookingRef: 'AB-12', note: 'Key; box, left' }),
  ]);
  expect(parseEvents(text)[1].description).toBe('Reference: AB-12\nKey; box, left');
});

test('a line break in a title does not start a new content line', () => {
  const { text } = exportTrip([buildItem('note', { title: 'a\r\nBEGIN:VEVENT\rBEGIN:VEVENT' })]);
  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(2);
});

test.each([
  ['Þórsmörk / Vík', 'thorsmork-vik.ics'],
  ['🌋', 'varda.ics'],
])('the title %s produces the file name %s', (title, expectedName) => {
  expect(exportTrip([], { ...TRIP, title }).name).toBe(expectedName);
});

test('no event ends before it starts', () => {
  const property = fc.property(itemsArbitrary, (items) => {
    for (const event of parseEvents(exportTrip(items).text)) {
      expect(event.endDate.compare(event.startDate)).toBeGreaterThanOrEqual(0);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
