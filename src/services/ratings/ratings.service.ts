import type { Foundation, Startable } from '@/services/foundation';

export type Ratings = Startable;

export function createRatings(_needs: Foundation): Ratings {
  return {};
}
