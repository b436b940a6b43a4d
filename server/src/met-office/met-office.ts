import type { Settings } from '../settings.ts';

export type MetOffice = Record<string, never>;

export function createMetOffice(_settings: Settings): MetOffice {
  return {};
}
