import type { Foundation, Startable } from '@/services/foundation';

export type Journal = Startable;

export function createJournal(_needs: Foundation): Journal {
  return {};
}
