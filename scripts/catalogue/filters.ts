import type { Kind } from '@varda/content/kinds';
import type { Candidate, LocatedPlace, SourceRow } from './source-row.ts';

const NON_PUBLIC_FLAGS = ['no_public_access', 'described_as_private', 'disused'];
const UNRELIABLE_FLAGS = [
  'coarse_coordinates',
  'offshore',
  'recent_eruption_site',
  'specialist_not_emergency',
];

/** Most rows of these kinds are airstrips, private islets or the centroid of a large area. */
const OPT_IN_KINDS: Kind[] = ['airport', 'fjord', 'island', 'valley'];

/** The source has hundreds of remote rows of these kinds. */
const ROADSIDE_ONLY_KINDS: Kind[] = ['lake', 'lighthouse', 'mountain', 'volcano', 'waterfall'];
const MAX_ROAD_DISTANCE_KM = 2;

/** Suffixes that identify a `hiking_path` as one segment of a path network, not a hike. */
const PATH_SEGMENT_PATTERN = /(stíg(ur|ar)?|gata|vegur(inn)?|leið|braut(in)?|slóð)( \(.*\))?$/;

export function isPublic(row: SourceRow): row is Candidate {
  if (!row.kind || row.flags.some((flag) => NON_PUBLIC_FLAGS.includes(flag))) return false;
  return !/^(closed|off)$/i.test(row.extras.hours ?? '');
}

export function isRelevant(place: LocatedPlace): boolean {
  if (place.isCorrected || place.kind === 'town') return true;
  if (place.flags.some((flag) => UNRELIABLE_FLAGS.includes(flag))) return false;
  if (OPT_IN_KINDS.includes(place.kind)) return false;
  if (place.sourceKind === 'hiking_path') {
    return place.townKm > 0 && !PATH_SEGMENT_PATTERN.test(place.name);
  }
  if (!ROADSIDE_ONLY_KINDS.includes(place.kind)) return true;
  return place.access.by !== 'boat' && place.access.walkKm <= MAX_ROAD_DISTANCE_KM;
}
