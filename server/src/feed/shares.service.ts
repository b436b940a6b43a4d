import type { PlaceShare, ShareRequest } from '@varda/core/community/share';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { lockUserPair } from '../friends/friendships.repo.ts';
import { getSenderName } from '../friends/friendships.service.ts';
import { enforceShareLimit } from '../friends/rate-limits.ts';
import { Refusal } from '../http/refusal.ts';
import { getPlace } from '../places/places.service.ts';
import { expirePushes } from '../push/push.repo.ts';
import { createPushSender } from '../push/push.service.ts';
import type { PlaceShareRow } from './feed.tables.ts';
import { deleteSharesBetween, findShare, findUserShares, insertShare } from './shares.repo.ts';

/** Only the recipient sees `readAt`. */
function toShareResponse(row: PlaceShareRow, viewerId: string): PlaceShare {
  const readAt = row.toUserId === viewerId ? row.readAt : null;
  return {
    id: row.id,
    fromUserId: row.fromUserId,
    toUserId: row.toUserId,
    placeId: row.placeId,
    note: row.note,
    createdAt: row.createdAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}

async function createShare(
  context: Context,
  fromUserId: string,
  request: ShareRequest
): Promise<PlaceShareRow | undefined> {
  const { id: shareId, toUserId, placeId, note } = request;
  const place = await getPlace(context, placeId);
  await enforceShareLimit(context, fromUserId);

  return context.db.transaction(async (tx) => {
    const friendship = await lockUserPair(tx, fromUserId, toUserId);
    if (friendship?.status !== 'accepted') {
      throw new Refusal(403, 'not_friend', `toUserId ${toUserId} is not an accepted friend`);
    }
    const now = context.clock.now();
    const share = await insertShare(tx, { ...request, fromUserId, createdAt: now });
    // A concurrent request with the same id has inserted the row and sent the push.
    if (!share) return findShare(tx, shareId);

    const senderName = await getSenderName(tx, fromUserId);
    const data = { shareId, senderName, placeId, placeName: place.name, note };
    await createPushSender(tx, now, fromUserId).send(toUserId, { kind: 'place_shared', data });
    return share;
  });
}

/** Idempotent: a repeated `request.id` returns the stored share. */
export async function sharePlace(
  context: Context,
  userId: string,
  request: ShareRequest
): Promise<PlaceShare> {
  const storedShare = await findShare(context.db, request.id);
  const share = storedShare ?? (await createShare(context, userId, request));
  if (share?.fromUserId !== userId) {
    throw new Refusal(409, 'id_in_use', `id ${request.id} is in use`);
  }
  return toShareResponse(share, userId);
}

export async function listShares({ db }: Context, userId: string): Promise<PlaceShare[]> {
  const rows = await findUserShares(db, userId);
  return rows.map((row) => toShareResponse(row, userId));
}

/** Deletes the shares in both directions, and stops the delivery of their pushes. */
export async function removeSharesBetween(
  db: Db,
  userId: string,
  otherUserId: string,
  now: Date
): Promise<void> {
  for (const share of await deleteSharesBetween(db, [userId, otherUserId])) {
    await expirePushes(db, share.toUserId, `place_shared:${share.id}`, now);
  }
}
