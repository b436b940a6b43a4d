import { createFriendship, sendFriendRequest } from '../support/community.ts';
import type { Fixture } from './route-case.ts';

/** `ownerLogin` is a name for a new owner, or the email address of an existing one. */
export async function createFixture(
  server: Fixture['server'],
  ownerLogin = 'owner'
): Promise<Fixture> {
  const [stranger, pending, friend, owner] = await Promise.all(
    ['stranger', 'pending', 'friend', ownerLogin].map((name) => server.signIn(name))
  );
  const friendshipId = await createFriendship(friend, owner);
  const pendingRequestId = await sendFriendRequest(pending, owner);
  return { server, stranger, pending, friend, owner, friendshipId, pendingRequestId };
}
