import type { Foundation, Startable } from '@/services/foundation';

export type Articles = Startable;

export function createArticles(_needs: Foundation): Articles {
  return {};
}
