import { fold } from '../fold.ts';
import { distanceKm, isInIceland, type Point } from '../geo.ts';
import { listPlaceNames, type Place } from '../places/place.ts';
import type { Booking } from './imported-email.ts';
import { findTownInAddress } from './match-town.ts';

export interface MatchedLocation extends Point {
  placeId: string | null;
}

const MAX_TOWN_DISTANCE_KM = 60;
/** A rural address names its postal town, which can be this far away. */
const MAX_POSTAL_DISTANCE_KM = 130;
const MIN_LANDMARK_NOTABILITY = 3;

const SYNONYMS = new Map([
  ['gistiheimili', 'guesthouse'],
  ['gistiheimilid', 'guesthouse'],
  ['gistihus', 'guesthouse'],
  ['gastehaus', 'guesthouse'],
  ['farfuglaheimili', 'hostel'],
  ['flughafen', 'airport'],
  ['keflavikurflugvelli', 'keflavikurflugvollur'],
]);

/** Words that do not tell one place from another. */
const GENERIC_WORDS = new Set(
  'hotel guesthouse hostel apartments cottages airport iceland the by and a i'.split(' ')
);

/** Matches the label in "Reservation: Hótel Kea" and the chain in "Hótel Kea by Keahotels". */
const TITLE_AFFIXES = /^.*(?::|\bstay at) | by .*$/gi;

function splitWords(text: string): string[] {
  return fold(text)
    .split(' ')
    .map((word) => SYNONYMS.get(word) ?? word);
}

function isSubset(words: readonly string[], superset: readonly string[]): boolean {
  return words.every((word) => superset.includes(word));
}

function hasSameWords(first: readonly string[], second: readonly string[]): boolean {
  return isSubset(first, second) && isSubset(second, first);
}

/** Returns undefined if several places match, because a guess could be hours off. */
function findUniquePlace(
  places: readonly Place[],
  isMatch: (nameWords: string[]) => boolean
): Place | undefined {
  const matches = places.filter((place) => listPlaceNames(place).map(splitWords).some(isMatch));
  return matches.length === 1 ? matches[0] : undefined;
}

/** Near a known `town`, one of the two names may omit generic words and the town's name. */
function findAccommodation(
  title: string,
  town: Place | undefined,
  places: readonly Place[]
): Place | undefined {
  const accommodations = places.filter(({ category }) => category === 'accommodation');
  const titleWords = splitWords(title.replace(TITLE_AFFIXES, ''));
  const exactMatch = findUniquePlace(accommodations, (words) => hasSameWords(words, titleWords));
  if (exactMatch || !town) return exactMatch;

  const townWords = listPlaceNames(town).flatMap(splitWords);
  const isDistinctive = (word: string): boolean =>
    !GENERIC_WORDS.has(word) && !townWords.includes(word);
  return findUniquePlace(
    accommodations,
    (words) =>
      words.some(isDistinctive) &&
      hasSameWords(words.filter(isDistinctive), titleWords.filter(isDistinctive)) &&
      (isSubset(words, titleWords) || isSubset(titleWords, words))
  );
}

/** Matches the first part of `location`. An airport or a well-known sight may have extra words. */
function findVenue(location: string, places: readonly Place[]): Place | undefined {
  const venueWords = splitWords(location.split(',')[0]);
  const venues = places.filter(({ kind }) => kind !== 'town');
  const landmarks = venues.filter(
    ({ kind, notability }) => kind === 'airport' || notability >= MIN_LANDMARK_NOTABILITY
  );
  const landmark = findUniquePlace(
    landmarks,
    (words) => words.some((word) => !GENERIC_WORDS.has(word)) && isSubset(words, venueWords)
  );
  // Searches towns too, so that a campsite with the name of its town is not a unique match.
  return landmark ?? findUniquePlace(places, (words) => hasSameWords(words, venueWords));
}

function listPlacesNear(
  town: Place | undefined,
  maxDistanceKm: number,
  places: readonly Place[]
): readonly Place[] {
  return town ? places.filter((place) => distanceKm(place, town) <= maxDistanceKm) : places;
}

function findNamedPlace(
  { kind, title, location }: Booking,
  town: Place | undefined,
  places: readonly Place[]
): Place | undefined {
  const nearbyPlaces = listPlacesNear(town, MAX_TOWN_DISTANCE_KM, places);
  if (kind !== 'hotel') return location ? findVenue(location, nearbyPlaces) : undefined;
  if (!title) return undefined;
  const nearbyMatch = findAccommodation(title, town, nearbyPlaces);
  // Many farms share a one-word name, so only a longer name is matched farther from `town`.
  if (nearbyMatch || !town || splitWords(title).length === 1) return nearbyMatch;
  return findAccommodation(title, undefined, listPlacesNear(town, MAX_POSTAL_DISTANCE_KM, places));
}

/** Tries the mail's coordinates, then a catalogue place by name, then the town in the address. */
export function matchLocation(booking: Booking, places: readonly Place[]): MatchedLocation | null {
  const { location, point } = booking;
  if (point && isInIceland(point)) return { ...point, placeId: null };
  const town = findTownInAddress(location ?? '', places);
  const place = findNamedPlace(booking, town, places) ?? town;
  return place ? { lat: place.lat, lng: place.lng, placeId: place.id } : null;
}
