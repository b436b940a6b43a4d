import { MINUTE_MS } from '@varda/core/clock';
import { wallDateOf } from '@varda/core/wall-time';
import { useNow } from './use-now';

/** Returns the current `YYYY-MM-DD` date in Iceland. */
export function useToday(): string {
  return wallDateOf(useNow(MINUTE_MS));
}
