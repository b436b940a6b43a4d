import { ACCOUNT_CASES } from './cases/account.ts';
import { COMMUNITY_CASES } from './cases/community.ts';
import { MEDIA_CASES } from './cases/media.ts';
import { IMPORT_CASES } from './cases/imports.ts';
import { HAZARD_CASES } from './cases/hazards.ts';
import { PLACE_CASES } from './cases/places.ts';
import { SAFETY_CASES } from './cases/safety.ts';
import { TRIP_CASES } from './cases/trips.ts';
import { allowEveryone, type RouteCases } from './route-case.ts';

/** Every route of the production server needs an entry. */
export const ROUTE_CASES: RouteCases = {
  'GET /health': { expected: allowEveryone() },
  'GET /openapi.json': { expected: allowEveryone() },
  ...ACCOUNT_CASES,
  ...COMMUNITY_CASES,
  ...MEDIA_CASES,
  ...IMPORT_CASES,
  ...HAZARD_CASES,
  ...PLACE_CASES,
  ...SAFETY_CASES,
  ...TRIP_CASES,
};
