import { z } from 'zod';
import { wallDateSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';
import { placeIdSchema } from '../places/place.ts';
import { shiftDate } from '../wall-time.ts';
import { isValidDateRange, type DateRange } from './date-range.ts';
import type { ItemDraft } from './items.ts';
import { planItemSchema, tripSchema, type ItemKind } from './trip.ts';

const dateRangeSchema = z
  .object({ startDate: wallDateSchema, endDate: wallDateSchema })
  .refine(isValidDateRange);

export const tripFormSchema = z
  .object({
    title: tripSchema.shape.title,
    vehicle: tripSchema.shape.vehicle,
    dates: dateRangeSchema,
  })
  .transform(({ dates, ...fields }) => ({ ...fields, ...dates }));
export type TripDetails = z.output<typeof tripFormSchema>;

/** Wraps a nullable `schema` so that blank input parses as null. */
function allowBlank(
  schema: z.ZodType<string | null, string | null>
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema);
}

function isSingleDay({ startDate, endDate }: DateRange): boolean {
  return startDate === endDate;
}

const itemFields = planItemSchema.shape;

const itemInputSchema = z.object({
  kind: itemFields.kind,
  title: itemFields.title,
  dates: dateRangeSchema,
  startTime: allowBlank(itemFields.startTime),
  endTime: allowBlank(itemFields.endTime),
  location: pointSchema.extend({ placeId: placeIdSchema.nullable() }).nullable(),
  address: allowBlank(itemFields.address),
  bookingRef: allowBlank(itemFields.bookingRef),
  note: allowBlank(itemFields.note),
});

/** For other kinds, an `endTime` before `startTime` means the next day. */
function hasValidEnd({
  kind,
  dates,
  startTime,
  endTime,
}: z.output<typeof itemInputSchema>): boolean {
  if (!isSingleDay(dates)) return true;
  if (kind === 'car_rental') return !startTime || !endTime || endTime >= startTime;
  return kind !== 'hotel';
}

export const itemFormSchema = itemInputSchema
  .refine(hasValidEnd, { path: ['dates'] })
  .transform(({ dates, location, ...fields }): ItemDraft => ({
    ...fields,
    ...(location ?? { lat: null, lng: null, placeId: null }),
    date: dates.startDate,
    endDate: isSingleDay(dates) && fields.kind !== 'car_rental' ? null : dates.endDate,
  }));
export type ItemFormValues = z.input<typeof itemFormSchema>;

/** A new hotel defaults to one night, and a new rental to the rest of the trip. */
export function createEmptyDraft(kind: ItemKind, date: string, tripRange: DateRange): ItemDraft {
  const draft = { kind, date, title: '' };
  if (kind === 'hotel') return { ...draft, endDate: shiftDate(date, 1) };
  if (kind === 'car_rental' && tripRange.endDate > date) {
    return { ...draft, endDate: tripRange.endDate };
  }
  return draft;
}

export function toItemFormValues(draft: ItemDraft): ItemFormValues {
  const { lat = null, lng = null, placeId = null } = draft;
  return {
    kind: draft.kind,
    title: draft.title,
    dates: { startDate: draft.date, endDate: draft.endDate ?? draft.date },
    startTime: draft.startTime ?? '',
    endTime: draft.endTime ?? '',
    location: lat === null || lng === null ? null : { lat, lng, placeId },
    address: draft.address ?? '',
    bookingRef: draft.bookingRef ?? '',
    note: draft.note ?? '',
  };
}
