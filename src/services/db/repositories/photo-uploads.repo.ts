import type { Sql } from '../database';

/** A photo in the status `uploading`. `id` is also the id of its image file. */
export interface PhotoUpload {
  id: string;
  placeId: string;
  /** Set once the server has stored the image. */
  mediaId: string | null;
  /** The error code of a permanent rejection, which stops automatic retries. */
  rejectionCode: string | null;
}

/** Lists the uploads in insertion order. */
export function listUploads(sql: Sql, userId: string): Promise<PhotoUpload[]> {
  return sql.all(
    `SELECT id, place_id AS placeId, media_id AS mediaId, rejection_code AS rejectionCode
     FROM photo_uploads WHERE user_id = ? ORDER BY rowid`,
    [userId]
  );
}

export function insertUpload(sql: Sql, userId: string, id: string, placeId: string): Promise<void> {
  return sql.run('INSERT INTO photo_uploads (id, user_id, place_id) VALUES (?, ?, ?)', [
    id,
    userId,
    placeId,
  ]);
}

export function setMediaId(sql: Sql, id: string, mediaId: string | null): Promise<void> {
  return sql.run('UPDATE photo_uploads SET media_id = ? WHERE id = ?', [mediaId, id]);
}

export function setRejectionCode(sql: Sql, id: string, code: string | null): Promise<void> {
  return sql.run('UPDATE photo_uploads SET rejection_code = ? WHERE id = ?', [code, id]);
}

export function deleteUpload(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM photo_uploads WHERE id = ?', [id]);
}
