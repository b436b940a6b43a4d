import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

// These tables follow better-auth's schema. The columns for IP address, user agent, provider tokens
// and password are unused.

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The session key. A bearer token is `<key>.<HMAC of key>`, and the HMAC is never stored. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
    createdAt: instant().notNull(),
    updatedAt: instant(),
  },
  (table) => [index('sessions_by_user').on(table.userId)]
);

/** Maps the `sub` claim (`accountId`) of an Apple or Google ID token to a user. */
export const socialLinks = pgTable(
  'social_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    providerId: text().notNull(),
    accountId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    password: text(),
    createdAt: instant().notNull(),
    updatedAt: instant(),
  },
  (table) => [
    unique('social_links_subject').on(table.providerId, table.accountId),
    index('social_links_by_user').on(table.userId),
  ]
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A hash of the email address. */
    identifier: text().notNull(),
    /** `<HMAC of the code>:<failed attempt count>`. */
    value: text().notNull(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant(),
  },
  (table) => [
    index('sign_in_codes_by_identifier').on(table.identifier),
    index('sign_in_codes_by_expiry').on(table.expiresAt),
  ]
);
