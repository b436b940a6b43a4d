import type { Foundation, Startable } from '@/services/foundation';

export type Friends = Startable;

export function createFriends(_needs: Foundation): Friends {
  return {};
}
