import { afterAll, expect, test, vi } from 'vitest';
import { toDataUri } from '../../../test/support/device/photos.ts';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { createJpeg } from '../../../test/support/images.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);

const imageUri = toDataUri(await createJpeg());

async function launchWithIdentification() {
  const user = await server.signIn();
  const { phone, app } = await launchSignedInPhone(server, user);
  const id = await app.journal.createCapture(imageUri);
  const identification = await app.journal.identifyCapture(id);
  await app.journal.releaseCapture(id);
  return { user, phone, app, id, identification };
}

test('a result and its image are readable offline after a restart', async () => {
  const { phone, id, identification } = await launchWithIdentification();
  phone.set({ online: false });
  const { journal } = await phone.launch();
  expect(await journal.listIdentifications()).toEqual([identification]);
  expect(await phone.photos.journalStore.listIds()).toEqual([id]);
});

test('a second phone downloads the result and its image', async () => {
  const { user, id, identification } = await launchWithIdentification();
  const { phone, app } = await launchSignedInPhone(server, user);
  await app.journal.refresh();
  expect(await app.journal.listIdentifications()).toEqual([identification]);
  expect(await phone.photos.journalStore.listIds()).toEqual([id]);
});

test('an offline save reaches the server on reconnecting', async () => {
  const { user, phone, app, identification } = await launchWithIdentification();
  phone.set({ online: false });
  await app.journal.saveIdentification(identification);
  phone.set({ online: true });
  await expect
    .poll(async () => (await user.get('/identifications')).body.identifications)
    .toMatchObject([{ isSaved: true }]);
});

test('a pull that overlaps a deletion does not restore the result', async () => {
  const { phone, app, identification } = await launchWithIdentification();
  const { call } = app.api;
  vi.spyOn(app.api, 'call').mockImplementation(async (method, path, options) => {
    const response = await call(method, path, options);
    if (path === '/identifications') {
      phone.set({ online: false });
      await app.journal.deleteIdentification(identification);
    }
    return response;
  });
  await app.journal.refresh();
  expect(await app.journal.listIdentifications()).toEqual([]);
});

test('a deletion on another device deletes the local image', async () => {
  const { user, phone, app, id } = await launchWithIdentification();
  await user.delete(`/identifications/${id}`);
  await app.journal.refresh();
  expect(await phone.photos.journalStore.listIds()).toEqual([]);
});

test('releasing an unidentified capture deletes only its image', async () => {
  const { phone, app, id } = await launchWithIdentification();
  await app.journal.releaseCapture(await app.journal.createCapture(imageUri));
  expect(await phone.photos.journalStore.listIds()).toEqual([id]);
});

test('sign-out deletes the images', async () => {
  const { phone, app } = await launchWithIdentification();
  await app.account.signOut();
  expect(await phone.photos.journalStore.listIds()).toEqual([]);
});
