import type { Context } from '../context.ts';
import { enforceNotificationLimit, enforceRateLimit } from '../limits/limits.service.ts';

/** Stops a user from notifying the same addressee repeatedly by cancelling and resending. */
const REQUESTS_PER_PAIR = { name: 'friend_requests_per_pair', max: 5, windowSeconds: 24 * 3600 };

export async function enforceFriendRequestLimits(
  context: Context,
  userId: string,
  addresseeId: string
): Promise<void> {
  await enforceNotificationLimit(context, 'friend_requests', userId);
  await enforceRateLimit(context, REQUESTS_PER_PAIR, `${userId}:${addresseeId}`);
}

export function enforceShareLimit(context: Context, userId: string): Promise<void> {
  return enforceNotificationLimit(context, 'place_shares', userId);
}
