import type { Foundation, Startable } from '@/services/foundation';

export type Planner = Startable;

export function createPlanner(_needs: Foundation): Planner {
  return {};
}
