import { z } from 'zod';
import { instantSchema } from '../fields.ts';
import { latSchema, lngSchema } from '../geo.ts';
import { localTextSchema } from '../language.ts';
import { feedSchema, getFreshness, type Freshness } from './feed.ts';

/** In ascending severity. */
export const WARNING_COLORS = ['yellow', 'orange', 'red'] as const;
export type WarningColor = (typeof WARNING_COLORS)[number];

/** A ring of `[lng, lat]` positions. */
export const polygonSchema = z.array(z.tuple([lngSchema, latSchema])).min(3);

const warningSchema = z.object({
  id: z.string(),
  color: z.enum(WARNING_COLORS),
  headline: localTextSchema,
  description: localTextSchema,
  areaName: localTextSchema,
  /** Empty if the area is unknown. Such a warning applies everywhere. */
  polygons: z.array(polygonSchema),
  onset: instantSchema,
  /** Null means until further notice. */
  expires: instantSchema.nullable(),
});
export type Warning = z.infer<typeof warningSchema>;

/** The response of `GET /warnings`. It includes warnings whose onset is in the future. */
export const warningListSchema = feedSchema.extend({
  /** False if the Met Office listed a message that could not be read. */
  isComplete: z.boolean(),
  warnings: z.array(warningSchema),
});
export type WarningList = z.infer<typeof warningListSchema>;

/** Only a `fresh` list supports the statement that there are no warnings. */
export type WarningListStatus = Freshness | 'incomplete';

export function getWarningListStatus(list: WarningList, now: Date): WarningListStatus {
  const freshness = getFreshness(list.fetchedAt, now);
  return freshness === 'fresh' && !list.isComplete ? 'incomplete' : freshness;
}

export function isWarningExpired({ expires }: Warning, now: Date): boolean {
  return expires !== null && Date.parse(expires) <= now.getTime();
}

/** Orders by descending severity, then by onset. */
export function compareWarnings(a: Warning, b: Warning): number {
  const severityOrder = WARNING_COLORS.indexOf(b.color) - WARNING_COLORS.indexOf(a.color);
  return severityOrder || Date.parse(a.onset) - Date.parse(b.onset);
}
