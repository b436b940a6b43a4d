import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';
import { media } from '../media/media.tables.ts';

export const userPhotos = pgTable(
  'user_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    mediaId: uuid()
      .notNull()
      .unique('user_photos_media_unique')
      .references(() => media.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('user_photos_place').on(table.placeId, table.createdAt, table.id),
    index('user_photos_user').on(table.userId, table.placeId),
  ]
);
