import { z } from 'zod';
import { placeIdSchema, placeSchema, type Place } from './place.ts';

/** The catalogue that is compiled into one release of the app or the server. */
export interface PlaceBundle {
  version: string;
  loadPlaces(): readonly Place[];
}

export const placeChangesQuerySchema = z.object({
  bundleVersion: z
    .string()
    .regex(/^[\w.-]{1,64}$/)
    .optional(),
  cursor: z.string().max(200).optional(),
});
export type PlaceChangesQuery = z.infer<typeof placeChangesQuerySchema>;

/** The full difference between one place and the client's bundle. It supersedes earlier changes. */
const placeChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('upsert'), id: placeIdSchema, place: placeSchema }),
  z.object({ type: z.literal('delete'), id: placeIdSchema }),
  z.object({
    type: z.literal('rating'),
    id: placeIdSchema,
    rating: placeSchema.pick({ ratingAvg: true, ratingCount: true }),
  }),
]);
export type PlaceChange = z.infer<typeof placeChangeSchema>;

export const placeChangesPageSchema = z.object({
  /**
   * The state that `changes` apply to: the client's state at its `cursor`, its unmodified `bundle`,
   * or an `empty` catalogue if the server has never loaded `bundleVersion`.
   */
  baseline: z.enum(['cursor', 'bundle', 'empty']),
  changes: z.array(placeChangeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type PlaceChangesPage = z.infer<typeof placeChangesPageSchema>;

/** Returns the resulting places by id. `changes` must hold at most one change per id. */
export function applyPlaceChanges(
  bundledPlaces: readonly Place[],
  changes: readonly PlaceChange[]
): Map<string, Place> {
  const placesById = new Map(bundledPlaces.map((place) => [place.id, place]));
  for (const change of changes) {
    const bundledPlace = placesById.get(change.id);
    if (change.type === 'upsert') placesById.set(change.id, change.place);
    else if (change.type === 'delete') placesById.delete(change.id);
    else if (bundledPlace) placesById.set(change.id, { ...bundledPlace, ...change.rating });
  }
  return placesById;
}
