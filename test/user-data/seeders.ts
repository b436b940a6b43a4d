import type { Traveller } from '../support/client.ts';
import {
  createFriendship,
  recommendPlace,
  requireSuccess,
  sendFriendRequest,
  shareLocation,
  sharePlace,
} from '../support/community.ts';
import { addPhoto, createJpeg, createUploadForm } from '../support/images.ts';
import { buildHotelMail, sendMail } from '../support/mail.ts';
import { addMinutes, DESTINATION, ON_THE_WAY } from '../support/safety.ts';
import type { TestServer } from '../support/server.ts';
import { createItem, createPut, createSavedPlace, createTrip } from '../support/sync/fixtures.ts';

export interface SeedFixture {
  server: TestServer;
  user: Traveller;
  friend: Traveller;
}

async function seedAccount({ server, user }: SeedFixture) {
  const now = await server.now();
  await requireSuccess(server.guest.post('/auth/code', { email: user.email }));
  await shareLocation(server, user, ON_THE_WAY);
  const nonce = crypto.randomUUID();
  const credentials = { idToken: `${user.email} ${nonce}`, nonce, authorizationCode: user.email };
  await requireSuccess(server.guest.post('/auth/social', { method: 'apple', ...credentials }));
  await server.sql(`insert into daily_uses values ($1, 'plan', $2, 1)`, [user.id, now]);
}

async function seedSyncedRecords({ server, user }: SeedFixture) {
  const trip = createTrip();
  // A future updatedAt creates a row in sync_clamped_edits.
  const futureTime = addMinutes(await server.now(), 600);
  const edits = [
    createPut('trip', trip),
    createPut('planItem', createItem(trip.id)),
    createPut('savedPlace', createSavedPlace(), futureTime),
  ];
  await requireSuccess(user.post('/sync/edits', { edits }));
  await recommendPlace(server, user, 'gullfoss');
}

async function seedImports({ server, user }: SeedFixture) {
  await sendMail(server, user.user.importAddress, buildHotelMail());
}

async function seedCommunity({ server, user, friend }: SeedFixture) {
  const [requester, blockedUser] = await Promise.all([server.signIn(), server.signIn()]);
  await sendFriendRequest(requester, user);
  await requireSuccess(user.put(`/blocks/${blockedUser.id}`));
  await requireSuccess(blockedUser.put(`/blocks/${user.id}`));
  await requireSuccess(user.get('/friends'));
  await recommendPlace(server, friend, 'gullfoss');
  for (const [author, reader] of [
    [user, friend],
    [friend, user],
  ]) {
    await sharePlace(author, reader);
    const recommendations = [{ authorId: author.id, placeId: 'gullfoss' }];
    await requireSuccess(reader.post('/feed/read', { recommendations }));
  }
}

async function seedMedia({ user, friend }: SeedFixture) {
  await requireSuccess(user.post('/ai/identify', createUploadForm(await createJpeg())));
  for (const [author, reporter] of [
    [user, friend],
    [friend, user],
  ]) {
    const { id: photoId } = await addPhoto(author, 'gullfoss');
    const comment = { authorId: author.id, placeId: 'gullfoss' };
    await requireSuccess(reporter.post('/reports/photos', { photoId, reason: 'privacy' }));
    await requireSuccess(reporter.post('/reports/comments', { ...comment, reason: 'unsafe' }));
  }
}

async function seedSafetyTrips({ server, user, friend }: SeedFixture) {
  const now = await server.now();
  for (const [traveller, contact] of [
    [user, friend],
    [friend, user],
  ]) {
    const body = {
      id: crypto.randomUUID(),
      contactUserId: contact.id,
      destLat: DESTINATION.lat,
      destLng: DESTINATION.lng,
      destName: `Hut ${crypto.randomUUID()}`,
      expectedArrival: addMinutes(now, 60),
      tappedAt: now,
    };
    await requireSuccess(traveller.post('/safety-trips', body));
    await requireSuccess(contact.post(`/safety-trips/${body.id}/opened`));
  }
}

/** Together they must put the user's id into every table that references `users`. */
const SEEDERS = [
  seedAccount,
  seedSyncedRecords,
  seedImports,
  seedCommunity,
  seedMedia,
  // Last, because a seeder that runs the sweeps would empty mail_outbox.
  seedSafetyTrips,
];

/** Creates a user with data of every kind. */
export async function seedUser(server: TestServer, name = 'anna'): Promise<SeedFixture> {
  const [user, friend] = await Promise.all([server.signIn(name), server.signIn('bjorn')]);
  await createFriendship(user, friend);
  const fixture = { server, user, friend };
  for (const seed of SEEDERS) await seed(fixture);
  return fixture;
}
