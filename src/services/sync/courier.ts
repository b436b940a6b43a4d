import { MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { exchangeEdits } from './exchange';
import { createLane, type Lane } from './lane';
import type { Requests } from './requests';
import type { UserScope } from './user-scope';

/** Decides when one user's queues go out. Each has a lane, so that none waits for another. */
export interface Courier {
  urgent: Lane;
  ordinary: Lane;
  edits: Lane;
  flush(): Promise<boolean>;
  isFailing(): boolean;
  stop(): void;
}

export const PULL_EVERY_MS = 10 * SECOND_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
const LONGEST_URGENT_WAIT_MS = 5 * SECOND_MS;

export function startCourier(
  foundation: Foundation,
  scope: UserScope,
  requests: Requests,
  afterRound: () => Promise<void>
): Courier {
  const { conditions, session, clock } = foundation;
  const canSend = (): boolean => conditions.getState().online && !session.state.getState().expired;
  const laneOf = (work: () => Promise<void>, longestWaitMs: number): Lane =>
    createLane(async () => (canSend() ? work() : undefined), longestWaitMs, afterRound);

  const urgent = laneOf(() => requests.send(scope, true), LONGEST_URGENT_WAIT_MS);
  const ordinary = laneOf(() => requests.send(scope, false), LONGEST_WAIT_MS);
  const edits = laneOf(() => exchangeEdits(scope, clock), LONGEST_WAIT_MS);
  const lanes = [urgent, ordinary, edits];

  async function flush(): Promise<boolean> {
    const succeeded = await Promise.all(lanes.map((lane) => lane.run()));
    return canSend() && succeeded.every(Boolean);
  }

  const stopListening = onEachOccasion(foundation, () => void flush());
  const poll = setInterval(() => {
    if (conditions.getState().foreground && canSend()) edits.nudge();
  }, PULL_EVERY_MS);

  return {
    urgent,
    ordinary,
    edits,
    flush,
    isFailing: () => lanes.some((lane) => lane.isFailing()),
    stop() {
      stopListening();
      clearInterval(poll);
      lanes.forEach((lane) => lane.stop());
    },
  };
}
