import type { Page } from '@playwright/test';
import { getOfflineBanner } from '../support/controls.ts';
import { expect, expectAccessible, handedOver, moveTo, test } from '../support/journey.ts';
import {
  getMapCamera,
  jumpMapTo,
  listRenderedFeatures,
  tapFeature,
  waitForMapIdle,
} from '../support/map.ts';

const AKUREYRI = { lat: 65.683, lng: -18.1 };
const REYKJAVIK = { lat: 64.146, lng: -21.94 };
const VIK = { lat: 63.419, lng: -19.006 };
const NAVIGATE_PATH = '/navigate?lat=65.6828&lng=-17.5502&name=Goðafoss';

async function countFeatures(page: Page, layerId: string) {
  return (await listRenderedFeatures(page, layerId)).length;
}

async function downloadRegion(page: Page, region: string) {
  await page.getByRole('button', { name: `Download: ${region}` }).click();
  await expect(page.getByTestId(`region-${region}`)).toContainText('Ready offline', {
    timeout: 60_000,
  });
}

async function restartOffline(page: Page) {
  await page.context().setOffline(true);
  await page.goto('/');
}

test('acceptance check 1: a guest with North downloaded sees its tiles and pins offline', async ({
  openApp,
}) => {
  const page = await openApp({ at: AKUREYRI, path: '/offline-maps' });
  await downloadRegion(page, 'North');
  await expectAccessible(page);
  await restartOffline(page);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect.poll(() => countFeatures(page, 'base-water')).toBeGreaterThan(0);
  await expect.poll(() => countFeatures(page, 'place-pins')).toBeGreaterThan(0);
  await expectAccessible(page);
});

test('after its region is deleted the offline map has roads but no tiles', async ({ openApp }) => {
  const page = await openApp({ at: REYKJAVIK, path: '/offline-maps' });
  await downloadRegion(page, 'Capital');
  await page.getByRole('button', { name: 'More actions: Capital' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: /^Delete the map/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Map deleted')).toBeVisible();
  await restartOffline(page);

  // The map parses and indexes 1.9 MB of roads only after it has drawn the pins.
  await expect
    .poll(() => countFeatures(page, 'roads-trunk'), { timeout: 60_000 })
    .toBeGreaterThan(0);
  expect(await countFeatures(page, 'base-water')).toBe(0);
  await expect(page.getByText('No map downloaded')).toBeVisible();
});

test('from abroad the map shows Iceland, where a pin opens its place', async ({ openApp }) => {
  const page = await openApp({ at: { lat: 52.52, lng: 13.4 } });
  const { placeId } = await tapFeature(page, 'highlight-pins');
  await expect(page).toHaveURL(`/place/${placeId}`);
});

test('a tap on a cluster zooms in', async ({ openApp }) => {
  const page = await openApp();
  await jumpMapTo(page, AKUREYRI, 7);
  await tapFeature(page, 'place-clusters');
  await expect.poll(() => getMapCamera(page)).toMatchObject({ zoom: 9 });
});

test('a search result moves the map to its place', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('searchbox').fill('godafoss');
  await page
    .getByRole('button', { name: /^Goðafoss/ })
    .first()
    .click();
  await expect
    .poll(() => getMapCamera(page))
    .toMatchObject({ lat: expect.closeTo(65.68, 1), lng: expect.closeTo(-17.55, 1) });
});

test('the camera follows the position', async ({ openApp }) => {
  const page = await openApp({ at: AKUREYRI });
  await waitForMapIdle(page);
  await moveTo(page, VIK);
  await expect
    .poll(() => getMapCamera(page))
    .toMatchObject({ lat: expect.closeTo(VIK.lat), zoom: 9 });
});

test('pins are drawn again after a theme change', async ({ openApp }) => {
  const page = await openApp();
  await waitForMapIdle(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('group', { name: 'Map of Iceland' })).toHaveCSS(
    'background-color',
    'rgb(33, 41, 39)'
  );
  await expect.poll(() => countFeatures(page, 'highlight-pins')).toBeGreaterThan(0);
});

test('Navigate shows the cached road, distance and bearing offline', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await server.signIn(), at: AKUREYRI, path: NAVIGATE_PATH });
  await page.getByRole('button', { name: 'Show the road from here' }).click();
  await expect(page.getByText('by road')).toBeVisible();
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText('25 km', { exact: true })).toBeVisible();
  await expect(page.getByText('East · 90° · straight line')).toBeVisible();
  await expect.poll(() => countFeatures(page, 'lines-solid')).toBeGreaterThan(0);
});

test('Navigate passes the coordinates to the maps app and the clipboard', async ({ openApp }) => {
  const page = await openApp({
    path: NAVIGATE_PATH,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', { name: 'Open in maps app' }).click();
  await expect
    .poll(() => handedOver(page))
    .toEqual(['geo:65.6828,-17.5502?q=65.6828,-17.5502(Go%C3%B0afoss)']);
  await page.getByRole('button', { name: 'Copy coordinates' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('65.68280, -17.55020');
});
