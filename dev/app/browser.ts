import { DatabaseInUse, type Sql } from '@/services/db/database';
import type { Device, SecretStore } from '@/services/device/device';
import { expoBasics } from '@/services/device/expo-basics';
import { apiUrl } from './api-url';
import { createBrowserAlerts } from './browser-alerts';
import { createBrowserClock } from './browser-clock';
import { browserHandover } from './browser-handover';
import { createBrowserLocation } from './browser-location';
import { createBrowserMaps } from './browser-maps';
import { createBrowserPhotos } from './browser-photos';
import { createBrowserSocial } from './browser-social';

const secrets: SecretStore = {
  read: async (key) => localStorage.getItem(`varda.dev.${key}`),
  write: async (key, secret) => localStorage.setItem(`varda.dev.${key}`, secret),
  remove: async (key) => localStorage.removeItem(`varda.dev.${key}`),
};

/** A browser lets only one tab hold the SQLite file. */
async function openDatabase(): Promise<Sql> {
  try {
    return await expoBasics.openDatabase();
  } catch (error) {
    throw /NoModificationAllowed|Access Handle/.test(String(error)) ? new DatabaseInUse() : error;
  }
}

export function createBrowser(): Device {
  const clock = createBrowserClock();
  return {
    ...expoBasics,
    apiUrl,
    operator: { name: 'Example ehf., Dæmisgata 1, 101 Reykjavík', email: 'privacy@example.test' },
    openDatabase,
    secrets,
    clock,
    handover: browserHandover,
    location: createBrowserLocation(clock),
    maps: createBrowserMaps(),
    alerts: createBrowserAlerts(clock),
    social: createBrowserSocial(),
    photos: createBrowserPhotos(),
  };
}
