import { SECOND_MS } from '@varda/core/clock';
import { PUSH_HEARTBEAT_INTERVAL_MS } from '@varda/core/push/message';
import { applyTimeout } from '@varda/core/timeout';
import { filterValidTokens } from '../auth/session.service.ts';
import type { Context } from '../context.ts';
import { createBatchListener } from './batch-listener.ts';
import type { EventStream } from './event-stream.ts';
import { findBatchPushes, type BatchAnnouncement } from './push.repo.ts';
import { replayPushes } from './push.service.ts';
import { toPushMessage } from './render-push.ts';

export const MAX_STREAMS_PER_USER = 10;
/** Without it, a hung query would stall deliveries while heartbeats advance the cursors. */
const DELIVERY_TIMEOUT_MS = 20 * SECOND_MS;

interface Subscriber {
  userId: string;
  token: string;
  stream: EventStream;
}

export interface StreamHub {
  subscribe(subscriber: Subscriber, cursor?: string): Promise<void>;
  close(): Promise<void>;
}

/**
 * Delivers committed pushes to the streams of this instance. On any failure it closes the
 * streams, because a client that reconnects replays whatever it missed.
 */
export function createStreamHub(context: Context): StreamHub {
  const { db, clock, log } = context;
  const subscribersByUser = new Map<string, Subscriber[]>();
  const pendingAnnouncements: BatchAnnouncement[] = [];
  let isDelivering = false;
  let isClosed = false;

  const listener = createBatchListener(context.pool, {
    onAnnouncement(announcement) {
      pendingAnnouncements.push(announcement);
      if (!isDelivering) void deliverPendingBatches();
    },
    onDisconnect: handleFailure,
  });
  const heartbeatTimer = setInterval(
    () => sendHeartbeats().catch(handleFailure),
    PUSH_HEARTBEAT_INTERVAL_MS
  ).unref();

  function listSubscribers(userIds = [...subscribersByUser.keys()]): Subscriber[] {
    return userIds.flatMap((userId) => subscribersByUser.get(userId) ?? []);
  }

  function removeSubscriber(subscriber: Subscriber): void {
    const { userId, stream } = subscriber;
    const remaining = listSubscribers([userId]).filter((other) => other !== subscriber);
    if (remaining.length > 0) subscribersByUser.set(userId, remaining);
    else subscribersByUser.delete(userId);
    stream.close();
  }

  function handleFailure(err: unknown): void {
    log.warn({ err }, 'push delivery failed, closing all streams');
    listSubscribers().forEach(removeSubscriber);
  }

  async function removeSignedOut(subscribers: Subscriber[]): Promise<void> {
    const tokens = subscribers.map((subscriber) => subscriber.token);
    const validTokens = await filterValidTokens(context, tokens);
    subscribers.filter(({ token }) => !validTokens.has(token)).forEach(removeSubscriber);
  }

  async function deliverBatches(announcements: BatchAnnouncement[]): Promise<void> {
    const recipientIds = announcements.some(({ userIds }) => userIds === null)
      ? subscribersByUser.keys()
      : new Set(announcements.flatMap(({ userIds }) => userIds ?? []));
    const userIds = [...recipientIds].filter((userId) => subscribersByUser.has(userId));
    if (userIds.length === 0) return;

    const now = clock.now();
    const batchIds = announcements.map(({ batchId }) => batchId);
    const [rows] = await Promise.all([
      findBatchPushes(db, batchIds, userIds, now),
      removeSignedOut(listSubscribers(userIds)),
    ]);
    for (const row of rows) {
      const batch = { pushes: [toPushMessage(row)], cursor: now.toISOString() };
      for (const { stream } of listSubscribers([row.userId])) stream.send(batch);
    }
  }

  /** One delivery runs at a time, which preserves commit order. */
  async function deliverPendingBatches(): Promise<void> {
    isDelivering = true;
    while (pendingAnnouncements.length > 0) {
      const delivery = deliverBatches(pendingAnnouncements.splice(0));
      await applyTimeout(delivery, DELIVERY_TIMEOUT_MS).catch(handleFailure);
    }
    isDelivering = false;
  }

  async function sendHeartbeats(): Promise<void> {
    await listener.checkConnection();
    if (subscribersByUser.size === 0) return;
    await removeSignedOut(listSubscribers());
    const batch = { pushes: [], cursor: clock.now().toISOString() };
    for (const { stream } of listSubscribers()) stream.send(batch);
  }

  return {
    async subscribe(subscriber, cursor) {
      const { userId, stream } = subscriber;
      if (isClosed) return stream.close();
      const subscribers = [...listSubscribers([userId]), subscriber];
      subscribersByUser.set(userId, subscribers);
      stream.onClose(() => removeSubscriber(subscriber));
      if (subscribers.length > MAX_STREAMS_PER_USER) removeSubscriber(subscribers[0]);
      try {
        await listener.ensureListening();
        stream.start(await replayPushes(context, userId, cursor));
      } catch (err) {
        log.warn({ err }, 'push replay failed');
        removeSubscriber(subscriber);
      }
    },
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      listSubscribers().forEach(removeSubscriber);
      await listener.close();
    },
  };
}
