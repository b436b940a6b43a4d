import type { Foundation, Startable } from '@/services/foundation';

export type Tracking = Startable;

export function createTracking(_needs: Foundation): Tracking {
  return {};
}
