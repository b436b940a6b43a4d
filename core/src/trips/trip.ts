import { z } from 'zod';
import { idSchema, instantSchema, typedText, wallDateSchema, wallTimeSchema } from '../fields.ts';
import { latSchema, lngSchema } from '../geo.ts';
import { placeIdSchema } from '../places/place.ts';
import { vehicleSchema } from '../roads/route.ts';
import { isValidDateRange, MAX_DAY_COUNT } from './date-range.ts';

const END_DATE_ISSUE = {
  path: ['endDate'],
  error: `endDate must be 0 to ${MAX_DAY_COUNT - 1} days after the start date`,
};

export const tripSchema = z
  .object({
    id: idSchema,
    title: typedText(80).min(1),
    startDate: wallDateSchema,
    endDate: wallDateSchema,
    vehicle: vehicleSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(isValidDateRange, END_DATE_ISSUE);
export type Trip = z.infer<typeof tripSchema>;

export const ITEM_KINDS = ['place', 'hotel', 'car_rental', 'tour', 'note', 'drive'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const MAX_ITEM_LENGTHS = { title: 200, note: 2000, address: 300, bookingRef: 100 };

export const planItemSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    date: wallDateSchema,
    /** Check-out date of a hotel, return date of a rental, or last date of a multi-day tour. */
    endDate: wallDateSchema.nullable(),
    startTime: wallTimeSchema.nullable(),
    endTime: wallTimeSchema.nullable(),
    kind: z.enum(ITEM_KINDS),
    title: typedText(MAX_ITEM_LENGTHS.title).min(1),
    note: typedText(MAX_ITEM_LENGTHS.note).nullable(),
    placeId: placeIdSchema.nullable(),
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
    address: typedText(MAX_ITEM_LENGTHS.address).nullable(),
    bookingRef: typedText(MAX_ITEM_LENGTHS.bookingRef).nullable(),
    driveMinutesFromPrev: z.int().min(0).max(10_000).nullable(),
    sortIndex: z.int(),
    source: z.enum(['manual', 'ai', 'import']),
    updatedAt: instantSchema,
  })
  .refine(
    ({ date, endDate }) => endDate === null || isValidDateRange({ startDate: date, endDate }),
    END_DATE_ISSUE
  );
export type PlanItem = z.infer<typeof planItemSchema>;
