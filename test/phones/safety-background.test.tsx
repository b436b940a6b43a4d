import { afterEach, expect, jest, test } from '@jest/globals';
import notifee, { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import axios, { AxiosError } from 'axios';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';
import { GEOFENCE_TASK, LOCATION_TASK } from '@/services/position/phone-location';
import { SAMPLE_USER } from './sample-user';

// Nothing is rendered in this file, as on a background launch.

const GULLFOSS = { latitude: 64.3271, longitude: -20.1199 };
const THINGVELLIR = { latitude: 64.2555, longitude: -21.1297 };
const NOTIFICATION = { id: 'id', channel: 'alarm', title: 'Title', body: 'Body', path: '/safety' };

axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

let app;
afterEach(() => {
  app?.stop();
  jest.clearAllMocks();
});

const toLocation = (point) => ({ coords: { ...point, accuracy: 10 }, timestamp: Date.now() });

function runTask(taskName, data) {
  const [, executeTask] = defineTask.mock.calls.findLast(([name]) => name === taskName);
  return executeTask({ data, error: null });
}

function buildApp(database, foreground) {
  app?.stop();
  app = createApp({
    ...createPhone(),
    openDatabase: async () => database,
    watchConditions: (listener) => listener({ foreground, online: true }),
  });
}

/** Starts a trip in the foreground, then builds the app again as a background launch would. */
async function startTripAndRelaunch() {
  const granted = { granted: true, canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue(granted);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(granted);
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(THINGVELLIR));
  const database = await createPhone().openDatabase();

  buildApp(database, true);
  await app.start();
  await app.session.begin({ token: 'test-token', user: SAMPLE_USER });
  await app.position.refreshFix();
  await app.tracking.startTrip({
    contactUserId: crypto.randomUUID(),
    destLat: GULLFOSS.latitude,
    destLng: GULLFOSS.longitude,
    destName: 'Gullfoss',
    tappedAt: new Date().toISOString(),
    expectedArrival: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await app.sync.flush();

  buildApp(database, false);
  // As in the entry module, the start is not awaited before a task event arrives.
  void app.start();
}

async function listQueuedActions() {
  return (await app.sync.unsent('tracking')).map(({ path }) => path.split('/').at(-1));
}

test('a geofence entry on a background launch queues and announces the arrival', async () => {
  await startTripAndRelaunch();
  const [, [region]] = Location.startGeofencingAsync.mock.lastCall;
  Location.getCurrentPositionAsync.mockImplementation(async () => toLocation(GULLFOSS));
  await runTask(GEOFENCE_TASK, { eventType: Location.GeofencingEventType.Enter, region });

  expect(region).toMatchObject({ ...GULLFOSS, radius: 300 });
  expect(await listQueuedActions()).toEqual(['safety-trips', 'arrive']);
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'You have arrived: Gullfoss' })
  );
});

test('the initial Exit event of a geofence is no arrival', async () => {
  await startTripAndRelaunch();
  const [, [region]] = Location.startGeofencingAsync.mock.lastCall;
  await runTask(GEOFENCE_TASK, { eventType: Location.GeofencingEventType.Exit, region });
  expect(await listQueuedActions()).toEqual(['safety-trips']);
});

test('a fix from the location task on a background launch queues the arrival', async () => {
  await startTripAndRelaunch();
  await runTask(LOCATION_TASK, { locations: [toLocation(GULLFOSS)] });
  expect(await listQueuedActions()).toEqual(['safety-trips', 'arrive']);
});

test('the location task starts only in the foreground, without pausing or a distance filter', async () => {
  await startTripAndRelaunch();
  await runTask(LOCATION_TASK, { locations: [] });
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [LOCATION_TASK, { distanceInterval: 0, pausesUpdatesAutomatically: false }],
  ]);
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'the grant %j is not precise',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await createPhone().location.getPermission()).toMatchObject({
      granted: true,
      precise: false,
    });
  }
);

test('Notifee’s validators accept the channels, the service notification and the reminder', async () => {
  await startTripAndRelaunch();
  await app.started;
  const [reminder, trigger] = notifee.createTriggerNotification.mock.lastCall;

  expect(notifee.createChannels.mock.lastCall[0].map(validateAndroidChannel)).toHaveLength(6);
  expect(() => validateTrigger(trigger)).not.toThrow();
  for (const notification of [reminder, ...notifee.displayNotification.mock.calls.flat()]) {
    expect(() => validateNotification(notification)).not.toThrow();
  }
});

test('without the exact-alarm permission, Android schedules an inexact reminder', async () => {
  const android = { alarm: AndroidNotificationSetting.DISABLED };
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 1, android });
  await createPhone().alerts.scheduleNotification(NOTIFICATION, new Date(Date.now() + 60_000));

  const [, { alarmManager }] = notifee.createTriggerNotification.mock.lastCall;
  expect(alarmManager.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE).toBe(Platform.OS === 'android');
});

test('markup in a notification is escaped on Android only', async () => {
  await createPhone().alerts.displayNotification({ ...NOTIFICATION, title: '<b>A & B' });
  const expectedTitle = Platform.OS === 'android' ? '&lt;b>A &amp; B' : '<b>A & B';
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});
