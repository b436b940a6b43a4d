import type { MapDownload } from '@/services/maps/map-download';
import type { Sql } from '../database';

export async function readMapDownloads(sql: Sql): Promise<MapDownload[]> {
  const rows = await sql.all<{ json: string }>('SELECT json FROM map_downloads ORDER BY rowid');
  return rows.map(({ json }) => JSON.parse(json) as MapDownload);
}

export function saveMapDownload(sql: Sql, download: MapDownload): Promise<void> {
  return sql.run(
    'INSERT INTO map_downloads VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json',
    [download.id, download.userId, JSON.stringify(download)]
  );
}

export function deleteMapDownload(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM map_downloads WHERE id = ?', [id]);
}
