import { z } from 'zod';
import { HOUR_MS } from '../clock.ts';
import { instantSchema } from '../fields.ts';
import { pointSchema, type Box } from '../geo.ts';
import { feedSchema } from './feed.ts';

export const QUAKE_WINDOW_MS = 48 * HOUR_MS;

/** The area of the radius "all Iceland". It includes the offshore ridges, but not Jan Mayen. */
export const QUAKE_ALERT_AREA: Box = [-27, 62, -12.5, 68.5];

const quakeSchema = pointSchema.extend({
  id: z.string(),
  time: instantSchema,
  depthKm: z.number().nullable(),
  /** Rounded to one decimal. */
  magnitude: z.number(),
  /** False for an automatic solution, which can still change or be withdrawn. */
  isReviewed: z.boolean(),
  /** In English. The app derives the text in its own language from the position. */
  locationText: z.string(),
});
export type Quake = z.infer<typeof quakeSchema>;

/** The response of `GET /quakes`, newest first. */
export const quakeListSchema = feedSchema.extend({ quakes: z.array(quakeSchema) });
export type QuakeList = z.infer<typeof quakeListSchema>;

/** The value that is displayed and compared with alert thresholds. Never returns negative zero. */
export function roundMagnitude(magnitude: number): number {
  return Math.round(magnitude * 10) / 10 || 0;
}
