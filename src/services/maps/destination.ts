import { latSchema, lngSchema, type Point } from '@varda/core/geo';
import { toLngLat } from '@varda/core/roads/section';
import { z } from 'zod';
import type { MapOverlay } from './overlay';
import { listRouteLines } from './route-lines';
import type { RouteProgress } from './route-progress';

export interface Destination extends Point {
  name?: string;
}

const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);
const destinationParamsSchema = z.object({
  lat: decimalSchema.pipe(latSchema),
  lng: decimalSchema.pipe(lngSchema),
  name: z.string().trim().min(1).max(200).optional().catch(undefined),
});

/** Parses the parameters of `/navigate`, which any deep link can supply. Null if invalid. */
export function parseDestination(params: unknown): Destination | null {
  return destinationParamsSchema.safeParse(params).data ?? null;
}

/** Returns an Apple Maps link for the `platform` "ios", else a geo URI for the default maps app. */
export function buildDirectionsUrl({ lat, lng, name }: Destination, platform: string): string {
  const coordinates = `${lat},${lng}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`;
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const label = name ? `(${encodeURIComponent(name.replace(/[()]/g, ''))})` : '';
  return `geo:${coordinates}?q=${coordinates}${label}`;
}

/** The destination, the cached route if any, and a straight line while `position` is off it. */
export function buildNavigationOverlay(
  destination: Point,
  position: Point | null,
  progress: RouteProgress | null
): MapOverlay {
  const lines = progress ? listRouteLines(progress.route, destination) : [];
  if (position && !progress?.remaining) {
    lines.push({ coordinates: [toLngLat(position), toLngLat(destination)], dashed: true });
  }
  const { lat, lng } = destination;
  return { lines, markers: [{ id: 'destination', kind: 'destination', lat, lng }] };
}
