import { expect, test } from 'vitest';
import { openMemorySql } from '../../../test/support/device/sql';
import { createDatabase } from './database';
import { migrate } from './migrate';

const first = { name: 'notes-1', statements: 'CREATE TABLE notes (body TEXT)' };
const second = { name: 'notes-2', statements: 'ALTER TABLE notes ADD pinned INTEGER DEFAULT 0' };

async function notesDatabase() {
  const connection = await openMemorySql();
  await migrate(connection, [first]);
  return createDatabase(async () => connection);
}

test('a failed write leaves nothing behind, tells nobody and spares the write beside it', async () => {
  const db = await notesDatabase();
  const told = [];
  db.watch((topics) => told.push(...topics));

  const results = await Promise.allSettled([
    db.write(['lost'], async (sql) => {
      await sql.run("INSERT INTO notes VALUES ('lost')");
      throw new Error('disk full');
    }),
    db.write(['kept'], (sql) => sql.run("INSERT INTO notes VALUES ('kept')")),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await db.read((sql) => sql.all('SELECT * FROM notes'))).toEqual([{ body: 'kept' }]);
  expect(told).toEqual(['kept']);
});

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  const db = await notesDatabase();
  await db.write([], (sql) => sql.run("INSERT INTO notes VALUES ('Vík')"));
  await db.read((sql) => migrate(sql, [first, second]));
  expect(await db.read((sql) => sql.all('SELECT * FROM notes'))).toEqual([
    { body: 'Vík', pinned: 0 },
  ]);
});
