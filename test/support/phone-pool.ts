import type { Browser, Page } from '@playwright/test';
import { APP_ORIGIN, openBrowserPhone, VIEWPORT, type PhoneOptions } from './browser.ts';

/** A document without scripts on the app's origin. Navigating to it keeps the renderer process. */
const IDLE_PATH = '/metadata.json';

async function resetPhone(page: Page) {
  const context = page.context();
  for (const eventName of ['console', 'dialog', 'pageerror', 'request', 'response'])
    page.removeAllListeners(eventName);
  for (const otherPage of context.pages()) if (otherPage !== page) await otherPage.close();

  await page.goto(IDLE_PATH);
  await Promise.all([
    page.unrouteAll({ behavior: 'ignoreErrors' }),
    page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' }),
    page.setViewportSize(VIEWPORT),
    page.mouse.up(),
    context.clearPermissions(),
  ]);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: APP_ORIGIN, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Reuses pages between journeys, so that each renderer compiles the app's bundle only once. */
export function createPhonePool(browser: Browser, apiUrl: string) {
  const idlePages: Page[] = [];
  const reusablePages = new WeakSet<Page>();

  async function createPhone(contextOptions: PhoneOptions) {
    const page = await openBrowserPhone(browser, apiUrl, contextOptions);
    await page.goto(IDLE_PATH);
    return page;
  }

  return {
    /** Returns a page with empty storage. Any of `contextOptions` requires a new context. */
    async acquirePhone({ at, permissions, offline = false, ...contextOptions }: PhoneOptions) {
      const isReusable = Object.keys(contextOptions).length === 0;
      const page = (isReusable && idlePages.pop()) || (await createPhone(contextOptions));
      if (isReusable) reusablePages.add(page);

      const context = page.context();
      await context.setOffline(offline);
      await context.setGeolocation(
        at ? { latitude: at.lat, longitude: at.lng, accuracy: 10 } : null
      );
      if (at) await context.grantPermissions(['geolocation']);
      if (permissions) await context.grantPermissions(permissions);
      return page;
    },

    async releasePhone(page: Page) {
      if (page.isClosed() || !reusablePages.has(page)) return page.context().close();
      await resetPhone(page);
      idlePages.push(page);
    },
  };
}

export type PhonePool = ReturnType<typeof createPhonePool>;
