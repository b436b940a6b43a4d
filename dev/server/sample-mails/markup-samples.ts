import { createCalendar, createJsonLdScript } from './attachments.ts';
import type { SampleMail } from './sample-mail.ts';

/** Samples that need no model. */
export const MARKUP_SAMPLES: SampleMail[] = [
  {
    name: 'hotel-markup',
    subject: 'Confirmed: one night at Hótel Kea',
    render: (formatDate) => ({
      html: `${createJsonLdScript({
        '@context': 'https://schema.org',
        '@type': 'LodgingReservation',
        reservationNumber: '5530.118.274',
        reservationStatus: 'https://schema.org/ReservationConfirmed',
        checkinTime: `${formatDate(5, 'yyyy-MM-dd')}T15:00:00+00:00`,
        checkoutTime: `${formatDate(6, 'yyyy-MM-dd')}T11:00:00+00:00`,
        reservationFor: {
          '@type': 'LodgingBusiness',
          name: 'Hótel Kea',
          address: {
            '@type': 'PostalAddress',
            streetAddress: 'Hafnarstræti 87',
            postalCode: '600',
            addressLocality: 'Akureyri',
          },
        },
      })}
<h1>See you in Akureyri</h1>
<table>
<tr><th>Confirmation number</th><td>5530.118.274</td></tr>
<tr><th>Check-in</th><td>${formatDate(5, 'EEEE d MMMM yyyy')}, from 15:00</td></tr>
<tr><th>Check-out</th><td>${formatDate(6, 'EEEE d MMMM yyyy')}, until 11:00</td></tr>
</table>`,
    }),
  },
  {
    name: 'tour-calendar',
    subject: 'Your whale watching tickets',
    render: (formatDate) => ({
      text: 'Two seats are yours. Booking number: WW-90417\nWe lend you overalls; bring a hat and gloves.',
      attachments: [
        {
          filename: 'departure.ics',
          content: createCalendar([
            'UID:WW-90417@whales.example.test',
            'SUMMARY:Whale watching in Skjálfandi Bay',
            'LOCATION:Hafnarstétt\\, 640 Húsavík',
            `DTSTART;TZID=Atlantic/Reykjavik:${formatDate(6, 'yyyyMMdd')}T133000`,
            `DTEND;TZID=Atlantic/Reykjavik:${formatDate(6, 'yyyyMMdd')}T163000`,
          ]),
        },
      ],
    }),
  },
];
