import { instantOf, shiftDate, wallDateOf } from '@varda/core/wall-time';
import { getButton } from '../support/controls.ts';
import {
  EPICENTRE,
  listQuakePushes,
  publishQuakes,
  publishWarnings,
  seedTrip,
  SKAFTAFELL,
} from '../support/hazards.ts';
import { expect, expectAccessible, handedOver, test } from '../support/journey.ts';
import { tapMapAt } from '../support/map.ts';
import { listNotifications, tapNotification } from '../support/notifications.ts';
import { addMinutes, moveNorth } from '../support/safety.ts';

const AKUREYRI = { lat: 65.683, lng: -18.112 };

test('acceptance check 7: an M3.4 quake at 40 km sends one push and is listed', async ({
  openApp,
  server,
}) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/safety', at: moveNorth(EPICENTRE, 40_000) });

  await getButton(page, /^Earthquake alerts/).click();
  await expect(page.getByText('M3.0 or more', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: '100 km' }).click();
  await expect(page.getByText(/km \w+ of \S+ · just now/)).toBeVisible();
  await expectAccessible(page);

  await server.guest.post('/dev/quakes', { ...EPICENTRE, magnitude: 3.4 });
  await server.advance(5);
  await server.advance(5);

  await expect.poll(() => listNotifications(page)).toMatchObject([{ title: 'Earthquake M3.4' }]);
  expect(await listQuakePushes(server, user)).toHaveLength(1);
  const [notification] = await listNotifications(page);
  await tapNotification(page, notification.id);
  // FlashList recycles rows, so their DOM order can differ from their order on screen.
  await expect(getButton(page, /^M3\.4 3 km NE of Grindavík/)).toBeInViewport();
  await expectAccessible(page);
});

test('a changed minimum magnitude shows as unsent until the phone is online', async ({
  openApp,
  server,
}) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/quake-alerts' });
  await expect(page.getByText('Active for all Iceland')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Lower the minimum magnitude').click();
  await expect(page.getByText('Change not sent yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Active for all Iceland')).toBeVisible();
  expect((await user.get('/me')).body.quakeMinMag).toBe(2.5);
});

test('a radius shows as inactive while the phone is abroad', async ({ openApp, server }) => {
  const berlin = { lat: 52.52, lng: 13.4 };
  const page = await openApp({ as: await server.signIn(), path: '/quake-alerts', at: berlin });
  await page.getByRole('radio', { name: '200 km' }).click();
  await expect(page.getByText('Inactive: no position near Iceland')).toBeVisible();
});

test('tapping a quake on the map scrolls to its row', async ({ openApp, server }) => {
  const now = await server.now();
  const positions = [...Array(60).fill(EPICENTRE), SKAFTAFELL];
  await publishQuakes(
    server,
    positions.map((position, index) => ({
      ...position,
      magnitude: 1.5,
      time: addMinutes(now, -index),
    }))
  );
  const page = await openApp({ path: '/quakes' });
  await tapMapAt(page, SKAFTAFELL);
  await expect(
    page.getByRole('button', { name: /Kirkjubæjarklaustur/, expanded: true })
  ).toBeInViewport();
});

test('an outdated empty list does not read as "no warnings"', async ({ openApp, server }) => {
  await publishWarnings(server, []);
  const page = await openApp({ path: '/safety' });
  await expect(page.getByText('No warnings at the moment')).toBeVisible();

  await page.route(`${server.url}/warnings*`, (route) => route.abort());
  await server.advance(30);

  await expect(page.getByText(/Weather warnings last updated 3\d minutes ago/)).toBeVisible();
  await expect(page.getByText('No warnings at the moment')).toBeHidden();
});

test('a warning shows only on the trip day that enters its area', async ({ openApp, server }) => {
  const user = await server.signIn();
  const startDate = shiftDate(wallDateOf(await server.now()), 1);
  const tripId = await seedTrip(user, startDate, [AKUREYRI, SKAFTAFELL]);
  await publishWarnings(server, [{ color: 'Orange', expires: instantOf(shiftDate(startDate, 2)) }]);
  const page = await openApp({ as: user, path: `/trip/${tripId}` });

  const warnedTab = page.getByRole('tab').filter({ has: page.getByTestId('day-warning-badge') });
  await expect(warnedTab).toHaveAccessibleName(/^Day 2/);
  await expect(page.getByTestId('weather-warning')).toBeHidden();

  await warnedTab.click();
  await getButton(page, /^Orange: Northeast gale/).click();
  await expect(page.getByText(/gusts of up to 35 m\/s/)).toBeVisible();
});

test('acceptance check 11: in Icelandic, the tabs and articles are translated', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/safety' });
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Íslenska' }).click();
  await getButton(page, 'Til baka').click();
  await expect(page.getByRole('tab')).toHaveText(['Kort', 'Ferðir', 'Öryggi', 'Samfélag']);

  await getButton(page, /^Veður og vindur/).click();
  await expect(page.getByRole('heading', { name: 'Litir viðvarana' })).toBeVisible();
  await getButton(page, /^Færð á vegum/).click();
  await expect.poll(() => handedOver(page)).toEqual(['https://umferdin.is']);
  await expectAccessible(page);
});

test('a phone that has never been online has articles, and says that warnings are missing', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/safety', offline: true });
  await expect(page.getByText('Weather warnings haven’t loaded')).toBeVisible();
  await getButton(page, /^Glaciers and ice/).click();
  await expect(page.getByRole('heading', { name: 'Ice caves' })).toBeVisible();
});

test("a curator's new article is readable offline", async ({ openApp, server }) => {
  await server.sql(
    `insert into safety_articles (slug, title, body) values ('fog', '{"en": "Fog"}', '{"en": "Stay on the marked trail."}')`
  );
  const page = await openApp({ path: '/article/fog' });
  await expect(page.getByText('Stay on the marked trail.')).toBeVisible();
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Stay on the marked trail.')).toBeVisible();
});
