import { toItemDraft } from '@varda/core/imports/booking-draft';
import { getDraftRange, listDestinations } from '@varda/core/imports/destinations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildHotelMail, sendMail } from '../support/mail.ts';
import { startTestServer } from '../support/server.ts';
import { launchOfflinePhone } from '../support/sync/phone-test.ts';
import { REYKJAVIK, VIK } from '../support/trips.ts';

const TRIP_DETAILS = {
  title: 'North',
  startDate: '2027-11-02',
  endDate: '2027-11-03',
  vehicle: '2wd',
};

const server = await startTestServer();
afterAll(server.close);

let user, phone, email, tripId;
beforeEach(async () => {
  user = await server.signIn();
  await sendMail(server, user.user.importAddress, buildHotelMail());
  await server.advance(0);
  phone = await launchOfflinePhone(server.url, { token: user.token, user: user.user });
  [email] = await phone.app.imports.listImports();
  const firstStop = { kind: 'place', title: 'Reykjavík', date: '2027-11-02', ...REYKJAVIK };
  tripId = await phone.app.trips.createTrip(TRIP_DETAILS, [firstStop]);
});

async function confirmBooking() {
  const draft = { ...toItemDraft(email.parsed, ''), ...VIK };
  const [destination] = listDestinations(getDraftRange(draft), await phone.app.trips.listTrips());
  await phone.app.imports.confirmBooking(email, draft, destination);
}

async function fetchSyncedTrip() {
  await phone.syncOnce();
  return (await user.get(`/trips/${tripId}`)).body;
}

test('the item has the driving time from the previous stop', async () => {
  await confirmBooking();
  const route = await user.post('/route', { from: REYKJAVIK, to: VIK, date: '2027-11-03' });
  expect((await fetchSyncedTrip()).items[1]).toMatchObject({
    source: 'import',
    driveMinutesFromPrev: route.body.minutes,
  });
});

test('the trip is extended to the check-out date', async () => {
  await confirmBooking();
  expect((await fetchSyncedTrip()).trip).toMatchObject({
    startDate: '2027-11-02',
    endDate: '2027-11-05',
  });
});

test('confirming twice creates one item', async () => {
  await Promise.all([confirmBooking(), confirmBooking()]);
  expect((await fetchSyncedTrip()).items.map(({ kind }) => kind)).toEqual(['place', 'hotel']);
});

test('a second booking from a confirmed mail keeps the first item', async () => {
  await confirmBooking();
  [email] = await phone.app.imports.listImports();
  await confirmBooking();
  expect((await fetchSyncedTrip()).items.filter(({ kind }) => kind === 'hotel')).toHaveLength(2);
});

test('the list shows a decision that is not sent yet', async () => {
  await confirmBooking();
  expect(await phone.app.imports.listImports()).toMatchObject([{ status: 'confirmed' }]);
});

test('a decision is sent after a restart', async () => {
  await confirmBooking();
  await phone.relaunch();
  await phone.syncOnce();
  expect((await user.get('/imports')).body.imports).toMatchObject([{ status: 'confirmed' }]);
});

test('a decision about a deleted mail is not reported as rejected', async () => {
  await phone.app.imports.ignoreImport(email);
  await user.delete(`/imports/${email.id}`);
  await phone.syncOnce();
  expect(phone.app.sync.state.getState()).toMatchObject({ waiting: 0, rejected: [] });
});
