import { expect, test } from '../support/journey.ts';
import { listRenderedFeatures } from '../support/map.ts';
import { createUniqueEmail, readLatestCode } from '../support/sign-in.ts';

const AKUREYRI = { lat: 65.683, lng: -18.1 };

test('a new user finds, saves and plans a place, and has all of it offline', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: 'newcomer', at: AKUREYRI });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  async function openGodafoss() {
    await page.getByRole('searchbox').fill('godafoss');
    // The first press shows the place on the map, and the second opens it.
    await getButton(/^Goðafoss Waterfall/)
      .first()
      .click();
    await getButton('Offline maps').waitFor();
    await getButton(/^Goðafoss Waterfall/).click();
  }

  await test.step('complete onboarding', async () => {
    await getButton('Continue').click();
    await getButton('Use my location').click();
    await getButton('Turn on notifications').waitFor();
    await getButton('Later').click();
    await expect.poll(() => listRenderedFeatures(page, 'place-pins')).not.toEqual([]);
  });

  await test.step('download the North region', async () => {
    await getButton('Offline maps').click();
    await getButton('Download: North Iceland').click();
    await expect(page.getByTestId('region-North')).toContainText('Ready offline', {
      timeout: 60_000,
    });
    await getButton('Back').click();
  });

  await test.step('find a place and sign in to save it', async () => {
    const email = createUniqueEmail();
    await openGodafoss();
    await getButton('Save place').click();
    await page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await getButton('Send code').click();
    await page.getByLabel('Six-digit code').waitFor();
    await page.getByLabel('Six-digit code').fill(await readLatestCode(server, email));
    await page.getByRole('textbox', { name: 'Display name' }).fill('Lena');
    await getButton('Done').click();
    await expect(getButton('Remove from saved')).toBeVisible();
  });

  await test.step('add the place to day 2 of a new trip', async () => {
    await getButton('Add to trip').click();
    await getButton('New trip').click();
    await page.getByRole('textbox', { name: 'Trip name' }).fill('Diamond Circle');
    await getButton(/^Dates/).click();
    await getButton('Next month').click();
    await getButton(/day,? 10 /).click();
    await getButton(/day,? 12 /).click();
    await getButton('Done').click();
    await getButton('Create trip').click();
    await getButton(/^Day 2/).click();
    await expect(page.getByText(/^Added to Day 2/)).toBeVisible();
  });

  await test.step('restart offline', async () => {
    await page.context().setOffline(true);
    await page.goto('/');
    await expect(page.getByRole('status').getByText('Offline', { exact: true })).toBeVisible();
    await expect.poll(() => listRenderedFeatures(page, 'base-water')).not.toEqual([]);

    await openGodafoss();
    await expect(getButton('Remove from saved')).toBeVisible();
    await getButton('Back').click();

    await page.getByRole('tab', { name: 'Trips' }).click();
    await getButton(/^Diamond Circle/).click();
    await page.getByRole('tab', { name: /^Day 2/ }).click();
    await expect(page.getByTestId('entry-title')).toHaveText(['Goðafoss']);
  });
});
