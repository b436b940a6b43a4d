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
  {
    // waiting_counts holds the number of each user's records that have an unsent edit with a
    // subject. The triggers maintain it, so that a save does not count the queue.
    name: 'sync-2',
    statements: `CREATE INDEX queued_edits_record_position ON queued_edits (user_id, kind, id, position);
    CREATE INDEX queued_edits_sent ON queued_edits (user_id, sent, position);

    CREATE TABLE waiting_counts (user_id TEXT PRIMARY KEY, record_count INTEGER NOT NULL);
    INSERT INTO waiting_counts
    SELECT user_id, count(*) FROM (
      SELECT DISTINCT user_id, kind, id FROM queued_edits WHERE sent = 0 AND subject IS NOT NULL
    ) GROUP BY user_id;

    CREATE TRIGGER count_inserted_edit AFTER INSERT ON queued_edits
    WHEN new.sent = 0 AND new.subject IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM queued_edits WHERE user_id = new.user_id AND kind = new.kind AND id = new.id
        AND sent = 0 AND subject IS NOT NULL AND position <> new.position)
    BEGIN
      INSERT INTO waiting_counts VALUES (new.user_id, 1)
      ON CONFLICT (user_id) DO UPDATE SET record_count = record_count + 1;
    END;

    CREATE TRIGGER count_updated_edit AFTER UPDATE OF sent ON queued_edits
    WHEN new.sent <> old.sent AND new.subject IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM queued_edits WHERE user_id = new.user_id AND kind = new.kind AND id = new.id
        AND sent = 0 AND subject IS NOT NULL AND position <> new.position)
    BEGIN
      UPDATE waiting_counts SET record_count = record_count + iif(new.sent, -1, 1)
      WHERE user_id = new.user_id;
    END;

    CREATE TRIGGER count_deleted_edit AFTER DELETE ON queued_edits
    WHEN old.sent = 0 AND old.subject IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM queued_edits WHERE user_id = old.user_id AND kind = old.kind AND id = old.id
        AND sent = 0 AND subject IS NOT NULL)
    BEGIN
      UPDATE waiting_counts SET record_count = record_count - 1 WHERE user_id = old.user_id;
    END`,
  },
];
