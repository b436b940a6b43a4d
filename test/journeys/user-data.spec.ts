import { readFile } from 'node:fs/promises';
import { createFriendPair } from '../support/community.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { createPut, createTrip } from '../support/sync/fixtures.ts';

test('"Download my data" produces a JSON file with the trips', async ({ openApp, server }) => {
  const user = await server.signIn();
  await user.post('/sync/edits', { edits: [createPut('trip', createTrip())] });
  const page = await openApp({ as: user, path: '/settings' });

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const userData = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
  expect(userData).toMatchObject({
    profile: { email: user.email },
    trips: [{ title: 'Ring Road' }],
  });
});

test('deleting the account removes it from the server and the phone', async ({
  openApp,
  server,
}) => {
  const { anna, bjorn } = await createFriendPair(server);
  await anna.post('/sync/edits', { edits: [createPut('trip', createTrip())] });
  const page = await openApp({ as: anna, path: '/trips' });
  await expect(page.getByText('Ring Road')).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByText('Ring Road')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByText('Travel with friends')).toBeVisible();
  expect((await anna.get('/me')).status).toBe(401);
  expect((await bjorn.get('/friends')).body.friends).toEqual([]);
});
