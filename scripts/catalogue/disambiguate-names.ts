import { findNearest } from '@varda/content/find-nearest';
import { fold } from '@varda/core/fold';
import type { StreetPoint } from './read-streets.ts';
import { getRole } from './roles.ts';
import type { LocatedPlace } from './source-row.ts';

const IN_TOWN_MAX_KM = 3;

function getNameKey({ kind, name }: LocatedPlace): string {
  return `${getRole(kind)} ${fold(name)}`;
}

function findAmbiguousKeys(places: LocatedPlace[]): Set<string> {
  const keys = places.map(getNameKey);
  return new Set(keys.filter((key, index) => keys.indexOf(key) !== index));
}

function qualifyByTown(place: LocatedPlace): LocatedPlace {
  const distance = place.townKm > IN_TOWN_MAX_KM ? `, ${place.townKm} km` : '';
  return { ...place, name: `${place.name} (${place.town.sourceName}${distance})` };
}

function qualifyByStreet(place: LocatedPlace, streets: StreetPoint[]): LocatedPlace {
  const { street } = findNearest(place, streets);
  return { ...place, name: `${place.name} (${street}, ${place.town.sourceName})` };
}

/**
 * Appends the town to ambiguous names, and the street if the town is shared too. A place with a
 * corrected `id` keeps its name. Of places that remain ambiguous, only the first is returned.
 */
export function disambiguateNames(places: LocatedPlace[], streets: StreetPoint[]): LocatedPlace[] {
  const ambiguousKeys = findAmbiguousKeys(places);
  const townQualified = places.map((place) =>
    !place.id && ambiguousKeys.has(getNameKey(place)) ? qualifyByTown(place) : place
  );

  const ambiguousTownKeys = findAmbiguousKeys(townQualified);
  const qualified = townQualified.map((place, index) =>
    ambiguousTownKeys.has(getNameKey(place)) && place.townKm <= IN_TOWN_MAX_KM
      ? qualifyByStreet(places[index], streets)
      : place
  );

  const keys = qualified.map(getNameKey);
  return qualified.filter((_, index) => keys.indexOf(keys[index]) === index);
}
