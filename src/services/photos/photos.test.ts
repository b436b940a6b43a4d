import { afterAll, expect, test, vi } from 'vitest';
import { toDataUri } from '../../../test/support/device/photos.ts';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { addPhoto, createJpeg } from '../../../test/support/images.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createItem, createTrip } from '../../../test/support/sync/fixtures.ts';
import { ApiError, NoConnection } from '../api/api-client';

const server = await startTestServer();
afterAll(server.close);
// The app logs each injected failure.
vi.spyOn(console, 'warn').mockReturnValue();

const imageUri = toDataUri(await createJpeg());

async function launchPhone() {
  const user = await server.signIn();
  const countPublished = async () =>
    (await server.sql('select from user_photos where user_id = $1', [user.id])).length;
  return { ...(await launchSignedInPhone(server, user)), user, countPublished };
}

/** Runs `handler` instead of the next POST to `path`. `sendRequest` makes the original call. */
function interceptOnce(app, path, handler) {
  const { call } = app.api;
  const spy = vi.spyOn(app.api, 'call').mockImplementation((...parameters) => {
    const sendRequest = () => call(...parameters);
    if (parameters[0] !== 'POST' || parameters[1] !== path) return sendRequest();
    spy.mockRestore();
    return handler(sendRequest);
  });
}

test('a queued photo is published after a restart', async () => {
  const { phone, app, countPublished } = await launchPhone();
  phone.set({ online: false });
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await phone.launch();
  phone.set({ online: true });
  await expect.poll(countPublished).toBe(1);
});

test('progress reaches 1', async () => {
  const { app } = await launchPhone();
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(() => app.photos.uploads.state.getState().progress).toBe(1);
});

test('a published photo leaves no file on the phone', async () => {
  const { phone, app } = await launchPhone();
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(phone.photos.uploadStore.listIds).toEqual([]);
});

test('an upload is retried automatically after storage_full', async () => {
  const { app, countPublished } = await launchPhone();
  interceptOnce(app, '/media', () => Promise.reject(new ApiError(507, 'storage_full', 'injected')));
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(countPublished).toBe(1);
});

test('a lost response does not duplicate the photo', async () => {
  const { app, countPublished } = await launchPhone();
  interceptOnce(app, '/photos', async (sendRequest) => {
    await sendRequest();
    throw new NoConnection();
  });
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(app.photos.uploads.listUploads).toEqual([]);
  expect(await countPublished()).toBe(1);
});

test('an image that expired on the server is uploaded again', async () => {
  const { app, user, countPublished } = await launchPhone();
  interceptOnce(app, '/photos', async () => {
    await server.sql('delete from media where user_id = $1', [user.id]);
    throw new NoConnection();
  });
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(countPublished).toBe(1);
});

test('a rejected upload stays listed and does not block the next', async () => {
  const { app } = await launchPhone();
  await app.photos.uploads.enqueueUpload('gullfoss', toDataUri(Buffer.from('not an image')));
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await expect
    .poll(app.photos.uploads.listUploads)
    .toMatchObject([{ rejectionCode: 'unsupported_type' }]);
});

test('an upload that is cancelled in flight is not published', async () => {
  const { phone, app, countPublished } = await launchPhone();
  const { uploads } = app.photos;
  interceptOnce(app, '/media', async (sendRequest) => {
    const response = await sendRequest();
    await uploads.cancelUpload((await uploads.listUploads())[0].id);
    return response;
  });
  await uploads.enqueueUpload('gullfoss', imageUri);
  await expect.poll(phone.photos.uploadStore.listIds).toEqual([]);
  await expect.poll(() => uploads.state.getState().activeId).toBeNull();
  expect(await countPublished()).toBe(0);
});

test('sign-out deletes the queued files', async () => {
  const { phone, app } = await launchPhone();
  phone.set({ online: false });
  await app.photos.uploads.enqueueUpload('gullfoss', imageUri);
  await app.account.signOut();
  expect(await phone.photos.uploadStore.listIds()).toEqual([]);
});

test('a file without a row is deleted at launch', async () => {
  const { phone } = await launchPhone();
  await phone.photos.uploadStore.importImage('orphan', imageUri, 1600);
  await phone.launch();
  await expect.poll(phone.photos.uploadStore.listIds).toEqual([]);
});

test('the photos of a saved place are cached with their list', async () => {
  const { phone, app, user } = await launchPhone();
  const photo = await addPhoto(user, 'geysir');
  await app.places.setSaved('geysir', true);
  await expect
    .poll(() => [...phone.photos.prefetchedUrls])
    .toEqual([photo.thumbnailUrl, photo.url]);
  expect(await app.photos.readCachedPage('geysir')).toMatchObject({ photos: [photo] });
});

test('a planned place gets only thumbnails on a metered network', async () => {
  const { phone, app, user } = await launchPhone();
  const photo = await addPhoto(user, 'godafoss');
  const trip = createTrip();
  phone.set({ metered: true });
  await app.sync.put('trip', trip);
  await app.sync.put('planItem', createItem(trip.id, { placeId: 'godafoss' }));
  await expect.poll(() => [...phone.photos.prefetchedUrls]).toEqual([photo.thumbnailUrl]);
});
