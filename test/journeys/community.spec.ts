import type { Page } from '@playwright/test';
import { createFriendPair, recommendPlace, sharePlace } from '../support/community.ts';
import { getButton } from '../support/controls.ts';
import { expect, expectAccessible, handedOver, test } from '../support/journey.ts';

/** Returns the app route that the landing page of the last shared link opens. */
async function resolveSharedLink(page: Page, serverUrl: string) {
  await expect.poll(() => handedOver(page)).toHaveLength(1);
  const { pathname } = new URL(handedOver(page)[0].split('\n').at(-1) as string, serverUrl);
  const html = await (await fetch(serverUrl + pathname)).text();
  return /href="varda:\/([^"]+)"/.exec(html)?.[1];
}

test('a traveller finds a friend by name, and the friend accepts', async ({ openApp, server }) => {
  const [requester, addressee] = await Promise.all([server.signIn('anna'), server.signIn()]);
  const suffix = addressee.id.slice(0, 6);
  await addressee.patch('/me', { displayName: `Þórður ${suffix}` });
  const [anna, thordur] = await Promise.all([
    openApp({ as: requester, path: '/community' }),
    openApp({ as: addressee, path: '/community' }),
  ]);

  await getButton(anna, 'Find friends').click();
  await anna.getByRole('searchbox').fill(`thordur ${suffix}`);
  await getButton(anna, `Add Þórður ${suffix}`).click();
  await expect(anna.getByText('Request sent')).toBeVisible();
  await expectAccessible(anna);

  await getButton(thordur, 'Accept Anna').click();
  await expect(anna.getByText('Your friend', { exact: true })).toBeVisible();
});

test('an invite link leads to a request to its sender', async ({ openApp, server }) => {
  const [inviter, relative] = await Promise.all([server.signIn('anna'), server.signIn('mum')]);
  const anna = await openApp({ as: inviter, path: '/find-friends' });
  await getButton(anna, 'Send invite link').click();

  const relativePage = await openApp({
    as: relative,
    path: await resolveSharedLink(anna, server.url),
  });
  await getButton(relativePage, 'Send friend request').click();
  await expect(relativePage.getByText('Your request is sent.')).toBeVisible();
  expect((await inviter.get('/friends')).body.incomingRequests).toMatchObject([
    { id: relative.id },
  ]);
});

test('a shared place arrives unread in the feed and opens the place', async ({
  openApp,
  server,
}) => {
  const pair = await createFriendPair(server);
  const [anna, bjorn] = await Promise.all([
    openApp({ as: pair.anna, path: '/place/dynjandi' }),
    openApp({ as: pair.bjorn, path: '/community?view=friends' }),
  ]);

  await getButton(anna, 'Share').click();
  await expect(anna.getByRole('radio', { name: 'Bjorn' })).toBeChecked();
  await anna.getByLabel('Note (optional)').fill('Worth the drive');
  await getButton(anna, 'Send').click();
  await expect(anna.getByText('Sent to Bjorn')).toBeVisible();

  await bjorn.getByRole('tab', { name: 'Feed 1' }).click();
  const row = bjorn.getByTestId('feed-row');
  await expect(row).toContainText(/Dynjandi.*Anna shared this with you.*Worth the drive.*New/);
  await expect(bjorn.getByRole('tab', { name: 'Feed', exact: true })).toBeVisible();
  await expectAccessible(bjorn);
  await row.getByText('Dynjandi').click();
  await expect(bjorn).toHaveURL(/\/place\/dynjandi/);
});

test('a place shared to another app has a link that opens the place', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.signIn(), path: '/place/dynjandi' });
  await getButton(page, 'Share').click();
  await getButton(page, 'Share in another app').click();
  expect(await resolveSharedLink(page, server.url)).toBe('/place/dynjandi');
});

test('scrolling the feed loads the next page', async ({ openApp, server }) => {
  const { anna, bjorn } = await createFriendPair(server);
  await recommendPlace(server, bjorn, 'haifoss', { comment: 'The oldest item' });
  for (let count = 0; count < 22; count++) await sharePlace(bjorn, anna);

  const page = await openApp({ as: anna, path: '/community' });
  await page.getByTestId('feed-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('The oldest item')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('blocking an author removes their items from the feed', async ({ openApp, server }) => {
  const { anna, bjorn } = await createFriendPair(server);
  await sharePlace(bjorn, anna);
  const page = await openApp({ as: anna, path: '/community' });

  await getButton(page, 'Options for Bjorn').click();
  await getButton(page, 'Block').click();
  await page
    .getByRole('dialog', { name: 'Block Bjorn?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText('No friends yet')).toBeVisible();
});

test('the sample traveller has a friend, a share, recommendations and a trip', async ({
  openApp,
}) => {
  const page = await openApp({ as: { email: 'anna@example.test' }, path: '/community' });
  await expect(page.getByText('Björn Þórsson shared this with you')).toBeVisible();
  await expect(page.getByText('Björn Þórsson recommends this')).toHaveCount(2);
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByText('South Coast')).toBeVisible();
});

test('a new user who arrives by a link continues to onboarding', async ({ openApp }) => {
  const page = await openApp({ as: 'newcomer', path: '/invite/7KQ01M9X' });
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(/\/onboarding/);
});
