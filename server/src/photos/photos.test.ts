import { afterAll, expect, test } from 'vitest';
import {
  addPhoto,
  createJpeg,
  createUploadForm,
  listMediaFiles,
} from '../../../test/support/images.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);

const listPhotos = async (caller, placeId) =>
  (await caller.get(`/places/${placeId}/photos`)).body.photos;

test('a guest sees an added photo with its author', async () => {
  const user = await server.signIn();
  const { id } = await addPhoto(user, 'gullfoss');
  expect(await listPhotos(server.guest, 'gullfoss')).toMatchObject([
    { id, status: 'visible', displayName: user.user.displayName },
  ]);
});

test('adding the same upload twice returns the same photo', async () => {
  const user = await server.signIn();
  const photo = await addPhoto(user, 'geysir');
  expect((await user.post('/photos', { placeId: 'geysir', mediaId: photo.mediaId })).body).toEqual(
    photo
  );
});

test('a photo of a place does not expire', async () => {
  const { url } = await addPhoto(await server.signIn(), 'geysir');
  await server.advance(8 * 24 * 60);
  expect((await fetch(url)).status).toBe(200);
});

test('deleting a photo deletes its files before the response', async () => {
  const user = await server.signIn();
  const filesBefore = await listMediaFiles(server.environment.MEDIA_DIR);
  await user.delete(`/photos/${(await addPhoto(user, 'geysir')).id}`);
  expect(await listMediaFiles(server.environment.MEDIA_DIR)).toEqual(filesBefore);
});

test('of 22 concurrent photos by one user on one place, 20 are accepted', async () => {
  const user = await server.signIn();
  await Promise.allSettled(Array.from({ length: 22 }, () => addPhoto(user, 'godafoss')));
  expect(await listPhotos(user, 'godafoss')).toHaveLength(20);
});

test('an AI camera image cannot be added to a place', async () => {
  const user = await server.signIn();
  await user.post('/ai/identify', createUploadForm(await createJpeg()));
  const [{ id: mediaId }] = await server.sql('select id from media where user_id = $1', [user.id]);
  expect((await user.post('/photos', { placeId: 'geysir', mediaId })).status).toBe(404);
});

test('the photos of a blocked user are hidden from the blocker', async () => {
  const [author, viewer] = await Promise.all([server.signIn(), server.signIn()]);
  await addPhoto(author, 'dynjandi');
  await viewer.put(`/blocks/${author.id}`);
  expect(await listPhotos(viewer, 'dynjandi')).toEqual([]);
});
