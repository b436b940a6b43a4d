import type { PlaceBundle } from '@varda/core/places/changes';
import type { Place } from '@varda/core/places/place';

export function createPlace(id: string, overrides: Partial<Place> = {}): Place {
  return {
    id,
    name: { en: id },
    description: { en: 'A waterfall.' },
    category: 'waterfall',
    lat: 64,
    lng: -20,
    region: 'South',
    near: 'Hella',
    curated: true,
    notability: 1,
    ratingAvg: 0,
    ratingCount: 0,
    photoUrls: [],
    ...overrides,
  };
}

export function createBundle(places: Place[]): PlaceBundle {
  return { version: crypto.randomUUID(), loadPlaces: () => places };
}

/** A curator's minimal insert. `$1` is the id and the English name. */
export const INSERT_PLACE_SQL = `INSERT INTO places (id, name, description, category, lat, lng, region)
  VALUES ($1, jsonb_build_object('en', $1::text), '{"en": "A waterfall."}', 'waterfall', 65.68, -18.1, 'North')`;
