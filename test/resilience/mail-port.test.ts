import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sendMail } from '../support/mail.ts';
import { startTestServer } from '../support/server.ts';

// In SMTP, a 5xx reply is a permanent rejection of the input, and 451 is a server failure.

const server = await startTestServer();
afterAll(server.close);
const SENDER_COMMAND = 'MAIL FROM:<sender@example.test>';

async function openSession() {
  const socket = connect(Number(server.environment.SMTP_IN_PORT), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  const lines = createInterface({ input: socket })[Symbol.asyncIterator]();
  const readReplyCode = async () => Number.parseInt((await lines.next()).value, 10);
  function sendCommand(command) {
    socket.write(`${command}\r\n`, 'latin1');
    return readReplyCode();
  }
  await readReplyCode();
  await sendCommand('HELO example.test');
  return { socket, sendCommand };
}

test.each([
  ['an unknown command', ['LAUNCH']],
  ['binary data', ['\0\xff\xfe\x01']],
  ['DATA without a recipient', [SENDER_COMMAND, 'DATA']],
  ['an oversize SIZE', [`${SENDER_COMMAND} SIZE=${'9'.repeat(30)}`]],
  ['a NUL in the recipient', [SENDER_COMMAND, 'RCPT TO:<a\0b@import.varda.test>']],
  [
    'a lone surrogate in the recipient',
    [SENDER_COMMAND, 'RCPT TO:<\xed\xa0\x80@import.varda.test>'],
  ],
  ['a long recipient', [SENDER_COMMAND, `RCPT TO:<${'a@'.repeat(1500)}import.varda.test>`]],
])('%s is rejected permanently', async (_description, commands) => {
  const { sendCommand } = await openSession();
  let replyCode;
  for (const command of commands) replyCode = await sendCommand(command);

  expect(replyCode).toBeGreaterThanOrEqual(500);
});

test('a command line without an end is rejected', async () => {
  const { socket } = await openSession();
  socket.write('x'.repeat(60_000));

  expect(String(await once(socket, 'data'))).toMatch(/^[45]\d\d /);
});

test('a disconnect during DATA stores nothing', async () => {
  const { user, get } = await server.signIn();
  const { socket, sendCommand } = await openSession();
  for (const command of [SENDER_COMMAND, `RCPT TO:<${user.importAddress}>`, 'DATA']) {
    await sendCommand(command);
  }
  await once(socket.end('Subject: Truncated\r\n\r\ntext'), 'close');
  await sendMail(server, user.importAddress, { subject: 'Complete', text: 'text' });

  expect((await get('/imports')).body.imports).toMatchObject([{ subject: 'Complete' }]);
});
