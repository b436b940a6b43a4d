import type { Foundation, Startable } from '@/services/foundation';

export type Packs = Startable;

export function createPacks(_needs: Foundation): Packs {
  return {};
}
