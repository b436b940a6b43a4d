import type { Migration } from '../migrate';

export const valuesMigrations: Migration[] = [
  {
    name: 'values-1',
    statements: `CREATE TABLE stored_values (
      user_id TEXT NOT NULL,
      key TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (user_id, key)
    )`,
  },
];
