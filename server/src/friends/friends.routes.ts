import {
  friendListSchema,
  friendRequestSchema,
  friendshipSchema,
  userSearchQuerySchema,
  userSearchResultSchema,
} from '@varda/core/community/friendship';
import { friendLocationsSchema } from '@varda/core/community/location';
import { idParamsSchema } from '@varda/core/fields';
import type { Feature } from '../feature.ts';
import { blockUser, unblockUser } from './blocks.service.ts';
import { getFriendList } from './friend-list.service.ts';
import {
  acceptRequest,
  declineRequest,
  removeFriendship,
  requestFriendship,
} from './friendships.service.ts';
import { listFriendLocations } from './locations.service.ts';
import { searchUsers } from './search.service.ts';

const params = idParamsSchema;
const response = { 200: friendshipSchema };

export const friends: Feature = {
  routes(api, context) {
    api.get(
      '/friends',
      { config: { access: 'traveller' }, schema: { response: { 200: friendListSchema } } },
      ({ userId }) => getFriendList(context, userId)
    );

    api.get(
      '/friends/locations',
      { config: { access: 'friend' }, schema: { response: { 200: friendLocationsSchema } } },
      async ({ userId }) => ({ locations: await listFriendLocations(context, userId) })
    );

    api.get(
      '/users/search',
      {
        config: { access: 'traveller' },
        schema: { querystring: userSearchQuerySchema, response: { 200: userSearchResultSchema } },
      },
      (request) => searchUsers(context, request.userId, request.query.query)
    );

    api.post(
      '/friendships',
      { config: { access: 'traveller' }, schema: { body: friendRequestSchema, response } },
      ({ userId, body }) => requestFriendship(context, userId, body.addresseeId)
    );

    api.post(
      '/friendships/:id/accept',
      { config: { access: 'owner' }, schema: { params, response } },
      (request) => acceptRequest(context, request.userId, request.params.id)
    );

    api.post(
      '/friendships/:id/decline',
      { config: { access: 'owner' }, schema: { params, response } },
      (request) => declineRequest(context, request.userId, request.params.id)
    );

    api.delete(
      '/friendships/:id',
      { config: { access: 'friend' }, schema: { params } },
      async (request, reply) => {
        await removeFriendship(context, request.userId, request.params.id);
        return reply.status(204).send();
      }
    );

    api.put(
      '/blocks/:id',
      { config: { access: 'traveller' }, schema: { params } },
      async (request, reply) => {
        await blockUser(context, request.userId, request.params.id);
        return reply.status(204).send();
      }
    );

    api.delete(
      '/blocks/:id',
      { config: { access: 'traveller' }, schema: { params } },
      async (request, reply) => {
        await unblockUser(context, request.userId, request.params.id);
        return reply.status(204).send();
      }
    );
  },
};
