import type { Foundation, Startable } from '@/services/foundation';

export type Photos = Startable;

export function createPhotos(_needs: Foundation): Photos {
  return {};
}
