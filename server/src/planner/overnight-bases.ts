import { distanceKm } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { isStartPlace } from '@varda/core/planner/plan';

export interface OvernightBase {
  place: Place;
  /** Higher for a notable town with a choice of lodging. */
  score: number;
}

const LODGING_KINDS = ['hotel', 'guesthouse', 'hostel'];
const AMPLE_LODGING_COUNT = 8;
const MAX_LODGING_DISTANCE_KM = 3;
const MIN_TOWN_SPACING_KM = 16;
const MIN_RURAL_SPACING_KM = 35;

const basesByCatalogue = new WeakMap<readonly Place[], OvernightBase[]>();

function isYearRoundLodging({ kind = '', season, access }: Place): boolean {
  const isReachable = access?.by === 'car' || access?.by === 'ferry';
  return LODGING_KINDS.includes(kind) && isReachable && !season;
}

function selectBases(places: readonly Place[]): OvernightBase[] {
  const lodgings = places.filter(isYearRoundLodging);
  const towns = places
    .filter((place) => place.kind === 'town' && isStartPlace(place))
    .filter(({ hazards }) => !hazards?.includes('recent_lava'))
    .flatMap((town) => {
      const nearbyLodgings = lodgings.filter(
        (lodging) => distanceKm(town, lodging) <= MAX_LODGING_DISTANCE_KM
      );
      return nearbyLodgings.length > 0
        ? {
            place: town,
            score:
              2 * Math.log2(Math.min(nearbyLodgings.length, AMPLE_LODGING_COUNT)) + town.notability,
          }
        : [];
    })
    .sort((a, b) => b.score - a.score);

  const bases: OvernightBase[] = [];
  function addBase(base: OvernightBase, minSpacingKm: number): void {
    if (bases.every(({ place }) => distanceKm(base.place, place) >= minSpacingKm)) bases.push(base);
  }
  for (const town of towns) addBase(town, MIN_TOWN_SPACING_KM);
  for (const hotel of lodgings.filter(({ kind }) => kind === 'hotel')) {
    addBase({ place: hotel, score: 0 }, MIN_RURAL_SPACING_KM);
  }
  return bases;
}

/** Returns where a night may be spent: towns with lodging, and hotels in the gaps between them. */
export function listOvernightBases(places: readonly Place[]): OvernightBase[] {
  const bases = basesByCatalogue.get(places) ?? selectBases(places);
  basesByCatalogue.set(places, bases);
  return bases;
}
