import { randomBytes } from 'node:crypto';
import type { User } from '@varda/core/account/user';
import { fold } from '@varda/core/fold';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { findOrInsertUser, findUser } from './account.repo.ts';
import type { UserRow } from './account.tables.ts';

function toUser({ settings }: Context, row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    language: row.language,
    homeCountry: row.homeCountry,
    shareLocation: row.sharingSince !== null,
    lastLat: row.lastLat,
    lastLng: row.lastLng,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    importAddress: `${row.importKey}@${settings.IMPORT_DOMAIN}`,
    quakeMinMag: row.quakeMinMag,
    quakeRadiusKm: row.quakeRadiusKm,
    quakeAlerts: row.quakeAlerts,
    communityAlerts: row.communityAlerts,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function readUser(context: Context, userId: string): Promise<User> {
  const row = await findUser(context.db, userId);
  if (!row) throw notFound('user');
  return toUser(context, row);
}

export async function ensureUser(
  context: Context,
  email: string,
  displayName: string
): Promise<User> {
  const row = await findOrInsertUser(context.db, {
    email,
    displayName,
    searchName: fold(displayName),
    importKey: randomBytes(8).toString('hex'),
    createdAt: context.clock.now(),
  });
  return toUser(context, row);
}
