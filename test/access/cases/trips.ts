import type { Traveller } from '../../support/client.ts';
import { requireSuccess } from '../../support/community.ts';
import { createPut, createTrip } from '../../support/sync/fixtures.ts';
import { allowOwner, allowSignedIn, type RouteCase, type RouteCases } from '../route-case.ts';

async function saveTrip(owner: Traveller) {
  const trip = createTrip({ title: 'Private trip title', endDate: '2027-07-01' });
  await requireSuccess(owner.post('/sync/edits', { edits: [createPut('trip', trip)] }));
  return trip;
}

const OWN_TRIPS_ONLY: RouteCase = {
  expected: allowSignedIn(),
  prepare: async ({ owner }) => ({ privateText: (await saveTrip(owner)).title }),
};

export const TRIP_CASES: RouteCases = {
  'POST /sync/edits': {
    expected: allowSignedIn(),
    prepare: () => ({ body: { edits: [createPut('trip', createTrip())] } }),
  },
  'GET /sync/changes': OWN_TRIPS_ONLY,
  'GET /trips': OWN_TRIPS_ONLY,
  'GET /trips/:id': {
    expected: allowOwner(),
    async prepare({ owner }) {
      const trip = await saveTrip(owner);
      return { path: `/trips/${trip.id}`, privateText: trip.title };
    },
  },
  'POST /ai/plan': {
    expected: allowOwner(),
    async prepare({ owner }) {
      const { id: tripId, startDate, endDate } = await saveTrip(owner);
      const options = { interests: ['nature'], pace: 'normal', startTown: 'Vík', language: 'en' };
      return { body: { tripId, startDate, endDate, ...options } };
    },
  },
};
