import { distanceKm } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { KM_PER_LAT_DEGREE } from '@varda/core/planar';
import { estimateDetourMinutes, hasSlotFor, listPathPoints, type DayDraft } from './day-draft.ts';
import { sumDurations } from './schedule.ts';
import { SCORE_PER_DRIVE_MINUTE, servesInterest, type Sight } from './sights.ts';

/** A sight rated as an addition to one day. */
export interface SightOption {
  sight: Sight;
  detourMinutes: number;
  /** The sight's score, reduced for each visit of the same kind on the day, minus the detour. */
  gain: number;
  /** False if the estimate already rules the addition out. */
  mayFit: boolean;
}

const REPEATED_KIND_FACTOR = 0.65;
const SAME_SIGHT_KM = 0.4;

/** True for two entries of one natural site, such as a geyser and its geothermal field. */
export function isSameSight(a: Place, b: Place): boolean {
  // Rules out almost every pair before the slower checks.
  if (Math.abs(a.lat - b.lat) * KM_PER_LAT_DEGREE > SAME_SIGHT_KM) return false;
  if (a.id === b.id) return true;
  return (
    servesInterest(a, 'nature') && servesInterest(b, 'nature') && distanceKm(a, b) < SAME_SIGHT_KM
  );
}

/** Returns an option for each of `sights`, by descending gain. */
export function rankOptions(draft: DayDraft, sights: readonly Sight[]): SightOption[] {
  const { day, visits, schedule } = draft;
  const path = listPathPoints(draft);
  const activeMinutes = schedule.driveMinutes + sumDurations(visits) + sumDurations(day.fixedStops);

  return sights
    .map((sight) => {
      const { place, durationMinutes } = sight;
      const detourMinutes = estimateDetourMinutes(path, place, day.network);
      const sameKindCount = visits.filter((visit) => visit.place.kind === place.kind).length;
      const score = sight.score * REPEATED_KIND_FACTOR ** sameKindCount;
      const mayFit =
        hasSlotFor(draft, place) &&
        schedule.driveMinutes + detourMinutes <= day.limits.maxDriveMinutes &&
        activeMinutes + detourMinutes + durationMinutes <= day.limits.maxActiveMinutes;
      return { sight, detourMinutes, gain: score - detourMinutes * SCORE_PER_DRIVE_MINUTE, mayFit };
    })
    .sort((a, b) => b.gain - a.gain);
}
