import type { Interest, Place } from '@varda/core/places/place';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import type { RoadNetwork } from './road-network.ts';
import { isDateInSeason, isWinter } from './seasons.ts';

/** A place that a plan may propose. */
export interface Sight {
  place: Place;
  /** The value of a visit for the requested interests. */
  score: number;
  durationMinutes: number;
}

/** Converts driving into score: a sight with score 12 justifies one extra hour on the road. */
export const SCORE_PER_DRIVE_MINUTE = 0.2;
export const MIN_HIGHLIGHT_NOTABILITY = 4;

const SCORES_BY_NOTABILITY = [1, 1.5, 5, 10, 20, 40];
const INTEREST_FACTOR = 1.4;
const INTEREST_BONUS = 3;
const NO_INTEREST_FACTOR = 0.5;
const HIDDEN_GEM_BONUS = 2;
const KNOWN_HOURS_BONUS = 1;

/** Minutes per straight-line kilometre between road and place, there and back. */
const WALK_MINUTES_PER_KM = 35;
const MAX_WALK_KM = 5;
const MAX_WINTER_WALK_KM = 2;
/** A longer walk than the catalogue's means that the usual access road is not permitted. */
const MAX_EXTRA_WALK_KM = 0.5;

export function isBath({ bathing }: Place): boolean {
  return bathing === 'managed';
}

export function isMeal({ category, kind }: Place): boolean {
  return category === 'restaurant' || kind === 'restaurant' || kind === 'cafe';
}

/** Only a managed bath serves `hot_springs`, and a town does not count as a meal. */
export function servesInterest(place: Place, interest: Interest): boolean {
  if (interest === 'hot_springs') return isBath(place);
  if (interest === 'food' && place.kind === 'town') return false;
  return place.interests?.includes(interest) ?? false;
}

function isUnmanagedPool({ bathing, category, kind }: Place): boolean {
  return bathing === 'unchecked' && (category === 'hot_spring' || kind === 'hot_pool');
}

function isProposable(place: Place, interests: readonly Interest[]): boolean {
  const { access, category, kind, notability, visitMinutes } = place;
  if (!visitMinutes || access?.by === 'boat' || isUnmanagedPool(place)) return false;
  if (category === 'accommodation' || category === 'fuel') return false;
  return notability > 0 || (kind === 'restaurant' && interests.includes('food'));
}

function calculateScore(place: Place, interests: readonly Interest[]): number {
  const score =
    SCORES_BY_NOTABILITY[place.notability] +
    (place.category === 'hidden_gem' ? HIDDEN_GEM_BONUS : 0) +
    (place.openingHours ? KNOWN_HOURS_BONUS : 0);
  if (interests.some((interest) => servesInterest(place, interest))) {
    return score * INTEREST_FACTOR + INTEREST_BONUS;
  }
  return place.notability >= MIN_HIGHLIGHT_NOTABILITY ? score : score * NO_INTEREST_FACTOR;
}

function calculateDurationMinutes({ visitMinutes = 0, access }: Place): number {
  const walkMinutes = (access?.walkKm ?? 0) * WALK_MINUTES_PER_KM;
  return Math.ceil(Math.max(visitMinutes, walkMinutes) / 5) * 5;
}

/** Returns the proposable places by descending score. */
export function listSights(places: readonly Place[], interests: readonly Interest[]): Sight[] {
  return places
    .filter((place) => isProposable(place, interests))
    .map((place) => ({
      place,
      score: calculateScore(place, interests),
      durationMinutes: calculateDurationMinutes(place),
    }))
    .sort((a, b) => b.score - a.score);
}

/** True if `place` is in season on `date` and `network` leads close enough to it. */
export function isAccessible(place: Place, date: string, network: RoadNetwork): boolean {
  const { access, region, season } = place;
  if (season && !isDateInSeason(date, season)) return false;
  if (access?.by === '4x4' && network.accessLevel < ACCESS_LEVEL.highland) return false;
  if (region === 'Highlands' && network.accessLevel < ACCESS_LEVEL.summer) return false;
  const maxWalkKm = isWinter(date) ? MAX_WINTER_WALK_KM : MAX_WALK_KM;
  return network.getGapKm(place) <= Math.min(maxWalkKm, (access?.walkKm ?? 0) + MAX_EXTRA_WALK_KM);
}
