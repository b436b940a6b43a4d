import type { TestServer } from '../support/server.ts';

interface UserReference {
  table: string;
  column: string;
  isIndexed: boolean;
}

/** Lists every foreign key to `users`, from the database catalog. */
export function listUserReferences(server: TestServer): Promise<UserReference[]> {
  return server.sql(`
    select conrelid::regclass::text as table, attname as column,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum) as "isIndexed"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass order by 1, 2`);
}

/**
 * Returns the tables in which any column of any row contains `text`, in any letter case. It skips
 * only the system schemas and `dev`, which stands in for the recipients' mailboxes.
 */
export async function findTablesContaining(server: TestServer, text: string) {
  const tables = await server.sql(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'dev') order by 1`);
  // A bytea column is printed in hexadecimal.
  const patterns = [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`];
  const matchingTables: string[] = [];
  for (const { name } of tables) {
    const query = `select from ${name} as table_row where table_row::text ilike any($1) limit 1`;
    if ((await server.sql(query, [patterns])).length > 0) matchingTables.push(name);
  }
  return matchingTables;
}
