import { isDeletedUserError } from '../db/errors.ts';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal.ts';

const CODES: Record<number, string> = {
  408: 'timeout',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  431: 'too_large',
};
const CLIENT_ERROR_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};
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

/** Responds with `{code, message}` to a request that Node's HTTP parser rejects. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const status = CLIENT_ERROR_STATUSES[error.code] ?? 400;
    const body = JSON.stringify({ code: CODES[status] ?? 'invalid', message: error.message });
    const headerLines = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
