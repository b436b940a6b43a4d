import { createHash } from 'node:crypto';
import type { Place } from '@varda/core/places/place';

export function hashPlaces(places: Place[]): string {
  return createHash('sha256').update(JSON.stringify(places)).digest('hex').slice(0, 12);
}
