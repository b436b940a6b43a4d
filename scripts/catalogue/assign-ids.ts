import type { Kind } from '@varda/content/kinds';
import { fold } from '@varda/core/fold';
import { distanceKm, type Point } from '@varda/core/geo';
import { getRole } from './roles.ts';

export type Identity = Point & { id?: string; name: string; kind: Kind };

const MAX_DISPLACEMENT_KM = 1;
const MAX_SLUG_LENGTH = 60;

function toSlug(name: string): string {
  return fold(name)
    .replace(/[^a-z\d ]/g, '')
    .slice(0, MAX_SLUG_LENGTH)
    .trim()
    .replace(/ +/g, '-');
}

/** Ignores the qualifier from `disambiguateNames`, which depends on the other places. */
function getMatchKey({ kind, name }: Identity): string {
  return `${getRole(kind)} ${toSlug(name.replace(/ \(.*/, ''))}`;
}

function findExistingIds(
  places: Identity[],
  previousPlaces: Required<Identity>[]
): Map<Identity, string> {
  const idsByPlace = new Map(
    places.flatMap((place) => (place.id ? [[place, place.id] as const] : []))
  );
  const assignedIds = new Set(idsByPlace.values());
  const previousKeys = previousPlaces.map(getMatchKey);
  const matches = places.flatMap((place) => {
    const key = getMatchKey(place);
    return previousPlaces
      .filter((_, index) => previousKeys[index] === key)
      .map((previous) => ({ place, id: previous.id, displacementKm: distanceKm(place, previous) }))
      .filter(({ displacementKm }) => displacementKm <= MAX_DISPLACEMENT_KM);
  });
  matches.sort((left, right) => left.displacementKm - right.displacementKm);
  for (const { place, id } of matches) {
    if (idsByPlace.has(place) || assignedIds.has(id)) continue;
    idsByPlace.set(place, id);
    assignedIds.add(id);
  }
  return idsByPlace;
}

function generateId({ name, kind }: Identity, reservedIds: Set<string>): string {
  const slug = toSlug(name);
  if (!reservedIds.has(slug)) return slug;
  const slugWithKind = `${slug}-${toSlug(kind)}`;
  let id = slugWithKind;
  for (let suffix = 2; reservedIds.has(id); suffix += 1) id = `${slugWithKind}-${suffix}`;
  return id;
}

/**
 * Saved places, trips and ratings reference ids. A place therefore keeps its id from
 * `previousPlaces`, and the id of a removed place is retired and never reassigned.
 */
export function assignIds<T extends Identity>(
  places: T[],
  previousPlaces: Required<Identity>[],
  previousRetiredIds: string[]
): { places: (T & { id: string })[]; retiredIds: string[] } {
  const existingIds = findExistingIds(places, previousPlaces);
  const reservedIds = new Set([
    ...previousRetiredIds,
    ...previousPlaces.map(({ id }) => id),
    ...existingIds.values(),
  ]);
  const identifiedPlaces = places.map((place) => {
    const id = existingIds.get(place) ?? generateId(place, reservedIds);
    reservedIds.add(id);
    return { ...place, id };
  });
  const activeIds = new Set(identifiedPlaces.map(({ id }) => id));
  return {
    places: identifiedPlaces,
    retiredIds: [...reservedIds].filter((id) => !activeIds.has(id)).sort(),
  };
}
