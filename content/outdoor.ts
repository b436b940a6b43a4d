import type { Category, Place } from '@varda/core/places/place';
import type { Kind } from './kinds.ts';

const SCENERY_CATEGORIES: readonly Category[] = ['viewpoint', 'hike'];
const LIT_CATEGORIES: readonly Category[] = ['restaurant', 'accommodation', 'fuel', 'museum'];
const LIT_KINDS: readonly string[] = [
  'town',
  'spa',
  'swimming_pool',
  'museum',
  'gallery',
  'indoor_attraction',
  'building',
  'church',
  'cafe',
  'grocery',
  'pharmacy',
  'health',
  'airport',
  'ferry_terminal',
] satisfies Kind[];

/** True if a visit to `place` needs daylight, because it is neither indoors nor lit. */
export function isOutdoorPlace({ category, kind = '', bathing }: Place): boolean {
  if (SCENERY_CATEGORIES.includes(category)) return true;
  return !LIT_CATEGORIES.includes(category) && !LIT_KINDS.includes(kind) && bathing !== 'managed';
}
