import { getOfflineBanner } from '../support/controls.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';

test('the app starts again with the network off, and says that it is offline', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/trips' });
  await expect(page.getByRole('tab')).toHaveText(['Map', 'Trips', 'Safety', 'Community']);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.reload();
  const banner = getOfflineBanner(page);
  await expect(banner).toBeVisible();

  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
});

test('a second tab says that the app is open elsewhere', async ({ openApp }) => {
  const second = await (await openApp({ path: '/trips' })).context().newPage();
  await second.goto('/');
  await expect(second.getByText('Varða is open in another tab')).toBeVisible();
});

test('an unknown link leads back to the map', async ({ openApp }) => {
  const page = await openApp({ path: '/no/such/screen' });
  await page.getByRole('button', { name: 'Open the map' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
