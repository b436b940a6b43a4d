import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createQuadrantImage } from '../support/images.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { pickPhoto } from '../support/photo-picker.ts';

const CAMERA = { path: '/camera', permissions: ['camera'] };

/** In a browser, expo-camera reports readiness before the first video frame. */
async function takePhoto(page: Page, buttonName: string) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('button', { name: buttonName }).click();
}

test('acceptance check 10: a photo is identified in the current language', async ({
  openApp,
  server,
}) => {
  const user = await server.signIn();
  await user.patch('/me', { language: 'de' });
  const page = await openApp({ ...CAMERA, as: user, locale: 'de' });

  await takePhoto(page, 'Foto aufnehmen');

  await expect(page.getByRole('heading', { name: 'Weiße Silberwurz (Beispiel)' })).toBeVisible();
  await expect(page.getByText('Pflanze', { exact: true })).toBeVisible();
  await expect(page.getByText('ein niedriger Zwergstrauch')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 10: offline, the camera needs a connection but the journal opens', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ ...CAMERA, as: await server.signIn() });
  await takePhoto(page, 'Take photo');
  await page.getByRole('button', { name: 'Save to journal' }).click();
  await expect(page.getByText('Saved to journal')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'Needs a connection' })).toBeVisible();
  await page.getByRole('button', { name: 'Open the journal' }).click();
  await page.getByTestId('journal-row').click();
  await expect(page.getByText('This is a sample answer')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});

test('a gallery photo is downscaled to a 1280 px JPEG without EXIF on the device', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ ...CAMERA, as: await server.signIn() });
  const original = await createQuadrantImage(800, 1600)
    .withExif({ IFD0: { Artist: 'Anna' } })
    .jpeg()
    .toBuffer();

  await pickPhoto(page, 'Choose from gallery', original);
  await expect(page.getByRole('button', { name: 'Save to journal' })).toBeVisible();

  const localBytes = await page
    .getByRole('img', { name: 'Your photo' })
    .evaluate(async (image) => [
      ...new Uint8Array(await (await fetch(image.getAttribute('src') ?? '')).arrayBuffer()),
    ]);
  const { format, height, exif } = await sharp(Buffer.from(localBytes)).metadata();
  expect({ format, height, exif }).toEqual({ format: 'jpeg', height: 1280, exif: undefined });
});
