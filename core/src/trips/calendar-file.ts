import ICAL from 'ical.js';
import { fold } from '../fold.ts';
import { formatCoordinates } from '../format-coordinates.ts';
import { instantOf, shiftDate } from '../wall-time.ts';
import { getEndDate, getItemPoint, type Item } from './items.ts';
import type { Itinerary } from './itinerary.ts';

type Properties = Record<string, ICAL.Time | number[] | string | null>;

export interface CalendarFile {
  name: string;
  mimeType: string;
  text: string;
}

/** RFC 5545 can escape a line feed but no other control character. */
function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\n -~\u00a0-\uffff]/g, ' ');
}

function createComponent(name: string, properties: Properties): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) {
    if (!value) continue;
    const sanitized = typeof value === 'string' ? removeControlCharacters(value) : value;
    component.addPropertyWithValue(key, sanitized);
  }
  return component;
}

function toUtcTime(instant: Date): ICAL.Time {
  return ICAL.Time.fromJSDate(instant, true);
}

/** DTEND of an all-day event is exclusive. */
function toAllDayProperties(startDate: string, endDate: string): Properties {
  return {
    dtstart: ICAL.Time.fromDateString(startDate),
    dtend: ICAL.Time.fromDateString(shiftDate(endDate, 1)),
    transp: 'TRANSPARENT',
  };
}

function toTimeProperties(item: Item): Properties {
  const { date, startTime, endTime } = item;
  const endDate = getEndDate(item);
  if (!startTime || (endDate > date && !endTime)) return toAllDayProperties(date, endDate);
  const start = instantOf(date, startTime);
  const end = instantOf(endDate, endTime ?? startTime);
  return { dtstart: toUtcTime(start), dtend: end > start ? toUtcTime(end) : null };
}

function toEventProperties(item: Item, bookingRefLabel: string): Properties {
  const point = getItemPoint(item);
  const bookingLine = item.bookingRef && `${bookingRefLabel}: ${item.bookingRef}`;
  return {
    uid: item.id,
    summary: item.title,
    ...toTimeProperties(item),
    location: item.address ?? (point && formatCoordinates(point)),
    geo: point && [point.lat, point.lng],
    description: [bookingLine, item.note].filter(Boolean).join('\n'),
  };
}

/** Serializes a trip as iCalendar, with one event for the trip and one per item. */
export function createCalendarFile(
  { trip, items }: Itinerary,
  bookingRefLabel: string,
  now: Date
): CalendarFile {
  const calendar = createComponent('vcalendar', { version: '2.0', prodid: '-//Varda//Trips//EN' });
  const events = [
    { uid: trip.id, summary: trip.title, ...toAllDayProperties(trip.startDate, trip.endDate) },
    ...items.map((item) => toEventProperties(item, bookingRefLabel)),
  ];
  for (const event of events) {
    calendar.addSubcomponent(createComponent('vevent', { ...event, dtstamp: toUtcTime(now) }));
  }
  const words = fold(trip.title).match(/[a-z0-9]+/g) ?? ['varda'];
  return { name: `${words.join('-')}.ics`, mimeType: 'text/calendar', text: `${calendar}\r\n` };
}
