import { typedText } from '@varda/core/fields';
import { latSchema, lngSchema, type Point } from '@varda/core/geo';
import { roundMagnitude } from '@varda/core/hazards/quake';
import { z } from 'zod';
import { timestampSchema } from './fields.ts';

export interface QuakeEvent extends Point {
  id: string;
  time: Date;
  depthKm: number | null;
  magnitude: number;
  isReviewed: boolean;
}

export interface ParsedQuakes {
  /** One event per id. Explosions, rejected events and other types are omitted. */
  events: QuakeEvent[];
  /** One element per feature that failed validation: its id, or null if that is invalid too. */
  invalidIds: (string | null)[];
}

const collectionSchema = z.object({ features: z.array(z.unknown()).nullable() });
const idPropertiesSchema = z.object({ event_id: typedText(100).min(1) });
const featureIdSchema = z.object({ properties: idPropertiesSchema });

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([lngSchema, latSchema], z.unknown()) }),
  properties: idPropertiesSchema.extend({
    time: timestampSchema,
    magnitude: z.number().min(-3).max(10),
    type: z.string().nullish(),
    depth: z.number().nullable().catch(null),
    evaluation_mode: z.string().catch('automatic'),
    updated_time: timestampSchema.catch(new Date(0)),
  }),
});
type QuakeFeature = z.infer<typeof featureSchema>;

/** A new event has no type until it has been classified. */
function isEarthquake({ properties }: QuakeFeature): boolean {
  return (properties.type ?? 'earthquake') === 'earthquake';
}

function toQuakeEvent({ geometry, properties }: QuakeFeature): QuakeEvent {
  const [lng, lat] = geometry.coordinates;
  return {
    id: properties.event_id,
    time: properties.time,
    lat,
    lng,
    depthKm: properties.depth,
    magnitude: roundMagnitude(properties.magnitude),
    isReviewed: properties.evaluation_mode === 'manual',
  };
}

/** Throws if `body` is no feature collection, or if none of its features is valid. */
export function parseQuakes(body: unknown): ParsedQuakes {
  const features = collectionSchema.parse(body).features ?? [];
  const latestById = new Map<string, QuakeFeature>();
  const invalidIds: (string | null)[] = [];

  for (const rawFeature of features) {
    const feature = featureSchema.safeParse(rawFeature).data;
    if (!feature) {
      invalidIds.push(featureIdSchema.safeParse(rawFeature).data?.properties.event_id ?? null);
      continue;
    }
    const { event_id: id, updated_time: updatedTime } = feature.properties;
    const duplicate = latestById.get(id);
    if (!duplicate || duplicate.properties.updated_time <= updatedTime) latestById.set(id, feature);
  }

  if (features.length > 0 && latestById.size === 0) {
    throw new Error(`none of the ${features.length} quake features is valid`);
  }
  return { events: [...latestById.values()].filter(isEarthquake).map(toQuakeEvent), invalidIds };
}
