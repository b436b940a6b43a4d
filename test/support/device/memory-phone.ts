import { createApp, type App } from '@/services/create-app';
import type { Sql } from '@/services/db/database';
import type { Conditions, Device } from '@/services/device/device';
import { createNotificationCenter } from '../../../dev/app/notification-center.ts';
import { createMemoryLocation } from './location.ts';
import { createMemoryMaps } from './maps.ts';
import { createMemoryPhotos } from './photos.ts';
import { createMemorySocial } from './social.ts';
import { openMemorySql } from './sql.ts';

/** A connection that never answers again once its app has been killed. */
function untilKilled(file: Sql, life: AbortSignal): Sql {
  const never = new Promise<never>(() => {});
  return {
    all: (text, values) => (life.aborted ? never : file.all(text, values)),
    run: (text, values) => (life.aborted ? never : file.run(text, values)),
    script: (text) => (life.aborted ? never : file.script(text)),
  };
}

/** A phone in Node. Its storage outlives the apps launched on it. */
export async function createMemoryPhone(apiUrl: string, overrides: Partial<Device> = {}) {
  const file = await openMemorySql();
  const secrets = new Map<string, string>();
  const conditions: Conditions = { online: true, metered: false, foreground: true };
  const handedOver: unknown[] = [];
  const handOver = async (payload: unknown = 'settings') => void handedOver.push(payload);
  const providers = {
    location: createMemoryLocation(),
    maps: createMemoryMaps(),
    alerts: createNotificationCenter(),
    social: createMemorySocial(),
    photos: createMemoryPhotos(),
  };
  let clockOffsetMs = 0;
  let conditionsListener: ((change: Partial<Conditions>) => void) | undefined;
  let running: { app: App; controller: AbortController } | undefined;

  async function kill() {
    running?.controller.abort();
    running?.app.stop();
    running = conditionsListener = undefined;
    await Promise.allSettled([file.script('ROLLBACK')]);
  }

  /** Starts the app, first killing the one that runs. */
  async function launch() {
    await kill();
    const controller = new AbortController();
    const app = createApp({
      apiUrl,
      operator: { name: 'Example ehf.', email: 'privacy@example.test' },
      clock: { now: () => new Date(Date.now() + clockOffsetMs) },
      newId: () => crypto.randomUUID(),
      languages: () => ['en'],
      openDatabase: async () => untilKilled(file, controller.signal),
      watchConditions: (listener) => (conditionsListener = listener)({ ...conditions }),
      secrets: {
        read: async (key) => secrets.get(key) ?? null,
        write: async (key, secret) => void secrets.set(key, secret),
        remove: async (key) => void secrets.delete(key),
      },
      handover: {
        openUrl: handOver,
        openSettings: handOver,
        shareText: handOver,
        shareFile: handOver,
        deleteSharedFiles: () => void handedOver.splice(0),
      },
      ...providers,
      ...overrides,
    });
    running = { app, controller };
    await app.start();
    return app;
  }

  return {
    ...providers,
    file,
    secrets,
    handedOver,
    launch,
    kill,
    set(change: Partial<Conditions>) {
      Object.assign(conditions, change);
      conditionsListener?.(change);
    },
    shiftClock(ms: number) {
      clockOffsetMs += ms;
    },
  };
}

export type MemoryPhone = Awaited<ReturnType<typeof createMemoryPhone>>;
