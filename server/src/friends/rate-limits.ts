import type { Context } from '../context.ts';
import { enforceRateLimit } from '../limits/limits.service.ts';

/** Stops a user from notifying the same addressee repeatedly by cancelling and resending. */
const REQUESTS_PER_PAIR = { name: 'friend_requests_per_pair', max: 5, windowSeconds: 24 * 3600 };

/** Allows a tenth of REQUESTS_PER_MINUTE per hour, and at least 10. */
function enforceHourlyLimit(context: Context, name: string, userId: string): Promise<void> {
  const max = Math.max(10, Math.ceil(context.settings.REQUESTS_PER_MINUTE / 10));
  return enforceRateLimit(context, { name, max, windowSeconds: 3600 }, userId);
}

export async function enforceFriendRequestLimits(
  context: Context,
  userId: string,
  addresseeId: string
): Promise<void> {
  await enforceHourlyLimit(context, 'friend_requests', userId);
  await enforceRateLimit(context, REQUESTS_PER_PAIR, `${userId}:${addresseeId}`);
}

export function enforceShareLimit(context: Context, userId: string): Promise<void> {
  return enforceHourlyLimit(context, 'place_shares', userId);
}
