import { z } from 'zod';
import { idSchema, instantSchema, typedText } from '../fields.ts';

/** The maximum of a user's accepted friendships plus sent requests. */
export const MAX_FRIENDSHIP_COUNT = 500;
export const MAX_SEARCH_RESULT_COUNT = 20;
/** Long enough for a pasted invite message. */
export const MAX_SEARCH_QUERY_LENGTH = 400;

/** All that one user can learn about another through search, invites and the feed. */
export const publicUserSchema = z.object({ id: idSchema, displayName: z.string() });
export type PublicUser = z.infer<typeof publicUserSchema>;

export const friendshipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  addresseeId: idSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instantSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

export const friendRequestSchema = friendshipSchema.pick({ addresseeId: true });

/** The other user of a friendship or friend request. */
const friendSchema = publicUserSchema.extend({ friendshipId: idSchema, createdAt: instantSchema });
export type Friend = z.infer<typeof friendSchema>;

/** The response of `GET /friends`. */
export const friendListSchema = z.object({
  friends: z.array(friendSchema),
  incomingRequests: z.array(friendSchema),
  outgoingRequests: z.array(friendSchema),
  blockedUsers: z.array(publicUserSchema),
  inviteCode: z.string(),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const userSearchQuerySchema = z.object({ query: typedText(MAX_SEARCH_QUERY_LENGTH) });

export const userSearchResultSchema = z.object({
  /** The owner of the invite code or link in the query. It can be the caller. */
  inviter: publicUserSchema.nullable(),
  users: z.array(publicUserSchema),
});
export type UserSearchResult = z.infer<typeof userSearchResultSchema>;
