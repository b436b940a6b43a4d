import { SECOND_MS } from '@varda/core/clock';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../auth/hmac.ts';
import type { Context } from '../context.ts';
import { incrementCounter } from './limits.repo.ts';
import type { RateLimit } from './limits.service.ts';

const WINDOW_SECONDS = 60;
const BATCHES_PER_WINDOW = 20;

export interface RequestLimiter {
  limit: RateLimit;
  /** Returns the Retry-After value in seconds, or 0 if `clientKey` is within the limit. */
  countRequest(clientKey: string): Promise<number>;
}

function getRetryAfterSeconds({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
}

/**
 * Enforces REQUESTS_PER_MINUTE across instances. Each instance counts in memory and flushes full
 * batches to a PostgreSQL counter, so a client with a low request rate causes no database write.
 * In exchange, a client can exceed the limit by up to one batch per instance.
 */
export function createRequestLimiter({ settings, pool }: Context): RequestLimiter {
  const max = settings.REQUESTS_PER_MINUTE;
  const batchSize = Math.ceil(max / BATCHES_PER_WINDOW);
  const localLimiter = new RateLimiterMemory({ points: max, duration: WINDOW_SECONDS });

  return {
    limit: { name: 'requests', max, windowSeconds: WINDOW_SECONDS },
    async countRequest(clientKey) {
      const localCounter = await localLimiter.penalty(clientKey);
      if (localCounter.consumedPoints > max) return getRetryAfterSeconds(localCounter);
      if (localCounter.consumedPoints % batchSize !== 0) return 0;

      const counterKey = `requests:${computeHmac(settings, 'limit', clientKey)}`;
      const sharedCounter = await incrementCounter(pool, counterKey, batchSize, WINDOW_SECONDS);
      if (sharedCounter.consumedPoints <= max) return 0;

      const retryAfterSeconds = getRetryAfterSeconds(sharedCounter);
      await localLimiter.block(clientKey, retryAfterSeconds);
      return retryAfterSeconds;
    },
  };
}
