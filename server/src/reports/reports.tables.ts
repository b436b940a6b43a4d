import { REPORT_REASONS } from '@varda/core/reports/report';
import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';
import { userPhotos } from '../photos/photos.tables.ts';
import { ratings } from '../ratings/ratings.tables.ts';

const createReportColumns = () => ({
  reporterId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  reason: text({ enum: REPORT_REASONS }).notNull(),
  createdAt: instant().notNull(),
});

/** Open reports. A curator deletes a row to close it. */
export const photoReports = pgTable(
  'photo_reports',
  {
    photoId: uuid()
      .notNull()
      .references(() => userPhotos.id, { onDelete: 'cascade' }),
    ...createReportColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.photoId, table.reporterId] }),
    index('photo_reports_reporter').on(table.reporterId),
  ]
);

export const commentReports = pgTable(
  'comment_reports',
  {
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    ...createReportColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.authorId, table.placeId, table.reporterId] }),
    foreignKey({
      name: 'comment_reports_rating_fk',
      columns: [table.authorId, table.placeId],
      foreignColumns: [ratings.userId, ratings.placeId],
    }).onDelete('cascade'),
    index('comment_reports_reporter').on(table.reporterId),
  ]
);
