import type { Page } from '@playwright/test';
import { getButton, selectThreeDays } from '../support/controls.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { createItem, createTrip } from '../support/sync/fixtures.ts';
import { pushTrip } from '../support/sync/push-trip.ts';

/** Selects three days of next month, hot springs and hiking. */
async function fillForm(page: Page) {
  await selectThreeDays(page);
  await page.getByRole('checkbox', { name: 'Hot springs' }).click();
  await page.getByRole('checkbox', { name: 'Hiking' }).click();
}

test('acceptance check 8: a 3-day plan is previewed and accepted as a trip with source ai', async ({
  server,
  openApp,
}) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/trips' });
  await getButton(page, 'Plan with AI').click();
  await fillForm(page);
  await getButton(page, 'Create plan').click();

  const days = page.getByTestId('plan-day');
  await expect(days).toHaveCount(3);
  for (const day of await days.all()) {
    const timedStops = day.getByTestId('entry').filter({ hasText: /\d\d:\d\d\D?\d\d:\d\d/ });
    expect([1, 2, 3, 4, 5, 6]).toContain(await timedStops.count());
    await expect(day.getByTestId('leg').first()).toHaveText(/^\d+ (min|h)/);
  }
  await expectAccessible(page);

  await getButton(page, 'Accept plan').dblclick();
  await expect(page.getByRole('heading', { name: '3 days in Iceland' })).toBeVisible();
  await expect(async () => {
    const { trips } = (await user.get('/trips')).body;
    expect(trips).toHaveLength(1);
    const { items } = (await user.get(`/trips/${trips[0].id}`)).body;
    expect(new Set(items.map(({ source }) => source))).toEqual(new Set(['ai']));
  }).toPass();
});

test('a plan started from a trip is added before its hotel', async ({ server, openApp }) => {
  const user = await server.signIn();
  const year = (await server.now()).getUTCFullYear() + 1;
  const trip = createTrip({ startDate: `${year}-07-01`, endDate: `${year}-07-02` });
  const hotel = createItem(trip.id, {
    kind: 'hotel',
    title: 'Hotel in Vík',
    date: trip.startDate,
    placeId: null,
    lat: 63.4186,
    lng: -19.006,
  });
  await pushTrip(user, trip, [hotel]);

  const page = await openApp({ as: user, path: `/trip/${trip.id}` });
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Plan with AI' }).click();
  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await getButton(page, 'Create plan').click();
  await getButton(page, 'Accept plan').click();

  await expect(page.getByRole('heading', { name: trip.title })).toBeVisible();
  await expect(page.getByTestId('entry-title').first()).toHaveText('Reykjavík');
  await expect(page.getByTestId('entry-title').last()).toHaveText(hotel.title);
});

test('the form keeps its values while offline, after a failure and after a discard', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.signIn(), path: '/trips' });
  await getButton(page, 'Plan with AI').click();
  await fillForm(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Needs a connection').filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);

  const failure = {
    status: 503,
    headers: { 'access-control-allow-origin': '*' },
    json: { code: 'plan_failed', message: '' },
  };
  await page.route('**/ai/plan', (route) => route.fulfill(failure), { times: 1 });
  await getButton(page, 'Create plan').click();
  await expect(page.getByText("Couldn't create a plan, try again")).toBeVisible();

  await getButton(page, 'Create plan').click();
  await expect(page.getByTestId('plan-day')).toHaveCount(3);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('checkbox', { name: 'Hiking' })).toBeChecked();
});

test('Cancel returns from a pending request to the form', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.signIn(), path: '/planner' });
  await fillForm(page);
  // A handler that never responds keeps the request pending.
  await page.route('**/ai/plan', () => {});
  await getButton(page, 'Create plan').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Create plan')).toBeEnabled();
});
