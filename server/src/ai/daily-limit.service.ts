import { DAILY_LIMITS, type LimitedUse } from '@varda/core/ai/daily-limits';
import { wallDateOf } from '@varda/core/wall-time';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { returnUse, takeUse } from './daily-limit.repo.ts';

/** Counts before `work`, so that calls made at once can't pass the limit, and not if it fails. */
export async function withinDailyLimit<T>(
  { db, clock }: Context,
  userId: string,
  kind: LimitedUse,
  work: () => Promise<T>
): Promise<T> {
  const use = { userId, kind, day: wallDateOf(clock.now()) };
  if (!(await takeUse(db, use, DAILY_LIMITS[kind]))) {
    throw new Refusal(
      429,
      'daily_limit',
      `The limit is ${DAILY_LIMITS[kind]} a day. It resets at midnight in Iceland.`
    );
  }
  try {
    return await work();
  } catch (error) {
    await returnUse(db, use);
    throw error;
  }
}
