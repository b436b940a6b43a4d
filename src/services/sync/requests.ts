import { z } from 'zod';
import { report } from '@/lib/report';
import { ApiError, type Method } from '@/services/api/api-client';
import { dropEntries, readEntries, type Listed } from '@/services/db/repositories/lists.repo';
import { noteRejection, type RequestSummary } from './progress';
import type { UserScope } from './user-scope';

/** A plain API call that is safe to repeat. */
export interface NewRequest extends RequestSummary {
  method: Method;
  path: string;
  body?: unknown;
  /** Requests of one topic are sent in order. It is also the database topic of their changes. */
  topic: string;
  /** Waits for no edit and no ordinary request, and is tried again sooner. */
  urgent?: boolean;
}

export type QueuedRequest = Listed<NewRequest>;

export interface Answer {
  request: QueuedRequest;
  /** The server's reply, unchecked. Undefined after a refusal. */
  reply: unknown;
  refusal: ApiError | null;
}

/** Returns `handled` for a refusal that the user need not find among the rejected changes. */
export type AnswerHandler = (answer: Answer) => Promise<'handled' | void> | 'handled' | void;

export interface Requests {
  unsent(scope: UserScope, topic: string): Promise<QueuedRequest[]>;
  onAnswer(topic: string, handler: AnswerHandler): void;
  send(scope: UserScope, urgent: boolean): Promise<void>;
}

/** Our server answers with JSON or nothing. A page of text is a hotel's login, whatever its status. */
const replySchema = z.unknown().refine((reply) => typeof reply !== 'string' || reply === '');

const RETRYABLE_STATUSES = [401, 408, 429];

export function isPermanentRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

function readQueue({ read, userId }: UserScope): Promise<QueuedRequest[]> {
  return read((sql) => readEntries<NewRequest>(sql, 'queued_requests', userId));
}

async function sendRequest(scope: UserScope, request: QueuedRequest): Promise<Answer> {
  const { method, path, body } = request;
  try {
    const reply = await scope.call(method, path, { body, reply: replySchema });
    return { request, reply, refusal: null };
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
    return { request, reply: undefined, refusal: error };
  }
}

export function createRequests(): Requests {
  const handlers = new Map<string, AnswerHandler>();
  const answeredPositions = new Set<number>();

  /** The request leaves the queue last, so that a kill repeats the answer and never loses it. */
  async function deliverRequest(scope: UserScope, request: QueuedRequest): Promise<void> {
    const { position, topic, label, subject } = request;
    const answer = await sendRequest(scope, request);
    if (scope.isClosed()) return;

    answeredPositions.add(position);
    try {
      const handlerResult = await Promise.resolve(answer).then(handlers.get(topic)).catch(report);
      await scope.write([topic], async (sql) => {
        await dropEntries(sql, 'queued_requests', [position]);
        if (answer.refusal && handlerResult !== 'handled')
          await noteRejection(sql, scope.userId, { label, subject }, answer.refusal.code);
      });
    } finally {
      answeredPositions.delete(position);
    }
  }

  return {
    unsent: async (scope, topic) =>
      (await readQueue(scope)).filter(
        (request) => request.topic === topic && !answeredPositions.has(request.position)
      ),
    onAnswer: (topic, handler) => void handlers.set(topic, handler),
    async send(scope, urgent) {
      // A failure holds back only the rest of its own topic.
      const failures = new Map<string, unknown>();
      for (const request of await readQueue(scope)) {
        if (Boolean(request.urgent) !== urgent || failures.has(request.topic)) continue;
        await deliverRequest(scope, request).catch((error) => failures.set(request.topic, error));
      }
      if (failures.size > 0) throw [...failures.values()][0];
    },
  };
}

/** An answer handler for requests that are obsolete once their target has been deleted. */
export function ignoreNotFound({ refusal }: Answer): 'handled' | undefined {
  return refusal?.status === 404 ? 'handled' : undefined;
}
