import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { userPhotos } from '../photos/photos.tables.ts';
import { ratings } from '../ratings/ratings.tables.ts';
import { commentReports, photoReports } from './reports.tables.ts';

export type PhotoReport = typeof photoReports.$inferSelect;
export type CommentReport = typeof commentReports.$inferSelect;

/** Returns false if the photo does not exist. A duplicate report is ignored. */
export function insertPhotoReport(db: Db, report: PhotoReport): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [photo] = await tx
      .select()
      .from(userPhotos)
      .where(eq(userPhotos.id, report.photoId))
      .for('key share');
    if (!photo) return false;
    await tx.insert(photoReports).values(report).onConflictDoNothing();
    return true;
  });
}

/** Returns false if the comment does not exist. A duplicate report is ignored. */
export function insertCommentReport(db: Db, report: CommentReport): Promise<boolean> {
  const { authorId, placeId } = report;
  return db.transaction(async (tx) => {
    const [rating] = await tx
      .select()
      .from(ratings)
      .where(
        and(eq(ratings.userId, authorId), eq(ratings.placeId, placeId), ne(ratings.comment, ''))
      )
      .for('key share');
    if (!rating) return false;
    await tx.insert(commentReports).values(report).onConflictDoNothing();
    return true;
  });
}

export async function listOwnReports(
  db: Db,
  reporterId: string
): Promise<(PhotoReport | CommentReport)[]> {
  return [
    ...(await db.select().from(photoReports).where(eq(photoReports.reporterId, reporterId))),
    ...(await db.select().from(commentReports).where(eq(commentReports.reporterId, reporterId))),
  ];
}
