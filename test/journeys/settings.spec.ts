import { expect, expectAccessible, test } from '../support/journey.ts';

test('onboarding starts in the device language and leads to the map', async ({ openApp }) => {
  const page = await openApp({ as: 'newcomer', locale: 'de-DE', at: { lat: 64.15, lng: -21.94 } });
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Weiter' }).click();
  await page.getByRole('button', { name: 'Standort verwenden' }).click();
  await page.getByRole('button', { name: 'Mitteilungen einschalten' }).waitFor();
  await page.getByRole('button', { name: 'Später' }).click();

  await expect(page.getByRole('tab', { name: 'Karte', selected: true })).toBeVisible();
});

test('profile changes made offline reach the server on reconnect', async ({ openApp, server }) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/settings' });
  await expectAccessible(page);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Anna Berg');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Home country' }).click();
  await page.getByRole('searchbox').fill('osterreich');
  await page.getByRole('button', { name: 'Austria' }).click();
  await expect(page.getByRole('button', { name: 'Home country Austria' })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.get('/me')).body)
    .toMatchObject({ displayName: 'Anna Berg', homeCountry: 'AT' });
});

test('the black theme sets a black background', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await page.getByRole('radio', { name: 'Black' }).click();
  await expect(page.locator('.bg-background').last()).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('About leads to the licence text of a bundled package', async ({ openApp }) => {
  const page = await openApp({ path: '/about' });
  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await page.getByRole('button', { name: '@expo-google-fonts/inter' }).click();
  await expect(page.getByRole('dialog').last()).toContainText('SIL Open Font License');
});

test('Privacy names the operator and a contact address', async ({ openApp }) => {
  const page = await openApp({ path: '/privacy' });
  await expect(page.getByText('Example ehf.')).toBeVisible();
  await expect(page.getByText('privacy@example.test')).toBeVisible();
});
