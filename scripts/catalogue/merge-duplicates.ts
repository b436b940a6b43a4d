import type { Kind } from '@varda/content/kinds';
import { fold } from '@varda/core/fold';
import { distanceKm } from '@varda/core/geo';
import { getRole, isSight } from './roles.ts';
import type { Candidate } from './source-row.ts';

const SERVICE_RADIUS_KM = 0.15;
const SIGHT_RADIUS_KM = 2.5;
const BATH_RADIUS_KM = 0.12;
const MANAGED_BATH_KINDS: Kind[] = ['spa', 'swimming_pool'];
const GENERIC_KINDS: Kind[] = ['trail', 'viewpoint', 'attraction'];

/** Decides which duplicate is retained. Earlier predicates take precedence. */
const PRIORITY_PREDICATES: ((place: Candidate) => boolean)[] = [
  (place) => place.id !== undefined,
  (place) => place.kind === 'town',
  (place) => isSight(place.kind),
  (place) => place.isCorrected === true,
  (place) => !place.isFrom2021Export,
  (place) => place.hasWikipediaArticle,
  (place) => !GENERIC_KINDS.includes(place.kind),
  (place) => place.extras.website !== undefined,
];

function comparePriority(left: Candidate, right: Candidate): number {
  const predicate = PRIORITY_PREDICATES.find((matches) => matches(left) !== matches(right));
  if (!predicate) return 0;
  return predicate(left) ? -1 : 1;
}

type IndexEntry = { place: Candidate; nameKey: string; allNameKeys: Set<string> };

function createIndexEntry(place: Candidate): IndexEntry {
  const toKey = (name: string): string =>
    `${getRole(place.kind)} ${fold(name).replaceAll(' ', '')}`;
  const { en = place.name, aliases = [] } = place.extras;
  return {
    place: { ...place },
    nameKey: toKey(place.name),
    allNameKeys: new Set([place.name, place.sourceName, en, ...aliases].map(toKey)),
  };
}

function isDuplicate({ place, nameKey }: IndexEntry, retained: IndexEntry): boolean {
  if (place.id) return place.id === retained.place.id;
  if (retained.allNameKeys.has(nameKey)) {
    const radiusKm = isSight(place.kind) ? SIGHT_RADIUS_KM : SERVICE_RADIUS_KM;
    return distanceKm(place, retained.place) <= radiusKm;
  }
  // One export often names a pool after its sports centre, so baths match by position alone.
  const areBaths = [place, retained.place].every(({ kind }) => MANAGED_BATH_KINDS.includes(kind));
  return areBaths && distanceKm(place, retained.place) <= BATH_RADIUS_KM;
}

/**
 * Returns one row per place, by descending priority. Missing contact fields are copied from the
 * row's duplicates.
 */
export function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  const retainedEntries: IndexEntry[] = [];
  for (const candidate of [...candidates].sort(comparePriority)) {
    const entry = createIndexEntry(candidate);
    const original = retainedEntries.find((retained) => isDuplicate(entry, retained))?.place;
    if (!original) {
      retainedEntries.push(entry);
      continue;
    }
    original.extras = {
      ...original.extras,
      hours: original.extras.hours ?? candidate.extras.hours,
      phone: original.extras.phone ?? candidate.extras.phone,
      website: original.extras.website ?? candidate.extras.website,
    };
  }
  return retainedEntries.map(({ place }) => place);
}
