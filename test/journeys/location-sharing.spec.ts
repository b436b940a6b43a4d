import type { Page } from '@playwright/test';
import { snapToGrid } from '@varda/core/community/location';
import type { Traveller } from '../support/client.ts';
import { createFriendPair } from '../support/community.ts';
import { expect, expectAccessible, moveTo, test } from '../support/journey.ts';
import { listRenderedFeatures, tapMapAt } from '../support/map.ts';

const SELFOSS = { lat: 63.9331, lng: -20.9971 };
const VIK = { lat: 63.4186, lng: -19.006 };

const getSwitch = (page: Page) => page.getByRole('switch', { name: 'Share my location' });
const getLocations = async (user: Traveller) =>
  (await user.get('/friends/locations')).body.locations;

async function listMarkerIds(page: Page) {
  return (await listRenderedFeatures(page, 'marker-circles')).map(({ markerId }) => markerId);
}

test('a friend sees the marker until sharing is turned off', async ({ openApp, server }) => {
  const pair = await createFriendPair(server);
  const anna = await openApp({ as: pair.anna, path: '/settings', at: SELFOSS });
  await getSwitch(anna).click();
  await expect.poll(() => getLocations(pair.bjorn)).toHaveLength(1);

  const bjorn = await openApp({ as: pair.bjorn, path: '/' });
  await expect.poll(() => listMarkerIds(bjorn)).toContain(pair.anna.id);
  await tapMapAt(bjorn, snapToGrid(SELFOSS));
  await expect(bjorn.getByTestId('friend-location')).toContainText(
    /Near Selfoss · (just now|1 minute ago)/
  );
  await expectAccessible(bjorn);

  await moveTo(anna, VIK);
  await server.advance(10);
  await expect.poll(() => getLocations(pair.bjorn)).toMatchObject([snapToGrid(VIK)]);
  await bjorn.getByRole('button', { name: 'Refresh locations' }).click();
  await expect(bjorn.getByTestId('friend-location')).toContainText('Near Vík');
  await expect.poll(() => listMarkerIds(bjorn)).toContain(pair.anna.id);

  await getSwitch(anna).click();
  await expect.poll(() => getLocations(pair.bjorn)).toEqual([]);
  await bjorn.getByRole('button', { name: 'Refresh locations' }).click();
  await expect.poll(() => listMarkerIds(bjorn)).toEqual([]);
  await bjorn.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(() => listMarkerIds(bjorn)).toEqual([]);
});

test('turning sharing off offline warns until the phone reconnects', async ({
  openApp,
  server,
}) => {
  const { anna, bjorn } = await createFriendPair(server);
  const page = await openApp({ as: anna, path: '/community?view=locations', at: SELFOSS });
  await getSwitch(page).click();
  await expect.poll(() => getLocations(bjorn)).toHaveLength(1);

  await page.context().setOffline(true);
  await getSwitch(page).click();
  const warning = page.getByText('Friends still see your old marker');
  await expect(warning).toBeVisible();

  await page.context().setOffline(false);
  await expect(warning).toBeHidden();
  await expect.poll(() => getLocations(bjorn)).toEqual([]);
});
