import { createFriendship, sendFriendRequest } from '../support/community.ts';
import type { Fixture } from './route-case.ts';

export async function createFixture(server: Fixture['server']): Promise<Fixture> {
  const [stranger, pending, friend, owner] = await Promise.all(
    ['stranger', 'pending', 'friend', 'owner'].map((name) => server.signIn(name))
  );
  const friendshipId = await createFriendship(friend, owner);
  const pendingRequestId = await sendFriendRequest(pending, owner);
  return { server, stranger, pending, friend, owner, friendshipId, pendingRequestId };
}
