import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { withinDailyLimit } from './daily-limit.service.ts';

const server = await startTestServer();
afterAll(server.close);

async function successes(userId, instant, calls, work = async () => 'plan') {
  const context = { ...server.context, clock: { now: () => new Date(instant) } };
  const results = await Promise.allSettled(
    Array.from({ length: calls }, () => withinDailyLimit(context, userId, 'plan', work))
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test('of many calls at once ten succeed, and ten more after midnight in Iceland', async () => {
  const { id } = await server.signIn();
  expect(await successes(id, '2027-07-01T00:00:00Z', 25)).toBe(10);
  expect(await successes(id, '2027-07-01T23:59:59Z', 1)).toBe(0);
  expect(await successes(id, '2027-07-02T00:00:00Z', 25)).toBe(10);
});

test('failures are not counted', async () => {
  const { id } = await server.signIn();
  await successes(id, '2027-07-01T12:00:00Z', 8, () => Promise.reject(new Error('model down')));
  expect(await successes(id, '2027-07-01T12:00:00Z', 11)).toBe(10);
});
