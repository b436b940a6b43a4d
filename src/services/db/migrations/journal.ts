import type { Migration } from '../migrate';

export const journalMigrations: Migration[] = [
  {
    name: 'journal-1',
    statements: `CREATE TABLE identifications (
      user_id TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (user_id, id)
    )`,
  },
];
