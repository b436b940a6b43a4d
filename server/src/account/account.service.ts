import type { ProfileChange } from '@varda/core/account/profile';
import type { User } from '@varda/core/account/user';
import { fold } from '@varda/core/fold';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { findUser, findUserByEmail, insertUserIfNew, updateUser } from './account.repo.ts';
import type { UserRow } from './account.tables.ts';

function toUser({ settings }: Context, row: UserRow | undefined): User {
  if (!row) throw notFound('user');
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
  return toUser(context, await findUser(context.db, userId));
}

export async function ensureUser(
  context: Context,
  email: string,
  displayName: string
): Promise<User> {
  const { db, clock } = context;
  const searchName = fold(displayName);
  await insertUserIfNew(db, { email, displayName, searchName, createdAt: clock.now() });
  return toUser(context, await findUserByEmail(db, email));
}

export async function updateProfile(
  context: Context,
  userId: string,
  change: ProfileChange
): Promise<User> {
  const searchName = change.displayName && fold(change.displayName);
  const row = await updateUser(context.db, userId, { ...change, searchName }, context.clock.now());
  return toUser(context, row);
}
