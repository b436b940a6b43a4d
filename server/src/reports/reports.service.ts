import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';
import * as repo from './reports.repo.ts';

const REPORT_LIMIT = { name: 'reports', max: 30, windowSeconds: 3600 };

export async function reportPhoto(
  context: Context,
  report: Omit<repo.PhotoReport, 'createdAt'>
): Promise<void> {
  await enforceRateLimit(context, REPORT_LIMIT, report.reporterId);
  const createdAt = context.clock.now();
  const photoExists = await repo.insertPhotoReport(context.db, { ...report, createdAt });
  if (!photoExists) throw notFound(`photo with id ${report.photoId}`);
}

export async function reportComment(
  context: Context,
  report: Omit<repo.CommentReport, 'createdAt'>
): Promise<void> {
  await enforceRateLimit(context, REPORT_LIMIT, report.reporterId);
  const createdAt = context.clock.now();
  const commentExists = await repo.insertCommentReport(context.db, { ...report, createdAt });
  if (!commentExists) throw notFound(`comment by ${report.authorId} on place ${report.placeId}`);
}
