import { createTransport, type SendMailOptions } from 'nodemailer';
import { createJsonLdScript } from '../../dev/server/sample-mails/attachments.ts';

const SENDER = 'sender@example.test';

export function buildLodgingReservation(overrides: object = {}) {
  return {
    '@context': 'https://schema.org',
    '@type': 'LodgingReservation',
    reservationNumber: 'KEA-1042',
    checkinTime: '2027-11-03T15:00:00+00:00',
    checkoutTime: '2027-11-05T11:00:00+00:00',
    reservationFor: {
      '@type': 'LodgingBusiness',
      name: 'Hótel Kea',
      address: { streetAddress: 'Hafnarstræti 87', postalCode: '600', addressLocality: 'Akureyri' },
    },
    ...overrides,
  };
}

/** A confirmation with JSON-LD. `overrides` replaces properties of the reservation. */
export function buildHotelMail(overrides: object = {}) {
  const script = createJsonLdScript(buildLodgingReservation(overrides));
  return { subject: 'Your stay', html: `${script}<p>Welcome to Akureyri.</p>` };
}

/** Returns the MIME source of a mail. */
export async function composeMail(options: SendMailOptions) {
  const transport = createTransport({ streamTransport: true, buffer: true });
  const { message } = await transport.sendMail({
    from: SENDER,
    to: 'anna@example.test',
    ...options,
  });
  return message as Buffer;
}

/** Returns a MIME source with `depth` nested multipart levels. */
export function buildNestedMime(depth: number) {
  const levels = Array.from(
    { length: depth },
    (_, index) => `Content-Type: multipart/mixed; boundary=b${index}\r\n\r\n--b${index}\r\n`
  );
  return `Subject: Nested\r\n${levels.join('')}\r\ntext\r\n`;
}

/** Sends a mail to the SMTP port of `server`. Rejects with `responseCode` if it is refused. */
export function sendMail(
  server: { environment: { SMTP_IN_PORT: string } },
  to: string | string[],
  options: SendMailOptions
) {
  const transport = createTransport({
    host: '127.0.0.1',
    port: Number(server.environment.SMTP_IN_PORT),
  });
  return transport.sendMail({ from: SENDER, to, envelope: { from: SENDER, to }, ...options });
}
