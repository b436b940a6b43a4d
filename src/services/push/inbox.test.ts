import { expect, vi } from 'vitest';
import { createNotificationCenter } from '../../../dev/app/notification-center.ts';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { createLocalPushService, createStreamFetch } from '../../../test/support/local-push.ts';
import { test } from '../../../test/support/sync/phone-test.ts';

const QUAKE = {
  kind: 'quake',
  data: { quakeId: 'q1', magnitude: 3.4, time: '2027-01-08T12:00:00Z', location: { en: 'Vík' } },
};
const SAFETY_ALERT = {
  kind: 'safety_alert',
  data: {
    tripId: 'trip-1',
    revision: 3,
    travellerName: 'Anna',
    contactName: 'Björn',
    destName: 'Gullfoss',
    destLat: 64.327,
    destLng: -20.12,
    expectedArrival: '2027-01-08T12:00:00Z',
    lastLat: null,
    lastLng: null,
    lastAccuracyM: null,
    lastFixAt: null,
  },
};

async function launchWithLocalPush(server, user) {
  const localPush = createLocalPushService(user.id);
  const register = vi.spyOn(localPush, 'register');
  const alerts = { ...createNotificationCenter(), fetchStream: createStreamFetch(localPush) };
  const { app } = await launchSignedInPhone(server, user, { device: { alerts } });
  await expect.poll(() => register).toHaveBeenCalled();
  return { app, localPush, listDisplayed: () => [...alerts.system.displayed.values()] };
}

test.for([
  { payload: QUAKE, expected: { channel: 'quake', path: '/quakes' } },
  { payload: SAFETY_ALERT, expected: { channel: 'alarm', path: '/watch/trip-1' } },
])('a $payload.kind push is displayed', async ({ payload, expected }, { server, user }) => {
  const { localPush, listDisplayed } = await launchWithLocalPush(server, user);
  await localPush.send(user.id, payload);
  await expect.poll(listDisplayed).toMatchObject([expected]);
});

test('a repeated push fires onReceive once', async ({ server, user }) => {
  const { app, localPush } = await launchWithLocalPush(server, user);
  const receivedKinds = [];
  app.push.onReceive(({ kind }) => receivedKinds.push(kind));
  for (const payload of [QUAKE, QUAKE, SAFETY_ALERT]) await localPush.send(user.id, payload);
  await expect.poll(() => receivedKinds).toEqual(['quake', 'safety_alert']);
});

test('a push to another user is recorded but not displayed', async ({ server, user }) => {
  const { localPush, listDisplayed } = await launchWithLocalPush(server, user);
  await localPush.send('other-user', SAFETY_ALERT);
  await localPush.send(user.id, QUAKE);
  await expect.poll(listDisplayed).toMatchObject([{ channel: 'quake' }]);
  expect(localPush.sentPushes[0]).toEqual({ userId: 'other-user', payload: SAFETY_ALERT });
});

test('sign-out dismisses the displayed notifications', async ({ server, user }) => {
  const { app, localPush, listDisplayed } = await launchWithLocalPush(server, user);
  await localPush.send(user.id, SAFETY_ALERT);
  await expect.poll(listDisplayed).toHaveLength(1);
  await app.account.signOut();
  await expect.poll(listDisplayed).toEqual([]);
});
