import { HOUR_MS, MINUTE_MS } from '@varda/core/clock';
import { describe, expect, vi } from 'vitest';
import { migrate } from '@/services/db/migrate';
import { MIGRATIONS } from '@/services/db/migrations';
import { createItem, createSavedPlace, createTrip } from '../../../test/support/sync/fixtures.ts';
import { test } from '../../../test/support/sync/phone-test.ts';

const trip = createTrip();
const item = createItem(trip.id);

describe('local edits', () => {
  test('are readable before they are sent', async ({ phone }) => {
    await phone.app.sync.put('trip', trip);
    expect(await phone.app.sync.list('trip')).toMatchObject([trip]);
  });

  test("notify watchers of the kind and of its children's kind", async ({ phone }) => {
    const listener = vi.fn();
    phone.app.db.watch(listener);
    await phone.app.sync.put('trip', trip);
    expect(listener).toHaveBeenCalledWith(['trip', 'planItem']);
  });

  test('roll back together when one is invalid', async ({ phone }) => {
    const edit = phone.app.sync.edit([
      { kind: 'trip', put: trip },
      { kind: 'planItem', put: { ...item, title: '' } },
    ]);
    await expect(edit).rejects.toThrow();
    expect(await phone.app.sync.list('trip')).toEqual([]);
  });

  test('hide the items of a deleted trip', async ({ phone }) => {
    await phone.app.sync.put('trip', trip);
    await phone.app.sync.put('planItem', item);
    await phone.app.sync.remove('trip', trip.id);
    expect(await phone.app.sync.list('planItem')).toEqual([]);
  });

  test('are rejected for a guest', async ({ phone }) => {
    await phone.app.session.end();
    await expect(phone.app.sync.put('trip', trip)).rejects.toMatchObject({ code: 'signed_out' });
  });
});

describe('the edit queue', () => {
  test('lists each waiting record once, with its latest title', async ({ phone }) => {
    await phone.app.sync.put('trip', trip);
    await phone.app.sync.put('trip', { ...trip, title: 'Westfjords' });
    expect(await phone.app.sync.listWaiting(10)).toEqual([
      { kind: 'trip', subject: 'Westfjords', removed: false },
    ]);
  });

  test('is sent automatically on reconnect', async ({ phone, user }) => {
    await phone.app.sync.put('trip', trip);
    phone.set({ online: true });
    await vi.waitUntil(() => phone.app.sync.state.getState().waiting === 0, { timeout: 10_000 });
    expect((await user.get('/trips')).body.trips).toMatchObject([trip]);
  });

  test('survives a kill', async ({ phone, user }) => {
    await phone.app.sync.put('trip', trip);
    await phone.relaunch();
    await phone.syncOnce();
    expect((await user.get('/trips')).body.trips).toMatchObject([trip]);
  });

  test('survives an upgrade that migrates the database', async ({ phone, user }) => {
    await phone.app.sync.put('trip', trip);
    await phone.kill();
    const upgrade = { name: 'upgrade', statements: 'ALTER TABLE queued_edits ADD COLUMN extra' };
    await migrate(phone.file, [...MIGRATIONS, upgrade]);
    await phone.relaunch();
    await phone.syncOnce();
    expect((await user.get('/trips')).body.trips).toMatchObject([trip]);
  });

  test('survives a 401 and is sent after the next sign-in', async ({ phone, server, user }) => {
    await phone.app.sync.put('trip', trip);
    server.revokeToken(user.token);
    await phone.syncOnce();
    expect(phone.app.session.state.getState().expired).toBe(true);

    const newSession = await server.signIn(user.email);
    await phone.app.session.begin(newSession);
    await phone.syncOnce();
    expect((await newSession.get('/trips')).body.trips).toMatchObject([trip]);
  });

  test('is invisible to the next user', async ({ phone, server }) => {
    await phone.app.sync.put('trip', trip);
    await phone.app.session.begin(await server.signIn());
    expect(await phone.app.sync.list('trip')).toEqual([]);
    expect(await phone.app.sync.listWaiting(10)).toEqual([]);
  });

  test('is not sent by the next user', async ({ phone, server, proxy }) => {
    await phone.app.sync.put('trip', trip);
    await phone.app.session.begin(await server.signIn());
    await phone.syncOnce();
    expect(proxy.getRequests('/sync/edits')).toEqual([]);
  });
});

describe('two phones', () => {
  test.beforeEach(async ({ phone, secondPhone }) => {
    phone.shiftClock(-MINUTE_MS);
    await phone.app.sync.put('trip', trip);
    await phone.app.sync.put('planItem', item);
    phone.shiftClock(MINUTE_MS);
    await phone.syncOnce();
    await secondPhone.syncOnce();
  });

  test('an earlier offline edit does not revive a deleted item', async ({ phone, secondPhone }) => {
    secondPhone.shiftClock(-HOUR_MS);
    await secondPhone.app.sync.put('planItem', { ...item, title: 'Earlier' });
    await phone.app.sync.remove('planItem', item.id);
    await phone.syncOnce();
    await secondPhone.syncOnce();
    expect(await secondPhone.app.sync.list('planItem')).toEqual([]);
  });

  test('a slow clock can overwrite a record it has pulled', async ({ phone, secondPhone }) => {
    secondPhone.shiftClock(-HOUR_MS);
    await secondPhone.app.sync.put('trip', { ...trip, title: 'Renamed' });
    await secondPhone.syncOnce();
    await phone.syncOnce();
    expect(await phone.app.sync.get('trip', trip.id)).toMatchObject({ title: 'Renamed' });
  });

  test('a slow clock can delete a trip whose items it has pulled', async ({ secondPhone }) => {
    secondPhone.shiftClock(-HOUR_MS);
    await secondPhone.app.sync.remove('trip', trip.id);
    await secondPhone.syncOnce();
    expect(await secondPhone.app.sync.list('trip')).toEqual([]);
  });

  test('an item added to a deleted trip is reported', async ({ phone, secondPhone }) => {
    await phone.app.sync.remove('trip', trip.id);
    await phone.syncOnce();
    await secondPhone.app.sync.put('planItem', createItem(trip.id, { title: 'Geysir' }));
    await secondPhone.syncOnce();
    expect(secondPhone.app.sync.state.getState().rejected).toMatchObject([
      { reason: 'trip_deleted', summary: { kind: 'planItem', subject: 'Geysir' } },
    ]);
  });
});

describe('a rejected edit', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.app.sync.put('savedPlace', createSavedPlace('atlantis'));
    await phone.app.sync.put('trip', trip);
    await phone.syncOnce();
  });

  test('does not block later edits', async ({ user }) => {
    expect((await user.get('/trips')).body.trips).toMatchObject([trip]);
  });

  test('is reverted locally', async ({ phone }) => {
    expect(await phone.app.sync.list('savedPlace')).toEqual([]);
  });

  test('is still reported after a restart', async ({ phone }) => {
    await phone.relaunch();
    expect(phone.app.sync.state.getState().rejected).toMatchObject([{ reason: 'place_removed' }]);
  });

  test('can be dismissed', async ({ phone }) => {
    const { sync } = phone.app;
    await sync.dismiss(sync.state.getState().rejected);
    expect(sync.state.getState().rejected).toEqual([]);
  });
});
