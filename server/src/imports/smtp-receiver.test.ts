import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { buildHotelMail, buildNestedMime, sendMail } from '../../../test/support/mail.ts';
import { skipMidnight } from '../../../test/support/midnight.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { MAX_MAIL_BYTES, MAX_MAILS_PER_DAY } from './limits.ts';

const MAIL = { subject: 'Staðfesting', text: 'Takk' };

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
beforeEach(() => skipMidnight(server));

let user, address;
beforeEach(async () => {
  user = await server.signIn();
  address = user.user.importAddress;
});

const listImports = async (owner = user) => (await owner.get('/imports')).body.imports;

/** Makes every query on the imports table fail. Returns the function that ends the outage. */
async function startStorageOutage() {
  const endOutage = () => server.sql('alter table if exists unavailable rename to imported_emails');
  await server.sql('alter table imported_emails rename to unavailable');
  onTestFinished(endOutage);
  return endOutage;
}

test('a mail is stored by the time it is accepted', async () => {
  await sendMail(server, address, MAIL);
  expect(await listImports()).toMatchObject([{ status: 'received', subject: 'Staðfesting' }]);
});

test('the address is case-insensitive', async () => {
  await sendMail(server, address.toUpperCase(), MAIL);
  expect(await listImports()).toHaveLength(1);
});

test('each recipient gets a copy', async () => {
  const partner = await server.signIn();
  await sendMail(server, [address, partner.user.importAddress], MAIL);
  expect([(await listImports()).length, (await listImports(partner)).length]).toEqual([1, 1]);
});

test('an unknown recipient is refused', async () => {
  await expect(sendMail(server, `x${address}`, MAIL)).rejects.toMatchObject({ responseCode: 550 });
});

test('a known key at another domain is not relayed', async () => {
  const foreignAddress = address.replace(/@.*/, '@example.test');
  await expect(sendMail(server, foreignAddress, MAIL)).rejects.toMatchObject({ responseCode: 550 });
});

test('an oversize mail is refused and not stored', async () => {
  const raw = Buffer.alloc(MAX_MAIL_BYTES + 1, `${'a'.repeat(998)}\r\n`);
  await expect(sendMail(server, address, { raw })).rejects.toMatchObject({ responseCode: 552 });
  expect(await listImports()).toEqual([]);
});

test('the daily limit holds for concurrent mails', async () => {
  await Promise.allSettled(
    Array.from({ length: MAX_MAILS_PER_DAY + 5 }, () => sendMail(server, address, MAIL))
  );
  expect(await listImports()).toHaveLength(MAX_MAILS_PER_DAY);
});

test('a mail above the daily limit is deferred until the next day', async () => {
  await sendMail(server, address, MAIL);
  await server.sql('update daily_uses set count = $1 where user_id = $2', [
    MAX_MAILS_PER_DAY,
    user.id,
  ]);
  await expect(sendMail(server, address, MAIL)).rejects.toMatchObject({ responseCode: 452 });
  await server.advance(24 * 60);
  await expect(sendMail(server, address, MAIL)).resolves.toMatchObject({ accepted: [address] });
});

test('a mail is deferred during a storage outage', async () => {
  await startStorageOutage();
  await expect(sendMail(server, address, MAIL)).rejects.toMatchObject({ responseCode: 451 });
});

test('an accepted mail is parsed after a storage outage', async () => {
  await sendMail(server, address, buildHotelMail());
  const endOutage = await startStorageOutage();
  await server.advance(0);
  await endOutage();
  await server.advance(1);
  expect(await listImports()).toMatchObject([{ status: 'parsed' }]);
});

test.each([
  ['an empty message', { raw: '\r\n' }],
  ['binary data', { raw: Buffer.from(Array.from({ length: 4096 }, (_, index) => index % 256)) }],
  ['NUL characters', { raw: 'Subject: =?utf-8?B?YQBi?=\r\n\r\na\0b' }],
  ['nested MIME parts', { raw: buildNestedMime(5000) }],
  ['nested HTML', { html: '<div>'.repeat(50_000) }],
  ['nested JSON-LD', { html: `<script type="application/ld+json">${'['.repeat(50_000)}</script>` }],
])('%s gets the status failed', async (_description, options) => {
  await sendMail(server, address, options);
  await server.advance(0);
  expect(await listImports()).toMatchObject([{ status: 'failed' }]);
});
