import type { Foundation, Startable } from '@/services/foundation';

export type Warnings = Startable;

export function createWarnings(_needs: Foundation): Warnings {
  return {};
}
