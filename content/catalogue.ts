import type { Place } from '@varda/core/places/place';
import catalogueVersion from './catalogue-version.json';
import { composeDescription } from './compose-description.ts';
import { GUIDE, type GuideEntry } from './guide.ts';
import { KINDS } from './kinds.ts';
import type { PlaceRow, PlaceTable } from './place-row.ts';
import table from './places.json';
import { TOWNS } from './towns.ts';
import { getDefaultSeason, getDefaultVisitMinutes } from './visit-facts.ts';

/** Hash of the output of `loadBundledPlaces`; changes whenever that output changes. */
export const CATALOGUE_VERSION: string = catalogueVersion.version;

const { hoursAsOf, rows } = table as PlaceTable;
const townsById = Object.fromEntries(TOWNS.map((town) => [town.id, town]));

function toPlace(row: PlaceRow): Place {
  const [id, name, kind, lat, lng, region, townId, townKm, by, walkKm, extras = {}] = row;
  const entry: GuideEntry | undefined = GUIDE[region][id];
  const overrides = entry ? { ...extras, ...entry.facts } : extras;
  const town = townsById[townId];
  const access = entry?.facts.access ?? { by, walkKm };
  const defaults = KINDS[kind];
  return {
    id,
    lat,
    lng,
    name: { en: extras.en ?? name, de: extras.de ?? name, is: name },
    aliases: extras.aliases,
    description: entry?.description ?? composeDescription({ kind, lat, lng, town, townKm, access }),
    tip: entry?.tip,
    category: entry?.gem ? 'hidden_gem' : (overrides.category ?? defaults.category),
    kind,
    region,
    near: town.name,
    curated: true,
    ratingAvg: 0,
    ratingCount: 0,
    photoUrls: [],
    notability: overrides.notability ?? defaults.notability,
    interests: overrides.interests ?? defaults.interests,
    visitMinutes: overrides.visitMinutes ?? getDefaultVisitMinutes(kind, access),
    season: overrides.season ?? getDefaultSeason(access),
    access,
    bathing: overrides.bathing ?? defaults.bathing,
    hazards: overrides.hazards ?? defaults.hazards,
    openingHours: extras.hours,
    openingHoursAsOf: extras.hours && hoursAsOf,
    phone: extras.phone,
    website: extras.website,
  };
}

let cachedPlaces: Place[] | undefined;

/** Returns the places bundled with the app and loaded by the server. The array is cached. */
export function loadBundledPlaces(): Place[] {
  cachedPlaces ??= rows.map(toPlace);
  return cachedPlaces;
}
