import { expect, test } from 'vitest';
import { createCalendar, createPdf } from '../../../../dev/server/sample-mails/attachments.ts';
import { buildHotelMail, composeMail } from '../../../../test/support/mail.ts';
import { decodeMail } from './decode-mail.ts';
import { MAX_EXCERPT_LENGTH } from './excerpt.ts';
import { decodeInChildProcess, LIMIT_EXCEEDED } from './parser-client.ts';

const receivedAt = new Date('2027-01-08T12:00:00Z');

async function buildRequest(options) {
  return { source: await composeMail(options), receivedAt, includePdfs: true };
}

const decode = async (options) => decodeMail(await buildRequest(options));

async function attachMail(options) {
  return { contentType: 'message/rfc822', content: await composeMail(options) };
}

test('HTML becomes plain text without scripts, images and link targets', async () => {
  const html =
    '<script>run()</script><img src="https://x.test/a.png"><a href="https://x.test">Hæ</a>';
  expect((await decode({ html }))[0].text).toBe('Hæ');
});

test('table cells are separated', async () => {
  const html =
    '<table><tr><td>Rooms</td><td>1</td><td>3 Nov</td></tr><tr><td>Total</td></tr></table>';
  expect((await decode({ html }))[0].text).toBe('Rooms 1 3 Nov\nTotal');
});

test('a plain part that repeats the HTML is omitted', async () => {
  const [message] = await decode({ html: '<p>Arrival 3 Nov</p>', text: 'Arrival: 3 Nov' });
  expect(message.text).toBe('Arrival 3 Nov');
});

test('a plain part with its own content is included', async () => {
  const [message] = await decode({ html: '<p>Thank you</p>', text: 'Arrival 3 Nov' });
  expect(message.excerpt).toContain('Arrival 3 Nov');
});

test('the text of a PDF is included', async () => {
  const attachment = {
    filename: 'a.PDF',
    contentType: 'application/octet-stream',
    content: createPdf(['Þórsmörk 3. nóv.']),
  };
  expect((await decode({ attachments: [attachment] }))[0].excerpt).toContain('Þórsmörk 3. nóv.');
});

test.each(['a.pdf', 'a.ics'])('a corrupt %s does not hide the body', async (filename) => {
  const [message] = await decode({
    text: 'Arrival 3 Nov',
    attachments: [{ filename, content: 'corrupt' }],
  });
  expect(message).toMatchObject({ text: 'Arrival 3 Nov', hasUnreadableAttachment: true });
});

test('markup takes precedence over a calendar file', async () => {
  const attachments = [
    { filename: 'a.ics', content: createCalendar(['DTSTART:20271104T090000Z']) },
  ];
  const [message] = await decode({ ...buildHotelMail(), attachments });
  expect(message.bookings).toMatchObject([{ kind: 'hotel', start: '2027-11-03T15:00:00Z' }]);
});

test('each attached mail is a separate message', async () => {
  const attachments = await Promise.all(
    ['A-1', 'B-2'].map((reservationNumber) => attachMail(buildHotelMail({ reservationNumber })))
  );
  const messages = await decode({ text: 'Both hotels', attachments });
  expect(messages.map(({ bookings }) => bookings[0].bookingRef)).toEqual(['A-1', 'B-2']);
});

test('an attached mail keeps its own date', async () => {
  const date = new Date('2026-12-20T09:00:00Z');
  const [message] = await decode({ attachments: [await attachMail({ date, text: '5. Jan' })] });
  expect(message.sentAt).toEqual(date);
});

test('mails attached four levels deep are rejected', async () => {
  let options = { text: 'innermost' };
  for (let depth = 0; depth < 4; depth++)
    options = { text: 'outer', attachments: [await attachMail(options)] };
  await expect(decode(options)).rejects.toThrow('depth 4 exceeds 3');
});

test('the date of an HTML forward header is not in the excerpt', async () => {
  const html = `<div>Begin forwarded message:</div><blockquote><div><b>From: </b>Kría &lt;desk@kria.example.test&gt;<br></div>
    <div><b>Subject: </b>Room<br></div><div><b>Date: </b>20 December 2026<br></div><br><p>Arrival 5 Jan</p></blockquote>`;
  expect((await decode({ html }))[0].excerpt).toBe('Room\n\nArrival 5 Jan');
});

test('a Date header in the future is replaced by the time of receipt', async () => {
  const [message] = await decode({ date: new Date('2090-01-01'), text: '5 Jan' });
  expect(message.sentAt).toEqual(receivedAt);
});

test('the excerpt of a long mail retains booking lines at its end', async () => {
  const terms =
    'A booking may be cancelled up to 48 hours before arrival, after which the first night is charged in full.\n';
  const booking = 'Hótel Kría\nCheck-in\n3 November 2027\nBooking number\nKR-77';
  const [{ excerpt }] = await decode({ text: terms.repeat(500) + booking });
  expect(excerpt.slice(0, MAX_EXCERPT_LENGTH)).toContain(booking);
});

test('the child process is replaced after a timeout', async () => {
  const slowRequest = await buildRequest({ html: '<p>slow</p>'.repeat(20_000) });
  expect(await decodeInChildProcess(slowRequest, 1)).toEqual({ errorName: LIMIT_EXCEEDED });
  expect(await decodeInChildProcess(await buildRequest({ text: 'next' }))).toMatchObject({
    messages: [{ text: 'next' }],
  });
});
