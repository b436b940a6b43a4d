import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@varda/core/clock';
import { getButton } from '../support/controls.ts';
import { expect, expectAccessible, handedOver, moveTo, test } from '../support/journey.ts';
import { listNotifications, tapNotification } from '../support/notifications.ts';
import {
  listPushKinds,
  moveNorth,
  ON_THE_WAY,
  prepareSafetyTrip,
  startSafetyTrip,
} from '../support/safety.ts';

const getStatus = (page: Page, text: string) => page.getByRole('status').getByText(text);

async function listNotificationTitles(page: Page) {
  return (await listNotifications(page)).map(({ title }) => title);
}

async function tapLatestNotification(page: Page, expectedTitle: string) {
  await expect.poll(async () => (await listNotificationTitles(page)).at(-1)).toBe(expectedTitle);
  const notifications = await listNotifications(page);
  await tapNotification(page, notifications[notifications.length - 1].id);
}

async function fillStartForm(page: Page) {
  await getButton(page, /^Destination/).click();
  await page.getByRole('searchbox').fill('gullfoss');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Gullfoss/ })
    .first()
    .click();
  await page.getByRole('radio', { name: '15 min' }).click();
}

test('an offline guest sees their coordinates and dials 112 after confirming', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/safety', at: ON_THE_WAY });
  await page.context().setOffline(true);
  await expect(page.getByText('64.25551, -21.12972')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Call 112/).click();
  expect(handedOver(page)).toEqual([]);
  await getButton(page, 'Call now').click();
  await expect.poll(() => handedOver(page)).toEqual(['tel:112']);
});

test('a missed arrival reminds the traveller at +30 and alerts the contact at +45', async ({
  openApp,
  server,
}) => {
  const { traveller, contact } = await prepareSafetyTrip(server);
  const [anna, bjorn] = await Promise.all([
    openApp({ as: traveller, path: '/safety', at: ON_THE_WAY }),
    openApp({ as: contact, path: '/trips' }),
  ]);

  await test.step('the contact opens the start notice', async () => {
    await getButton(anna, /Track a drive or hike/).click();
    await fillStartForm(anna);
    await getButton(anna, 'Start tracking').click();
    await expect(anna.getByText('Hasn’t opened your notice yet')).toBeVisible();
    await tapLatestNotification(bjorn, 'Anna chose you as emergency contact');
    await expect(anna.getByText('Has opened your notice')).toBeVisible();
    await getButton(bjorn, 'Back').click();
  });

  await test.step('+30 minutes: the traveller is reminded', async () => {
    await server.advance(45);
    await expect
      .poll(() => listNotificationTitles(anna))
      .toContain('Are you all right? Check in now');
    await expectAccessible(anna);
    expect(await listNotifications(bjorn)).toHaveLength(1);
  });

  await test.step('+45 minutes: the contact gets the position', async () => {
    await server.advance(15);
    await bjorn.getByRole('alert').getByRole('button', { name: 'Anna has not checked in' }).click();
    await expect(bjorn.getByText('64.25551, -21.12972')).toBeVisible();
    await expectAccessible(bjorn);
    expect((await listNotifications(bjorn))[1].body).toContain('64.25551, -21.12972');
    expect((await traveller.get('/safety-trips')).body.ownTrip.status).toBe('alerted');
  });

  await test.step('a check-in sends the all-clear and hides the position', async () => {
    await getButton(anna, "I've arrived").click();
    await expect(getStatus(bjorn, 'Anna has arrived')).toBeVisible();
    await expect(bjorn.getByText('64.25551, -21.12972')).toBeHidden();
  });

  expect((await listNotificationTitles(bjorn)).slice(1)).toEqual([
    'Anna has not checked in',
    'All clear: Anna has checked in',
  ]);
  expect((await listNotificationTitles(anna)).slice(1)).toEqual([
    'Are you all right? Check in now',
    'An alarm was sent to Bjorn',
  ]);
});

test('a position 200 m from the destination ends tracking without an alert', async ({
  openApp,
  server,
}) => {
  const { traveller, contact } = await prepareSafetyTrip(server);
  const page = await openApp({
    as: traveller,
    path: '/tracking/new?placeId=gullfoss',
    at: ON_THE_WAY,
  });
  await getButton(page, 'Start tracking').click();
  await expect(getStatus(page, 'Tracking is on')).toBeVisible();

  const { destLat, destLng } = (await traveller.get('/safety-trips')).body.ownTrip;
  await moveTo(page, moveNorth({ lat: destLat, lng: destLng }, 200));
  await expect(page.getByText('Your phone came within 300 m')).toBeVisible();
  await server.advance(180);

  expect((await traveller.get('/safety-trips')).body.ownTrip.status).toBe('arrived');
  expect(await listNotificationTitles(page)).toEqual(['You have arrived: Gullfoss']);
  expect(await listPushKinds(server, contact)).not.toContain('safety_alert');
});

test('"Extend +30 min" and "Cancel" reach the server', async ({ openApp, server }) => {
  const { traveller, trip, getTrip } = await startSafetyTrip(server);
  const page = await openApp({ as: traveller, path: '/tracking' });
  await getButton(page, 'Extend +30 min').click();
  const expectedArrival = new Date(Date.parse(trip.expectedArrival) + 30 * MINUTE_MS).toISOString();
  await expect.poll(getTrip).toMatchObject({ expectedArrival });

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel tracking').click();
  await expect.poll(getTrip).toMatchObject({ status: 'cancelled' });
});

test('an offline start shows "Not protected yet" until the server confirms it', async ({
  openApp,
  server,
}) => {
  const { traveller } = await prepareSafetyTrip(server);
  const page = await openApp({ as: traveller, path: '/tracking/new?placeId=gullfoss' });
  await expect(getStatus(page, 'Tracking relies on your own check-in')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await getButton(page, 'Start tracking').click();
  await expect(getStatus(page, 'Not protected yet')).toBeVisible();
  await page.reload();
  await expect(getStatus(page, 'Not protected yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getStatus(page, 'Tracking is on')).toBeVisible();
});
