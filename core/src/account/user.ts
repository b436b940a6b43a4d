import { z } from 'zod';
import { idSchema, instantSchema } from '../fields.ts';
import { languageSchema } from '../language.ts';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the traveller has been asked for it. */
  displayName: z.string(),
  language: languageSchema,
  homeCountry: z.string().nullable(),
  shareLocation: z.boolean(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastSeenAt: instantSchema.nullable(),
  importAddress: z.string(),
  quakeMinMag: z.number(),
  /** Null means all Iceland. */
  quakeRadiusKm: z.int().nullable(),
  quakeAlerts: z.boolean(),
  communityAlerts: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
