import { MINUTE_MS } from '@varda/core/clock';

const QUIET_PERIOD_MS = 30 * MINUTE_MS;
const MAX_LINES = 4;

export interface StackedQuake {
  magnitude: number;
  line: string;
}

/** The state behind the single notification that all quake pushes share. */
export interface QuakeStack {
  /** The quakes received during the quiet period. */
  recent: { magnitude: number; receivedAtMs: number }[];
  /** The remaining fields cover the quakes since the notification was last dismissed. */
  count: number;
  strongest: StackedQuake | null;
  /** Newest first. */
  lines: string[];
}

export const EMPTY_QUAKE_STACK: QuakeStack = { recent: [], count: 0, strongest: null, lines: [] };

/** A quake sounds if it is stronger than every other one received in the last 30 minutes. */
export function addToQuakeStack(
  stack: QuakeStack,
  quake: StackedQuake,
  now: Date
): { stack: QuakeStack & { strongest: StackedQuake }; shouldSound: boolean } {
  const { magnitude, line } = quake;
  const receivedAtMs = now.getTime();
  const recent = stack.recent.filter(
    (other) => receivedAtMs - other.receivedAtMs < QUIET_PERIOD_MS
  );
  return {
    shouldSound: recent.every((other) => magnitude > other.magnitude),
    stack: {
      recent: [...recent, { magnitude, receivedAtMs }],
      count: stack.count + 1,
      strongest: stack.strongest && stack.strongest.magnitude > magnitude ? stack.strongest : quake,
      lines: [line, ...stack.lines].slice(0, MAX_LINES),
    },
  };
}
