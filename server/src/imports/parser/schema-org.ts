import type { Booking } from '@varda/core/imports/imported-email';
import { parse } from 'node-html-parser';
import { formatInstant } from '../dates/format-instant.ts';
import { normalizeBooking } from '../normalize-booking.ts';
import { listMarkupNodes, type MarkupNode } from './markup.ts';

/** ISO 8601, and deviations that providers send: a space for the T, or an offset like +0:00. */
const DATE_TIME =
  /^(\d{4}-\d{2}-\d{2})(?:[T ](\d{1,2}:\d{2})(?::[\d.]+)? ?(?:Z|UTC|GMT|([+-])(\d{1,2}?):?(\d{2})?)?)?$/i;

function getFirst(value: unknown): unknown {
  return Array.isArray(value) ? value[0] : value;
}

/** schema.org allows text wherever it expects an item. */
function toNode(value: unknown): MarkupNode {
  const first = getFirst(value);
  return typeof first === 'object' && first !== null ? (first as MarkupNode) : { name: first };
}

/** Decodes HTML entities and removes tags, which mail templates leave in JSON-LD strings. */
function toText(value: unknown): string | null {
  const literal = toNode(value)['@value'] ?? getFirst(value);
  if (typeof literal !== 'string' && typeof literal !== 'number') return null;
  return parse(String(literal)).text.trim() || null;
}

function joinTexts(values: unknown[], separator: string): string {
  return [...new Set(values.map(toText))].filter(Boolean).join(separator);
}

/** Returns the first valid date of `values`. A time without an offset is Iceland's (UTC). */
function toBookingTime(...values: unknown[]): string | null {
  const match = values.map((value) => DATE_TIME.exec(toText(value) ?? '')).find(Boolean);
  if (!match) return null;
  const [, date, time, sign, hours = '0', minutes = '0'] = match;
  if (!time) return date;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return formatInstant(date, time.padStart(5, '0'), offsetMinutes);
}

/** Providers put a full timestamp in either property, or split it between the two. */
function toLodgingTime(date: unknown, time: unknown): string | null {
  return toBookingTime(time, joinTexts([date, time], 'T'), date);
}

function formatAddress({ address }: MarkupNode): string {
  const { streetAddress, postalCode, addressLocality } = toNode(address);
  const town = joinTexts([postalCode, addressLocality], ' ');
  return toText(address) ?? joinTexts([streetAddress, town], ', ');
}

function readPoint(venue: MarkupNode): Booking['point'] {
  const { latitude, longitude } = venue.geo ? toNode(venue.geo) : venue;
  const [lat, lng] = [latitude, longitude].map(toText);
  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
}

function readVenue(venue: MarkupNode): Partial<Booking> {
  return { location: joinTexts([venue.name, formatAddress(venue)], ', '), point: readPoint(venue) };
}

function readLodging(reservation: MarkupNode): Partial<Booking> {
  const lodging = toNode(reservation.reservationFor);
  return {
    kind: 'hotel',
    title: toText(lodging.name),
    start: toLodgingTime(reservation.checkinDate, reservation.checkinTime),
    end: toLodgingTime(reservation.checkoutDate, reservation.checkoutTime),
    location: formatAddress(lodging),
    point: readPoint(lodging),
  };
}

function readRentalCar(reservation: MarkupNode): Partial<Booking> {
  const car = toNode(reservation.reservationFor);
  const company = toNode(car.rentalCompany ?? reservation.provider);
  return {
    kind: 'car_rental',
    title: joinTexts([company.name, car.name ?? car.model], ': '),
    start: toBookingTime(reservation.pickupTime),
    end: toBookingTime(reservation.dropoffTime),
    ...readVenue(toNode(reservation.pickupLocation)),
  };
}

function readEvent(reservation: MarkupNode): Partial<Booking> {
  const event = toNode(reservation.reservationFor);
  return {
    kind: 'tour',
    title: toText(event.name),
    start: toBookingTime(event.startDate),
    end: toBookingTime(event.endDate),
    ...readVenue(toNode(event.location)),
  };
}

const READERS_BY_TYPE = new Map([
  ['LodgingReservation', readLodging],
  ['RentalCarReservation', readRentalCar],
  ['EventReservation', readEvent],
]);

/** Copies the properties of each identified node into the nodes that refer to its `@id`. */
function resolveReferences(nodes: readonly MarkupNode[]): void {
  const definitions = nodes.filter((node) => node['@id'] && node['@type']);
  const definitionsById = new Map(definitions.map((node) => [node['@id'], node]));
  for (const node of nodes) {
    if (!node['@type']) Object.assign(node, definitionsById.get(node['@id']));
  }
}

function isCancelled({ reservationStatus }: MarkupNode): boolean {
  return /cancel/i.test(toText(toNode(reservationStatus)['@id'] ?? reservationStatus) ?? '');
}

/** Reads the lodging, rental car and event reservations in the schema.org markup of `html`. */
export function readSchemaOrgBookings(html: string): Booking[] {
  const nodes = listMarkupNodes(html);
  resolveReferences(nodes);
  return nodes.flatMap((node) => {
    const typeName = toText(node['@type'])?.split(/[/:]/).at(-1);
    const readFields = READERS_BY_TYPE.get(typeName ?? '');
    if (!readFields) return [];
    return normalizeBooking({
      ...readFields(node),
      bookingRef: toText(node.reservationNumber) ?? toText(node.reservationId),
      isCancelled: isCancelled(node),
    });
  });
}
