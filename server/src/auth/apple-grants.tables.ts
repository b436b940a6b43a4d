import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

/** Sign in with Apple authorizations. They are stored only to be revoked on account deletion. */
export const appleGrants = pgTable(
  'apple_grants',
  {
    /** An HMAC of `clientId` and the `sub` claim. */
    id: text().primaryKey(),
    /** Null once the account is deleted, which queues the revocation. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    /** The latest authorization code, until it has been exchanged. */
    encryptedCode: text(),
    encryptedRefreshToken: text(),
    attemptCount: integer().notNull().default(0),
    /** Null unless the last attempt failed. */
    retryAt: instant(),
  },
  (table) => [
    index('apple_grants_user').on(table.userId),
    index('apple_grants_unexchanged').on(table.id).where(isNotNull(table.encryptedCode)),
  ]
);

export type AppleGrant = typeof appleGrants.$inferSelect;
