import { afterAll, expect, test, vi } from 'vitest';
import { callerOf } from '../../../test/support/client.ts';
import { startTestServer } from '../../../test/support/server.ts';
import {
  createIncorrectCode,
  createUniqueEmail,
  readLatestCode,
  requestCode,
  signInWithCode,
} from '../../../test/support/sign-in.ts';
import { createLog } from '../log.ts';

const logLines: string[] = [];
const log = createLog('debug', { write: (line) => void logLines.push(line) });
const server = await startTestServer({ log });
afterAll(server.close);

async function createCredentials() {
  const email = createUniqueEmail();
  return { email, code: await requestCode(server, email) };
}

function submitCode(email: string, code: string) {
  return server.guest.post('/auth/email', { email, code });
}

const INVALID_CODE_RESPONSE = { status: 400, body: { code: 'invalid_code' } };

test('a valid code creates a user without a display name and returns a working token', async () => {
  const email = createUniqueEmail();
  const { token } = (await signInWithCode(server, email)).body;
  const response = await callerOf(server.url, token).get('/me');
  expect(response.body).toMatchObject({ email, displayName: '', shareLocation: false });
});

test('an email matches its account regardless of case and stray spaces', async () => {
  const user = await server.signIn('anna.berg@example.test');
  await server.guest.post('/auth/code', { email: ' Anna. Berg@Example.test\u200b ' });
  const response = await submitCode(
    'ANNA.BERG @example.TEST',
    await readLatestCode(server, user.email)
  );
  expect(response.body.user.id).toBe(user.id);
});

test('a code is accepted with spaces between its digits', async () => {
  const { email, code } = await createCredentials();
  expect((await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test('the mail uses the requested language', async () => {
  const email = createUniqueEmail();
  await server.guest.post('/auth/code', { email, language: 'de' });
  expect((await server.mailsTo(email))[0].subject).toMatch(/^Dein Varða-Code: \d{6}$/);
});

test('sign-in stores the requested language', async () => {
  const response = await server.guest.post('/auth/email', {
    ...(await createCredentials()),
    language: 'is',
  });
  expect(response.body.user.language).toBe('is');
});

test('exactly one of several concurrent submissions of a code succeeds', async () => {
  const { email, code } = await createCredentials();
  const responses = await Promise.all([1, 2, 3, 4].map(() => submitCode(email, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test('a code is rejected for a different email', async () => {
  const { code } = await createCredentials();
  expect(await submitCode(createUniqueEmail(), code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test('a new code invalidates the previous one', async () => {
  const { email, code } = await createCredentials();
  await requestCode(server, email);
  expect(await submitCode(email, code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test('a replaced code stays invalid after its replacement is consumed', async () => {
  const { email, code } = await createCredentials();
  await signInWithCode(server, email);
  expect(await submitCode(email, code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test('a code is valid after 9 minutes', async () => {
  const { email, code } = await createCredentials();
  await server.advance(9);
  expect((await submitCode(email, code)).status).toBe(200);
});

test('a code expires after 10 minutes, even with a failed attempt in between', async () => {
  const { email, code } = await createCredentials();
  await server.advance(6);
  await submitCode(email, createIncorrectCode(code));
  await server.advance(4);
  expect(await submitCode(email, code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test.each([
  { failureCount: 4, expectedStatus: 200 },
  { failureCount: 5, expectedStatus: 429 },
])(
  'the correct code returns $expectedStatus after $failureCount failed attempts',
  async ({ failureCount, expectedStatus }) => {
    const { email, code } = await createCredentials();
    for (let index = 0; index < failureCount; index++)
      await submitCode(email, createIncorrectCode(code));
    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  }
);

test('an email receives at most 5 codes in a 15-minute window', async () => {
  const email = createUniqueEmail();
  const minutesToNextWindow = 15 - ((await server.now()).getUTCMinutes() % 15);
  await server.advance(minutesToNextWindow);
  for (let index = 0; index < 6; index++) await server.guest.post('/auth/code', { email });
  expect(await server.mailsTo(email)).toHaveLength(5);
});

test('concurrent code requests for one email cause no server error', async () => {
  const email = createUniqueEmail();
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => server.guest.post('/auth/code', { email }))
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
});

test('a mailer failure returns 503 mail_failed', async () => {
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  const response = await server.guest.post('/auth/code', { email: createUniqueEmail() });
  expect(response).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
});

test.each([
  '',
  'anna',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
  7,
])('email %j returns 400', async (email) => {
  expect((await server.guest.post('/auth/code', { email })).status).toBe(400);
});

test('a pending sign-in stores neither the code nor the email in plain text', async () => {
  const { email, code } = await createCredentials();
  const rows = await server.sql('select identifier, value from sign_in_codes');
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
});

test('the log contains no email, code or token', async () => {
  const { email, code } = await createCredentials();
  const { token } = (await submitCode(email, code)).body;
  await callerOf(server.url, token).get('/me');
  expect(logLines.join('')).toContain('/auth/email');
  expect(logLines.join('')).not.toMatch(new RegExp(`[" ]${code}|${email}|${token}`));
});
