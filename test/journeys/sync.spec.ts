import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support/journey.ts';

const EDITS_URL = /\/sync\/edits/;

async function savePlaceOffline(page: Page) {
  // The button changes before the write commits, and the failed request comes after it.
  await page.route(EDITS_URL, (route) => route.abort('internetdisconnected'));
  const failure = page.waitForEvent('requestfailed', (request) => EDITS_URL.test(request.url()));
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: /^Remove from saved/ })).toBeVisible();
  await failure;
  await page.context().setOffline(true);
  await page.unroute(EDITS_URL);
}

async function openSyncSheet(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: '1 change waiting' }).click();
  return page.getByRole('dialog', { name: 'Sync' });
}

test('Settings lists an offline edit until it is sent', async ({ server, openApp }) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/place/gullfoss' });
  await savePlaceOffline(page);
  const sheet = await openSyncSheet(page);
  await expect(sheet.getByText('Gullfoss')).toBeVisible();

  await page.context().setOffline(false);
  await expect(sheet.getByText('Everything is synced')).toBeVisible();
  expect((await user.get('/sync/changes')).body.changes).toMatchObject([{ id: 'gullfoss' }]);
});

test('Settings explains a rejected edit until it is dismissed', async ({ server, openApp }) => {
  const [{ id }] = await server.sql(`select id from places where category = 'restaurant' limit 1`);
  const page = await openApp({ as: await server.signIn(), path: `/place/${id}` });
  await savePlaceOffline(page);
  const sheet = await openSyncSheet(page);

  await server.sql('delete from places where id = $1', [id]);
  await page.context().setOffline(false);
  await expect(sheet.getByText('The place is no longer listed.')).toBeVisible();
  await expectAccessible(page);

  await sheet.getByRole('button', { name: 'Dismiss' }).click();
  await expect(sheet.getByText('Not saved')).toBeHidden();
});
