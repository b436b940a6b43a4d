import { afterAll, expect, onTestFinished, test } from 'vitest';
import { buildQuakeReply } from '../../../dev/server/met-office-replies.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.close);

/** Makes every query on `tableName` fail until the test ends. */
async function hideTable(tableName) {
  await server.sql(`alter table ${tableName} rename to hidden`);
  onTestFinished(() => server.sql(`alter table hidden rename to ${tableName}`));
}

async function stallQuakePoll() {
  await server.guest.put('/dev/quakes', { detail: 'not a feature collection' });
  await server.advance(16);
  await server.guest.put('/dev/quakes', buildQuakeReply([]));
}

test('reports ok after every sweep has run', async () => {
  await server.advance(0);

  expect(await server.guest.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok', stalled: [] },
  });
});

test('reports an alarm sweep that has failed for three minutes, with status 200', async () => {
  await hideTable('safety_trips');
  await server.advance(4);

  expect(await server.guest.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'stalled', stalled: ['raise_alarms'] },
  });
});

test('reports a quake poll that has failed for 15 minutes', async () => {
  await stallQuakePoll();

  expect((await server.guest.get('/health')).body.stalled).toEqual(['poll_quakes']);
});

test('reports ok again after a stalled sweep succeeds', async () => {
  await stallQuakePoll();
  await server.advance(5);

  expect((await server.guest.get('/health')).body.status).toBe('ok');
});

test('responds with 503 if its database query fails', async () => {
  await hideTable('sweep_runs');

  expect(await server.guest.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
});
