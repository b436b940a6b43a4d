import { z } from 'zod';
import { idSchema, typedText, wallDateSchema, wallTimeSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';
import { languageSchema } from '../language.ts';
import { INTERESTS, placeIdSchema, type Place } from '../places/place.ts';
import { routeSchema, vehicleSchema } from '../roads/route.ts';
import { countDays, type DateRange } from '../trips/date-range.ts';

export const MAX_PLAN_DAY_COUNT = 21;
export const MAX_ITEMS_PER_DAY = 6;
export const AIRPORT_PLACE_ID = 'keflavik-airport';

export const PACES = ['relaxed', 'normal', 'packed'] as const;
export type Pace = (typeof PACES)[number];

export const MAX_DRIVE_MINUTES: Record<Pace, number> = { relaxed: 180, normal: 270, packed: 360 };

export function isValidPlanRange(range: DateRange): boolean {
  const dayCount = countDays(range);
  return dayCount >= 1 && dayCount <= MAX_PLAN_DAY_COUNT;
}

export const planRequestSchema = z
  .object({
    startDate: wallDateSchema,
    endDate: wallDateSchema,
    interests: z.array(z.enum(INTERESTS)).min(1).max(INTERESTS.length),
    pace: z.enum(PACES),
    /** A place id, or a name that is matched like a search query. */
    startTown: typedText(80).min(1),
    language: languageSchema,
    vehicle: vehicleSchema.default('2wd'),
    /** Plans around the items of this trip. The trip's vehicle overrides `vehicle`. */
    tripId: idSchema.optional(),
  })
  .refine(isValidPlanRange, {
    path: ['endDate'],
    error: `endDate must be 0 to ${MAX_PLAN_DAY_COUNT - 1} days after startDate`,
  });
export type PlanRequest = z.infer<typeof planRequestSchema>;

const namedPointSchema = pointSchema.extend({ name: z.string() });

const planStopSchema = namedPointSchema.extend({
  placeId: placeIdSchema,
  startTime: wallTimeSchema,
  endTime: wallTimeSchema,
  driveMinutesFromPrev: z.int(),
  tip: z.string(),
  /** The existing trip item that follows this stop on its date, if any. */
  nextItemId: idSchema.nullable(),
});
export type PlanStop = z.infer<typeof planStopSchema>;

const planDaySchema = z.object({
  date: wallDateSchema,
  items: z.array(planStopSchema).max(MAX_ITEMS_PER_DAY),
  /** Where the night is spent. */
  endsAt: namedPointSchema,
  /** True if `endsAt` is an existing item of the trip, such as a hotel. */
  endsAtTripItem: z.boolean(),
  /** Every drive of the day, including those to existing items and to `endsAt`. */
  legs: z.array(z.object({ from: pointSchema, to: pointSchema, route: routeSchema })),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planSchema = z.object({ startsAt: namedPointSchema, days: z.array(planDaySchema) });
export type Plan = z.infer<typeof planSchema>;

/** True for Keflavík Airport and for towns that a car reaches by road or car ferry. */
export function isStartPlace({ id, kind, access }: Place): boolean {
  if (id === AIRPORT_PLACE_ID) return true;
  return kind === 'town' && (access?.by === 'car' || access?.by === 'ferry');
}
