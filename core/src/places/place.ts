import { z } from 'zod';
import { pointSchema } from '../geo.ts';
import { localTextSchema } from '../language.ts';

export const CATEGORIES = [
  'waterfall',
  'hot_spring',
  'restaurant',
  'hidden_gem',
  'viewpoint',
  'hike',
  'accommodation',
  'fuel',
  'museum',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const REGIONS = [
  'Capital',
  'West',
  'Westfjords',
  'North',
  'East',
  'South',
  'Highlands',
  'Reykjanes',
] as const;
export type Region = (typeof REGIONS)[number];

export const INTERESTS = [
  'nature',
  'hot_springs',
  'hiking',
  'food',
  'culture',
  'photography',
  'wildlife',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const HAZARDS = [
  'sneaker_waves',
  'cliff_edge',
  'glacier',
  'thin_crust',
  'recent_lava',
] as const;
export type Hazard = (typeof HAZARDS)[number];

export const BATHING = ['managed', 'unchecked', 'no'] as const;
export const ACCESS_MODES = ['car', '4x4', 'ferry', 'boat', 'foot', 'tour'] as const;

/** A readable slug such as `gullfoss`, kept for the life of the place. */
export const placeIdSchema = z.string().regex(/^[\w-]{1,80}$/);
export const placeParamsSchema = z.object({ id: placeIdSchema });

const monthSchema = z.int().min(1).max(12);

export const placeSchema = pointSchema.extend({
  id: placeIdSchema,
  name: localTextSchema,
  /** Other names that search should find. */
  aliases: z.array(z.string()).optional(),
  description: localTextSchema,
  tip: localTextSchema.optional(),
  category: z.enum(CATEGORIES),
  /** Finer than the category: `town`, `campsite`, `lighthouse`. */
  kind: z.string().optional(),
  region: z.enum(REGIONS),
  /** The nearest town, which tells namesakes apart. */
  near: z.string().optional(),
  curated: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  photoUrls: z.array(z.string()),
  /** The credit for each of `photoUrls`, in the same order. */
  photoCredits: z.array(z.string()).optional(),
  /** From 0, an everyday service, to 5, a sight that first-time visitors plan around. */
  notability: z.int().min(0).max(5),
  interests: z.array(z.enum(INTERESTS)).optional(),
  visitMinutes: z.int().positive().optional(),
  /** The first and last month in which a visit is possible or worth it; may wrap the year. */
  season: z.object({ from: monthSchema, to: monthSchema }).optional(),
  /** How to get closest, and a lower bound for the remaining one-way distance on foot. */
  access: z.object({ by: z.enum(ACCESS_MODES), walkKm: z.number().min(0) }).optional(),
  bathing: z.enum(BATHING).optional(),
  hazards: z.array(z.enum(HAZARDS)).optional(),
  /** In OpenStreetMap's `opening_hours` notation. */
  openingHours: z.string().optional(),
  /** When the hours were recorded: `YYYY` or `YYYY-MM`. */
  openingHoursAsOf: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** The name in every language, and the aliases. */
export function listPlaceNames({ name, aliases = [] }: Place): string[] {
  return [...Object.values(name), ...aliases];
}

export const townSchema = pointSchema.extend({
  id: placeIdSchema,
  name: z.string(),
  region: z.enum(REGIONS),
  population: z.int().optional(),
});
export type Town = z.infer<typeof townSchema>;
