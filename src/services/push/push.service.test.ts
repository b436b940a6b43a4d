import notifee, { EventType } from '@notifee/react-native';
import { sendPushes } from '@varda/server/push/push.service';
import { defineTask } from 'expo-task-manager';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { ON_THE_WAY, prepareSafetyTrip } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createPhoneAlerts } from './phone-alerts';

// PostgreSQL, the server, the stream and the production provider run unmodified. Only the native
// modules are mocked.

const displayed = vi.hoisted(() => new Map());

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo/fetch', () => ({ fetch }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));
vi.mock('@notifee/react-native', async () => ({
  ...(await import('@notifee/react-native/dist/types/Notification')),
  ...(await import('@notifee/react-native/dist/types/NotificationAndroid')),
  ...(await import('@notifee/react-native/dist/types/Trigger')),
  default: {
    displayNotification: vi.fn(async (notification) =>
      displayed.set(notification.id, notification)
    ),
    cancelNotification: async (id) => displayed.delete(id),
    getDisplayedNotifications: async () =>
      [...displayed.values()].map((notification) => ({ notification })),
    stopForegroundService: async () => displayed.delete('connection'),
    getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 1 } }),
    getTriggerNotificationIds: async () => [],
    getInitialNotification: async () => null,
    cancelTriggerNotification: vi.fn(),
    createChannels: vi.fn(async () => {}),
    isChannelBlocked: vi.fn(),
    isBatteryOptimizationEnabled: vi.fn(),
    registerForegroundService: vi.fn(),
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
  },
}));

const BERLIN = { lat: 52.52, lng: 13.4 };
let server;
beforeAll(async () => (server = await startTestServer({ settings: { LOG_LEVEL: 'error' } })));
afterAll(() => server.close());
beforeEach(() => {
  displayed.clear();
  vi.clearAllMocks();
});

function launchPhone(user, { position = BERLIN, ...alertOverrides } = {}) {
  const alerts = { ...createPhoneAlerts(), ...alertOverrides };
  return launchSignedInPhone(server, user, { position, device: { alerts } });
}

const listDisplayCalls = () =>
  notifee.displayNotification.mock.calls.flat().filter(({ id }) => id !== 'connection');
const listSenders = () => listDisplayCalls().map(({ body }) => body.split(' ')[0]);
const runCatchUpTask = () => defineTask.mock.lastCall[1]();

function queuePayloads(user, payloads) {
  const { db, clock } = server.context;
  return sendPushes(
    db,
    payloads.map((payload) => ({ userId: user.id, payload })),
    clock.now()
  );
}

function queueFriendRequests(user, ...senderNames) {
  const toPayload = (senderName) => ({
    kind: 'friend_request',
    data: { friendshipId: senderName, senderName },
  });
  return queuePayloads(user, senderNames.map(toPayload));
}

async function raiseAlarm() {
  const fixture = await prepareSafetyTrip(server);
  const { app } = await launchPhone(fixture.contact);
  await fixture.start();
  await fixture.reportFix(ON_THE_WAY);
  await expect.poll(listDisplayCalls).toHaveLength(1);
  await server.advance(60);
  await expect.poll(listDisplayCalls).toHaveLength(2);
  return { ...fixture, app, notification: listDisplayCalls()[1] };
}

describe('an alarm', () => {
  test('reaches Notifee on the alarm channel, with the position', async () => {
    expect((await raiseAlarm()).notification).toMatchObject({
      title: 'Anna has not checked in',
      body: expect.stringContaining('64.25551, -21.12972'),
      android: { channelId: 'alarm', loopSound: true },
      ios: { interruptionLevel: 'timeSensitive' },
    });
  });

  test('opens the trip when tapped', async () => {
    const { app, notification, tripId } = await raiseAlarm();
    await notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: { notification },
    });
    expect(app.push.state.getState().pendingPath).toBe(`/watch/${tripId}`);
  });

  test('is replaced by its all-clear', async () => {
    await (await raiseAlarm()).checkIn('arrive');
    await expect
      .poll(() => [...displayed.values()])
      .toMatchObject([{ title: 'All clear: Anna has checked in' }]);
  });
});

describe('each push is displayed once', () => {
  test('across an app restart', async () => {
    const user = await server.signIn();
    const { phone } = await launchPhone(user);
    await queueFriendRequests(user, 'Before');
    await runCatchUpTask();
    await phone.kill();
    displayed.clear();
    await queueFriendRequests(user, 'During');
    await phone.launch();
    await expect.poll(listSenders).toEqual(['Before', 'During']);
  });

  test('across a dropped stream', async () => {
    const user = await server.signIn();
    await launchPhone(user);
    await queueFriendRequests(user, 'Before');
    await expect.poll(listSenders).toHaveLength(1);
    await server.sql(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'varda-push-listener'`);
    await queueFriendRequests(user, 'During');
    await expect.poll(listSenders).toEqual(['Before', 'During']);
  });

  test('by the background task while the stream is closed', async () => {
    const user = await server.signIn();
    const { phone } = await launchPhone(user);
    phone.set({ foreground: false });
    await queueFriendRequests(user, 'Background');
    await Promise.all([runCatchUpTask(), runCatchUpTask()]);
    expect(listSenders()).toEqual(['Background']);
  });

  test('by polling when the network blocks the stream', async () => {
    const user = await server.signIn();
    await queueFriendRequests(user, 'Polled');
    await launchPhone(user, { fetchStream: async () => ({ status: 502, body: null }) });
    await expect.poll(listSenders).toEqual(['Polled']);
  });

  test('after a failed display call, which does not hold back the next push', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const user = await server.signIn();
    await queueFriendRequests(user, 'Failing', 'Next');
    notifee.displayNotification.mockRejectedValueOnce(new Error('native failure'));
    await launchPhone(user);
    await expect.poll(listSenders).toEqual(['Failing', 'Next', 'Failing']);
  });
});

test('a swarm shares one notification and sounds for the first and a stronger quake', async () => {
  const user = await server.signIn();
  await launchPhone(user);
  const fields = { time: '2027-01-08T12:00:00Z', location: { en: 'Grindavík' } };
  const quakes = [3.2, 3.0, 4.1, 3.9].map((magnitude) => ({
    kind: 'quake',
    data: { ...fields, magnitude, quakeId: String(magnitude) },
  }));
  await queuePayloads(user, quakes);

  await expect
    .poll(() => listDisplayCalls().map(({ android }) => android.channelId))
    .toEqual(['quake', 'quake_swarm', 'quake', 'quake_swarm']);
  expect([...displayed.values()]).toMatchObject([{ title: '4 earthquakes, strongest M4.1' }]);
});

describe('the foreground service', () => {
  const isServiceRunning = () => displayed.get('connection')?.android.asForegroundService ?? false;

  test('runs while the user is the contact of an open trip', async () => {
    const { contact, start, checkIn } = await prepareSafetyTrip(server);
    await launchPhone(contact);
    await start();
    await expect.poll(isServiceRunning).toBe(true);
    await checkIn('arrive');
    await expect.poll(isServiceRunning).toBe(false);
  });

  test('runs in Iceland while quake alerts are on', async () => {
    const { app } = await launchPhone(await server.signIn(), { position: ON_THE_WAY });
    await expect.poll(isServiceRunning).toBe(true);
    await app.account.updateProfile({ quakeAlerts: false });
    await expect.poll(isServiceRunning).toBe(false);
  });
});
