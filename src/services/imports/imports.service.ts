import type { Foundation, Startable } from '@/services/foundation';

export type Imports = Startable;

export function createImports(_needs: Foundation): Imports {
  return {};
}
