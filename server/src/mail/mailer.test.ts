import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { reservePort } from '../../../test/support/ports.ts';
import { buildSignInMail } from '../auth/sign-in-mail.ts';
import { createSmtpMailer } from './mailer.ts';

const PASSWORD = 'p@ss/word';
const UNKNOWN_RECIPIENT = 'unknown@example.test';
const MAIL = buildSignInMail('thora@example.test', '123456', 'is');

let deliveries: { recipients: string[]; message: Email }[] = [];
beforeEach(() => {
  deliveries = [];
});

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === PASSWORD) callback(null, { user: username });
    else callback(new Error('Invalid credentials'));
  },
  onRcptTo({ address }, _session, callback) {
    callback(address === UNKNOWN_RECIPIENT ? new Error('Unknown recipient') : null);
  },
  async onData(stream, { envelope }, callback) {
    const message = await PostalMime.parse(await buffer(stream));
    deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), message });
    callback();
  },
});
const smtpPort = await reservePort();
await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

function createMailer({ password = PASSWORD, port = smtpPort } = {}) {
  return createSmtpMailer({
    SMTP_URL: `smtp://varda:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    MAIL_FROM: 'Varða <varda@example.test>',
  });
}

test('delivers a mail with Icelandic characters intact', async () => {
  await createMailer().send(MAIL);
  const from = { name: 'Varða', address: 'varda@example.test' };
  expect(deliveries).toMatchObject([
    { recipients: [MAIL.to], message: { from, subject: MAIL.subject, text: MAIL.text } },
  ]);
});

test('a line break in the subject does not create a header', async () => {
  await createMailer().send({ ...MAIL, subject: 'Anna\r\nCc: other@example.test' });
  expect(deliveries[0].message.subject).toBe('Anna Cc: other@example.test');
});

test('rejects if the server refuses the recipient', async () => {
  await expect(createMailer().send({ ...MAIL, to: UNKNOWN_RECIPIENT })).rejects.toThrow(
    'Unknown recipient'
  );
});

test('rejects if authentication fails', async () => {
  await expect(createMailer({ password: 'incorrect' }).send(MAIL)).rejects.toThrow(
    'Invalid credentials'
  );
});

test('rejects if the server is unreachable', async () => {
  await expect(createMailer({ port: await reservePort() }).send(MAIL)).rejects.toThrow(
    'ECONNREFUSED'
  );
});
