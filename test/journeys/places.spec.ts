import type { Page } from '@playwright/test';
import { KINDS, type Kind } from '@varda/content/kinds';
import { distanceKm } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { expect, expectAccessible, test } from '../support/journey.ts';

const AKUREYRI = { lat: 65.6835, lng: -18.0878 };

function isHotSpring({ category, kind }: Place) {
  return (category === 'hidden_gem' ? KINDS[kind as Kind].category : category) === 'hot_spring';
}

function openFilter(page: Page) {
  return page.getByRole('button', { name: /^Filter/ }).click();
}

function closeFilter(page: Page) {
  return page.getByRole('button', { name: /^Show [\d,]+ place/ }).click();
}

test('acceptance check 2: hot springs within 50 km are listed nearest first', async ({
  openApp,
  server,
}) => {
  const places: Place[] = (await server.guest.get('/places')).body.places;
  const expectedNames = places
    .filter((place) => isHotSpring(place) && distanceKm(AKUREYRI, place) <= 50)
    .sort((left, right) => distanceKm(AKUREYRI, left) - distanceKm(AKUREYRI, right))
    .map((place) => place.name.en);
  expect(expectedNames.length).toBeGreaterThan(2);
  // The viewport is tall enough for the virtualized list to mount every row.
  const page = await openApp({
    path: '/places',
    at: AKUREYRI,
    viewport: { width: 360, height: 2400 },
  });

  await openFilter(page);
  await page.getByRole('checkbox', { name: 'Hot springs' }).click();
  await page.getByRole('switch', { name: 'Limit distance' }).click();
  await expect(page.getByText('Within 50 km')).toBeVisible();
  await closeFilter(page);

  const rows = page.getByTestId('place-row');
  await expect(rows).toHaveCount(expectedNames.length);
  // Rows are recycled, so their DOM order differs from their display order.
  const names = await rows.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => element.innerText.split('\n')[0])
  );
  expect(names).toEqual(expectedNames);
});

test('acceptance check 3: "Saved only" is empty until a place is saved', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: '/places', as: await server.signIn() });
  await openFilter(page);
  await page.getByRole('switch', { name: 'Saved only' }).click();
  await closeFilter(page);
  await expect(page.getByText('Tap ♥ on a place')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filter' }).click();
  await page.getByRole('searchbox').fill('godafoss');
  await page.getByRole('button', { name: /^Goðafoss Waterfall/ }).click();
  await page.getByRole('button', { name: 'Save place' }).click();
  await expect(page.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('searchbox').clear();
  await openFilter(page);
  await page.getByRole('switch', { name: 'Saved only' }).click();
  await closeFilter(page);
  await expect(page.getByTestId('place-row')).toHaveText([/^Goðafoss/]);
});

test('the distance slider ranges from 1 km to 300 km', async ({ openApp }) => {
  const page = await openApp({ path: '/places', at: AKUREYRI });
  await openFilter(page);
  await page.getByRole('switch', { name: 'Limit distance' }).click();
  const slider = page.getByRole('slider', { name: 'Distance' });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 3 });
  await expect(page.getByText('Within 300 km')).toBeVisible();
  await page.mouse.move(x, y + height / 2, { steps: 3 });
  await expect(page.getByText('Within 1 km')).toBeVisible();
});

test('without location permission the distance filter is disabled', async ({ openApp }) => {
  const page = await openApp({ path: '/places' });
  await openFilter(page);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('switch', { name: 'Limit distance' })).toBeDisabled();
  await expect(sheet.getByText('Allow it to sort and filter places by distance.')).toBeVisible();
  await expectAccessible(page);
});
