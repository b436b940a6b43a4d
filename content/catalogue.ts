import type { Place, Region } from '@varda/core/places/place';
import catalogueVersion from './catalogue-version.json';
import { composeDescription } from './compose-description.ts';
import type { GuideTexts } from './guide.ts';
import { KINDS } from './kinds.ts';
import packedCatalogue from './packed-catalogue.json';
import type { PlaceRow } from './place-row.ts';
import { TOWNS } from './towns.ts';
import { unpackJson } from './unpack-json.ts';
import { getDefaultSeason, getDefaultVisitMinutes } from './visit-facts.ts';

/** Hash of the output of `loadBundledPlaces`; changes whenever that output changes. */
export const CATALOGUE_VERSION: string = catalogueVersion.version;

const { hoursAsOf } = packedCatalogue;
const townsById = Object.fromEntries(TOWNS.map((town) => [town.id, town]));
const guideTextCache: Partial<Record<Region, Record<string, GuideTexts>>> = {};

/** Unpacks the texts of `region` on first use. */
function findGuideTexts(region: Region, placeId: string): GuideTexts | undefined {
  guideTextCache[region] ??= unpackJson<Record<string, GuideTexts>>(
    packedCatalogue.guideTexts[region]
  );
  return guideTextCache[region][placeId];
}

function toPlace(row: PlaceRow): Place {
  const [id, name, kind, lat, lng, region, townId, townKm, by, walkKm, extras = {}] = row;
  const town = townsById[townId];
  const access = { by, walkKm };
  const defaults = KINDS[kind];
  return {
    id,
    lat,
    lng,
    name: { en: extras.en ?? name, de: extras.de ?? name, is: name },
    aliases: extras.aliases,
    // Getters, because the app reads the texts of one place at a time.
    get description() {
      const facts = { kind, lat, lng, town, townKm, access };
      return findGuideTexts(region, id)?.description ?? composeDescription(facts);
    },
    get tip() {
      return findGuideTexts(region, id)?.tip;
    },
    category: extras.category ?? defaults.category,
    kind,
    region,
    near: town.name,
    curated: true,
    ratingAvg: 0,
    ratingCount: 0,
    photoUrls: [],
    notability: extras.notability ?? defaults.notability,
    interests: extras.interests ?? defaults.interests,
    visitMinutes: extras.visitMinutes ?? getDefaultVisitMinutes(kind, access),
    season: extras.season ?? getDefaultSeason(access),
    access,
    bathing: extras.bathing ?? defaults.bathing,
    hazards: extras.hazards ?? defaults.hazards,
    openingHours: extras.hours,
    openingHoursAsOf: extras.hours && hoursAsOf,
    phone: extras.phone,
    website: extras.website,
  };
}

let cachedPlaces: Place[] | undefined;

/** Returns the places bundled with the app and loaded by the server. The array is cached. */
export function loadBundledPlaces(): Place[] {
  cachedPlaces ??= unpackJson<PlaceRow[]>(packedCatalogue.rows).map(toPlace);
  return cachedPlaces;
}
