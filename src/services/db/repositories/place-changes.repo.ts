import type { PlaceChange } from '@varda/core/places/changes';
import type { Sql } from '../database';

export async function listPlaceChanges(sql: Sql): Promise<PlaceChange[]> {
  const rows = await sql.all<{ json: string }>('SELECT json FROM place_changes');
  return rows.map(({ json }) => JSON.parse(json) as PlaceChange);
}

export function upsertPlaceChanges(sql: Sql, changes: readonly PlaceChange[]): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO place_changes SELECT json_extract(value, '$.id'), value FROM json_each(?)`,
    [JSON.stringify(changes)]
  );
}

export function deletePlaceChanges(sql: Sql): Promise<void> {
  return sql.run('DELETE FROM place_changes');
}
