import { createPdf } from './attachments.ts';
import type { SampleMail } from './sample-mail.ts';

const HOTEL = { kind: 'hotel', title: 'Hótel Dyrhólaey', bookingRef: 'DY-48213' } as const;
const HOTEL_STAY = { ...HOTEL, location: 'Brekkur, 871 Vík', startTime: '3 PM', endTime: '11 AM' };

/** Samples that only the model can read. */
export const TEXT_SAMPLES: SampleMail[] = [
  {
    name: 'hotel',
    subject: 'Fwd: Your stay at Hótel Dyrhólaey is confirmed',
    render: (formatDate) => ({
      text: `---------- Forwarded message ---------
From: Reception <reception@hotel.example.test>
Date: ${formatDate(-40, 'EEE, MMM d, yyyy')} at 9:31 AM
Subject: Your stay at Hótel Dyrhólaey is confirmed
To: <anna@example.test>

Dear Anna,

A double room with breakfast is waiting for you.

Booking number: DY-48213
Check-in: ${formatDate(1, 'EEEE, MMMM d, yyyy')} from 3 PM
Check-out: ${formatDate(3, 'EEEE, MMMM d, yyyy')} by 11 AM
Total: ISK 64,800, payable on arrival

You can cancel free of charge until ${formatDate(-2, 'MMMM d')}.

Hótel Dyrhólaey
Brekkur, 871 Vík`,
    }),
    answer: {
      ...HOTEL_STAY,
      pattern: /DY-48213\nCheck-in: (?<startDate>.+) from .+\nCheck-out: (?<endDate>.+) by/,
    },
  },
  {
    name: 'hotel-change',
    subject: 'Your stay at Hótel Dyrhólaey has new dates',
    render: (formatDate) => ({
      text: `Dear Anna,

As you asked, we have moved booking DY-48213
New arrival: ${formatDate(2, 'd MMM')} from 3 PM
New departure: ${formatDate(4, 'd MMM')} by 11 AM

Hótel Dyrhólaey
Brekkur, 871 Vík`,
    }),
    answer: {
      ...HOTEL_STAY,
      pattern: /DY-48213\nNew arrival: (?<startDate>.+) from .+\nNew departure: (?<endDate>.+) by/,
    },
  },
  {
    name: 'hotel-cancellation',
    subject: 'Your stay at Hótel Dyrhólaey is cancelled',
    render: () => ({
      text: 'Dear Anna,\n\nWe have cancelled booking DY-48213. There is nothing to pay.\n\nHótel Dyrhólaey',
    }),
    answer: { ...HOTEL, isCancelled: true, pattern: /cancelled booking DY-48213/ },
  },
  {
    name: 'car-german',
    subject: 'WG: Ihr Mietwagen auf Island',
    render: (formatDate) => ({
      text: `________________________________
Von: Lundi Mietwagen <buchung@mietwagen.example.test>
Gesendet: ${formatDate(-45, 'EEEE, d. MMMM yyyy', 'de')} 18:02
An: anna@example.test
Betreff: Ihr Mietwagen auf Island

Guten Tag Anna,

Ihr Dacia Duster ist reserviert. Der Steinschlagschutz ist inbegriffen.

Buchungsnummer: LM-772014
Abholung: ${formatDate(0, 'dd.MM.')} um 16.30 Uhr
Rückgabe: ${formatDate(8, 'dd.MM.')} um 9 Uhr
Station: Flughafen Keflavík, Ankunftshalle

Gute Fahrt wünscht Lundi Mietwagen`,
    }),
    answer: {
      kind: 'car_rental',
      title: 'Lundi Mietwagen: Dacia Duster',
      location: 'Flughafen Keflavík, Ankunftshalle',
      bookingRef: 'LM-772014',
      startTime: '16.30 Uhr',
      endTime: '9 Uhr',
      pattern: /LM-772014\nAbholung: (?<startDate>\S+) .+\nRückgabe: (?<endDate>\S+)/,
    },
  },
  {
    name: 'guesthouse-icelandic-pdf',
    subject: 'Staðfesting á gistingu',
    render: (formatDate) => ({
      text: 'Sæl Anna,\n\nstaðfestingin er í viðhengi. Við hlökkum til að sjá þig.',
      attachments: [
        {
          filename: 'staðfesting.pdf',
          content: createPdf([
            'Gistiheimilið Kría',
            'Fjörugata 4, 710 Seyðisfirði',
            'Bókunarnúmer: KR-3056',
            `Koma: ${formatDate(4, 'd. MMMM yyyy', 'is')} kl. 16`,
            `Brottför: ${formatDate(5, 'd. MMMM yyyy', 'is')} kl. 10`,
          ]),
        },
      ],
    }),
    answer: {
      kind: 'hotel',
      title: 'Gistiheimilið Kría',
      location: 'Fjörugata 4, 710 Seyðisfirði',
      bookingRef: 'KR-3056',
      pattern: /KR-3056\nKoma: (?<startDate>.+)\nBrottför: (?<endDate>.+)/,
    },
  },
  {
    name: 'no-booking',
    subject: 'Re: Horse riding for two?',
    render: () => ({
      text: 'Hæ Anna,\n\nyes, just come by the farm after breakfast on your second day in Vík. Wear warm socks!\n\nKveðja, Sigga',
    }),
  },
];
