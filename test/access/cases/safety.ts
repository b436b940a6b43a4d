import { requireSuccess, sharePlace } from '../../support/community.ts';
import { addMinutes, DESTINATION, ON_THE_WAY } from '../../support/safety.ts';
import {
  allowOwner,
  allowSignedIn,
  type Fixture,
  type RouteCase,
  type RouteCases,
} from '../route-case.ts';

async function createStartRequest({ server }: Fixture, contactUserId: string) {
  const now = await server.now();
  return {
    id: crypto.randomUUID(),
    contactUserId,
    destLat: DESTINATION.lat,
    destLng: DESTINATION.lng,
    destName: 'Private destination',
    expectedArrival: addMinutes(now, 60),
    tappedAt: now,
    fix: { ...ON_THE_WAY, accuracyM: 10, fixAt: now },
  };
}

/** Starts a trip of the owner with the friend as contact, and returns its path. */
async function startOwnerTrip(fixture: Fixture) {
  const body = await createStartRequest(fixture, fixture.friend.id);
  await requireSuccess(fixture.owner.post('/safety-trips', body));
  return `/safety-trips/${body.id}`;
}

function createCheckInCase(action: string): RouteCase {
  return {
    expected: allowOwner(),
    prepare: async (fixture) => ({
      path: `${await startOwnerTrip(fixture)}/${action}`,
      body: { actionId: crypto.randomUUID(), tappedAt: await fixture.server.now() },
    }),
  };
}

const OWN_PUSHES_ONLY: RouteCase = {
  expected: allowSignedIn(),
  prepare: async ({ friend, owner }) => ({ privateText: (await sharePlace(friend, owner)).note }),
};

export const SAFETY_CASES: RouteCases = {
  'POST /me/position': {
    expected: allowSignedIn(204),
    prepare: async ({ server }) => ({
      body: { ...ON_THE_WAY, accuracyM: 10, fixAt: await server.now() },
    }),
  },
  'GET /pushes': OWN_PUSHES_ONLY,
  'GET /pushes/stream': OWN_PUSHES_ONLY,
  'GET /safety-trips': {
    expected: allowSignedIn(),
    visibleTo: ['friend', 'owner'],
    async prepare(fixture) {
      await startOwnerTrip(fixture);
      return { privateText: 'Private destination' };
    },
  },
  // Every role names the owner as contact.
  'POST /safety-trips': {
    expected: [401, 403, 403, 200, 409],
    prepare: async (fixture) => ({ body: await createStartRequest(fixture, fixture.owner.id) }),
  },
  'GET /safety-trips/:id': {
    expected: [401, 404, 404, 200, 200],
    prepare: async (fixture) => ({
      path: await startOwnerTrip(fixture),
      privateText: String(ON_THE_WAY.lat),
    }),
  },
  'POST /safety-trips/:id/arrive': createCheckInCase('arrive'),
  'POST /safety-trips/:id/extend': createCheckInCase('extend'),
  'POST /safety-trips/:id/cancel': createCheckInCase('cancel'),
  'PUT /safety-trips/:id/contact': {
    expected: [401, 403, 403, 403, 200],
    prepare: async (fixture) => ({
      path: `${await startOwnerTrip(fixture)}/contact`,
      body: { contactUserId: fixture.friend.id },
    }),
  },
  'POST /safety-trips/:id/opened': {
    expected: [401, 404, 404, 200, 404],
    prepare: async (fixture) => ({ path: `${await startOwnerTrip(fixture)}/opened` }),
  },
};
