import { NoConnection } from '@/services/api/api-client';

/** For work that no screen waits for: logs its failure. Having no signal is not one. */
export function report(error: unknown): void {
  if (!(error instanceof NoConnection)) console.warn(error);
}
