import { z } from 'zod';
import { typedText } from '../fields.ts';
import { languageSchema } from '../language.ts';

export const QUAKE_MIN_MAG = { min: 2, max: 6 } as const;
export const QUAKE_RADII_KM = [50, 100, 200] as const;

/** Zero-width and bidirectional control characters, which are common in pasted text. */
export const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Display names appear in mail subjects and notifications, which allow no control characters. */
function toSingleLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const displayNameSchema = typedText(50).overwrite(toSingleLine).min(1);

/** The app sends an ISO 3166-1 alpha-2 code. The API accepts any short text. */
const homeCountrySchema = typedText(60)
  .overwrite(toSingleLine)
  .transform((text) => text || null);

/** The body of `PATCH /me`. */
export const profileChangeSchema = z
  .strictObject({
    displayName: displayNameSchema,
    language: languageSchema,
    homeCountry: homeCountrySchema.nullable(),
    shareLocation: z.boolean(),
    quakeMinMag: z
      .number()
      .min(QUAKE_MIN_MAG.min)
      .max(QUAKE_MIN_MAG.max)
      .overwrite((magnitude) => Math.round(magnitude * 10) / 10),
    quakeRadiusKm: z.literal(QUAKE_RADII_KM).nullable(),
    quakeAlerts: z.boolean(),
    communityAlerts: z.boolean(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;
