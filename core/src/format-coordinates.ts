import type { Point } from './geo.ts';

/** Decimal degrees with a decimal point in every language, as maps apps and dispatchers expect. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
