import { describe, expect, vi } from 'vitest';
import { createErrorResponse, type FaultProxy } from '../../../test/support/sync/fault-proxy.ts';
import { createPut, createTrip } from '../../../test/support/sync/fixtures.ts';
import { test } from '../../../test/support/sync/phone-test.ts';

const trip = createTrip();

function createTrips(count: number) {
  return Array.from({ length: count }, (_, index) => createTrip({ title: `Trip ${index}` }));
}

function getPushedIds(proxy: FaultProxy) {
  return proxy.getRequests('/sync/edits').flatMap(({ body }) => body?.edits.map(({ id }) => id));
}

describe('push', () => {
  test('sends edits in queue order across batches', async ({ phone, proxy }) => {
    const trips = createTrips(100);
    await phone.app.sync.edit(trips.map((record) => ({ kind: 'trip', put: record })));
    await phone.syncOnce();
    expect(getPushedIds(proxy)).toEqual(trips.map(({ id }) => id));
  });

  test('applies an edit once when its response is lost', async ({ phone, proxy, user }) => {
    await phone.app.sync.put('trip', trip);
    proxy.setFaults({ onResponse: () => 'drop' });
    await phone.syncOnce();
    const { cursor } = (await user.get('/sync/changes')).body;

    proxy.setFaults({});
    await phone.syncOnce();
    expect(getPushedIds(proxy)).toEqual([trip.id, trip.id]);
    expect((await user.get('/sync/changes')).body.cursor).toBe(cursor);
  });

  test.for([
    ['a 500', createErrorResponse(500)],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ["a captive portal's 200", { status: 200, body: '<html>Log in</html>' }],
    ["a proxy's 400", { status: 400, body: '<html>Bad request</html>' }],
  ] as const)('keeps the queue after %s', async ([, response], { phone, proxy }) => {
    await phone.app.sync.put('trip', trip);
    proxy.setFaults({ onRequest: () => response });
    await phone.syncOnce();
    expect(phone.app.sync.state.getState()).toMatchObject({ waiting: 1, failing: true });
  });

  test('rejects only the edit that makes a batch fail with 400', async ({ phone, proxy, user }) => {
    const trips = createTrips(5);
    await phone.app.sync.edit(trips.map((record) => ({ kind: 'trip', put: record })));
    proxy.setFaults({
      onRequest: ({ body }) =>
        body?.edits?.some(({ id }) => id === trips[2].id) ? createErrorResponse(400) : undefined,
    });
    await phone.syncOnce();
    expect(phone.app.sync.state.getState().rejected).toMatchObject([
      { summary: { subject: 'Trip 2' } },
    ]);
    expect((await user.get('/trips')).body.trips).toHaveLength(4);
  });
});

describe('pull', () => {
  test('fetches every page in one exchange', async ({ phone, user }) => {
    const edits = createTrips(250).map((record) => createPut('trip', record));
    await user.post('/sync/edits', { edits });
    await phone.syncOnce();
    expect(await phone.app.sync.list('trip')).toHaveLength(250);
  });

  test('notifies watchers of the stored pages when a later page fails', async ({
    phone,
    proxy,
    user,
  }) => {
    const edits = createTrips(250).map((record) => createPut('trip', record));
    await user.post('/sync/edits', { edits });
    const listener = vi.fn();
    phone.app.db.watch((topics) => topics.includes('trip') && listener());
    proxy.setFaults({ onResponse: ({ query }) => Number(query.limit) > 128 && 'drop' });
    await phone.syncOnce();
    expect(listener).toHaveBeenCalledOnce();
  });

  test('still runs when the push fails with 500', async ({ phone, proxy, user }) => {
    await user.post('/sync/edits', { edits: [createPut('trip', trip)] });
    await phone.app.sync.put('trip', createTrip());
    proxy.setFaults({ onRequest: ({ body }) => body && createErrorResponse(500) });
    await phone.syncOnce();
    expect(await phone.app.sync.get('trip', trip.id)).toMatchObject(trip);
  });

  test('makes progress on a connection that drops large pages', async ({ phone, proxy, user }) => {
    const edits = createTrips(100).map((record) => createPut('trip', record));
    await user.post('/sync/edits', { edits });
    proxy.setFaults({ onResponse: ({ query }) => Number(query.limit) > 64 && 'drop' });
    await phone.syncOnce();
    await phone.syncOnce();
    expect(await phone.app.sync.list('trip')).toHaveLength(100);
  });

  test('does not overwrite an edit made while it is in flight', async ({ phone, proxy, user }) => {
    await user.post('/sync/edits', { edits: [createPut('trip', trip)] });
    proxy.setFaults({
      async onResponse() {
        phone.set({ online: false });
        await phone.app.sync.put('trip', { ...trip, title: 'Renamed' });
      },
    });
    await phone.syncOnce();
    expect(await phone.app.sync.get('trip', trip.id)).toMatchObject({ title: 'Renamed' });
  });

  test('stores nothing if the user signs out while it is in flight', async ({
    phone,
    proxy,
    user,
  }) => {
    await user.post('/sync/edits', { edits: [createPut('trip', trip)] });
    proxy.setFaults({ onResponse: () => phone.app.session.end() });
    await phone.syncOnce();
    expect(await phone.file.all('SELECT * FROM pulled_records')).toEqual([]);
  });
});
