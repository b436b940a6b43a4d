import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { createLog } from '../log.ts';
import { outboxSweep, queueMails } from './outbox.service.ts';

let server, user, attempts, acceptedSubjects, isRejected;

const mailer = {
  async send(mail) {
    attempts.push(mail);
    if (isRejected(mail)) throw new Error('451 try again later');
    acceptedSubjects.push(mail.subject);
  },
};

beforeAll(async () => {
  server = await startTestServer({ outside: { mailer }, log: createLog('silent') });
  user = await server.signIn();
});
beforeEach(async () => {
  await server.sql('delete from mail_outbox');
  [attempts, acceptedSubjects, isRejected] = [[], [], () => false];
});
afterAll(() => server.close());

function queueThread(...subjects) {
  const fields = { userId: user.id, threadKey: 'thread', text: 'text', isUrgent: true };
  const mails = subjects.map((subject) => ({ ...fields, subject }));
  return queueMails(server.context.db, mails, server.context.clock.now());
}

test('after an outage, every mail of a thread is sent once and in order', async () => {
  isRejected = () => true;
  await queueThread('start', 'alarm', 'all-clear');
  await server.advance(0);
  isRejected = () => false;
  await server.advance(1);
  await server.advance(10);
  expect(acceptedSubjects).toEqual(['start', 'alarm', 'all-clear']);
});

test('a failed mail is not retried before its backoff has elapsed', async () => {
  isRejected = () => true;
  await queueThread('alarm');
  const now = server.context.clock.now();
  await outboxSweep.run(server.context, now);
  await outboxSweep.run(server.context, new Date(now.getTime() + 4000));
  expect(attempts).toHaveLength(1);
});

test('a retry reuses the Message-ID', async () => {
  isRejected = () => attempts.length === 1;
  await queueThread('alarm');
  await server.advance(0);
  await server.advance(1);
  expect(attempts[0].messageId).toMatch(/^<.+@.+>$/);
  expect(attempts[1].messageId).toBe(attempts[0].messageId);
});

test('a rejected mail neither blocks nor follows a later mail of its thread', async () => {
  isRejected = ({ subject }) => subject === 'all-clear';
  await queueThread('all-clear', 'second alarm');
  await server.advance(0);
  isRejected = () => false;
  await server.advance(10);
  expect(acceptedSubjects).toEqual(['second alarm']);
});

test('an undeliverable mail is deleted after seven days', async () => {
  isRejected = () => true;
  await queueThread('alarm');
  await server.advance(7 * 24 * 60 + 1);
  expect(await server.sql('select from mail_outbox')).toEqual([]);
});
