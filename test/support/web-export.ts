import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import { ROOT } from '../../scripts/expo-cli.ts';

export const WEB_EXPORT = join(ROOT, 'dev/dist');
export const EXPORT_CACHE_NAME = 'web-export';

/** A document without scripts on the app's origin. Navigating to it keeps the renderer process. */
export const IDLE_PATH = '/metadata.json';

const WORKER_PATH = '/service-worker.js';

let exportUrl: Promise<string> | undefined;

async function startExportServer() {
  const serveFile = sirv(WEB_EXPORT);
  const workerSource = readFileSync(join(import.meta.dirname, WORKER_PATH));
  const server = createServer((request, response) => {
    if (request.url !== WORKER_PATH) return serveFile(request, response);
    response.setHeader('content-type', 'text/javascript').end(workerSource);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.unref().address() as AddressInfo).port}`;
}

/** Resolves with the URL of a static server that lasts until this process exits. */
export function serveWebExport() {
  exportUrl ??= startExportServer();
  return exportUrl;
}

/**
 * Stores the export behind a service worker, so that the app's own files load offline, as on a
 * phone. Request interception would send the bundle over the DevTools protocol on every load.
 */
export async function installWebExport(page: Page) {
  const filePaths = readdirSync(WEB_EXPORT, { recursive: true, encoding: 'utf8' }).filter(extname);
  await page.goto(IDLE_PATH);
  await page.evaluate(
    async ({ cacheName, paths, workerPath }) => {
      await (await caches.open(cacheName)).addAll(paths);
      await navigator.serviceWorker.register(workerPath);
      await navigator.serviceWorker.ready;
    },
    { cacheName: EXPORT_CACHE_NAME, paths: filePaths, workerPath: WORKER_PATH }
  );
}
