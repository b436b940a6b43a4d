import { MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  pushBatchSchema,
  type PushBatch,
} from '@varda/core/push/message';
import { applyTimeout } from '@varda/core/timeout';
import { createParser } from 'eventsource-parser';
import { report } from '@/lib/report';
import { NoConnection } from '@/services/api/api-client';
import type { Foundation } from '@/services/foundation';
import { backoffMs } from '@/services/sync/lane';

const READ_TIMEOUT_MS = PUSH_HEARTBEAT_INTERVAL_MS + 30 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

interface StreamHandlers {
  readCursor(): Promise<string | null>;
  receiveBatch(batch: PushBatch): Promise<void>;
  /** Called after a connection that delivered nothing, as behind a proxy that blocks streams. */
  pollPushes(): Promise<void>;
}

/** Maps a transport error or a timeout to `NoConnection`. */
function awaitNetwork<T>(operation: Promise<T>): Promise<T> {
  return applyTimeout(operation, READ_TIMEOUT_MS).catch((error) => {
    throw new NoConnection(String(error));
  });
}

/** Holds `GET /pushes/stream` open and reconnects with backoff. Returns the close function. */
export function openPushStream(
  { device, session }: Foundation,
  handlers: StreamHandlers
): () => void {
  let controller: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  /** Consecutive connections without a batch, including the current one. */
  let failureCount = 0;
  let isClosed = false;

  async function readStream(signal: AbortSignal): Promise<void> {
    const headers = { Accept: 'text/event-stream', Authorization: `Bearer ${session.token()}` };
    const cursor = await handlers.readCursor();
    if (signal.aborted) return;
    const query = cursor ? `?since=${encodeURIComponent(cursor)}` : '';
    const url = `${device.apiUrl.replace(/\/$/, '')}/pushes/stream${query}`;
    const { status, body } = await awaitNetwork(
      device.alerts.fetchStream(url, { headers, signal })
    );
    if (status !== 200 || !body) throw new NoConnection(`push stream returned status ${status}`);

    const events: string[] = [];
    const parser = createParser({ onEvent: ({ data }) => events.push(data) });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (;;) {
      const { done, value } = await awaitNetwork(reader.read());
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
      for (const data of events.splice(0)) {
        await handlers.receiveBatch(pushBatchSchema.parse(JSON.parse(data)));
        failureCount = 0;
      }
    }
  }

  function reportUnlessClosed(error: unknown): void {
    if (!isClosed) report(error);
  }

  async function runConnection(): Promise<void> {
    controller = new AbortController();
    failureCount += 1;
    await readStream(controller.signal).catch(reportUnlessClosed);
    controller.abort();
    if (!isClosed && failureCount > 0) await handlers.pollPushes().catch(reportUnlessClosed);
    if (isClosed) return;
    reconnectTimer = setTimeout(runConnection, backoffMs(failureCount + 1, MAX_RECONNECT_DELAY_MS));
  }

  void runConnection();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    controller.abort();
  };
}
