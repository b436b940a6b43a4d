import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { createFix, DESTINATION, ON_THE_WAY } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { NO_LOCATION_PERMISSION } from './location-provider';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function launchWithProfile(profileChange) {
  const user = await server.signIn();
  const { phone, app } = await launchSignedInPhone(server, user, { position: ON_THE_WAY });
  await app.account.updateProfile(profileChange);
  await app.sync.flush();
  const getServerLat = async () => (await user.get('/me')).body.lastLat;
  return { phone, app, getServerLat };
}

describe('the current fix', () => {
  test('is not replaced by an older fix', async () => {
    const { app } = await launchWithProfile({ shareLocation: false });
    await app.position.acceptFix(createFix(DESTINATION, new Date(Date.now() - 60_000)));
    expect(app.position.state.getState().fix).toMatchObject(ON_THE_WAY);
  });

  test('is restored after a restart without a new fix', async () => {
    const { phone } = await launchWithProfile({ shareLocation: false });
    phone.location.system.currentFix = null;
    expect((await phone.launch()).position.state.getState().fix).toMatchObject(ON_THE_WAY);
  });

  test('is not restored after a sign-out', async () => {
    const { phone, app } = await launchWithProfile({ shareLocation: false });
    await app.account.signOut();
    phone.location.system.currentFix = null;
    expect((await phone.launch()).position.state.getState().fix).toBeNull();
  });

  test('is null after the permission was revoked in the settings', async () => {
    const { phone, app } = await launchWithProfile({ shareLocation: false });
    phone.set({ foreground: false });
    phone.location.system.permission = NO_LOCATION_PERMISSION;
    phone.set({ foreground: true });
    await expect.poll(() => app.position.state.getState().fix).toBeNull();
  });
});

describe('reporting', () => {
  test.each([{ shareLocation: true }, { quakeRadiusKm: 100 }])('starts with %j', async (change) => {
    const { getServerLat } = await launchWithProfile(change);
    await expect.poll(getServerLat).toBe(ON_THE_WAY.lat);
  });

  test.each([{ shareLocation: false }, { quakeRadiusKm: 100, quakeAlerts: false }])(
    'is off with %j',
    async (change) => {
      const { app, getServerLat } = await launchWithProfile(change);
      await app.position.reportNow();
      expect(await getServerLat()).toBeNull();
    }
  );

  test.each(['online', 'foreground'])('runs when %s becomes true', async (condition) => {
    const { phone, app, getServerLat } = await launchWithProfile({ shareLocation: true });
    await app.position.reportNow();
    phone.set({ [condition]: false });
    phone.location.emitFix(createFix(DESTINATION));
    phone.set({ [condition]: true });
    await expect.poll(getServerLat).toBe(DESTINATION.lat);
  });

  test('sends 3 of 30 background fixes that are a minute apart', async () => {
    const { phone, app, getServerLat } = await launchWithProfile({ shareLocation: true });
    await expect.poll(getServerLat).not.toBeNull();
    phone.set({ foreground: false });
    await app.position.reportNow();
    const apiCall = vi.spyOn(app.api, 'call');
    for (let minute = 0; minute < 30; minute++) {
      phone.shiftClock(60_000);
      await phone.location.emitBackgroundFixes([createFix(DESTINATION, app.clock.now())]);
    }
    expect(apiCall.mock.calls.filter(([, path]) => path === '/me/position')).toHaveLength(3);
  });

  test('turning sharing off while offline stops the background task', async () => {
    const { phone, app } = await launchWithProfile({ shareLocation: true });
    expect(phone.location.system.backgroundUpdates).not.toBeNull();
    phone.set({ online: false });
    await app.account.updateProfile({ shareLocation: false });
    await expect.poll(() => phone.location.system.backgroundUpdates).toBeNull();
  });
});
