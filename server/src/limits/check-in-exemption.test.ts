import { afterAll, expect, test } from 'vitest';
import { startSafetyTrip } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

const MAX_REQUESTS = 40;
const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE: String(MAX_REQUESTS) } });
afterAll(server.close);

test.each(['arrive', 'extend', 'cancel'])('%s succeeds for a rate-limited user', async (action) => {
  const { traveller, trip } = await startSafetyTrip(server);
  await Promise.all(Array.from({ length: MAX_REQUESTS }, () => traveller.get('/me')));
  expect((await traveller.get('/me')).status).toBe(429);

  const response = await traveller.post(`/safety-trips/${trip.id}/${action}`, {
    actionId: crypto.randomUUID(),
    tappedAt: server.context.clock.now(),
  });

  expect(response.status).toBe(200);
});
