import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { safetyArticles, type ArticleRow } from './articles.tables.ts';

export function findArticles(db: Db): Promise<ArticleRow[]> {
  return db.select().from(safetyArticles).orderBy(safetyArticles.sortIndex, safetyArticles.slug);
}

/** Returns a hash that changes with every insert, update and delete. */
export async function hashArticles(db: Db): Promise<string> {
  // xmin is the id of the transaction that last wrote the row.
  const { rows } = await db.execute<{ hash: string }>(sql`
    select md5(coalesce(string_agg(concat_ws(' ', id, xmin, updated_at), ',' order by id), '')) as hash
    from ${safetyArticles}`);
  return rows[0].hash;
}
