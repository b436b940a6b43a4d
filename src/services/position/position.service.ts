import type { Foundation, Startable } from '@/services/foundation';

export type Position = Startable;

export function createPosition(_needs: Foundation): Position {
  return {};
}
