import type { Point } from '@varda/core/geo';

/** Decimal degrees with a decimal point in every language, the format that maps apps parse. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
