import type { Clock } from '@varda/core/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { WORDING, type Wording } from '@/i18n/wording';
import { createSession, type Session } from './account/session.service';
import { createApiClient, type ApiClient } from './api/api-client';
import { createDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { MIGRATIONS } from './db/migrations';
import type { Conditions, Device } from './device/device';
import { createPreferences, type Preferences } from './preferences/preferences.service';

/** What every service is built on. */
export interface Foundation {
  device: Device;
  clock: Clock;
  db: Database;
  api: ApiClient;
  conditions: StoreApi<Conditions>;
  preferences: Preferences;
  session: Session;
  /** Resolves once every service has loaded. Handlers of background events wait for it. */
  started: Promise<void>;
  /** Texts and formats in the present language, for use outside React. */
  wording(): Wording;
}

/** The two steps of a start, either of which a service may take part in. */
export interface Startable {
  /** Reads what the first screen needs. The boot waits for it, so it never uses the network. */
  load?(): Promise<void>;
  /** Begins ongoing work once everything has loaded, and returns the way to stop it. */
  run?(): () => void;
}

export function createFoundation(device: Device, started: Promise<void>): Foundation {
  const db = createDatabase(async () => {
    const sql = await device.openDatabase();
    await migrate(sql, MIGRATIONS);
    return sql;
  });
  const conditions = createStore<Conditions>(() => ({
    online: true,
    metered: false,
    foreground: true,
  }));
  device.watchConditions((change) => conditions.setState(change));

  const preferences = createPreferences(device, db);
  const session = createSession(device, db);

  return {
    device,
    clock: device.clock,
    db,
    api: createApiClient(device.apiUrl, session),
    conditions,
    preferences,
    session,
    started,
    wording: () => WORDING[preferences.state.getState().language],
  };
}
