import { isKind, KINDS } from '@varda/core/sync/kinds';
import { readUser } from '../account/account.service.ts';
import type { Context } from '../context.ts';
import { listShares } from '../feed/shares.service.ts';
import { getFriendList } from '../friends/friend-list.service.ts';
import { exportPhotos } from '../photos/photos.service.ts';
import { exportImports } from '../imports/imports.service.ts';
import { findPushesSince } from '../push/push.repo.ts';
import { toPushMessage } from '../push/render-push.ts';
import { listOwnReports } from '../reports/reports.repo.ts';
import {
  findDailyUses,
  findOwnSafetyTrips,
  findSessionDates,
  findSocialLinks,
  findSyncedRecords,
} from './export.repo.ts';
import { exportIdentificationsWithLinks } from './image-links.service.ts';

interface ExportSection {
  /** The property name in the exported JSON. */
  name: string;
  /** The SQL names of the tables that `read` covers. */
  tables: string[];
  /** Must return no credential, and nothing about other users that the API hides from `userId`. */
  read(context: Context, userId: string): Promise<unknown>;
}

/** A test requires every table that references `users` in this list or in `INTERNAL_TABLES`. */
export const EXPORT_SECTIONS: ExportSection[] = [
  { name: 'profile', tables: ['users'], read: readUser },
  {
    name: 'sessions',
    tables: ['sessions'],
    read: ({ db }, userId) => findSessionDates(db, userId),
  },
  {
    name: 'socialSignIns',
    tables: ['social_links'],
    read: ({ db }, userId) => findSocialLinks(db, userId),
  },
  ...Object.keys(KINDS)
    .filter(isKind)
    .map((kind): ExportSection => ({
      name: `${kind}s`,
      tables: ['sync_records'],
      read: ({ db }, userId) => findSyncedRecords(db, userId, kind),
    })),
  { name: 'imports', tables: ['imported_emails'], read: exportImports },
  { name: 'community', tables: ['friendships', 'blocks', 'invite_codes'], read: getFriendList },
  { name: 'shares', tables: ['place_shares'], read: listShares },
  {
    name: 'safetyTrips',
    tables: ['safety_trips'],
    read: ({ db }, userId) => findOwnSafetyTrips(db, userId),
  },
  {
    name: 'notifications',
    tables: ['pushes'],
    // Expired pushes are omitted: a withdrawn alarm contains another user's position.
    read: async ({ db, clock }, userId) =>
      (await findPushesSince(db, userId, new Date(0), clock.now())).map(toPushMessage),
  },
  { name: 'photos', tables: ['media', 'user_photos'], read: exportPhotos },
  { name: 'identifications', tables: ['identifications'], read: exportIdentificationsWithLinks },
  {
    name: 'reports',
    tables: ['photo_reports', 'comment_reports'],
    read: ({ db }, userId) => listOwnReports(db, userId),
  },
  { name: 'aiUsage', tables: ['daily_uses'], read: ({ db }, userId) => findDailyUses(db, userId) },
];

/** Tables that hold only credentials, copies of exported data, or protocol and display state. */
export const INTERNAL_TABLES = [
  'apple_grants',
  'mail_outbox',
  'ratings',
  'recommendation_reads',
  'sync_clamped_edits',
  'sync_heads',
  'sync_past_commits',
  'user_search_keys',
];
