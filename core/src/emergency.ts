import type { Point } from './geo.ts';

export const EMERGENCY_NUMBER = '112';
/** Reaches Iceland's 112 from another country. Source: 112.is/en/samtal-vid-1-1-2. */
export const EMERGENCY_NUMBER_FROM_ABROAD = '+354 570 2112';

/** Decimal degrees with a decimal point in every language, as maps apps and dispatchers expect. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
