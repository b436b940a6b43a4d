import { createShareRequest, shareLocation, sharePlace } from '../../support/community.ts';
import { ON_THE_WAY } from '../../support/safety.ts';
import { allowEveryone, allowOwner, allowSignedIn, type RouteCases } from '../route-case.ts';

export const COMMUNITY_CASES: RouteCases = {
  'GET /auth/invite/:code': {
    expected: allowEveryone(),
    visibleTo: [],
    async prepare({ owner }) {
      const { inviteCode } = (await owner.get('/friends')).body;
      return { path: `/auth/invite/${inviteCode}`, privateText: owner.user.displayName };
    },
  },
  'GET /users/search': {
    expected: allowSignedIn(),
    visibleTo: [],
    async prepare({ owner }) {
      await owner.patch('/me', { displayName: 'Searchable Name' });
      return { path: '/users/search?query=searchable', privateText: owner.email };
    },
  },
  'GET /friends': {
    expected: allowSignedIn(),
    visibleTo: ['friend', 'owner'],
    prepare: ({ friendshipId }) => ({ privateText: friendshipId }),
  },
  'GET /friends/locations': {
    expected: allowSignedIn(),
    visibleTo: ['friend'],
    async prepare({ server, owner }) {
      await shareLocation(server, owner, ON_THE_WAY);
      return { privateText: owner.id };
    },
  },
  'POST /friendships': {
    expected: [401, 200, 200, 200, 422],
    visibleTo: ['friend'],
    prepare: ({ owner }) => ({ body: { addresseeId: owner.id }, privateText: 'accepted' }),
  },
  'POST /friendships/:id/accept': {
    expected: allowOwner(),
    prepare: ({ pendingRequestId }) => ({ path: `/friendships/${pendingRequestId}/accept` }),
  },
  'POST /friendships/:id/decline': {
    expected: allowOwner(),
    prepare: ({ pendingRequestId }) => ({ path: `/friendships/${pendingRequestId}/decline` }),
  },
  // The friend has already deleted it when the owner calls.
  'DELETE /friendships/:id': {
    expected: [401, 404, 404, 204, 404],
    prepare: ({ friendshipId }) => ({ path: `/friendships/${friendshipId}` }),
  },
  'PUT /blocks/:id': {
    expected: [401, 204, 204, 204, 422],
    prepare: ({ owner }) => ({ path: `/blocks/${owner.id}` }),
  },
  'DELETE /blocks/:id': {
    expected: allowSignedIn(204),
    prepare: ({ owner }) => ({ path: `/blocks/${owner.id}` }),
  },
  'POST /shares': {
    expected: [401, 403, 403, 200, 409],
    prepare: ({ owner }) => ({ body: createShareRequest(owner) }),
  },
  'GET /feed': {
    expected: allowSignedIn(),
    prepare: async ({ friend, owner }) => ({ privateText: (await sharePlace(friend, owner)).note }),
  },
  'GET /feed/unread': {
    expected: allowSignedIn(),
    async prepare({ friend, owner }) {
      await sharePlace(friend, owner);
      return { privateText: '"unreadCount":1' };
    },
  },
  'POST /feed/read': { expected: allowSignedIn(), prepare: () => ({ body: {} }) },
};
