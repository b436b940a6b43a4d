import {
  getButton,
  getOfflineBanner,
  selectThreeDays,
  signInByEmail,
} from '../support/controls.ts';
import { expect, test } from '../support/journey.ts';
import { listRenderedFeatures } from '../support/map.ts';
import { createUniqueEmail } from '../support/sign-in.ts';

const AKUREYRI = { lat: 65.683, lng: -18.1 };

test('a new user finds, saves and plans a place, and has all of it offline', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: 'newcomer', at: AKUREYRI });

  async function openGodafoss() {
    await page.getByRole('searchbox').fill('godafoss');
    // The first press shows the place on the map, and the second opens it.
    await getButton(page, /^Goðafoss Waterfall/)
      .first()
      .click();
    await getButton(page, 'Offline maps').waitFor();
    await getButton(page, /^Goðafoss Waterfall/).click();
  }

  await test.step('complete onboarding', async () => {
    await getButton(page, 'Continue').click();
    await getButton(page, 'Use my location').click();
    await getButton(page, 'Turn on notifications').waitFor();
    await getButton(page, 'Later').click();
    await expect.poll(() => listRenderedFeatures(page, 'place-pins')).not.toEqual([]);
  });

  await test.step('download the North region', async () => {
    await getButton(page, 'Offline maps').click();
    await getButton(page, 'Download: North Iceland').click();
    await expect(page.getByTestId('region-North')).toContainText('Ready offline', {
      timeout: 60_000,
    });
    await getButton(page, 'Back').click();
  });

  await test.step('find a place and sign in to save it', async () => {
    await openGodafoss();
    await getButton(page, 'Save place').click();
    await signInByEmail(page, server, createUniqueEmail());
    await page.getByRole('textbox', { name: 'Display name' }).fill('Lena');
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Remove from saved')).toBeVisible();
  });

  await test.step('add the place to day 2 of a new trip', async () => {
    await getButton(page, 'Add to trip').click();
    await getButton(page, 'New trip').click();
    await page.getByRole('textbox', { name: 'Trip name' }).fill('Diamond Circle');
    await selectThreeDays(page);
    await getButton(page, 'Create trip').click();
    await getButton(page, /^Day 2/).click();
    await expect(page.getByText(/^Added to Day 2/)).toBeVisible();
  });

  await test.step('restart offline', async () => {
    await page.context().setOffline(true);
    await page.goto('/');
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect.poll(() => listRenderedFeatures(page, 'base-water')).not.toEqual([]);

    await openGodafoss();
    await expect(getButton(page, 'Remove from saved')).toBeVisible();
    await getButton(page, 'Back').click();

    await page.getByRole('tab', { name: 'Trips' }).click();
    await getButton(page, /^Diamond Circle/).click();
    await page.getByRole('tab', { name: /^Day 2/ }).click();
    await expect(page.getByTestId('entry-title')).toHaveText(['Goðafoss']);
  });
});
