import { createLog } from '@varda/server/log';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFixture } from '../access/fixture.ts';
import { ROUTE_CASES } from '../access/route-cases.ts';
import { prepareValidRequest, sendValidRequest } from '../access/valid-request.ts';
import { DESTINATION, ON_THE_WAY, startSafetyTrip } from '../support/safety.ts';
import { startTestServer } from '../support/server.ts';
import { createUniqueEmail, requestCode } from '../support/sign-in.ts';

const lines = [];
const server = await startTestServer({
  log: createLog('debug', { write: (line) => lines.push(line) }),
});
afterAll(server.close);

const tokens = [];
const codes = [];

async function callEveryRoute() {
  for (const route of Object.keys(ROUTE_CASES)) {
    const request = await prepareValidRequest(route, await createFixture(server));
    if (request.token) tokens.push(request.token);
    await sendValidRequest(server.url, request);
  }
}

async function signInWithEmail() {
  const email = createUniqueEmail();
  const code = await requestCode(server, email);
  codes.push(code);
  tokens.push((await server.guest.post('/auth/email', { email, code })).body.token);
}

/** The error of a constraint violation quotes the query's parameters and the failing row. */
async function failQueriesWithPositions() {
  const { reportFix } = await startSafetyTrip(server);
  await reportFix(ON_THE_WAY);
  await server.sql('alter table safety_trips add constraint fault check (false) not valid');
  await server.advance(60);
  await reportFix(ON_THE_WAY);
}

beforeAll(async () => {
  await callEveryRoute();
  await signInWithEmail();
  await failQueriesWithPositions();
}, 120_000);

function findLines(secrets) {
  const pattern = new RegExp(secrets.map((secret) => `(?<![\\d.])${secret}(?!\\d)`).join('|'));
  return lines.filter((line) => pattern.test(line));
}

test.each(['request completed', 'request failed', 'sweep failed'])(
  'the log has "%s"',
  (message) => {
    expect(findLines([message])).not.toEqual([]);
  }
);

test('the log has no part of a token', () => {
  expect(findLines(tokens.flatMap((token) => token.split('.')))).toEqual([]);
});

test('the log has no sign-in code', () => {
  expect(findLines(codes)).toEqual([]);
});

test('the log has no position', () => {
  expect(findLines([ON_THE_WAY, DESTINATION].flatMap(Object.values))).toEqual([]);
});

test('the log has no email address', () => {
  expect(lines.filter((line) => line.includes('example.test'))).toEqual([]);
});
