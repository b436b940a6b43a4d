import type { Foundation, Startable } from '@/services/foundation';

export type Places = Startable;

export function createPlaces(_needs: Foundation): Places {
  return {};
}
