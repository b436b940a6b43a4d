import type { Interest, Place } from '@varda/core/places/place';
import { isDateInSeason } from '@varda/core/places/season';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import type { RoadNetwork } from './road-network.ts';
import { isWinter } from './seasons.ts';

/** A place that a plan may propose. */
export interface Sight {
  place: Place;
  /** The value of a visit for the requested interests. */
  score: number;
  durationMinutes: number;
}

/** Converts driving into score: a sight with score 15 justifies one extra hour on the road. */
export const SCORE_PER_DRIVE_MINUTE = 0.25;

const MAX_WALK_KM = 5;
const MAX_WINTER_WALK_KM = 2;
/** A longer extra walk means that the usual access road is out of season. */
const MAX_SEASONAL_GAP_KM = 0.5;

export function isMustSee({ notability }: Place): boolean {
  return notability === 5;
}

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

/** A 4x4 approach must suit a rental vehicle, and the guide must describe the place. */
function hasSuitableApproach(place: Place, network: RoadNetwork): boolean {
  if (network.accessLevel < ACCESS_LEVEL.highland || !network.needs4x4(place)) return true;
  return place.tip !== undefined && !network.needsLarge4x4(place);
}

/** True if `place` is in season on `date` and `network` leads close enough to it. */
export function isAccessible(place: Place, date: string, network: RoadNetwork): boolean {
  const { access, region, season } = place;
  if (season && !isDateInSeason(date, season)) return false;
  if (access?.by === '4x4' && network.accessLevel < ACCESS_LEVEL.highland) return false;
  if (region === 'Highlands' && network.accessLevel < ACCESS_LEVEL.summer) return false;
  const maxWalkKm = isWinter(date) ? MAX_WINTER_WALK_KM : MAX_WALK_KM;
  if ((access?.walkKm ?? 0) > maxWalkKm || network.getGapKm(place) > MAX_WALK_KM) return false;
  if (network.getSeasonalGapKm(place) > MAX_SEASONAL_GAP_KM) return false;
  return hasSuitableApproach(place, network);
}
