import { calculateBackoffMs } from '@varda/core/backoff';
import { SECOND_MS } from '@varda/core/clock';
import { report } from '@/lib/report';

/** Runs one kind of work, one round at a time, and after a failure again with backoff. */
export interface Lane {
  /** Runs a round that begins no earlier than this call. Resolves with whether it succeeded. */
  run(): Promise<boolean>;
  /** The same, unless the lane is waiting out a failure. */
  nudge(): void;
  isFailing(): boolean;
  stop(): void;
}

/** Doubles from one second, and is spread so that phones don't all return at once. */
export function backoffMs(failures: number, longestMs: number): number {
  const delayMs = calculateBackoffMs(failures - 1, {
    firstDelayMs: SECOND_MS,
    maxDelayMs: longestMs,
  });
  return delayMs * (1 - Math.random() / 4);
}

export function createLane(
  work: () => Promise<void>,
  longestWaitMs: number,
  afterRound: () => Promise<void>
): Lane {
  let failures = 0;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let last = Promise.resolve(true);
  let next: Promise<boolean> | undefined;

  async function round(): Promise<boolean> {
    next = undefined;
    clearTimeout(retry);
    if (stopped) return false;
    try {
      await work();
      failures = 0;
    } catch (error) {
      // Stopping cuts off the call in flight, which is no failure.
      if (stopped) return false;
      report(error);
      retry = setTimeout(run, backoffMs(++failures, longestWaitMs));
    }
    await afterRound().catch(report);
    return failures === 0;
  }

  function run(): Promise<boolean> {
    next ??= last.then(round);
    last = next;
    return next;
  }

  return {
    run,
    nudge() {
      if (failures === 0) void run();
    },
    isFailing: () => failures > 0,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
