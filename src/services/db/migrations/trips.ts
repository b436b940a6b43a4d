import type { Migration } from '../migrate';

export const tripsMigrations: Migration[] = [
  {
    name: 'trips-1',
    statements: `CREATE TABLE legs (
      user_id TEXT NOT NULL,
      key TEXT NOT NULL,
      destination_key TEXT NOT NULL,
      fetched_at TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (user_id, key)
    )`,
  },
];
