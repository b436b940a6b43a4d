import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import {
  addMinutes,
  createFix,
  DESTINATION,
  moveNorth,
  ON_THE_WAY,
  prepareSafetyTrip,
} from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { getTripPhase } from './trip-phase';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const getPhase = (app) => getTripPhase(app.tracking.state.getState(), app.clock.now());
const getLocalStatus = (app) => app.tracking.state.getState().trip?.status;
const listReminders = (phone) => [...phone.alerts.system.scheduled.values()];
const listTitles = (phone) => phone.alerts.system.history.map(({ title }) => title);

/** Starts a trip to DESTINATION, expected in 60 minutes, on a phone at `position`. */
async function startOnPhone({ position = ON_THE_WAY, online = true } = {}) {
  const { traveller, contact } = await prepareSafetyTrip(server);
  const { phone, app } = await launchSignedInPhone(server, traveller, { position });
  await app.tracking.refresh();
  phone.set({ online });
  const tappedAt = app.clock.now().toISOString();
  await app.tracking.startTrip({
    contactUserId: contact.id,
    destLat: DESTINATION.lat,
    destLng: DESTINATION.lng,
    destName: 'Gullfoss',
    tappedAt,
    expectedArrival: addMinutes(tappedAt, 60),
  });
  await app.sync.flush();
  const getServerTrip = async () => (await traveller.get('/safety-trips')).body.ownTrip;
  return { phone, app, traveller, contact, tappedAt, getServerTrip };
}

describe('the offline queue', () => {
  test('a start and an extension survive a restart and are applied in order', async () => {
    const { phone, app, tappedAt, getServerTrip } = await startOnPhone({ online: false });
    await app.tracking.checkIn('extend');
    const restartedApp = await phone.launch();
    expect(getPhase(restartedApp)).toBe('unconfirmed');

    phone.set({ online: true });
    await expect.poll(() => getPhase(restartedApp)).toBe('protected');
    expect((await getServerTrip()).expectedArrival).toBe(addMinutes(tappedAt, 90));
  });

  test('an arrival is shown as unsent until the server has it', async () => {
    const { phone, app, getServerTrip } = await startOnPhone();
    phone.set({ online: false });
    await app.tracking.checkIn('arrive');
    expect(getPhase(app)).toBe('unsent');

    phone.set({ online: true });
    await expect.poll(() => getPhase(app)).toBeNull();
    expect((await getServerTrip()).status).toBe('arrived');
  });

  test('a rejected start raises a notification', async () => {
    const { phone, app, contact } = await startOnPhone({ online: false });
    await server.sql('delete from friendships where addressee_id = $1', [contact.id]);
    phone.set({ online: true });
    await expect.poll(() => listTitles(phone)).toEqual(['Tracking didn’t start']);
    expect(getPhase(app)).toBe('failed');
  });

  test('without signal, the phase still follows the deadlines', async () => {
    const { phone, app } = await startOnPhone();
    phone.set({ online: false });
    const phases = [89, 1, 15].map((minutes) => {
      phone.shiftClock(minutes * 60_000);
      return getPhase(app);
    });
    expect(phases).toEqual(['protected', 'overdue', 'alertDue']);
  });
});

describe('the local reminder', () => {
  test('moves with a confirmed extension', async () => {
    const { phone, app, tappedAt } = await startOnPhone();
    await app.tracking.checkIn('extend');
    await expect
      .poll(() => listReminders(phone))
      .toMatchObject([{ fireAt: new Date(addMinutes(tappedAt, 120)) }]);
  });

  test('of an unconfirmed trip is dismissed once the start is confirmed', async () => {
    const { phone, tappedAt } = await startOnPhone({ online: false });
    await expect.poll(() => listReminders(phone)).toHaveLength(1);
    phone.alerts.fireDueNotifications(new Date(addMinutes(tappedAt, 90)));
    expect(listTitles(phone)).toEqual(['Not protected yet']);

    phone.set({ online: true });
    await expect.poll(phone.alerts.listDisplayedIds).toEqual([]);
  });

  test('stays at the server’s deadline while an arrival is unsent', async () => {
    const { phone, app, tappedAt } = await startOnPhone();
    phone.set({ online: false });
    await app.tracking.checkIn('arrive');
    await expect
      .poll(() => listReminders(phone))
      .toMatchObject([
        {
          fireAt: new Date(addMinutes(tappedAt, 90)),
          notification: { title: 'Check-in not sent yet' },
        },
      ]);
  });
});

describe('automatic arrival', () => {
  test('is announced once although phone and server both detect it', async () => {
    const { phone, traveller } = await startOnPhone();
    phone.set({ online: false });
    await phone.location.emitBackgroundFixes([createFix(DESTINATION)]);
    await traveller.post('/me/position', createFix(DESTINATION));
    phone.set({ online: true });
    await phone.alerts.runBackgroundTask();
    expect(listTitles(phone)).toEqual(['You have arrived: Gullfoss']);
  });

  test('is detected in the middle of a batch of fixes', async () => {
    const { phone, getServerTrip } = await startOnPhone();
    const points = [moveNorth(DESTINATION, -900), DESTINATION, moveNorth(DESTINATION, 900)];
    await phone.location.emitBackgroundFixes(points.map((point) => createFix(point)));
    expect((await getServerTrip()).status).toBe('arrived');
  });

  test.each([
    ['at the destination', DESTINATION],
    ['before the first fix', null],
  ])('a trip started %s ignores the initial geofence event', async (_title, position) => {
    const { phone, app, getServerTrip } = await startOnPhone({ position });
    phone.location.emitFix(createFix(DESTINATION));
    await phone.location.emitGeofenceEvent({
      id: phone.location.system.geofence.id,
      isInside: true,
    });
    await app.position.reportNow();
    expect((await getServerTrip()).status).toBe('active');
  });

  test('an offline departure from a loop’s start survives a restart', async () => {
    const { phone } = await startOnPhone({ position: DESTINATION, online: false });
    await phone.location.emitBackgroundFixes([createFix(moveNorth(DESTINATION, 2000))]);
    const app = await phone.launch();
    await phone.location.emitBackgroundFixes([createFix(DESTINATION)]);
    expect(getLocalStatus(app)).toBe('arrived');
  });

  test('a geofence entry is ignored if a current fix is far away', async () => {
    const { phone, app } = await startOnPhone();
    await phone.location.emitGeofenceEvent({
      id: phone.location.system.geofence.id,
      isInside: true,
    });
    expect(getLocalStatus(app)).toBe('active');
  });

  test('a second phone at the destination does not end the trip', async () => {
    const { traveller, getServerTrip } = await startOnPhone();
    const { phone, app } = await launchSignedInPhone(server, traveller);
    await app.account.updateProfile({ shareLocation: true });
    await app.tracking.refresh();
    await phone.location.emitBackgroundFixes([createFix(DESTINATION)]);
    await app.position.reportNow();
    expect(await getServerTrip()).toMatchObject({ status: 'active', lastLat: ON_THE_WAY.lat });
  });
});

describe('system resources', () => {
  const getResources = ({ location, alerts }) => [
    location.system.geofence !== null,
    location.system.backgroundUpdates !== null,
    alerts.system.scheduled.size > 0,
  ];

  test('geofence, location task and reminder are registered again at launch', async () => {
    const { phone } = await startOnPhone();
    await phone.kill();
    Object.assign(phone.location.system, { geofence: null, backgroundUpdates: null });
    phone.alerts.system.scheduled.clear();
    await phone.launch();
    await expect.poll(() => getResources(phone)).toEqual([true, true, true]);
  });

  test('the location task keeps a locked phone running until its arrival is sent', async () => {
    const { phone, app } = await startOnPhone();
    phone.set({ online: false, foreground: false });
    await app.tracking.checkIn('arrive');
    await expect.poll(() => phone.location.system.geofence).toBeNull();
    expect(phone.location.system.backgroundUpdates).not.toBeNull();

    phone.set({ online: true });
    await expect.poll(() => phone.location.system.backgroundUpdates).toBeNull();
  });

  test.each([
    ['a cancellation', (app) => app.tracking.checkIn('cancel')],
    ['sign-out', (app) => app.account.signOut()],
  ])('%s releases them', async (_title, endTracking) => {
    const { phone, app } = await startOnPhone();
    await endTracking(app);
    await expect.poll(() => getResources(phone)).toEqual([false, false, false]);
  });
});

test('sign-out warns that the timer keeps running', async () => {
  const { app } = await startOnPhone();
  expect(await app.account.getSignOutWarnings()).toEqual([
    expect.stringContaining('keeps running'),
  ]);
});
