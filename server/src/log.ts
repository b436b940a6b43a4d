import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type { Logger };

// Addresses, query parameters and error details can hold tokens, codes and positions, so the log
// gets only a request's route pattern and an error's message and stack.

function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** The message of a DrizzleQueryError lists the query's parameters and omits the reason. */
export function unwrapQueryError(thrownValue: unknown): unknown {
  return thrownValue instanceof DrizzleQueryError ? thrownValue.cause : thrownValue;
}

function describeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: describeRequest, err: describeError } }, destination);
}
