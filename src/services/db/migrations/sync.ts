import type { Migration } from '../migrate';

export const syncMigrations: Migration[] = [
  {
    name: 'sync-1',
    statements: `CREATE TABLE pulled_records (
      user_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      parent_id TEXT,
      edit_id TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      json TEXT,
      PRIMARY KEY (user_id, kind, id)
    );
    CREATE INDEX pulled_records_parent ON pulled_records (user_id, parent_id, kind);

    CREATE TABLE queued_edits (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      parent_id TEXT,
      edit_id TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      json TEXT,
      subject TEXT,
      sent INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX queued_edits_record ON queued_edits (user_id, kind, id, sent);
    CREATE INDEX queued_edits_parent ON queued_edits (user_id, parent_id, kind);

    CREATE TABLE queued_requests (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL,
      json TEXT NOT NULL
    );

    CREATE TABLE rejections (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL,
      json TEXT NOT NULL
    )`,
  },
];
