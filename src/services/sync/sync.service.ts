import type { Foundation, Startable } from '@/services/foundation';

export type Sync = Startable;

export function createSync(_needs: Foundation): Sync {
  return {};
}
