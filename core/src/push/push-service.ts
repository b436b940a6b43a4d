import type { PushMessage } from './message.ts';
import type { PushPayload } from './payload.ts';

export interface PushService {
  /** Connects the device's user to their pushes. It replaces an earlier connection. */
  register(): void;
  /** `handler` is called for each new push. Returns the unsubscribe function. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** The app implements only this half, so a phone cannot push to another user. */
export type PushReceiver = Omit<PushService, 'send'>;

/** The half that the server implements. */
export type PushSender = Pick<PushService, 'send'>;
