import type { FastifyReply } from 'fastify';

/** Aborts when the client disconnects or the response has been sent. */
export function createCloseSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}
