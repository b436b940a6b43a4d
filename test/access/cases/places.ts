import { CATALOGUE_VERSION } from '@varda/content/catalogue';
import { DESTINATION, ON_THE_WAY } from '../../support/safety.ts';
import { allowEveryone, allowSignedIn, type RouteCases } from '../route-case.ts';

export const PLACE_CASES: RouteCases = {
  'GET /places': { expected: allowEveryone() },
  'GET /places/changes': {
    expected: allowEveryone(),
    prepare: () => ({ path: `/places/changes?bundleVersion=${CATALOGUE_VERSION}` }),
  },
  'GET /places/:id': { expected: allowEveryone(), prepare: () => ({ path: '/places/gullfoss' }) },
  'GET /places/:id/open': {
    expected: allowEveryone(),
    prepare: () => ({ path: '/places/gullfoss/open' }),
  },
  'GET /towns': { expected: allowEveryone() },
  'GET /roads': { expected: allowEveryone() },
  'POST /route': {
    expected: allowSignedIn(),
    prepare: () => ({ body: { from: ON_THE_WAY, to: DESTINATION } }),
  },
};
