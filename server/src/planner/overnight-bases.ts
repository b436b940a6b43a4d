import { distanceKm } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { isStartPlace } from '@varda/core/planner/plan';

const LODGING_KINDS = ['hotel', 'guesthouse', 'hostel'];
const MAX_LODGING_DISTANCE_KM = 3;
const MIN_TOWN_SPACING_KM = 20;
const MIN_RURAL_SPACING_KM = 30;

const basesByCatalogue = new WeakMap<readonly Place[], Place[]>();

function isYearRoundLodging({ kind = '', season, region, access }: Place): boolean {
  const isReachable = access?.by === 'car' || access?.by === 'ferry';
  return LODGING_KINDS.includes(kind) && isReachable && !season && region !== 'Highlands';
}

function selectBases(places: readonly Place[]): Place[] {
  const lodgings = places.filter(isYearRoundLodging);
  const towns = places
    .filter((place) => place.kind === 'town' && isStartPlace(place))
    .filter(({ hazards }) => !hazards?.includes('recent_lava'))
    .map((town) => ({
      town,
      lodgingCount: lodgings.filter(
        (lodging) => distanceKm(town, lodging) <= MAX_LODGING_DISTANCE_KM
      ).length,
    }))
    .filter(({ lodgingCount }) => lodgingCount > 0)
    .sort((a, b) => b.lodgingCount - a.lodgingCount);

  const bases: Place[] = [];
  function addBase(place: Place, minSpacingKm: number): void {
    if (bases.every((base) => distanceKm(base, place) >= minSpacingKm)) bases.push(place);
  }
  for (const { town } of towns) addBase(town, MIN_TOWN_SPACING_KM);
  for (const hotel of lodgings.filter(({ kind }) => kind === 'hotel'))
    addBase(hotel, MIN_RURAL_SPACING_KM);
  return bases;
}

/** Returns where a night may be spent: towns with lodging, and hotels in the gaps between them. */
export function listOvernightBases(places: readonly Place[]): Place[] {
  const bases = basesByCatalogue.get(places) ?? selectBases(places);
  basesByCatalogue.set(places, bases);
  return bases;
}
