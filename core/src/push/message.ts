import { z } from 'zod';
import { SECOND_MS } from '../clock.ts';
import { instantSchema } from '../fields.ts';

export const PUSH_HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;

const pushChannelSchema = z.enum(['alarm', 'tracking', 'quake', 'community']);
export type PushChannel = z.infer<typeof pushChannelSchema>;

/** A push, rendered by the server, so that an app can display kinds that it does not know. */
const pushMessageSchema = z.object({
  /** Derived from the cause, and unique per recipient. */
  id: z.string(),
  kind: z.string(),
  channel: pushChannelSchema,
  title: z.string(),
  body: z.string(),
  /** The app route that a tap opens. */
  path: z.string(),
  /** Id prefixes of the notifications that this message makes obsolete. */
  replaces: z.array(z.string()),
  data: z.record(z.string(), z.unknown()),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The response of `GET /pushes` and the data of every event of `GET /pushes/stream`. */
export const pushBatchSchema = z.object({
  pushes: z.array(pushMessageSchema),
  /** The `since` parameter of the next request, valid once `pushes` have been processed. */
  cursor: instantSchema,
});
export type PushBatch = z.infer<typeof pushBatchSchema>;
