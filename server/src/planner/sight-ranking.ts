import type { Interest, Place } from '@varda/core/places/place';
import type { PlanRequest } from '@varda/core/planner/plan';
import { calculateReturnWalkMinutes } from '@varda/core/roads/walk';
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
/** An exhibition about nature is no substitute for it. */
const EXHIBITION_FACTOR = 0.5;
/** Many sights have a footpath, but the `hiking` interest asks for real hikes. */
const MIN_HIKE_FACTOR = 1.5;
/** A long outing displaces several ordinary stops, so it scores as that many. */
const OUTING = { minutesPerStop: 100, maxStopCount: 3 };
/** Notable highland sights are far from every base, and they are the reason to rent a 4x4. */
const HIGHLANDS = { minNotability: 3, factor: 1.5 };
/** Each further sight near one town counts less, so that a long trip does not stay in the city. */
const SAME_TOWN_DECAY = { factor: 0.92, minFactor: 0.4 };
/** The Westfjords take several days, which a long summer trip or one that starts there can afford. */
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

function isHighlandSight({ access, notability }: Place): boolean {
  return access?.by === '4x4' && notability >= HIGHLANDS.minNotability;
}

function servesAnyInterest(place: Place, interests: readonly Interest[]): boolean {
  return interests.some((interest) => servesInterest(place, interest));
}

/** True for a requested hike or highland visit, whose length is its attraction. */
function isOuting(place: Place, interests: readonly Interest[]): boolean {
  if (isHighlandSight(place)) return servesAnyInterest(place, interests);
  return interests.includes('hiking') && servesInterest(place, 'hiking');
}

function calculateDurationFactor(place: Place, { interests, startDate }: PlanRequest): number {
  const { category, visitMinutes = 0 } = place;
  if (visitMinutes <= MAX_SHORT_STOP_MINUTES) return SHORT_STOP_FACTOR;
  if (!isOuting(place, interests)) return 1;
  // Snow and ice often rule out a long hike, so none justifies a long drive in winter.
  const maxStopCount = isWinter(startDate) ? 1 : OUTING.maxStopCount;
  const stopCount = Math.min(visitMinutes / OUTING.minutesPerStop, maxStopCount);
  return Math.max(stopCount, category === 'hike' ? MIN_HIKE_FACTOR : 1);
}

function calculateScore(place: Place, request: PlanRequest): number {
  const { interests } = request;
  const { category, kind, notability, openingHours } = place;
  const score =
    SCORES_BY_NOTABILITY[servesAnyInterest(place, interests) ? 'ofInterest' : 'other'][notability] +
    (category === 'hidden_gem' ? HIDDEN_GEM_BONUS : 0) +
    (openingHours ? KNOWN_HOURS_BONUS : 0);
  const isExhibition = category === 'museum' || kind === 'indoor_attraction';
  const exhibitionFactor = isExhibition && !interests.includes('culture') ? EXHIBITION_FACTOR : 1;
  const highlandFactor = isHighlandSight(place) ? HIGHLANDS.factor : 1;
  return score * calculateDurationFactor(place, request) * exhibitionFactor * highlandFactor;
}

function calculateDurationMinutes({ visitMinutes = 0, access }: Place): number {
  const returnWalkMinutes = calculateReturnWalkMinutes(access?.walkKm ?? 0);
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
export function rankSights(
  places: readonly Place[],
  request: PlanRequest,
  startPlace: Place
): Sight[] {
  const { interests } = request;
  const isLongSummerTrip =
    countDays(request) >= WESTFJORDS.minDayCount && !isWinter(request.startDate);
  const includesWestfjords = isLongSummerTrip || startPlace.region === 'Westfjords';
  const getRegionFactor = ({ region }: Place): number =>
    includesWestfjords && region === 'Westfjords' ? WESTFJORDS.factor : 1;
  const sights = places
    .filter((place) => isProposable(place, interests))
    .map((place) => ({
      place,
      score: calculateScore(place, request) * getRegionFactor(place),
      durationMinutes: calculateDurationMinutes(place),
    }));
  return applyTownDecay(sights.sort(compareByScore)).sort(compareByScore);
}
