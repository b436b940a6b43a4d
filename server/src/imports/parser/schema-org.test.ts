import fc from 'fast-check';
import { bookingSchema } from '@varda/core/imports/imported-email';
import { expect, test } from 'vitest';
import { createJsonLdScript } from '../../../../dev/server/sample-mails/attachments.ts';
import { buildHotelMail, buildLodgingReservation } from '../../../../test/support/mail.ts';
import { readSchemaOrgBookings } from './schema-org.ts';

const readJsonLd = (node) => readSchemaOrgBookings(createJsonLdScript(node));
const readHotel = (overrides) => readJsonLd(buildLodgingReservation(overrides))[0];

test('a lodging reservation is a hotel', () => {
  expect(readHotel({})).toMatchObject({
    kind: 'hotel',
    title: 'Hótel Kea',
    start: '2027-11-03T15:00:00Z',
    end: '2027-11-05T11:00:00Z',
    location: 'Hafnarstræti 87, 600 Akureyri',
    bookingRef: 'KEA-1042',
  });
});

test('a rental car reservation is located at its pick-up', () => {
  const [booking] = readJsonLd({
    '@type': 'RentalCarReservation',
    reservationId: 7731,
    provider: { name: 'Lundi' },
    reservationFor: { name: 'Duster' },
    pickupTime: '2027-11-03T16:00:00Z',
    pickupLocation: { name: 'Keflavík Airport' },
    dropoffLocation: { name: 'Akureyri Airport' },
  });
  expect(booking).toMatchObject({
    kind: 'car_rental',
    title: 'Lundi: Duster',
    location: 'Keflavík Airport',
    bookingRef: '7731',
  });
});

test('an event reservation in microdata is a tour', () => {
  const [booking] = readSchemaOrgBookings(`
    <div itemscope itemtype="https://schema.org/EventReservation">
      Number <b itemprop="reservationNumber">T-5</b>
      <div itemprop="reservationFor" itemscope itemtype="https://schema.org/Event">
        <span itemprop="name">Ice cave</span>
        <meta itemprop="startDate" content="2027-11-03T09:30">
        <div itemprop="location" itemscope><span itemprop="name">Jökulsárlón</span></div>
      </div>
    </div>`);
  expect(booking).toMatchObject({
    kind: 'tour',
    title: 'Ice cave',
    start: '2027-11-03T09:30:00Z',
    location: 'Jökulsárlón',
    bookingRef: 'T-5',
  });
});

test.each([
  [{ checkinTime: '2027-11-03T15:00:00+0:00' }, '2027-11-03T15:00:00Z'],
  [{ checkinTime: '2027-11-03T15:00:00.000-0530' }, '2027-11-03T15:00:00-05:30'],
  [{ checkinTime: '2027-11-03T15:00:00+01' }, '2027-11-03T15:00:00+01:00'],
  [{ checkinTime: '2027-11-03 15:00' }, '2027-11-03T15:00:00Z'],
  [{ checkinTime: '15:00:00', checkinDate: '2027-11-03' }, '2027-11-03T15:00:00Z'],
  [{ checkinTime: undefined, checkinDate: '2027-11-03' }, '2027-11-03'],
  [{ checkinTime: '2027-02-31T15:00:00Z' }, null],
  [{ checkinTime: '0001-01-01T00:00:00Z' }, null],
])('the check-in %j gives the start %s', (overrides, expectedStart) => {
  expect(readHotel(overrides).start).toBe(expectedStart);
});

test('an end before the start is dropped', () => {
  expect(readHotel({ checkoutTime: '2027-11-01T11:00:00Z' }).end).toBeNull();
});

test('the status ReservationCancelled marks a cancellation', () => {
  expect(
    readHotel({ reservationStatus: 'https://schema.org/ReservationCancelled' }).isCancelled
  ).toBe(true);
});

test('coordinates written as strings are read', () => {
  const reservationFor = { geo: { latitude: '65.68', longitude: '-18.09' } };
  expect(readHotel({ reservationFor }).point).toEqual({ lat: 65.68, lng: -18.09 });
});

test('HTML entities in a name are decoded', () => {
  expect(readHotel({ reservationFor: { name: 'Bed &amp; H&ouml;fn' } }).title).toBe('Bed & Höfn');
});

test('HTML tags in a name are removed', () => {
  expect(readHotel({ reservationFor: { name: '<b>Hótel Kea</b>' } }).title).toBe('Hótel Kea');
});

test('a microdata reservation on a <p> includes the <div> inside it', () => {
  const html = `<p itemscope itemtype="http://schema.org/LodgingReservation">
    <div itemprop="checkinDate">2027-11-03</div></p>`;
  expect(readSchemaOrgBookings(html)).toMatchObject([{ start: '2027-11-03' }]);
});

test('an @id reference within @graph is resolved', () => {
  const reservation = buildLodgingReservation({ reservationFor: { '@id': '#hotel' } });
  const hotel = { '@id': '#hotel', '@type': 'Hotel', name: 'Hótel Kría' };
  expect(readJsonLd({ '@graph': [reservation, hotel] })[0].title).toBe('Hótel Kría');
});

test('a trailing comma is tolerated', () => {
  const html = buildHotelMail().html.replace('}</script>', ',}</script>');
  expect(readSchemaOrgBookings(html)).toHaveLength(1);
});

test('an unparsable script does not hide the next one', () => {
  const html = `<script type="application/ld+json">}{:</script>${buildHotelMail().html}`;
  expect(readSchemaOrgBookings(html)).toHaveLength(1);
});

test('a flight reservation is not a booking', () => {
  expect(readJsonLd({ '@type': 'FlightReservation', reservationNumber: 'FI123' })).toEqual([]);
});

test('any JSON value in any property yields a valid booking', () => {
  const properties = ['reservationNumber', 'reservationFor', 'reservationStatus', 'checkinTime'];
  fc.assert(
    fc.property(fc.constantFrom(...properties), fc.jsonValue(), (property, value) => {
      expect(bookingSchema.safeParse(readHotel({ [property]: value })).success).toBe(true);
    }),
    { seed: 20271103 }
  );
});
