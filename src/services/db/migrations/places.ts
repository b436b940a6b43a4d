import type { Migration } from '../migrate';

export const placesMigrations: Migration[] = [
  {
    name: 'places-1',
    statements: 'CREATE TABLE place_changes (place_id TEXT PRIMARY KEY, json TEXT NOT NULL)',
  },
];
