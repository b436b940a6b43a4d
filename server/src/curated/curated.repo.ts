import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/connect.ts';
import { bundles } from './curated.tables.ts';
import type { BundledRow } from './merge.ts';

export type CuratedTable = PgTable & { id: PgColumn };

function matchTable(table: CuratedTable): SQL {
  return eq(bundles.tableName, getTableName(table));
}

function matchIds(table: CuratedTable, ids: string[]): SQL {
  return sql`${table.id} = any(${sql.param(ids)})`;
}

export async function findBundleVersion(db: Db, table: CuratedTable): Promise<string | undefined> {
  const [row] = await db
    .select({ version: bundles.version })
    .from(bundles)
    .where(matchTable(table));
  return row?.version;
}

export async function listBundleRows(db: Db, table: CuratedTable): Promise<BundledRow[]> {
  const [row] = await db.select({ rows: bundles.rows }).from(bundles).where(matchTable(table));
  return row?.rows ?? [];
}

export async function replaceBundle(
  db: Db,
  table: CuratedTable,
  bundle: { version: string; rows: BundledRow[] }
): Promise<void> {
  await db.delete(bundles).where(matchTable(table));
  await db.insert(bundles).values({ tableName: getTableName(table), ...bundle });
}

/** Sets the flag by which triggers distinguish this transaction's writes from a curator's. */
export async function markBundleLoad(db: Db): Promise<void> {
  await db.execute(sql`set local varda.loading_bundle = 'on'`);
}

export async function lockRows(db: Db, table: CuratedTable, ids: string[]): Promise<BundledRow[]> {
  return (await db.select().from(table).where(matchIds(table, ids)).for('update')) as BundledRow[];
}

export async function deleteRows(db: Db, table: CuratedTable, ids: string[]): Promise<void> {
  await db.delete(table).where(matchIds(table, ids));
}

/** Writes only the columns in `rows`. Uses one JSON parameter, as a statement allows 65,535. */
export async function upsertRows(db: Db, table: CuratedTable, rows: BundledRow[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = getTableColumns(table);
  const keys = Object.keys(rows[0]);
  const columnNames = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const fields = keys.map(
    (key) => sql`${sql.identifier(key)} ${sql.raw(columns[key].getSQLType())}`
  );
  const assignments = columnNames.map((name) => sql`${name} = excluded.${name}`);
  const comma = sql`, `;

  await db.execute(sql`insert into ${table} (${sql.join(columnNames, comma)})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as bundled (${sql.join(fields, comma)})
    on conflict (id) do update set ${sql.join(assignments, comma)}`);
}
