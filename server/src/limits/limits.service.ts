import { SECOND_MS } from '@varda/core/clock';
import { computeHmac } from '../auth/hmac.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { deleteExpiredCounters, incrementCounter } from './limits.repo.ts';

export interface RateLimit {
  name: string;
  max: number;
  windowSeconds: number;
}

export function createRateLimitError({ name, max, windowSeconds }: RateLimit): Refusal {
  const message = `rate limit "${name}" exceeded: max ${max} per ${windowSeconds} seconds`;
  return new Refusal(429, 'too_many_requests', message);
}

/**
 * Counts one event for `key`, such as a user id, and throws a 429 error above `limit.max`. Windows
 * are fixed and aligned to UTC. It takes its own pool connection, so call it outside transactions.
 */
export async function enforceRateLimit(
  context: Context,
  limit: RateLimit,
  key: string
): Promise<void> {
  const { name, max, windowSeconds } = limit;
  const windowIndex = Math.floor(context.clock.now().getTime() / (windowSeconds * SECOND_MS));
  const counterKey = `${name}:${windowIndex}:${computeHmac(context.settings, 'limit', key)}`;
  const { consumedPoints } = await incrementCounter(context.pool, counterKey, 1, windowSeconds);
  if (consumedPoints > max) throw createRateLimitError(limit);
}

/** Limits an action that notifies another user to REQUESTS_PER_MINUTE / 10 per hour, at least 10. */
export function enforceNotificationLimit(
  context: Context,
  name: string,
  userId: string
): Promise<void> {
  const max = Math.max(10, Math.ceil(context.settings.REQUESTS_PER_MINUTE / 10));
  return enforceRateLimit(context, { name, max, windowSeconds: 3600 }, userId);
}

export const expiredCountersSweep: Sweep = {
  name: 'delete_expired_rate_limits',
  everyMinutes: 30,
  run: ({ db }, now) => deleteExpiredCounters(db, now),
};
