import { z } from 'zod';
import { idSchema, instantSchema, wallDateSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';

export const IMPORT_KINDS = ['hotel', 'car_rental', 'tour'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_STATUSES = [
  'received',
  'parsing',
  'parsed',
  'failed',
  'confirmed',
  'ignored',
] as const;

export const IMPORT_ERRORS = [
  'no_booking',
  'missing_date',
  'missing_kind',
  'too_many_bookings',
  'unreadable',
  'model_unavailable',
] as const;
export type ImportError = (typeof IMPORT_ERRORS)[number];

/** An instant with its UTC offset, or only a date if the mail states no time. */
export const bookingTimeSchema = z
  .union([wallDateSchema, instantSchema])
  .refine((value) => wallDateSchema.safeParse(value.slice(0, 10)).success);

/** `kind` and `start` are never null for an import with status `parsed`. */
export const bookingSchema = z.object({
  kind: z.enum(IMPORT_KINDS).nullable(),
  title: z.string().nullable(),
  start: bookingTimeSchema.nullable(),
  end: bookingTimeSchema.nullable(),
  location: z.string().nullable(),
  point: pointSchema.nullable(),
  bookingRef: z.string().nullable(),
  isCancelled: z.boolean(),
  /** The mail also allows month/day order, or its weekday contradicts `start`. */
  isDateAmbiguous: z.boolean(),
  /** The mail lists several bookings of this kind under `bookingRef`, as a package tour does. */
  isReferenceShared: z.boolean(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const EMPTY_BOOKING: Booking = {
  kind: null,
  title: null,
  start: null,
  end: null,
  location: null,
  point: null,
  bookingRef: null,
  isCancelled: false,
  isDateAmbiguous: false,
  isReferenceShared: false,
};

/** One booking of a received mail. A mail with several bookings yields several records. */
const importedEmailSchema = z.object({
  id: idSchema,
  userId: idSchema,
  receivedAt: instantSchema,
  subject: z.string(),
  /** For a forwarded mail, the original sender. Not authenticated. */
  sender: z.string().nullable(),
  status: z.enum(IMPORT_STATUSES),
  parsed: bookingSchema.nullable(),
  error: z.enum(IMPORT_ERRORS).nullable(),
  /** The relation to the user's other mails about the same booking. */
  flag: z.enum(['duplicate', 'change', 'cancellation', 'superseded']).nullable(),
  /** The plan item that was confirmed from this mail, or from another about the same booking. */
  itemId: idSchema.nullable(),
});
export type ImportedEmail = z.infer<typeof importedEmailSchema>;

export const importListSchema = z.object({ imports: z.array(importedEmailSchema) });

export const importDetailSchema = importedEmailSchema.extend({ text: z.string() });
export type ImportDetail = z.infer<typeof importDetailSchema>;

export const importDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('confirmed'), itemId: idSchema }),
  z.object({ status: z.literal('ignored') }),
]);
export type ImportDecision = z.infer<typeof importDecisionSchema>;

export function isPending({ status }: ImportedEmail): boolean {
  return status === 'received' || status === 'parsing';
}

export function isDecided({ status }: Pick<ImportedEmail, 'status'>): boolean {
  return status === 'confirmed' || status === 'ignored';
}
