import type { Browser, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { Point } from '@varda/core/geo';
import which from 'which';
import { installWebExport, serveWebExport } from './web-export.ts';

export const VIEWPORT = { width: 360, height: 740 };

/** Replaces Playwright's own list, because Chromium reads only the last --disable-features. */
const DISABLED_FEATURES = [
  'LocalNetworkAccessChecks',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  // Streaming would parse the bundle on each load, even if the renderer has it compiled.
  'ScriptStreaming',
  // Each of these starts an extra renderer process for every context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
      (name) => which.sync(name, { nothrow: true }) ?? []
    )[0],
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
} satisfies LaunchOptions;

export interface PhoneOptions extends BrowserContextOptions {
  /** Grants location and puts the phone there. */
  at?: Point;
}

/** A phone-sized browser with storage of its own, holding the dev entry's web export. */
export async function openBrowserPhone(
  browser: Browser,
  apiUrl: string,
  { at, ...options }: PhoneOptions = {}
) {
  const appUrl = await serveWebExport();
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Atlantic/Reykjavik',
    reducedMotion: 'reduce',
    ...(at && {
      permissions: ['geolocation'],
      geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
    }),
    ...options,
  });
  await context.addInitScript(
    ([origin, url]) => location.origin === origin && localStorage.setItem('varda.dev.api', url),
    [appUrl, apiUrl]
  );
  const page = await context.newPage();
  await installWebExport(page);
  return page;
}
