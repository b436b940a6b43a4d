import { loadBundledPlaces } from '@varda/content/catalogue';
import { getFeedItemKey } from '@varda/core/community/feed';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createFriendPair,
  createFriendship,
  createShareRequest,
  recommendPlace,
  sendFriendRequest,
  sharePlace,
} from '../../../test/support/community.ts';
import { addMinutes } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createPut, createRating } from '../../../test/support/sync/fixtures.ts';

const server = await startTestServer();
afterAll(server.close);

const getUnreadCount = async (user) => (await user.get('/feed/unread')).body.unreadCount;

async function readAllPages(user, scope = 'friends') {
  const items = [];
  let cursorParameter = '';
  do {
    const { body } = await user.get(`/feed?scope=${scope}${cursorParameter}`);
    items.push(...body.items);
    cursorParameter = body.next ? `&cursor=${body.next}` : '';
  } while (cursorParameter);
  return items;
}

describe('a share', () => {
  test('appears unread in the feed of the recipient', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    const share = await sharePlace(anna, bjorn, { note: ' <b>Noon</b> ' });
    expect(await readAllPages(bjorn)).toEqual([
      {
        shareId: share.id,
        author: { id: anna.id, displayName: 'Anna' },
        placeId: 'gullfoss',
        stars: null,
        text: '<b>Noon</b>',
        postedAt: share.createdAt,
        isUnread: true,
      },
    ]);
  });

  test('is stored and pushed once when it is repeated', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    const overrides = { id: crypto.randomUUID() };
    await Promise.all([sharePlace(anna, bjorn, overrides), sharePlace(anna, bjorn, overrides)]);
    const pushes = (await server.pushesTo(bjorn.id)).filter(({ kind }) => kind === 'place_shared');
    expect(pushes).toMatchObject([{ body: 'Gullfoss: Meet here at noon' }]);
    expect(await readAllPages(bjorn)).toHaveLength(1);
  });

  test.each([
    [400, { note: 'a'.repeat(201) }],
    [404, { placeId: 'unknown-place' }],
    [403, { toUserId: crypto.randomUUID() }],
  ])('with an invalid field returns %i', async (expectedStatus, overrides) => {
    const { anna, bjorn } = await createFriendPair(server);
    const response = await anna.post('/shares', createShareRequest(bjorn, overrides));
    expect(response.status).toBe(expectedStatus);
  });

  test('can be marked read only by its recipient', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    const shareIds = [(await sharePlace(anna, bjorn)).id];
    await anna.post('/feed/read', { shareIds });
    expect(await getUnreadCount(bjorn)).toBe(1);
    await bjorn.post('/feed/read', { shareIds });
    expect(await getUnreadCount(bjorn)).toBe(0);
  });

  test('does not disclose readAt to its sender', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    const { id } = await sharePlace(anna, bjorn);
    await bjorn.post('/feed/read', { shareIds: [id] });
    expect((await sharePlace(anna, bjorn, { id })).readAt).toBeNull();
  });
});

describe('a recommendation', () => {
  const markRead = (reader, author, placeId) =>
    reader.post('/feed/read', { recommendations: [{ authorId: author.id, placeId }] });

  test('of a friend is unread until it is marked', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    await recommendPlace(server, anna, 'geysir');
    expect(await readAllPages(bjorn)).toMatchObject([
      { stars: 4, text: 'Bring a raincoat', isUnread: true },
    ]);
    await markRead(bjorn, anna, 'geysir');
    expect(await readAllPages(bjorn)).toMatchObject([{ isUnread: false }]);
  });

  test('that syncs after a newer one was read is unread', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    const updatedAt = (await server.now()).toISOString();
    await recommendPlace(server, anna, 'geysir');
    await markRead(bjorn, anna, 'geysir');
    await recommendPlace(server, anna, 'dynjandi', { updatedAt });
    expect(await getUnreadCount(bjorn)).toBe(1);
  });

  test('that predates the friendship is listed as read', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    await recommendPlace(server, anna, 'geysir', { updatedAt: addMinutes(await server.now(), -5) });
    expect(await readAllPages(bjorn)).toMatchObject([{ isUnread: false }]);
  });

  test('leaves the feed when recommend becomes false', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    await recommendPlace(server, anna, 'geysir');
    await recommendPlace(server, anna, 'geysir', { recommend: false });
    expect(await readAllPages(bjorn)).toEqual([]);
  });

  test('of a pending friend appears only with scope=all', async () => {
    const [author, viewer] = await Promise.all([server.signIn(), server.signIn()]);
    await sendFriendRequest(author, viewer);
    await recommendPlace(server, author, 'geysir');
    expect(await readAllPages(viewer)).toEqual([]);
    expect((await readAllPages(viewer, 'all'))[0].author.id).toBe(author.id);
  });

  test('of a blocked user is omitted with scope=all', async () => {
    const [author, viewer] = await Promise.all([server.signIn(), server.signIn()]);
    await recommendPlace(server, author, 'geysir');
    await viewer.put(`/blocks/${author.id}`);
    const authorIds = (await readAllPages(viewer, 'all')).map((item) => item.author.id);
    expect(authorIds).not.toContain(author.id);
  });
});

describe('paging', () => {
  test.each([
    ['friends', '2026-06-01T12:00:00.000Z', 60],
    ['friends', '1970-01-01T00:00:00.000Z', 60],
    ['all', '2026-06-01T12:00:00.000Z', 50],
  ])('scope=%s lists each item with timestamp %s once', async (scope, timestamp, expectedCount) => {
    const [viewer, ...authors] = await Promise.all([1, 2, 3].map(() => server.signIn()));
    const places = loadBundledPlaces().slice(0, 25);
    for (const author of authors) {
      await createFriendship(viewer, author);
      const edits = places.map(({ id }) => createPut('rating', createRating({ id }), timestamp));
      await author.post('/sync/edits', { edits });
      await Promise.all(Array.from({ length: 5 }, () => sharePlace(author, viewer)));
    }
    await server.sql('update place_shares set created_at = $1 where to_user_id = $2', [
      timestamp,
      viewer.id,
    ]);

    const keys = (await readAllPages(viewer, scope))
      .filter((item) => authors.some(({ id }) => id === item.author.id))
      .map(getFeedItemKey);
    expect(keys).toHaveLength(expectedCount);
    expect(new Set(keys).size).toBe(expectedCount);
  });

  test('merges shares and recommendations, newest first', async () => {
    const { anna, bjorn } = await createFriendPair(server);
    await recommendPlace(server, anna, 'geysir');
    await sharePlace(anna, bjorn, { placeId: 'gullfoss' });
    await recommendPlace(server, anna, 'dynjandi');
    const placeIds = (await readAllPages(bjorn)).map(({ placeId }) => placeId);
    expect(placeIds).toEqual(['dynjandi', 'gullfoss', 'geysir']);
  });

  test.each(['x', '1.2.3', `${'9'.repeat(20)}.${crypto.randomUUID()}.geysir`])(
    'malformed cursor %# returns 400',
    async (cursor) => {
      expect((await (await server.signIn()).get(`/feed?cursor=${cursor}`)).status).toBe(400);
    }
  );
});
