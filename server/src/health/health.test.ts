import { MINUTE_MS } from '@varda/core/clock';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';

let offsetMs = 0;
const clock = { now: () => new Date(Date.now() + offsetMs) };
const server = await startTestServer({ outside: { clock } });
afterAll(server.close);

test('reports ok after every sweep has run', async () => {
  await server.advance(0);

  expect(await server.guest.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok', stalled: [] },
  });
});

test('lists the sweeps that missed three intervals, and keeps status 200', async () => {
  await server.advance(0);
  offsetMs += 16 * MINUTE_MS;
  const expectedNames = server.sweeps
    .filter((sweep) => sweep.everyMinutes <= 5)
    .map((sweep) => sweep.name);

  expect(await server.guest.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'stalled', stalled: expectedNames },
  });
});
