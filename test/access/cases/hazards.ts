import { allowEveryone, type RouteCases } from '../route-case.ts';

export const HAZARD_CASES: RouteCases = {
  'GET /quakes': { expected: allowEveryone() },
  'GET /warnings': { expected: allowEveryone() },
  'GET /safety-articles': { expected: allowEveryone() },
};
