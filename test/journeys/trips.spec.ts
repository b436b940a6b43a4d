import type { Page } from '@playwright/test';
import { shiftDate, wallDateOf } from '@varda/core/wall-time';
import type { Client } from '../support/client.ts';
import { getButton } from '../support/controls.ts';
import { expect, expectAccessible, handedOver, test } from '../support/journey.ts';
import { jumpMapTo, listRenderedFeatures } from '../support/map.ts';
import { createItem, createTrip } from '../support/sync/fixtures.ts';
import { pushTrip } from '../support/sync/push-trip.ts';
import { GULLFOSS, REYKJAVIK, VIK } from '../support/trips.ts';

const STOPS = [
  { title: 'Reykjavík', placeId: 'reykjavik', ...REYKJAVIK },
  { title: 'Gullfoss', placeId: 'gullfoss', ...GULLFOSS },
  { title: 'Vík', placeId: 'vik', ...VIK },
];

/** Creates a user with a five-day trip, by default from 3 December of next year. */
async function seedTrip(server: Client, firstDayItems: object[], startDate?: string) {
  const user = await server.signIn();
  const date = startDate ?? `${(await server.now()).getUTCFullYear() + 1}-12-03`;
  const trip = createTrip({ startDate: date, endDate: shiftDate(date, 4) });
  const items = firstDayItems.map((fields, index) =>
    createItem(trip.id, {
      date,
      startTime: null,
      endTime: null,
      sortIndex: index * 4096,
      ...fields,
    })
  );
  await pushTrip(user, trip, items);
  return { as: user, path: `/trip/${trip.id}` };
}

const getEntryTitles = (page: Page) => page.getByTestId('entry-title');

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

function pressInSheet(page: Page, name: string | RegExp) {
  return getButton(page.getByRole('dialog'), name).click();
}

async function runEntryAction(page: Page, title: string, action: string) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await getEntryTitles(page).getByText(title, { exact: true }).click();
  await pressInSheet(page, action);
}

async function listStopNumbers(page: Page) {
  const markers = await listRenderedFeatures(page, 'marker-circles');
  return [...new Set(markers.map((marker) => marker.badge))].sort();
}

test('offline edits survive a reload and reach a second device', async ({ openApp, server }) => {
  const options = await seedTrip(server, STOPS);
  const page = await openApp(options);
  await expect(page.getByTestId('leg')).toHaveText([/^\d/, /^\d/]);

  await page.context().setOffline(true);
  await pressButton(page, 'Add item');
  await pressInSheet(page, /^Place/);
  await page.getByRole('searchbox').fill('skogafoss');
  await pressInSheet(page, /^Skógafoss Waterfall/);
  await runEntryAction(page, 'Skógafoss', 'Move up');
  const expectedTitles = ['Reykjavík', 'Gullfoss', 'Skógafoss', 'Vík'];
  // The order is optimistic, but stops are renumbered only after the write commits.
  await expect(getEntryTitles(page)).toHaveText(expectedTitles);
  await expect(page.getByTestId('stop-number')).toHaveText(['1', '2', '3', '4']);

  await page.reload();
  await expect(getEntryTitles(page)).toHaveText(expectedTitles);
  await expect(page.getByTestId('leg')).toHaveText([/^\d/, /^≈/, /^≈/]);

  await page.context().setOffline(false);
  await expect(page.getByTestId('leg')).toHaveText([/^\d/, /^\d/, /^\d/]);
  const apiPath = options.path.replace('/trip/', '/trips/');
  await expect.poll(async () => (await options.as.get(apiPath)).body.items).toHaveLength(4);

  const secondPage = await openApp(options);
  await expect(getEntryTitles(secondPage)).toHaveText(expectedTitles);
  await expect(secondPage.getByTestId('leg')).toHaveText(
    await page.getByTestId('leg').allTextContents()
  );
});

test('a 23:30 tour entered in Los Angeles stays on 3 December in Auckland', async ({
  openApp,
  server,
}) => {
  const options = await seedTrip(server, []);
  const page = await openApp({ ...options, timezoneId: 'America/Los_Angeles' });
  await pressButton(page, 'Add item');
  await pressInSheet(page, /^Tour/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Northern lights');
  await page.getByRole('textbox', { name: 'Starts' }).fill('2330');
  await Promise.all([page.waitForResponse('**/sync/edits'), pressButton(page, 'Save')]);

  const secondPage = await openApp({ ...options, timezoneId: 'Pacific/Auckland' });
  await expect(secondPage.getByRole('heading', { name: /^Day 1 · \w+ 3 Dec$/ })).toBeVisible();
  await expect(secondPage.getByTestId('entry')).toHaveText(/^23:30Northern lights/);
});

test('dragging an entry by its handle reorders the day', async ({ openApp, server }) => {
  const page = await openApp(await seedTrip(server, STOPS));
  await expect(page.getByTestId('leg')).toHaveText([/^\d/, /^\d/]);
  const handles = page.getByTestId('drag-handle');
  const getFirstHandleBox = async () => (await handles.first().boundingBox())!;

  await handles.last().hover();
  const target = await getFirstHandleBox();
  await page.mouse.down();
  await page.getByTestId('dragged-entry').waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  // The list computes the drop index in a later animation frame, and then shifts the other rows.
  await expect.poll(async () => (await getFirstHandleBox()).y).toBeGreaterThan(target.y);
  await page.mouse.up();

  await expect(page.getByTestId('entry')).toHaveText([/^1Vík/, /^2Reykjavík/, /^3Gullfoss/]);
});

test('a three-night stay is in the calendar until check-out', async ({ openApp, server }) => {
  const page = await openApp(await seedTrip(server, []));
  await pressButton(page, 'Add item');
  await pressInSheet(page, /^Stay/);
  await pressButton(page, /^Location/);
  await page.getByRole('searchbox').fill('selfoss');
  await pressInSheet(page, /^Selfoss Town/);
  await pressButton(page, /^Dates/);
  await pressInSheet(page, / 3 December/);
  await pressInSheet(page, / 6 December/);
  await pressInSheet(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('entry')).toHaveText(/SelfossCheck-in · 3 nights/);

  await pressButton(page, 'Calendar');
  await expect(page.getByRole('button', { name: /, 1 item$/ })).toHaveText(['3', '4', '5', '6']);
  await expectAccessible(page);
  await pressButton(page, / 6 December/);
  await expect(page.getByTestId('entry')).toHaveText(/SelfossCheck-out/);
});

test('the day header shows warnings and links to the road conditions', async ({
  openApp,
  server,
}) => {
  const items = [
    { ...STOPS[0], startTime: '17:30' },
    { ...STOPS[1], startTime: '18:00' },
  ];
  const page = await openApp(await seedTrip(server, items));
  const warnings = page.getByTestId('day-warnings');
  await expect(warnings).toContainText('Not enough time to drive to Gullfoss');
  await expect(warnings).toContainText('Gullfoss falls in the dark');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Road conditions' }).click();
  await expect.poll(() => handedOver(page)).toEqual(['https://umferdin.is/en']);
});

test('an item moves to another day', async ({ openApp, server }) => {
  const page = await openApp(await seedTrip(server, STOPS));
  await runEntryAction(page, 'Gullfoss', 'Move to another day');
  await pressInSheet(page, /^Day 3/);
  await pressButton(page, 'Show');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Day 3/);
  await expect(getEntryTitles(page)).toHaveText(['Gullfoss']);
});

test('Undo restores a deleted item', async ({ openApp, server }) => {
  const page = await openApp(await seedTrip(server, STOPS));
  await runEntryAction(page, 'Gullfoss', 'Delete');
  await expect(getEntryTitles(page)).toHaveText(['Reykjavík', 'Vík']);
  await pressButton(page, 'Undo');
  await expect(getEntryTitles(page)).toHaveText(['Reykjavík', 'Gullfoss', 'Vík']);
});

test('deleting the only trip shows the empty state', async ({ openApp, server }) => {
  const page = await openApp(await seedTrip(server, STOPS));
  await pressButton(page, 'More actions');
  await pressInSheet(page, 'Delete trip');
  await pressInSheet(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Plan your first trip' })).toBeVisible();
});

test('a trip made ready for offline shows its day map without a network', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await seedTrip(server, STOPS.slice(1)));
  await pressButton(page, 'Make ready for offline');
  await pressInSheet(page, 'Make ready for offline');
  await expect(page.getByRole('dialog').getByText('Ready offline', { exact: true })).toBeVisible({
    timeout: 90_000,
  });

  await page.context().setOffline(true);
  await page.reload();
  await pressButton(page, 'Show day on map');
  await expect.poll(() => listStopNumbers(page)).toEqual(['1', '2']);
  await expect.poll(() => listRenderedFeatures(page, 'lines-solid')).not.toEqual([]);
  await jumpMapTo(page, VIK, 12);
  await expect.poll(() => listRenderedFeatures(page, 'base-water')).not.toEqual([]);
});

test('the Map tab shows the stops of the current date', async ({ openApp, server }) => {
  const options = await seedTrip(server, STOPS, wallDateOf(await server.now()));
  const page = await openApp({ ...options, path: '/' });
  await expect.poll(() => listStopNumbers(page)).toEqual(['1', '2', '3']);
});
