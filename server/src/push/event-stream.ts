import type { OutgoingHttpHeaders } from 'node:http';
import type { PushBatch, PushMessage } from '@varda/core/push/message';
import type { FastifyReply } from 'fastify';

/** A client with this much unread output is disconnected, and replays when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface EventStream {
  /** Sends the replay, followed by the live pushes that were held back until now. */
  start(replay: PushBatch): void;
  send(batch: PushBatch): void;
  close(): void;
  onClose(listener: () => void): void;
}

/** Takes over `reply` as a server-sent event stream with one `PushBatch` per event. */
export function createEventStream(reply: FastifyReply): EventStream {
  const response = reply.hijack().raw;
  response.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  // Live pushes wait for the replay, so that an all-clear never precedes its alarm.
  let heldPushes: PushMessage[] | null = [];

  function writeEvent(batch: PushBatch): void {
    if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
    else response.write(`data: ${JSON.stringify(batch)}\n\n`);
  }

  return {
    start({ pushes, cursor }) {
      const replayedIds = new Set(pushes.map((push) => push.id));
      const livePushes = (heldPushes ?? []).filter((push) => !replayedIds.has(push.id));
      heldPushes = null;
      writeEvent({ pushes: [...pushes, ...livePushes], cursor });
    },
    send(batch) {
      if (heldPushes) heldPushes.push(...batch.pushes);
      else writeEvent(batch);
    },
    close: () => void response.destroy(),
    onClose(listener) {
      if (response.destroyed) listener();
      else response.once('close', listener);
    },
  };
}
