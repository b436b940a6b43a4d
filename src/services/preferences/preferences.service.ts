import { pickLanguage, type Language } from '@varda/core/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/services/db/database';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Device } from '@/services/device/device';

export const THEMES = ['system', 'light', 'dark', 'black'] as const;

export interface Chosen {
  language: Language;
  theme: (typeof THEMES)[number];
  onboarded: boolean;
}

/** What this phone is set to, whoever is signed in. */
export interface Preferences {
  state: StoreApi<Chosen>;
  load(): Promise<void>;
  change(changes: Partial<Chosen>): Promise<void>;
}

const KEY = 'preferences';

export function createPreferences(device: Device, db: Database): Preferences {
  const state = createStore<Chosen>(() => ({
    language: pickLanguage(device.languages()),
    theme: 'system',
    onboarded: false,
  }));

  return {
    state,
    async load() {
      state.setState((await db.read((sql) => readValue<Chosen>(sql, KEY))) ?? {});
    },
    change(changes) {
      state.setState(changes);
      return db.write([], (sql) => writeValue(sql, KEY, state.getState()));
    },
  };
}
