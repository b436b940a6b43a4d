import { z } from 'zod';
import { instantSchema } from '../fields.ts';
import { placeIdSchema } from '../places/place.ts';
import { ratingSchema } from '../ratings/rating.ts';
import { planItemSchema, tripSchema } from '../trips/trip.ts';

const savedPlaceSchema = z.object({
  id: placeIdSchema,
  savedAt: instantSchema,
  updatedAt: instantSchema,
});

/** A field added after a release needs a default: phones still hold records without it. */
const SCHEMAS = {
  trip: tripSchema,
  planItem: planItemSchema,
  savedPlace: savedPlaceSchema,
  rating: ratingSchema,
};

export type Kind = keyof typeof SCHEMAS;
export type RecordOf<K extends Kind> = z.output<(typeof SCHEMAS)[K]>;
/** A record before sync has stamped it. */
export type Draft<K extends Kind> = Omit<z.input<(typeof SCHEMAS)[K]>, 'updatedAt'>;

interface KindRules {
  schema: (typeof SCHEMAS)[Kind];
  /** The record that it belongs to and is deleted with. */
  parent?: { kind: Kind; field: string };
  /** Its id names a place, which must exist. */
  ofPlace?: true;
  /** Once deleted it stays so, because it would come back without its children. */
  endsForGood?: true;
}

export const KINDS: Record<Kind, KindRules> = {
  trip: { schema: SCHEMAS.trip, endsForGood: true },
  planItem: { schema: SCHEMAS.planItem, parent: { kind: 'trip', field: 'tripId' } },
  savedPlace: { schema: SCHEMAS.savedPlace, ofPlace: true },
  rating: { schema: SCHEMAS.rating, ofPlace: true },
};

export const KIND_NAMES = Object.keys(KINDS) as Kind[];

export function isKind(name: string): name is Kind {
  return KIND_NAMES.includes(name as Kind);
}

export function parentIdOf(kind: Kind, record: Record<string, unknown> | null): string | null {
  const { parent } = KINDS[kind];
  return parent && record ? String(record[parent.field]) : null;
}

/** These kinds, and those whose records come and go with a record of one of them. */
export function withChildKinds(kinds: readonly string[]): Kind[] {
  return KIND_NAMES.filter((name) =>
    kinds.some((kind) => kind === name || kind === KINDS[name].parent?.kind)
  );
}
