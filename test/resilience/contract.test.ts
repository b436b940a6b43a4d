import { afterAll, describe, expect, test } from 'vitest';
import { buildQuakeFeature, buildQuakeReply } from '../../dev/server/met-office-replies.ts';
import { createFriendPair, requireSuccess, shareLocation } from '../support/community.ts';
import { createJpeg, createUploadForm, downloadImage } from '../support/images.ts';
import { buildHotelMail, sendMail } from '../support/mail.ts';
import { DESTINATION, listPushKinds, ON_THE_WAY, startSafetyTrip } from '../support/safety.ts';
import { startServerProcess } from '../support/server-process.ts';

// External clients depend on these routes and field names, so they are spelled out here instead
// of being derived from the schemas.

const FIELDS = {
  user: 'id displayName language shareLocation importAddress quakeMinMag quakeRadiusKm createdAt',
  place: 'id name.en description category lat lng region curated ratingAvg ratingCount photoUrls',
  article: 'id slug title.de title.en title.is body.de body.en body.is updatedAt',
  friendship: 'id requesterId addresseeId status createdAt',
  location: 'userId lat lng lastSeenAt',
  safetyTrip:
    'id userId contactUserId destLat destLng destName expectedArrival status lastLat lastLng lastFixAt createdAt',
  quake: 'id time lat lng depthKm magnitude locationText',
  push: 'kind title body data',
  identification: 'id userId mediaUrl name type confidence explanation language createdAt',
  planDay: 'date endsAt.name endsAt.lat endsAt.lng',
  planItem: 'placeId startTime endTime driveMinutesFromPrev tip',
  import: 'id userId receivedAt subject status',
  booking: 'kind title start end location bookingRef',
};

const server = await startServerProcess();
afterAll(server.close);
const { guest } = server;
const anna = await server.signIn();
const jpeg = await createJpeg();

function expectFields(record, fieldNames) {
  for (const name of fieldNames.split(' ')) expect.soft(record).toHaveProperty(name);
}

describe('records', () => {
  test('GET /places returns Places', async () => {
    const { places } = await requireSuccess(guest.get('/places'));
    const blueLagoon = places.find(({ id }) => id === 'blue-lagoon');
    expectFields(blueLagoon, `${FIELDS.place} tip.de tip.en tip.is bathing`);
  });

  test('GET /safety-articles returns SafetyArticles', async () => {
    expectFields((await requireSuccess(guest.get('/safety-articles'))).articles[0], FIELDS.article);
  });

  test('PATCH /me returns the User', async () => {
    expectFields(await requireSuccess(anna.patch('/me', { quakeRadiusKm: null })), FIELDS.user);
  });

  test('POST /route returns minutes and km', async () => {
    const body = { from: ON_THE_WAY, to: DESTINATION };
    expectFields(await requireSuccess(anna.post('/route', body)), 'minutes km');
  });

  test('POST /friendships/:id/accept returns the Friendship for an empty JSON body', async () => {
    const bjorn = await server.signIn('bjorn');
    const { id } = await requireSuccess(anna.post('/friendships', { addresseeId: bjorn.id }));
    const response = await fetch(`${server.url}/friendships/${id}/accept`, {
      method: 'POST',
      headers: { authorization: `Bearer ${bjorn.token}`, 'content-type': 'application/json' },
    });
    expectFields(await response.json(), FIELDS.friendship);
  });

  test('POST /me/position feeds the User and GET /friends/locations', async () => {
    const users = await createFriendPair(server);
    await shareLocation(server, users.anna, ON_THE_WAY);
    expectFields((await users.anna.get('/me')).body, 'lastLat lastLng lastSeenAt');
    expectFields((await users.bjorn.get('/friends/locations')).body.locations[0], FIELDS.location);
  });

  test('GET /safety-trips/:id returns the SafetyTrip', async () => {
    expectFields(await (await startSafetyTrip(server)).getTrip(), FIELDS.safetyTrip);
  });

  test('PUT /dev/quakes feeds GET /quakes and a push', async () => {
    const feature = buildQuakeFeature({ ...DESTINATION, magnitude: 6, time: await server.now() });
    await requireSuccess(anna.patch('/me', { quakeRadiusKm: null }));
    await requireSuccess(guest.put('/dev/quakes', buildQuakeReply([feature])));
    await server.advance(5);
    expectFields((await guest.get('/quakes')).body.quakes[0], FIELDS.quake);
    expectFields(
      (await server.pushesTo(anna.id)).find(({ kind }) => kind === 'quake'),
      FIELDS.push
    );
  });

  test('POST /ai/identify returns the Identification', async () => {
    const form = createUploadForm(jpeg, { language: 'de' });
    expectFields(await requireSuccess(anna.post('/ai/identify', form)), FIELDS.identification);
  });

  test('POST /ai/plan returns days with items', async () => {
    const dates = { startDate: '2027-07-01', endDate: '2027-07-01' };
    const options = { interests: ['hot_springs'], pace: 'normal', language: 'is' };
    const body = { ...dates, ...options, startTown: 'REYKJAVIK' };
    const [day] = (await requireSuccess(anna.post('/ai/plan', body))).days;
    expectFields(day, FIELDS.planDay);
    expectFields(day.items[0], FIELDS.planItem);
  });

  test('GET /imports returns a parsed ImportedEmail after POST /dev/clock', async () => {
    await sendMail(server, anna.user.importAddress, buildHotelMail());
    await server.advance(0);
    const [importedEmail] = (await anna.get('/imports')).body.imports;
    expectFields(importedEmail, FIELDS.import);
    expectFields(importedEmail.parsed, FIELDS.booking);
  });
});

// Runs last, because it replaces the shared server.
test('the clock offset, sessions, media and deadlines survive a restart', async (context) => {
  const { traveller, contact } = await startSafetyTrip(server);
  const { url } = await requireSuccess(traveller.post('/media', createUploadForm(jpeg)));
  await server.advance(50);

  await server.kill();
  context.onTestFinished((await startServerProcess(server.environment)).close);
  await server.advance(11);

  expect((await traveller.get('/me')).status).toBe(200);
  expect(await listPushKinds(server, contact)).toContain('safety_alert');
  expect(await downloadImage(url)).not.toHaveLength(0);
});
