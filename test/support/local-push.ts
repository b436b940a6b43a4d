import type { PushMessage } from '@varda/core/push/message';
import type { PushPayload } from '@varda/core/push/payload';
import type { PushReceiver, PushService } from '@varda/core/push/push-service';
import { toPushMessage } from '@varda/server/push/render-push';
import type { AlertProvider } from '@/services/push/alert-provider';

interface LocalPushService extends PushService {
  /** Every `send` call, oldest first. */
  sentPushes: { userId: string; payload: PushPayload }[];
}

/** An in-memory `PushService`. After `register`, a push to `deviceUserId` fires the handlers. */
export function createLocalPushService(deviceUserId: string): LocalPushService {
  const sentPushes: LocalPushService['sentPushes'] = [];
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  return {
    sentPushes,
    register() {
      isRegistered = true;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async send(userId, payload) {
      sentPushes.push({ userId, payload });
      if (!isRegistered || userId !== deviceUserId) return;
      const message = toPushMessage({ payload, language: 'en' });
      handlers.forEach((handler) => handler(message));
    },
  };
}

/** Returns a `fetchStream` that delivers the pushes of `receiver` to the app's stream reader. */
export function createStreamFetch(receiver: PushReceiver): AlertProvider['fetchStream'] {
  return async (_url, { signal }) => {
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        const unsubscribe = receiver.onReceive((message) => {
          const batch = { pushes: [message], cursor: new Date().toISOString() };
          controller.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(batch)}\n\n`));
        });
        signal.addEventListener('abort', () => {
          unsubscribe();
          controller.close();
        });
      },
    });
    receiver.register();
    return { status: 200, body };
  };
}
