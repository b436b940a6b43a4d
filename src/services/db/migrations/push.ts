import type { Migration } from '../migrate';

export const pushMigrations: Migration[] = [
  {
    name: 'push-1',
    statements: `CREATE TABLE received_pushes (
      user_id TEXT NOT NULL,
      id TEXT NOT NULL,
      received_at TEXT NOT NULL,
      PRIMARY KEY (user_id, id)
    )`,
  },
];
