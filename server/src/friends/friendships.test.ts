import { MAX_FRIENDSHIP_COUNT } from '@varda/core/community/friendship';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createFriendPair,
  sendFriendRequest,
  sharePlace,
} from '../../../test/support/community.ts';
import { listPushKinds, startSafetyTrip } from '../../../test/support/safety.ts';
import { skipMidnight } from '../../../test/support/midnight.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => skipMidnight(server));

const createUsers = () => Promise.all([server.signIn('anna'), server.signIn('bjorn')]);
const getList = async (user) => (await user.get('/friends')).body;
const postRequest = (user, { id }) => user.post('/friendships', { addresseeId: id });
const listDeliverablePushes = async (user) => (await user.get('/pushes')).body.pushes;

describe('a request', () => {
  test('is listed as outgoing for the requester and incoming for the addressee', async () => {
    const [anna, bjorn] = await createUsers();
    await postRequest(anna, bjorn);
    expect(await getList(anna)).toMatchObject({
      friends: [],
      outgoingRequests: [{ id: bjorn.id }],
    });
    expect(await getList(bjorn)).toMatchObject({
      friends: [],
      incomingRequests: [{ id: anna.id }],
    });
  });

  test('sends one push when it is repeated', async () => {
    const [anna, bjorn] = await createUsers();
    await Promise.all([postRequest(anna, bjorn), postRequest(anna, bjorn)]);
    expect(await listPushKinds(server, bjorn)).toEqual(['friend_request']);
  });

  test('makes both users friends when accepted', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    expect((await getList(anna)).friends).toMatchObject([{ id: bjorn.id, displayName: 'Bjorn' }]);
    expect((await getList(bjorn)).friends).toMatchObject([{ id: anna.id, displayName: 'Anna' }]);
  });

  test('notifies the requester once when accepted twice', async () => {
    const { anna, bjorn, friendshipId } = await createFriendPair(server);
    await bjorn.post(`/friendships/${friendshipId}/accept`);
    expect(await listPushKinds(server, anna)).toEqual(['friend_accepted']);
  });

  test('that crosses a concurrent request results in one accepted friendship', async () => {
    for (let round = 0; round < 10; round++) {
      const [anna, bjorn] = await createUsers();
      const [first, second] = await Promise.all([
        postRequest(anna, bjorn),
        postRequest(bjorn, anna),
      ]);
      expect(first.body.id).toBe(second.body.id);
      expect([first.body.status, second.body.status].sort()).toEqual(['accepted', 'pending']);
    }
  });

  test('is no longer pushed after it is cancelled', async () => {
    const [anna, bjorn] = await createUsers();
    await anna.delete(`/friendships/${await sendFriendRequest(anna, bjorn)}`);
    expect(await listDeliverablePushes(bjorn)).toEqual([]);
  });

  test('to the same addressee is limited to five a day', async () => {
    const [anna, bjorn] = await createUsers();
    for (let count = 0; count < 5; count++) {
      await anna.delete(`/friendships/${await sendFriendRequest(anna, bjorn)}`);
    }
    expect((await postRequest(anna, bjorn)).status).toBe(429);
  });

  test('to an unknown id returns 404', async () => {
    expect((await postRequest(await server.signIn(), { id: crypto.randomUUID() })).status).toBe(
      404
    );
  });

  test('requires a display name', async () => {
    const [anna, bjorn] = await createUsers();
    await server.sql(`update users set display_name = '' where id = $1`, [anna.id]);
    expect((await postRequest(anna, bjorn)).body.code).toBe('display_name_required');
  });

  test('is rejected at MAX_FRIENDSHIP_COUNT', async () => {
    const [anna, bjorn] = await createUsers();
    await server.sql(
      `with new_users as (
         insert into users (email, import_key, created_at)
         select n || '@limit.test', n, now() from generate_series(1, $2) n returning id)
       insert into friendships (requester_id, addressee_id, status, created_at)
       select id, $1, 'accepted', now() from new_users`,
      [anna.id, MAX_FRIENDSHIP_COUNT]
    );
    expect((await postRequest(anna, bjorn)).body.code).toBe('too_many_friends');
  });
});

describe('a declined request', () => {
  async function createDeclinedRequest() {
    const [anna, bjorn] = await createUsers();
    await bjorn.post(`/friendships/${await sendFriendRequest(anna, bjorn)}/decline`);
    return { anna, bjorn };
  }

  test('stays pending for the requester', async () => {
    const { anna, bjorn } = await createDeclinedRequest();
    expect((await getList(anna)).outgoingRequests).toHaveLength(1);
    expect((await postRequest(anna, bjorn)).body.status).toBe('pending');
  });

  test('does not return to the addressee when it is repeated', async () => {
    const { anna, bjorn } = await createDeclinedRequest();
    await postRequest(anna, bjorn);
    expect((await getList(bjorn)).incomingRequests).toEqual([]);
  });

  test('is accepted by a later request from the addressee', async () => {
    const { anna, bjorn } = await createDeclinedRequest();
    expect((await postRequest(bjorn, anna)).body.status).toBe('accepted');
  });
});

describe('removing a friend', () => {
  test('ends the friendship for both users', async () => {
    const { anna, bjorn, friendshipId } = await createFriendPair(server);
    await bjorn.delete(`/friendships/${friendshipId}`);
    expect((await getList(anna)).friends).toEqual([]);
    expect((await getList(bjorn)).friends).toEqual([]);
  });

  test('removes them as emergency contact', async () => {
    const { contact, getTrip } = await startSafetyTrip(server);
    await contact.delete(`/friendships/${(await getList(contact)).friends[0].friendshipId}`);
    expect((await getTrip()).contactUserId).toBeNull();
  });
});

describe('a block', () => {
  async function createBlock() {
    const { anna: blocker, bjorn: blocked } = await createFriendPair(server);
    await sharePlace(blocked, blocker);
    await blocker.put(`/blocks/${blocked.id}`);
    return { blocker, blocked };
  }

  test('ends the friendship and is listed only for the blocker', async () => {
    const { blocker, blocked } = await createBlock();
    expect(await getList(blocker)).toMatchObject({
      friends: [],
      blockedUsers: [{ id: blocked.id }],
    });
    expect(await getList(blocked)).toMatchObject({ friends: [], blockedUsers: [] });
  });

  test('makes a request in either direction return 404', async () => {
    const { blocker, blocked } = await createBlock();
    expect((await postRequest(blocked, blocker)).status).toBe(404);
    expect((await postRequest(blocker, blocked)).status).toBe(404);
  });

  test('deletes the shares between the users', async () => {
    const { blocker } = await createBlock();
    expect((await blocker.get('/feed')).body.items).toEqual([]);
  });

  test('stops the delivery of pushes from the blocked user', async () => {
    const { blocker } = await createBlock();
    expect(await listDeliverablePushes(blocker)).toEqual([]);
  });

  test('cannot be removed by the blocked user', async () => {
    const { blocker, blocked } = await createBlock();
    await blocked.delete(`/blocks/${blocker.id}`);
    expect((await postRequest(blocked, blocker)).status).toBe(404);
  });

  test('allows a new request after the blocker removes it', async () => {
    const { blocker, blocked } = await createBlock();
    await blocker.delete(`/blocks/${blocked.id}`);
    expect((await postRequest(blocked, blocker)).body.status).toBe('pending');
  });

  test('leaves no request when both arrive concurrently', async () => {
    for (let round = 0; round < 10; round++) {
      const [anna, bjorn] = await createUsers();
      await Promise.all([postRequest(bjorn, anna), anna.put(`/blocks/${bjorn.id}`)]);
      expect((await getList(anna)).incomingRequests).toEqual([]);
    }
  });

  test('removes the blocked user as emergency contact', async () => {
    const { traveller, contact, path } = await startSafetyTrip(server);
    await traveller.put(`/blocks/${contact.id}`);
    expect((await contact.get(path)).status).toBe(404);
  });
});
