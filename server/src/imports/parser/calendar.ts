import { TZDate, tzOffset } from '@date-fns/tz';
import { hasTime } from '@varda/core/imports/booking-draft';
import { bookingTimeSchema, type Booking } from '@varda/core/imports/imported-email';
import { shiftDate } from '@varda/core/wall-time';
import ICAL from 'ical.js';
import { formatInstant } from '../dates/format-instant.ts';
import { normalizeBooking } from '../normalize-booking.ts';
import { findLabelledReference } from '../reference.ts';
import { classifyEvent, isClosingEvent } from './calendar-kind.ts';

interface EnclosingMail {
  subject: string;
  text: string;
}

/** Resolves `zoneId` as an IANA name, else by the file's VTIMEZONE. A floating time is UTC. */
function getOffsetMinutes(time: ICAL.Time, zoneId: string | undefined): number {
  const { year, month, day, hour, minute } = time;
  const ianaOffset = zoneId
    ? tzOffset(zoneId, new TZDate(year, month - 1, day, hour, minute, zoneId))
    : NaN;
  return Number.isNaN(ianaOffset) ? time.utcOffset() / 60 : ianaOffset;
}

function toBookingTime(time: ICAL.Time, property: ICAL.Property): string {
  const [date, clockTime] = time.toString().split('T');
  if (time.isDate) return date;
  const offsetMinutes = getOffsetMinutes(time, property.getFirstParameter('tzid'));
  return formatInstant(date, clockTime.slice(0, 5), offsetMinutes);
}

/** ical.js would roll an impossible date such as 31 February over into the next month. */
function findValidProperty(event: ICAL.Event, name: string): ICAL.Property | null {
  const property = event.component.getFirstProperty(name);
  const [, , , rawValue] = property?.toJSON() ?? [];
  return bookingTimeSchema.safeParse(String(rawValue).slice(0, 10)).success ? property : null;
}

function readPeriod(event: ICAL.Event): Pick<Booking, 'start' | 'end'> {
  const startProperty = findValidProperty(event, 'dtstart');
  const endProperty = findValidProperty(event, 'dtend');
  if (!startProperty) return { start: null, end: null };
  const start = toBookingTime(event.startDate, startProperty);
  if (!endProperty && !event.component.hasProperty('duration')) return { start, end: null };
  const end = toBookingTime(event.endDate, endProperty ?? startProperty);
  // RFC 5545: the end of an all-day event is exclusive.
  return { start, end: hasTime(end) ? end : shiftDate(end, -1) };
}

function readEvent(component: ICAL.Component, mailSubject: string): Booking {
  const event = new ICAL.Event(component, { exceptions: [] });
  const summary = event.summary ?? '';
  const description = event.description ?? '';
  const { start, end } = readPeriod(event);
  const isWithinOneDay = Boolean(start && hasTime(start) && end?.startsWith(start.slice(0, 10)));
  const geo = component.getFirstPropertyValue('geo');
  const status = component.getFirstPropertyValue('status');
  const method = component.parent?.getFirstPropertyValue('method');
  return normalizeBooking({
    kind: classifyEvent({ summary, description, mailSubject, isWithinOneDay }),
    title: summary,
    start,
    end,
    location: event.location,
    point: Array.isArray(geo) ? { lat: geo[0], lng: geo[1] } : null,
    bookingRef: findLabelledReference(`${description}\n${summary}`),
    isCancelled: /cancel/i.test(`${status} ${method}`),
  });
}

/** Merges a separate check-out or return event into the booking that it ends. */
function mergeClosingEvents(events: readonly Booking[]): Booking[] {
  const bookings: Booking[] = [];
  for (const event of events) {
    const isClosing = event.kind !== 'tour' && isClosingEvent(event.title ?? '');
    const index = isClosing
      ? bookings.findLastIndex(
          ({ kind, bookingRef }) => kind === event.kind && bookingRef === event.bookingRef
        )
      : -1;
    if (index < 0) bookings.push(event);
    else bookings[index] = normalizeBooking({ ...bookings[index], end: event.start });
  }
  return bookings;
}

/** Corrects the deviations from RFC 5545 that ical.js rejects. */
function repairCalendar(content: string): string {
  return (
    content
      .replace(/\r\n?/g, '\n')
      // Unfolds first, because a space before a fold is part of the value.
      .replace(/\n[ \t]/g, '')
      .split('\n')
      .map((line) => line.trim().replace(/^(DTSTART|DTEND):(\d{8})$/, '$1;VALUE=DATE:$2'))
      .join('\n')
  );
}

/** Reads the events of one iCalendar file. Throws if `content` is malformed. */
export function readCalendarEvents(content: string, mailSubject: string): Booking[] {
  const parsed = ICAL.parse(repairCalendar(content));
  const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return calendars
    .flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'))
    .map((component) => readEvent(component, mailSubject));
}

/** Combines the `events` of all calendar files in `mail`. A sole booking gets its reference. */
export function combineCalendarEvents(events: readonly Booking[], mail: EnclosingMail): Booking[] {
  const distinctEvents = new Map(events.map((event) => [JSON.stringify(event), event]));
  const bookings = mergeClosingEvents(
    [...distinctEvents.values()].sort((first, second) =>
      (first.start ?? '').localeCompare(second.start ?? '')
    )
  );
  if (bookings.length !== 1 || bookings[0].bookingRef) return bookings;
  return [{ ...bookings[0], bookingRef: findLabelledReference(`${mail.text}\n${mail.subject}`) }];
}
