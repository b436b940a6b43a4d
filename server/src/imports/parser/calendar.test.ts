import { expect, test } from 'vitest';
import { createCalendar } from '../../../../dev/server/sample-mails/attachments.ts';
import { combineCalendarEvents, readCalendarEvents } from './calendar.ts';

const MORNING = ['DTSTART:20270703T090000Z', 'DTEND:20270703T120000Z'];
const THREE_DAYS = ['DTSTART;VALUE=DATE:20270703', 'DTEND;VALUE=DATE:20270706'];

const readEvent = (...lines) => readCalendarEvents(createCalendar(lines), '')[0];

test.each([
  ['DTSTART:20270703T090000Z', '2027-07-03T09:00:00Z'],
  ['DTSTART:20270703T090000', '2027-07-03T09:00:00Z'],
  ['DTSTART;TZID=Europe/Berlin:20270703T090000', '2027-07-03T09:00:00+02:00'],
  ['DTSTART;TZID=Europe/Berlin:20270103T090000', '2027-01-03T09:00:00+01:00'],
  ['DTSTART:20270703', '2027-07-03'],
  ['DTSTART:20270231T090000Z', null],
  ['DTSTART:soon', null],
])('%s gives the start %s', (line, expectedStart) => {
  expect(readEvent(line).start).toBe(expectedStart);
});

test('a Windows zone name is resolved by its VTIMEZONE', () => {
  const zone =
    'BEGIN:VTIMEZONE\nTZID:W. Europe Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T030000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0100\nEND:STANDARD\nEND:VTIMEZONE';
  const calendar = createCalendar(['DTSTART;TZID=W. Europe Standard Time:20270103T090000']);
  const [booking] = readCalendarEvents(calendar.replace('VERSION:2.0', zone), '');
  expect(booking.start).toBe('2027-01-03T09:00:00+01:00');
});

test.each(['\n', '\r', '  \r\n'])('the line ending %j is accepted', (lineEnding) => {
  const calendar = createCalendar(MORNING).replaceAll('\r\n', lineEnding);
  expect(readCalendarEvents(calendar, '')).toMatchObject([{ start: '2027-07-03T09:00:00Z' }]);
});

test('the end of an all-day event is exclusive', () => {
  expect(readEvent(...THREE_DAYS).end).toBe('2027-07-05');
});

test('DURATION gives the end', () => {
  expect(readEvent('DTSTART:20270703T230000Z', 'DURATION:PT3H').end).toBe('2027-07-04T02:00:00Z');
});

test.each([
  ['Silfra', MORNING, 'tour'],
  ['Laugavegur trek', THREE_DAYS, 'tour'],
  ['Northern lights, hotel pick-up', ['DTSTART:20270103T210000Z'], 'tour'],
  ['Dinner at Hótel Kea', MORNING, 'tour'],
  ['Hótel Kea', THREE_DAYS, 'hotel'],
  ['Gistiheimilið Kría', THREE_DAYS, 'hotel'],
  ['Mietwagen Keflavík', THREE_DAYS, 'car_rental'],
  ['Bílaleigubíll', MORNING, 'car_rental'],
])('the summary "%s" with %j is a %s', (summary, period, expectedKind) => {
  expect(readEvent(`SUMMARY:${summary}`, ...period).kind).toBe(expectedKind);
});

test('check-in and check-out in the description identify a hotel', () => {
  expect(
    readEvent('SUMMARY:Kría', 'DESCRIPTION:Check-in 15:00\\nCheck-out 11:00', ...THREE_DAYS).kind
  ).toBe('hotel');
});

test('STATUS:CANCELLED marks a cancellation', () => {
  expect(readEvent('STATUS:CANCELLED', ...MORNING).isCancelled).toBe(true);
});

test('separate check-in and check-out events form one booking', () => {
  const events = [
    readEvent('SUMMARY:Check-out: Hótel Kea', 'DTSTART:20270705T110000Z'),
    readEvent('SUMMARY:Check-in: Hótel Kea', 'DTSTART:20270703T150000Z'),
  ];
  expect(combineCalendarEvents(events, { subject: '', text: '' })).toMatchObject([
    { kind: 'hotel', start: '2027-07-03T15:00:00Z', end: '2027-07-05T11:00:00Z' },
  ]);
});

test('a sole event takes its reference from the mail', () => {
  const [booking] = combineCalendarEvents([readEvent(...MORNING)], {
    subject: '',
    text: 'Booking number: WW-1',
  });
  expect(booking.bookingRef).toBe('WW-1');
});
