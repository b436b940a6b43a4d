import { fold } from '../fold.ts';
import { formatCoordinates } from '../format-coordinates.ts';
import { instantOf, shiftDate } from '../wall-time.ts';
import {
  serializeComponent,
  serializeDate,
  serializeDateTime,
  serializeText,
  type Properties,
} from './icalendar.ts';
import { getEndDate, getItemPoint, type Item } from './items.ts';
import type { Itinerary } from './itinerary.ts';

export interface CalendarFile {
  name: string;
  mimeType: string;
  text: string;
}

const CALENDAR_PROPERTIES = { VERSION: '2.0', PRODID: '-//Varda//Trips//EN' };

/** DTEND of an all-day event is exclusive. */
function toAllDayProperties(startDate: string, endDate: string): Properties {
  return {
    'DTSTART;VALUE=DATE': serializeDate(startDate),
    'DTEND;VALUE=DATE': serializeDate(shiftDate(endDate, 1)),
    TRANSP: 'TRANSPARENT',
  };
}

function toTimeProperties(item: Item): Properties {
  const { date, startTime, endTime } = item;
  const endDate = getEndDate(item);
  if (!startTime || (endDate > date && !endTime)) return toAllDayProperties(date, endDate);
  const start = instantOf(date, startTime);
  const end = instantOf(endDate, endTime ?? startTime);
  return { DTSTART: serializeDateTime(start), DTEND: end > start ? serializeDateTime(end) : null };
}

function toTripProperties({ id, title, startDate, endDate }: Itinerary['trip']): Properties {
  return { UID: id, SUMMARY: serializeText(title), ...toAllDayProperties(startDate, endDate) };
}

function toItemProperties(item: Item, bookingRefLabel: string): Properties {
  const point = getItemPoint(item);
  const location = item.address ?? (point && formatCoordinates(point));
  const bookingLine = item.bookingRef && `${bookingRefLabel}: ${item.bookingRef}`;
  return {
    UID: item.id,
    SUMMARY: serializeText(item.title),
    ...toTimeProperties(item),
    LOCATION: location && serializeText(location),
    GEO: point && `${point.lat};${point.lng}`,
    DESCRIPTION: serializeText([bookingLine, item.note].filter(Boolean).join('\n')),
  };
}

/** Serializes a trip as iCalendar, with one event for the trip and one per item. */
export function createCalendarFile(
  { trip, items }: Itinerary,
  bookingRefLabel: string,
  now: Date
): CalendarFile {
  const events = [
    toTripProperties(trip),
    ...items.map((item) => toItemProperties(item, bookingRefLabel)),
  ].map((event) => serializeComponent('VEVENT', { ...event, DTSTAMP: serializeDateTime(now) }));
  const words = fold(trip.title).match(/[a-z0-9]+/g) ?? ['varda'];
  return {
    name: `${words.join('-')}.ics`,
    mimeType: 'text/calendar',
    text: serializeComponent('VCALENDAR', CALENDAR_PROPERTIES, events),
  };
}
