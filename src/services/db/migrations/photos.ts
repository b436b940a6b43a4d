import type { Migration } from '../migrate';

export const photosMigrations: Migration[] = [
  {
    name: 'photos-1',
    statements: `CREATE TABLE photo_uploads (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL,
      place_id TEXT NOT NULL,
      media_id TEXT,
      rejection_code TEXT
    )`,
  },
];
