import { z } from 'zod';
import { publicUserSchema } from '../community/friendship.ts';
import { idSchema, instantSchema, typedText } from '../fields.ts';
import { latSchema, lngSchema } from '../geo.ts';
import { fixSchema } from '../position/fix.ts';

export const SAFETY_STATUSES = ['active', 'overdue', 'alerted', 'arrived', 'cancelled'] as const;
export type SafetyStatus = (typeof SAFETY_STATUSES)[number];

export const SAFETY_ACTIONS = ['arrive', 'extend', 'cancel'] as const;
export type SafetyAction = (typeof SAFETY_ACTIONS)[number];

export const MAX_DEST_NAME_LENGTH = 120;

export function isOpen({ status }: { status: SafetyStatus }): boolean {
  return status !== 'arrived' && status !== 'cancelled';
}

export const startRequestSchema = z.object({
  id: idSchema,
  contactUserId: idSchema,
  destLat: latSchema,
  destLng: lngSchema,
  destName: typedText(MAX_DEST_NAME_LENGTH).min(1),
  expectedArrival: instantSchema,
  tappedAt: instantSchema,
  /** The phone's latest fix at `tappedAt`. */
  fix: fixSchema.optional(),
  /** The phone cannot rule out that the trip starts at its destination. */
  requiresDeparture: z.boolean().optional(),
});
export type StartRequest = z.infer<typeof startRequestSchema>;

export const actionRequestSchema = z.object({
  actionId: typedText(100).min(1),
  tappedAt: instantSchema,
  /** An arrival that the phone detected by itself. */
  automatic: z.boolean().optional(),
});
export type ActionRequest = z.infer<typeof actionRequestSchema>;

export const safetyTripSchema = z.object({
  id: idSchema,
  userId: idSchema,
  travellerName: z.string(),
  /** Null after the friendship or the contact's account has ended. */
  contactUserId: idSchema.nullable(),
  contactName: z.string().nullable(),
  noticeOpenedAt: instantSchema.nullable(),
  destLat: latSchema,
  destLng: lngSchema,
  destName: z.string(),
  expectedArrival: instantSchema,
  alertAt: instantSchema,
  status: z.enum(SAFETY_STATUSES),
  /** The contact receives the four `last…` fields only while `status` is `alerted`. */
  lastLat: latSchema.nullable(),
  lastLng: lngSchema.nullable(),
  lastAccuracyM: z.number().nullable(),
  lastFixAt: instantSchema.nullable(),
  /** Fixes from this instant on can be an arrival. Null until a loop trip has left its start. */
  departedAt: instantSchema.nullable(),
  arrivedAutomatically: z.boolean(),
  /** The start by the phone's clock. */
  tappedAt: instantSchema,
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type SafetyTrip = z.infer<typeof safetyTripSchema>;

/** The response of `GET /safety-trips`. Its trips are open or ended in the last 12 hours. */
export const safetyOverviewSchema = z.object({
  ownTrip: safetyTripSchema.nullable(),
  /** The trips whose contact is the caller. */
  watchedTrips: z.array(safetyTripSchema),
  /** The caller's accepted friends. */
  contacts: z.array(publicUserSchema),
});
export type SafetyOverview = z.infer<typeof safetyOverviewSchema>;
