import type { Foundation, Startable } from '@/services/foundation';

export type Feed = Startable;

export function createFeed(_needs: Foundation): Feed {
  return {};
}
