import { WALK_MINUTES_PER_KM } from '@varda/core/roads/walk';
import { KINDS, type Kind, type VisitFacts } from './kinds.ts';
import type { Access } from './place-row.ts';

/** The months in which the highland roads are usually open. */
const HIGHLAND_SEASON = { from: 7, to: 9 };
const ROUNDING_MINUTES = 5;

function calculateReturnWalkMinutes(walkKm: number): number {
  return Math.round((2 * walkKm * WALK_MINUTES_PER_KM) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

/** Returns the default `visitMinutes` of `kind` plus the return walk, if `kind` has a default. */
export function getDefaultVisitMinutes(kind: Kind, access: Access): VisitFacts['visitMinutes'] {
  const { visitMinutes } = KINDS[kind];
  return visitMinutes && visitMinutes + calculateReturnWalkMinutes(access.walkKm);
}

export function getDefaultSeason(access: Access): VisitFacts['season'] {
  return access.by === '4x4' ? HIGHLAND_SEASON : undefined;
}
