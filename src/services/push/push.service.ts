import type { Foundation, Startable } from '@/services/foundation';

export type PushService = Startable;

export function createPush(_needs: Foundation): PushService {
  return {};
}
