import { MAX_FRIENDSHIP_COUNT, type Friendship } from '@varda/core/community/friendship';
import { findUser } from '../account/account.repo.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { expirePushes } from '../push/push.repo.ts';
import { createPushSender } from '../push/push.service.ts';
import { handleFriendshipEnd } from '../tracking/contact.service.ts';
import { hasBlockBetween } from './blocks.repo.ts';
import type { FriendshipRow } from './friends.tables.ts';
import { toFriendshipResponse } from './friendship-response.ts';
import {
  countFriendships,
  deleteFriendship,
  findFriendshipBetween,
  insertFriendship,
  lockOwnFriendship,
  lockUserPair,
  lockUsers,
  updateFriendshipStatus,
} from './friendships.repo.ts';
import { enforceFriendRequestLimits } from './rate-limits.ts';

/** Throws 422 if the name is empty, because the recipient could not identify the sender. */
export async function getSenderName(db: Db, userId: string): Promise<string> {
  const displayName = (await findUser(db, userId))?.displayName;
  if (!displayName) throw new Refusal(422, 'display_name_required', 'displayName is not set');
  return displayName;
}

async function enforceFriendshipLimit(db: Db, userId: string): Promise<void> {
  if ((await countFriendships(db, userId)) < MAX_FRIENDSHIP_COUNT) return;
  const message = `friends plus sent requests are limited to ${MAX_FRIENDSHIP_COUNT}`;
  throw new Refusal(409, 'too_many_friends', message);
}

function expireRequestPush(db: Db, request: FriendshipRow, now: Date): Promise<void> {
  return expirePushes(db, request.addresseeId, `friend_request:${request.id}`, now);
}

async function createRequest(
  db: Db,
  requesterId: string,
  addresseeId: string,
  now: Date
): Promise<FriendshipRow> {
  // A block gives the same error as an unknown id.
  const usersExist = await lockUsers(db, [requesterId, addresseeId]);
  if (!usersExist || (await hasBlockBetween(db, requesterId, addresseeId))) {
    throw notFound(`user with id ${addresseeId}`);
  }
  await enforceFriendshipLimit(db, requesterId);

  const request = await insertFriendship(db, {
    requesterId,
    addresseeId,
    status: 'pending',
    createdAt: now,
  });
  const data = { friendshipId: request.id, senderName: await getSenderName(db, requesterId) };
  await createPushSender(db, now, requesterId).send(addresseeId, { kind: 'friend_request', data });
  return request;
}

async function acceptLockedRequest(
  db: Db,
  request: FriendshipRow,
  now: Date
): Promise<FriendshipRow> {
  if (request.status === 'accepted') return request;
  const { id, requesterId, addresseeId } = request;
  await lockUsers(db, [requesterId, addresseeId]);
  await enforceFriendshipLimit(db, addresseeId);

  const data = { friendshipId: id, senderName: await getSenderName(db, addresseeId) };
  await createPushSender(db, now, addresseeId).send(requesterId, { kind: 'friend_accepted', data });
  await expireRequestPush(db, request, now);
  return updateFriendshipStatus(db, id, 'accepted');
}

/** Idempotent. If `addresseeId` has already sent a request to `userId`, it accepts that request. */
export async function requestFriendship(
  context: Context,
  userId: string,
  addresseeId: string
): Promise<Friendship> {
  const { db, clock } = context;
  if (addresseeId === userId) throw new Refusal(422, 'own_user_id', 'addresseeId is the caller');
  if (!(await findFriendshipBetween(db, userId, addresseeId))) {
    await enforceFriendRequestLimits(context, userId, addresseeId);
  }

  const friendship = await db.transaction(async (tx) => {
    const existing = await lockUserPair(tx, userId, addresseeId);
    if (!existing) return createRequest(tx, userId, addresseeId, clock.now());
    if (existing.addresseeId === userId) return acceptLockedRequest(tx, existing, clock.now());
    return existing;
  });
  return toFriendshipResponse(friendship, userId);
}

/** Throws 404 unless `userId` is the addressee. */
async function lockIncomingRequest(
  db: Db,
  userId: string,
  friendshipId: string
): Promise<FriendshipRow> {
  const request = await lockOwnFriendship(db, userId, friendshipId);
  if (request?.addresseeId !== userId) throw notFound(`incoming request with id ${friendshipId}`);
  return request;
}

export async function acceptRequest(
  { db, clock }: Context,
  userId: string,
  friendshipId: string
): Promise<Friendship> {
  const friendship = await db.transaction(async (tx) => {
    const request = await lockIncomingRequest(tx, userId, friendshipId);
    return acceptLockedRequest(tx, request, clock.now());
  });
  return toFriendshipResponse(friendship, userId);
}

export async function declineRequest(
  { db, clock }: Context,
  userId: string,
  friendshipId: string
): Promise<Friendship> {
  const friendship = await db.transaction(async (tx) => {
    const request = await lockIncomingRequest(tx, userId, friendshipId);
    if (request.status === 'accepted') {
      throw new Refusal(409, 'already_accepted', `friendship ${friendshipId} has status accepted`);
    }
    await expireRequestPush(tx, request, clock.now());
    return updateFriendshipStatus(tx, friendshipId, 'declined');
  });
  return toFriendshipResponse(friendship, userId);
}

/** It can queue safety mails, so call `wakeOutbox` after the commit. */
export async function deleteLockedFriendship(
  db: Db,
  friendship: FriendshipRow,
  now: Date
): Promise<void> {
  const { id, requesterId, addresseeId } = friendship;
  await deleteFriendship(db, id);
  await expireRequestPush(db, friendship, now);
  await expirePushes(db, requesterId, `friend_accepted:${id}`, now);
  await handleFriendshipEnd(db, requesterId, addresseeId, now);
}

/** Ends an accepted friendship, or cancels a request that `userId` sent. */
export async function removeFriendship(
  { db, clock }: Context,
  userId: string,
  friendshipId: string
): Promise<void> {
  await db.transaction(async (tx) => {
    const friendship = await lockOwnFriendship(tx, userId, friendshipId);
    const isRemovable = friendship?.status === 'accepted' || friendship?.requesterId === userId;
    if (!isRemovable) throw notFound(`friendship or sent request with id ${friendshipId}`);
    await deleteLockedFriendship(tx, friendship, clock.now());
  });
  await wakeOutbox(db);
}
