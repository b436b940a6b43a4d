import {
  createJpeg,
  createQuadrantImage,
  downloadImage,
  readQuadrantColors,
} from '../support/images.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { pickPhoto } from '../support/photo-picker.ts';

test('a traveller adds a photo and deletes it', async ({ openApp, server }) => {
  const user = await server.signIn('helga');
  const page = await openApp({ as: user, path: '/place/akureyri' });
  const rotatedJpeg = await createQuadrantImage()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const thumbnail = page.getByRole('button', { name: `Photo by ${user.user.displayName}` });

  await pickPhoto(page, 'Add a photo', rotatedJpeg);
  await expect(thumbnail).toBeVisible();
  await expectAccessible(page);
  const [{ url }] = (await server.guest.get('/places/akureyri/photos')).body.photos;
  expect(await readQuadrantColors(await downloadImage(url))).toEqual([
    '#00f',
    '#f00',
    '#fff',
    '#0f0',
  ]);

  await thumbnail.click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
  await expect(thumbnail).toHaveCount(0);
  expect((await fetch(url)).status).toBe(404);
});

test('a photo picked offline survives a restart and uploads later', async ({ openApp, server }) => {
  const user = await server.signIn('helga');
  const page = await openApp({ as: user, path: '/place/selfoss' });
  await page.context().setOffline(true);

  await pickPhoto(page, 'Add a photo', await createJpeg());
  await expect(page.getByTestId('photo-upload')).toContainText('Needs a connection');
  await page.goto('/place/selfoss');
  await expect(page.getByTestId('photo-upload')).toBeVisible();

  await page.context().setOffline(false);
  await expect(
    page.getByRole('button', { name: `Photo by ${user.user.displayName}` })
  ).toBeVisible();
});
