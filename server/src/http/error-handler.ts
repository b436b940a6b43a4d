import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDeletedUserError } from '../db/errors.ts';
import { Refusal } from './refusal.ts';

const CODES: Record<number, string> = { 413: 'too_large', 415: 'unsupported_type' };
const MAX_MESSAGE_LENGTH = 500;

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (error instanceof Refusal) {
    reply.status(error.status).send({ code: error.code, message });
  } else if (error.statusCode && error.statusCode < 500) {
    reply.status(error.statusCode).send({ code: CODES[error.statusCode] ?? 'invalid', message });
  } else if (isDeletedUserError(error)) {
    reply.status(409).send({ code: 'user_deleted', message: 'a referenced user was deleted' });
  } else {
    request.log.error({ err: error }, 'request failed');
    reply.status(500).send({ code: 'server_error', message: 'internal server error' });
  }
}
