import type { Traveller } from '../support/client.ts';
import { getButton } from '../support/controls.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { sendMail } from '../support/mail.ts';
import { tapMapAt } from '../support/map.ts';
import type { ServerProcess } from '../support/server-process.ts';
import { createItem, createTrip } from '../support/sync/fixtures.ts';
import { pushTrip } from '../support/sync/push-trip.ts';
import { REYKJAVIK, VIK } from '../support/trips.ts';

/** Covers the start of the parser process and one polling interval. */
const IMPORT_TIMEOUT = { timeout: 30_000 };

/** Creates a user with a trip on 3 to 7 December of next year that has one item on the first day. */
async function seedTrip(server: ServerProcess, itemFields: object) {
  const user = await server.signIn();
  const year = (await server.now()).getUTCFullYear() + 1;
  const trip = createTrip({
    title: 'Winter',
    startDate: `${year}-12-03`,
    endDate: `${year}-12-07`,
  });
  const item = createItem(trip.id, {
    date: trip.startDate,
    startTime: null,
    endTime: null,
    ...itemFields,
  });
  await pushTrip(user, trip, [item]);
  const listItems = async () => (await user.get(`/trips/${trip.id}`)).body.items;
  return { user, year, listItems };
}

const seedTripWithHotel = (server: ServerProcess) =>
  seedTrip(server, { kind: 'hotel', title: 'Our hotel', bookingRef: 'DY-48213' });

/** Forwards a confirmation for 4 to 6 December that the model stand-in recognizes. */
function forwardConfirmation(server: ServerProcess, user: Traveller, year: number) {
  return sendMail(server, user.user.importAddress, {
    subject: 'Fwd: Your stay',
    text: `---------- Forwarded message ---------
From: Reception <reception@hotel.example.test>
Date: Sun, Dec 20, 2026 at 9:31 AM
Subject: Your stay

Booking number: DY-48213
Check-in: 04.12.${year} from 3 PM
Check-out: 06.12.${year} by 11 AM`,
  });
}

test('acceptance check 9: a forwarded hotel is confirmed into the day and calendar', async ({
  server,
  openApp,
}) => {
  const { user, year } = await seedTrip(server, { title: 'Reykjavík', ...REYKJAVIK });
  await forwardConfirmation(server, user, year);
  const page = await openApp({ as: user, path: '/trips' });
  await expect(getButton(page, /^Winter/)).toBeVisible();
  await getButton(page, /^Import bookings/).click();

  const row = getButton(page, /^Hótel Dyrhólaey/);
  await expect(row).toContainText(`Ready to confirm4 – 6 Dec ${year}`, IMPORT_TIMEOUT);
  await expectAccessible(page);
  await row.click();
  await expect(page.getByRole('radio', { name: 'Add to Winter' })).toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Confirm booking').click();
  await getButton(page, 'Show').click();

  await expect(page).toHaveURL(new RegExp(`date=${year}-12-04`));
  await expect(page.getByTestId('entry')).toHaveText(/Hótel DyrhólaeyCheck-in · 2 nights/);
  await expect(page.getByLabel(/^Total driving 2 h/)).toBeVisible();
  await getButton(page, 'Calendar').click();
  await expect(getButton(page, /, 1 item$/)).toHaveText(['3', '4', '5', '6']);
});

test('a booking confirmed offline shows its reference and address in a new trip', async ({
  server,
  openApp,
}) => {
  const user = await server.signIn();
  await server.guest.post('/dev/sample-mails', { email: user.email, name: 'hotel' });
  const page = await openApp({ as: user, path: '/imports' });
  await getButton(page, /Ready to confirm/).click(IMPORT_TIMEOUT);
  await expect(page.getByRole('radio', { name: 'New trip' })).toBeChecked();

  await page.context().setOffline(true);
  await getButton(page, 'Confirm booking').click();
  await expect(page.getByText('Needs a connection').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Show').click();
  await page.getByTestId('entry-title').click();
  await expect(page.getByRole('dialog')).toContainText(/DY-48213.*Brekkur, 871 Vík/);
});

test('a change updates the item with the same reference', async ({ server, openApp }) => {
  const { user, year, listItems } = await seedTripWithHotel(server);
  await forwardConfirmation(server, user, year);
  const page = await openApp({ as: user, path: '/imports' });
  await getButton(page, /^Hótel Dyrhólaey/).click(IMPORT_TIMEOUT);
  await getButton(page, 'Update booking').click();
  await expect.poll(listItems).toMatchObject([{ date: `${year}-12-04`, endDate: `${year}-12-06` }]);
});

test('a cancellation removes the item with the same reference', async ({ server, openApp }) => {
  const { user, listItems } = await seedTripWithHotel(server);
  await server.guest.post('/dev/sample-mails', { email: user.email, name: 'hotel-cancellation' });
  const page = await openApp({ as: user, path: '/imports' });
  await getButton(page, /Cancelled/).click(IMPORT_TIMEOUT);
  await getButton(page, 'Remove from trip').click();
  await expect(getButton(page, /Removed from trip/)).toBeVisible();
  await expect.poll(listItems).toEqual([]);
});

test('a failed mail is read as plain text and entered manually', async ({ server, openApp }) => {
  const { user, listItems } = await seedTrip(server, { title: 'Reykjavík', ...REYKJAVIK });
  const html =
    '<img src="https://farm.example.test/pixel.png"><p>Bring &lt;b&gt;socks&lt;/b&gt;</p>';
  await sendMail(server, user.user.importAddress, { subject: 'Riding', html });
  const page = await openApp({ as: user, path: '/imports' });
  await getButton(page, /Not recognised/).click(IMPORT_TIMEOUT);
  await expect(page.getByText('Bring <b>socks</b>')).toBeVisible();

  await getButton(page, 'Enter manually').click();
  await page.getByRole('radio', { name: 'Tour' }).click();
  await getButton(page, 'Tap the spot on the map').click();

  await tapMapAt(page, VIK);
  await page.getByRole('textbox', { name: 'Title' }).fill('Horse riding');
  await getButton(page, 'Confirm booking').click();
  await expect.poll(listItems).toContainEqual(
    expect.objectContaining({
      kind: 'tour',
      title: 'Horse riding',
      lat: expect.closeTo(VIK.lat, 1),
    })
  );
});

test('the copy button copies the import address', async ({ server, openApp }) => {
  const user = await server.signIn();
  const page = await openApp({
    as: user,
    path: '/imports',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(page, 'Copy address').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(user.user.importAddress);
});
