import type { Interest, Place } from '@varda/core/places/place';
import type { PlanRequest } from '@varda/core/planner/plan';
import { calculateWalkMinutes } from '@varda/core/roads/walk';
import { countDays } from '@varda/core/trips/date-range';
import { isWinter } from './seasons.ts';
import { isMustSee, servesInterest, type Sight } from './sights.ts';

const SCORES_BY_NOTABILITY = {
  ofInterest: [4, 5, 10, 19, 33, 62],
  other: [0, 1, 2.5, 5, 12, 38],
};
const HIDDEN_GEM_BONUS = 3;
const KNOWN_HOURS_BONUS = 1;
const MAX_SHORT_STOP_MINUTES = 30;
const SHORT_STOP_FACTOR = 0.75;
/** Many sights have a footpath, but the `hiking` interest asks for real hikes. */
const HIKE_FACTOR = 1.5;
/** Highland sights are far from every base, and they are the reason to rent a 4x4. */
const HIGHLAND_FACTOR = 2;
/** Each further sight near one town counts less, so that a long trip does not stay in the city. */
const SAME_TOWN_DECAY = { factor: 0.92, minFactor: 0.4 };
/** The Westfjords are a detour of several days, which only a long summer trip can afford. */
const WESTFJORDS = { minDayCount: 18, factor: 1.7 };

function isUnmanagedPool({ bathing, category, kind }: Place): boolean {
  return bathing === 'unchecked' && (category === 'hot_spring' || kind === 'hot_pool');
}

export function isProposable(place: Place, interests: readonly Interest[]): boolean {
  const { access, category, kind, notability, visitMinutes } = place;
  if (!visitMinutes || isUnmanagedPool(place)) return false;
  if (access?.by === 'boat' || access?.by === 'tour') return false;
  if (category === 'accommodation' || category === 'fuel') return false;
  return notability > 0 || (kind === 'restaurant' && interests.includes('food'));
}

function calculateScore(place: Place, interests: readonly Interest[]): number {
  const { access, category, notability, openingHours, visitMinutes = 0 } = place;
  const isOfInterest = interests.some((interest) => servesInterest(place, interest));
  const score =
    SCORES_BY_NOTABILITY[isOfInterest ? 'ofInterest' : 'other'][notability] +
    (category === 'hidden_gem' ? HIDDEN_GEM_BONUS : 0) +
    (openingHours ? KNOWN_HOURS_BONUS : 0);
  const durationFactor = visitMinutes <= MAX_SHORT_STOP_MINUTES ? SHORT_STOP_FACTOR : 1;
  const hikeFactor = category === 'hike' && interests.includes('hiking') ? HIKE_FACTOR : 1;
  const highlandFactor = access?.by === '4x4' ? HIGHLAND_FACTOR : 1;
  return score * durationFactor * Math.max(hikeFactor, highlandFactor);
}

function calculateDurationMinutes({ visitMinutes = 0, access }: Place): number {
  const returnWalkMinutes = 2 * calculateWalkMinutes(access?.walkKm ?? 0);
  return Math.ceil(Math.max(visitMinutes, returnWalkMinutes) / 5) * 5;
}

function applyTownDecay(rankedSights: Sight[]): Sight[] {
  const countsByTown = new Map<string | undefined, number>();
  return rankedSights.map((sight) => {
    const { near, category } = sight.place;
    if (isMustSee(sight.place) || category === 'restaurant') return sight;
    const betterSightCount = countsByTown.get(near) ?? 0;
    countsByTown.set(near, betterSightCount + 1);
    const factor = Math.max(SAME_TOWN_DECAY.factor ** betterSightCount, SAME_TOWN_DECAY.minFactor);
    return { ...sight, score: sight.score * factor };
  });
}

export function compareByScore(a: Sight, b: Sight): number {
  return b.score - a.score;
}

/** Returns the proposable places by descending score. */
export function rankSights(places: readonly Place[], request: PlanRequest): Sight[] {
  const { interests } = request;
  const isLongSummerTrip =
    countDays(request) >= WESTFJORDS.minDayCount && !isWinter(request.startDate);
  const getRegionFactor = ({ region }: Place): number =>
    isLongSummerTrip && region === 'Westfjords' ? WESTFJORDS.factor : 1;
  const sights = places
    .filter((place) => isProposable(place, interests))
    .map((place) => ({
      place,
      score: calculateScore(place, interests) * getRegionFactor(place),
      durationMinutes: calculateDurationMinutes(place),
    }));
  return applyTownDecay(sights.sort(compareByScore)).sort(compareByScore);
}
