import type { Foundation, Startable } from '@/services/foundation';

export type Quakes = Startable;

export function createQuakes(_needs: Foundation): Quakes {
  return {};
}
