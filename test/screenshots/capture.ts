import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT } from '../../scripts/expo-cli.ts';
import { chromiumOptions, openBrowserPhone } from '../support/browser.ts';
import type { Client } from '../support/client.ts';
import { jumpMapTo, waitForMapIdle } from '../support/map.ts';
import { startServerProcess } from '../support/server-process.ts';
import { advanceToSeptember, seedTripDay, seedUser } from './seed.ts';

const OUTPUT_DIRECTORY = join(ROOT, 'docs/screenshots');
const POSITION = { lat: 64.20934, lng: -21.41527 };
const MAP_CENTER = { lat: 64.2, lng: -21.2 };
const MAP_ZOOM = 6.4;

async function saveScreenshot(page: Page, name: string) {
  const path = join(OUTPUT_DIRECTORY, `${name}.png`);
  const { size } = await sharp(await page.screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(path);
  console.log(`${name}.png ${Math.round(size / 1000)} KB`);
}

async function createPlan(page: Page) {
  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('dialog').getByText('23', { exact: true }).click();
  await page.getByRole('dialog').getByText('30', { exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await page.getByRole('checkbox', { name: 'Hot springs' }).click();
  await page.getByRole('button', { name: 'Create plan' }).click();
  await waitForMapIdle(page);
}

async function captureScreens(page: Page, server: Client) {
  const year = await advanceToSeptember(server);
  const user = await seedUser(server);

  await page.goto(`/?as=${user.email}`);
  await jumpMapTo(page, MAP_CENTER, MAP_ZOOM);
  await saveScreenshot(page, 'map');

  await page.goto('/place/skogafoss');
  await page.getByText('(2 ratings)').waitFor();
  await saveScreenshot(page, 'place');

  await page.goto(await seedTripDay(user, year));
  await page.getByTestId('leg').last().filter({ hasText: /^\d/ }).waitFor();
  await saveScreenshot(page, 'trip-day');

  await page.goto('/planner');
  await createPlan(page);
  await saveScreenshot(page, 'planner');

  await page.goto('/safety');
  await page.getByText(String(POSITION.lat)).waitFor();
  await page.getByTestId('weather-warning').waitFor();
  await saveScreenshot(page, 'safety');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/tracking/new?placeId=gullfoss');
  await page.getByRole('button', { name: 'Start tracking' }).click();
  await page.getByText('Last position sent').waitFor();
  await saveScreenshot(page, 'tracking');
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch(chromiumOptions);
const server = await startServerProcess();
try {
  const page = await openBrowserPhone(browser, server.url, {
    at: POSITION,
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 2,
  });
  await captureScreens(page, server);
} finally {
  await Promise.all([browser.close(), server.close()]);
}
