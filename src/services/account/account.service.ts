import type { Foundation, Startable } from '@/services/foundation';

export type Account = Startable;

export function createAccount(_needs: Foundation): Account {
  return {};
}
