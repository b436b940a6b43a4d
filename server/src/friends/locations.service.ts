import {
  MAX_LOCATION_AGE_MS,
  snapToGrid,
  type FriendLocation,
} from '@varda/core/community/location';
import type { Context } from '../context.ts';
import { findSharedFixes } from './locations.repo.ts';

export async function listFriendLocations(
  { db, clock }: Context,
  viewerId: string
): Promise<FriendLocation[]> {
  const cutoff = new Date(clock.now().getTime() - MAX_LOCATION_AGE_MS);
  const fixes = await findSharedFixes(db, viewerId, cutoff);
  return fixes.map((fix) => ({
    userId: fix.userId,
    ...snapToGrid(fix),
    lastSeenAt: fix.fixAt.toISOString(),
  }));
}
