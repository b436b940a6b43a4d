import type { Browser, Page } from '@playwright/test';
import { openBrowserPhone, VIEWPORT, type PhoneOptions } from './browser.ts';
import { EXPORT_CACHE_NAME, IDLE_PATH } from './web-export.ts';

/** Keeps only the installed web export and its service worker. */
async function clearStorage(page: Page) {
  await page.evaluate(async (exportCacheName) => {
    for (const name of await caches.keys()) if (name !== exportCacheName) await caches.delete(name);
  }, EXPORT_CACHE_NAME);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'cookies,file_systems,indexeddb,local_storage',
  });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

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
    clearStorage(page),
  ]);
}

/** Reuses pages between journeys, so that each renderer compiles the app's bundle only once. */
export function createPhonePool(browser: Browser, apiUrl: string) {
  const idlePages: Page[] = [];
  const reusablePages = new WeakSet<Page>();

  return {
    /** Returns a page with empty storage. Any of `contextOptions` requires a new context. */
    async acquirePhone(options: PhoneOptions) {
      const { at, permissions, offline = false, viewport, ...contextOptions } = options;
      const isReusable = Object.keys(contextOptions).length === 0;
      const page =
        (isReusable && idlePages.pop()) ||
        (await openBrowserPhone(browser, apiUrl, contextOptions));
      if (isReusable) reusablePages.add(page);

      const context = page.context();
      await context.setOffline(offline);
      await context.setGeolocation(
        at ? { latitude: at.lat, longitude: at.lng, accuracy: 10 } : null
      );
      if (at) await context.grantPermissions(['geolocation']);
      if (permissions) await context.grantPermissions(permissions);
      if (viewport) await page.setViewportSize(viewport);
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
