import { createHmac } from 'node:crypto';
import type { Settings } from '../settings.ts';

/** Keyed with AUTH_SECRET, so a database dump is not enough to forge or brute-force the result. */
export function computeHmac(
  { AUTH_SECRET }: Settings,
  namespace: 'session' | 'code' | 'limit' | 'export' | 'apple',
  message: string
): string {
  return createHmac('sha256', AUTH_SECRET).update(`${namespace}:${message}`).digest('base64url');
}
