import type { Point } from '@varda/core/geo';
import type { Client, Traveller } from './client.ts';
import { createPut, createRating } from './sync/fixtures.ts';

/** Returns the response body, or throws if the status is not 2xx. For test setup. */
export async function requireSuccess(request: ReturnType<Traveller['get']>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`setup request returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns the friendship id. */
export async function sendFriendRequest(requester: Traveller, addressee: Traveller) {
  const body = { addresseeId: addressee.id };
  return (await requireSuccess(requester.post('/friendships', body))).id as string;
}

/** Returns the friendship id. */
export async function createFriendship(requester: Traveller, addressee: Traveller) {
  const friendshipId = await sendFriendRequest(requester, addressee);
  await requireSuccess(addressee.post(`/friendships/${friendshipId}/accept`));
  return friendshipId;
}

/** Two new users who are friends. */
export async function createFriendPair(server: Client) {
  const [anna, bjorn] = await Promise.all([server.signIn('anna'), server.signIn('bjorn')]);
  return { anna, bjorn, friendshipId: await createFriendship(anna, bjorn) };
}

export function createShareRequest(recipient: { id: string }, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    toUserId: recipient.id,
    placeId: 'gullfoss',
    note: 'Meet here at noon',
    ...overrides,
  };
}

export function sharePlace(sender: Traveller, recipient: Traveller, overrides = {}) {
  return requireSuccess(sender.post('/shares', createShareRequest(recipient, overrides)));
}

/** Syncs a rating that recommends `placeId`. `updatedAt` defaults to the server's time. */
export async function recommendPlace(
  server: Client,
  user: Traveller,
  placeId: string,
  { updatedAt, ...overrides }: { updatedAt?: string; [field: string]: unknown } = {}
) {
  const rating = createRating({ id: placeId, ...overrides });
  const edit = createPut('rating', rating, updatedAt ?? (await server.now()).toISOString());
  await requireSuccess(user.post('/sync/edits', { edits: [edit] }));
}

export async function postPosition(server: Client, user: Traveller, point: Point, fixAt?: Date) {
  const fix = { ...point, accuracyM: 10, fixAt: fixAt ?? (await server.now()) };
  await requireSuccess(user.post('/me/position', fix));
}

/** Turns location sharing on and reports `point`. */
export async function shareLocation(server: Client, user: Traveller, point: Point) {
  await requireSuccess(user.patch('/me', { shareLocation: true }));
  await postPosition(server, user, point);
}
