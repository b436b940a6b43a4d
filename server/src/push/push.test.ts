import { eq, inArray } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listPushKinds, openPushStream } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { users } from '../account/account.tables.ts';
import { revokeSession } from '../auth/session.service.ts';
import { broadcastPush, createPushSender, sendPushes } from './push.service.ts';
import { MAX_STREAMS_PER_USER } from './stream-hub.ts';

let server;
beforeAll(async () => (server = await startTestServer({ settings: { LOG_LEVEL: 'error' } })));
afterAll(() => server.close());

const getNow = () => server.context.clock.now();

const createFriendRequest = (senderName = 'Björn') => ({
  kind: 'friend_request',
  data: { friendshipId: crypto.randomUUID(), senderName },
});

const createQuake = () => ({
  kind: 'quake',
  data: {
    quakeId: crypto.randomUUID(),
    magnitude: 3.4,
    time: '2027-01-08T12:05:00Z',
    location: { en: '12 km NE of Grindavík' },
  },
});

const queuePush = (user, payload = createFriendRequest(), db = server.context.db) =>
  createPushSender(db, getNow()).send(user.id, payload);

describe('queueing', () => {
  test('a rolled-back transaction queues no push', async () => {
    const user = await server.signIn();
    const transaction = server.context.db.transaction(async (tx) => {
      await queuePush(user, createFriendRequest(), tx);
      tx.rollback();
    });
    await expect(transaction).rejects.toThrow();
    expect(await server.pushesTo(user.id)).toEqual([]);
  });

  test('a repeated broadcast queues only for users who did not match before', async () => {
    const [first, second] = [await server.signIn(), await server.signIn()];
    const { db } = server.context;
    const quake = createQuake();
    await broadcastPush(db, quake, eq(users.id, first.id), getNow());
    const condition = inArray(users.id, [first.id, second.id]);

    expect(await broadcastPush(db, quake, condition, getNow())).toBe(1);
    expect(await listPushKinds(server, first)).toEqual(['quake']);
  });

  test.each([
    ['quakeAlerts', ['friend_request']],
    ['communityAlerts', ['quake']],
  ])('%s: false leaves only %j', async (setting, expectedKinds) => {
    const user = await server.signIn();
    await user.patch('/me', { [setting]: false });
    await queuePush(user);
    await broadcastPush(server.context.db, createQuake(), eq(users.id, user.id), getNow());
    expect(await listPushKinds(server, user)).toEqual(expectedKinds);
  });

  test.each([
    ['en', 'Earthquake M3.4'],
    ['de', 'Erdbeben M3,4'],
    ['is', 'Jarðskjálfti M3,4'],
  ])('a recipient with language %s gets the title %s', async (language, title) => {
    const user = await server.signIn();
    await user.patch('/me', { language });
    await queuePush(user, createQuake());
    expect((await user.get('/pushes')).body.pushes).toMatchObject([{ title }]);
  });
});

describe('GET /pushes/stream', () => {
  test('delivers a push to every stream of the recipient and to no other user', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const streams = await Promise.all(
      [user, user, otherUser].map(({ token }) => openPushStream(server.url, token))
    );
    await queuePush(user, createFriendRequest('First'));
    await queuePush(otherUser, createFriendRequest('Second'));

    await expect
      .poll(() => streams.map(({ pushes }) => pushes.map((push) => push.data.senderName)))
      .toEqual([['First'], ['First'], ['Second']]);
  });

  test('delivers an insert that needs several announcements once and in order', async () => {
    const user = await server.signIn();
    const stream = await openPushStream(server.url, user.token);
    const senderNames = Array.from({ length: 400 }, (_, index) => `Sender ${index}`);
    const pushes = senderNames.map((name) => ({
      userId: user.id,
      payload: createFriendRequest(name),
    }));
    await sendPushes(server.context.db, pushes, getNow());
    await expect.poll(() => stream.pushes.map((push) => push.data.senderName)).toEqual(senderNames);
  });

  test('delivers a broadcast', async () => {
    const user = await server.signIn();
    const stream = await openPushStream(server.url, user.token);
    await broadcastPush(server.context.db, createQuake(), eq(users.id, user.id), getNow());
    await expect.poll(() => stream.pushes).toMatchObject([{ kind: 'quake' }]);
  });

  test('replays pushes after the cursor and omits those well before it', async () => {
    const user = await server.signIn();
    await queuePush(user, createFriendRequest('Received'));
    const cursor = await server.advance(60);
    await queuePush(user, createFriendRequest('Missed'));
    await server.advance(600);

    const stream = await openPushStream(server.url, user.token, cursor.toISOString());
    expect(stream.pushes.map((push) => push.data.senderName)).toEqual(['Missed']);
  });

  test('replays a push that committed after the cursor was issued', async () => {
    const user = await server.signIn();
    const cursor = await server.context.db.transaction(async (tx) => {
      await queuePush(user, createFriendRequest(), tx);
      return (await user.get('/pushes')).body.cursor;
    });
    expect((await openPushStream(server.url, user.token, cursor)).pushes).toHaveLength(1);
  });

  test('closes a revoked session instead of delivering to it', async () => {
    const user = await server.signIn();
    const stream = await openPushStream(server.url, user.token);
    await revokeSession(server.context, user.token);
    await queuePush(user);

    await expect.poll(() => stream.isClosed).toBe(true);
    expect(stream.pushes).toEqual([]);
  });

  test('closes the oldest stream above MAX_STREAMS_PER_USER', async () => {
    const user = await server.signIn();
    const streams = [];
    for (let index = 0; index <= MAX_STREAMS_PER_USER; index++) {
      streams.push(await openPushStream(server.url, user.token));
    }
    await expect.poll(() => streams[0].isClosed).toBe(true);
    expect(streams[1].isClosed).toBe(false);
  });

  test('delivers again after the LISTEN connection is terminated', async () => {
    const user = await server.signIn();
    const firstStream = await openPushStream(server.url, user.token);
    await server.sql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'varda-push-listener'`);
    await expect.poll(() => firstStream.isClosed).toBe(true);

    const secondStream = await openPushStream(server.url, user.token);
    await queuePush(user);
    await expect.poll(() => secondStream.pushes).toHaveLength(1);
  });
});

describe('expiry', () => {
  test('a quake push is not replayed after two hours', async () => {
    const user = await server.signIn();
    const cursor = getNow().toISOString();
    await queuePush(user, createQuake());
    await server.advance(121);
    expect((await user.get(`/pushes?since=${cursor}`)).body.pushes).toEqual([]);
  });

  test('a push is deleted a day after it expires', async () => {
    const user = await server.signIn();
    await queuePush(user);
    await server.advance(8 * 24 * 60 + 1);
    expect(await server.pushesTo(user.id)).toEqual([]);
  });

  test.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
    'since=%s is clamped',
    async (since) => {
      const user = await server.signIn();
      await queuePush(user);
      expect((await user.get(`/pushes?since=${since}`)).body.pushes).toHaveLength(1);
    }
  );
});
