import { getTableName, lt } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from '../db/connect.ts';
import { rateLimits } from './limits.tables.ts';

/** Atomically adds `amount` to the counter `key`, which expires `ttlSeconds` after its creation. */
export function incrementCounter(
  pool: Pool,
  key: string,
  amount: number,
  ttlSeconds: number
): Promise<RateLimiterRes> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: amount,
    duration: ttlSeconds,
  });
  // Unlike consume(), penalty() resolves with the new total even if it exceeds `points`.
  return limiter.penalty(key, amount);
}

export async function deleteExpiredCounters(db: Db, now: Date): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
