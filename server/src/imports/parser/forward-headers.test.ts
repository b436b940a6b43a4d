import { describe, expect, test } from 'vitest';
import { parseSentAt } from '../dates/resolve-period.ts';
import { unwrapForward } from './forward-headers.ts';

const FROM = 'Hótel Kría <desk@kria.example.test>';
const BODY = 'Arrival: 5 Jan';

describe.each([
  [
    'Gmail, English',
    '---------- Forwarded message ---------',
    `From: ${FROM}`,
    'Date: Sun, Dec 20, 2026 at 9:31 AM',
    'Subject: Room',
    'To: <a@example.test>',
  ],
  [
    'Gmail, German',
    '---------- Forwarded message ---------',
    `Von: ${FROM}`,
    'Date: So., 20. Dez. 2026 um 09:31 Uhr',
    'Subject: Room',
  ],
  [
    'Gmail, Icelandic',
    '---------- Áframsent skeyti ---------',
    `Frá: ${FROM}`,
    'Date: sun., 20. des. 2026 kl. 09:31',
    'Subject: Room',
  ],
  [
    'Apple Mail, English',
    '> Begin forwarded message:',
    '>',
    `> From: ${FROM}`,
    '> Subject: Room',
    '> Date: 20 December 2026 at 09:31:07 GMT',
  ],
  [
    'Apple Mail, German',
    '> Anfang der weitergeleiteten Nachricht:',
    '>',
    `> Von: ${FROM}`,
    '> Betreff: Room',
    '> Datum: 20. Dezember 2026 um 10:31:07 MEZ',
  ],
  [
    'Apple Mail, Icelandic',
    '> Upphaf áframsendra skilaboða:',
    '>',
    `> Frá: ${FROM}`,
    '> Efni: Room',
    '> Dagsetning: 20. desember 2026 kl. 09:31:07 GMT',
  ],
  [
    'Outlook, English',
    `*From:* ${FROM}`,
    '*Sent:* Sunday, December 20, 2026 9:31 AM',
    '*To:* a@example.test;',
    'b@example.test',
    '*Subject:* Room',
  ],
  [
    'Outlook, German',
    '-----Ursprüngliche Nachricht-----',
    `Von: ${FROM}`,
    'Gesendet: Sonntag, 20. Dezember 2026 09:31',
    'An: Anna',
    'Betreff: Room',
  ],
  [
    'Outlook, Icelandic',
    `Frá: ${FROM}`,
    'Sent: sunnudagur, 20. desember 2026 09:31',
    'Til: Anna',
    'Efni: Room',
  ],
  ['attribution, English', 'On 12/20/26, 9:31 AM, Hótel Kría', '<desk@kria.example.test> wrote:'],
  ['attribution, German', `Am 20.12.2026 um 09:31 schrieb ${FROM}:`],
  ['attribution, Icelandic', `Þann 20.12.2026 kl. 09:31 skrifaði ${FROM}:`],
])('%s', (_client, ...headerLines) => {
  const { body, original } = unwrapForward([...headerLines, '', BODY].join('\n'));

  test('the header is removed from the body', () => {
    expect(body).toBe(BODY);
  });

  test('the original sender is read', () => {
    expect(original.from).toBe('desk@kria.example.test');
  });

  test('the original date is read', () => {
    expect(parseSentAt(original.date, '2027-01-08')).toEqual(new Date('2026-12-20T09:31:00Z'));
  });
});

test('the From, To and Date lines of a bus ticket stay in the body', () => {
  const ticket = 'From: Keflavík Airport\nTo: Reykjavík\nDate: 5 Jan 2027';
  expect(unwrapForward(ticket).body).toBe(ticket);
});

test('a Date line directly after the header stays in the body', () => {
  const text = `From: ${FROM}\nDate: 20 Dec 2026\nSubject: Tour\nDate: 5 Jan 2027`;
  expect(unwrapForward(text).body).toBe('Date: 5 Jan 2027');
});

test('a forward of a forward yields the header of the provider', () => {
  const outerHeader = 'From: b@example.test\nDate: 2 Jan 2027\nSubject: Fwd: Room';
  const innerHeader = `From: ${FROM}\nDate: 20 Dec 2026\nSubject: Room`;
  expect(unwrapForward(`${outerHeader}\n\n${innerHeader}`).original.date).toBe('20 Dec 2026');
});
