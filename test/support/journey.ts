import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { Point } from '@varda/core/geo';
import type { PhoneOptions } from './browser.ts';
import { skipMidnight } from './midnight.ts';
import { createPhonePool, type PhonePool } from './phone-pool.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

interface Opening extends PhoneOptions {
  /** A traveller from `server.signIn()`, a guest (the default), or someone yet to be onboarded. */
  as?: { email: string } | 'guest' | 'newcomer';
  path?: string;
}

const handovers = new WeakMap<Page, string[]>();

/** Without this, the app runs on real time until its first poll of the server's clock. */
async function copyClockOffset(server: ServerProcess, page: Page) {
  const { offsetMs } = (await server.guest.get('/dev/clock')).body;
  await page.evaluate((value) => localStorage.setItem('varda.dev.clock-offset', value), offsetMs);
}

export const test = base.extend<
  { openApp(opening?: Opening): Promise<Page> },
  { server: ServerProcess; phonePool: PhonePool }
>({
  /** One server and database for all the journeys of a worker. Its clock only moves forward. */
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  phonePool: [
    ({ browser, server }, provide) => provide(createPhonePool(browser, server.url)),
    { scope: 'worker' },
  ],

  /** Opens the app on a new phone. A console error or a call to another host fails the journey. */
  async openApp({ phonePool, server }, provide, testInfo) {
    await skipMidnight(server);
    const pages: Page[] = [];
    const faults: string[] = [];

    await provide(async ({ as = 'guest', path = '/', ...options } = {}) => {
      const page = await phonePool.acquirePhone(options);
      pages.push(page);
      await copyClockOffset(server, page);
      handovers.set(page, []);
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = message.text();
        if (text.startsWith('handover: ')) handedOver(page).push(text.replace('handover: ', ''));
        // Chromium itself logs each refused or failed request.
        if (message.type() === 'error' && !text.startsWith('Failed to load resource'))
          faults.push(text);
      });
      page.on('request', (request) => {
        if (/^https?:\/\/(?!localhost|127\.0\.0\.1)/.test(request.url()))
          faults.push(request.url());
      });

      const url = new URL(path, page.url());
      if (as !== 'newcomer') url.searchParams.set('as', as === 'guest' ? as : as.email);
      await page.goto(url.href);
      await page.getByTestId('app').waitFor();
      return page;
    });

    // After a failure the report needs the pages as they are, and Playwright replaces the worker.
    if (testInfo.status === testInfo.expectedStatus)
      await Promise.all(pages.map(phonePool.releasePhone));
    expect(faults).toEqual([]);
  },
});

/** The addresses and texts that the app has passed to other apps. */
export function handedOver(page: Page) {
  return handovers.get(page) ?? [];
}

export function moveTo(page: Page, { lat, lng }: Point, accuracy = 10) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

export { expect };
