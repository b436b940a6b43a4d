import type { Migration } from '../migrate';

export const packsMigrations: Migration[] = [
  {
    name: 'packs-1',
    statements:
      'CREATE TABLE map_downloads (id TEXT PRIMARY KEY, user_id TEXT, json TEXT NOT NULL)',
  },
];
