import { z } from 'zod';
import { wallDateSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';

export const VEHICLES = ['2wd', '4x4'] as const;
export const vehicleSchema = z.enum(VEHICLES);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const routeRequestSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  vehicle: vehicleSchema.default('2wd'),
  date: wallDateSchema.optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeSchema = z.object({
  minutes: z.int(),
  km: z.number(),
  /** The road to draw, as `[lng, lat]` pairs. */
  line: z.array(z.tuple([z.number(), z.number()])),
  ferries: z.array(z.string()),
  fRoads: z.array(z.string()),
  fords: z.int(),
  /** True if the route uses an F-road, a highland road, a ford or a track. */
  needs4x4: z.boolean(),
  /** How far the road begins from the start, and ends from the destination. */
  startGapKm: z.number(),
  endGapKm: z.number(),
});
export type Route = z.infer<typeof routeSchema>;

/** The `code` of a 422 from `POST /route`. */
export const NO_ROUTE_REASONS = [
  'outside_iceland',
  'no_road_nearby',
  'needs_4x4',
  'out_of_season',
] as const;
export type NoRouteReason = (typeof NO_ROUTE_REASONS)[number];
