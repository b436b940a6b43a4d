import { expect, expectAccessible, handedOver, test } from '../support/journey.ts';
import { INSERT_PLACE_SQL } from '../support/places.ts';

test('opening hours and their date are shown in the language of the app', async ({
  openApp,
  server,
}) => {
  await server.sql(INSERT_PLACE_SQL, ['with-hours']);
  await server.sql(
    `UPDATE places SET opening_hours = 'Tu-Su 10:00-17:00', opening_hours_as_of = '2026-10' WHERE id = 'with-hours'`
  );
  const page = await openApp({ path: '/place/with-hours', locale: 'de-DE' });

  await expect(page.getByText('Di.–So.')).toBeVisible();
  await expect(page.getByText('Stand: Oktober 2026.')).toBeVisible();
});

test('the phone number opens the dialer', async ({ openApp, server }) => {
  await server.sql(INSERT_PLACE_SQL, ['with-phone']);
  await server.sql(`UPDATE places SET phone = '+354 555 0100' WHERE id = 'with-phone'`);
  const page = await openApp({ path: '/place/with-phone' });

  await page.getByRole('button', { name: '+354 555 0100' }).click();
  await expect.poll(() => handedOver(page)).toEqual(['tel:+3545550100']);
});

test("the gallery shows a curator's photo with its credit", async ({ openApp, server }) => {
  const photoUrl = 'https://localhost:8099/photo.png';
  await server.sql(INSERT_PLACE_SQL, ['with-photo']);
  await server.sql(
    `UPDATE places SET photo_urls = $1, photo_credits = '{"Anna, CC BY 4.0"}' WHERE id = 'with-photo'`,
    [[photoUrl]]
  );
  const page = await openApp({ path: '/places' });
  await page.route(photoUrl, (route) => route.fulfill({ path: 'assets/icon.png' }));
  await page.goto('/place/with-photo');

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1024);
  await expect(page.getByText('Photo: Anna, CC BY 4.0')).toBeVisible();
});

test('a geyser shows that bathing is not allowed', async ({ openApp }) => {
  const page = await openApp({ path: '/place/geysir' });
  await expect(page.getByRole('alert')).toContainText('No bathing');
  await expectAccessible(page);
});

test('a hazard links to its safety article', async ({ openApp }) => {
  const page = await openApp({ path: '/place/geysir' });
  await page.getByRole('button', { name: 'Read about hot springs' }).click();
  await expect(page).toHaveURL(/\/article\/hot-springs/);
});

test('saving as a guest opens Sign in', async ({ openApp }) => {
  const page = await openApp({ path: '/place/gullfoss' });
  await page.getByRole('button', { name: 'Save place' }).click();
  await expect(page).toHaveURL(/\/sign-in/);
});
