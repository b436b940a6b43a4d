import { errorReplySchema } from '@varda/core/errors';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** The server was not reached, or its answer never arrived. The request may have been applied. */
export class NoConnection extends Error {}

/** A proxy answered with 502, 503 or 504, so the phone's own connection works. */
export class GatewayError extends NoConnection {}

/** Our server answered with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface CallOptions<Reply> extends Pick<
  AxiosRequestConfig,
  'params' | 'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  body?: unknown;
  /** Replaces the session's bearer token. */
  token?: string;
  /** Checks the reply. Without it the reply is dropped. */
  reply?: z.ZodType<Reply>;
}

export interface ApiClient {
  call<Reply = void>(method: Method, path: string, options?: CallOptions<Reply>): Promise<Reply>;
}

export interface Credentials {
  token(): string | null;
  /** Called with the token that the server answered 401 to. */
  markTokenRejected(token: string): void;
}

const TIMEOUT_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

function classifyError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (!error.response) return new NoConnection(error.message);
  const { status, data } = error.response;
  const reply = errorReplySchema.safeParse(data);
  if (reply.success) return new ApiError(status, reply.data.code, reply.data.message);
  // An answer in any other shape comes from a proxy or a hotel's login page, not from us.
  return GATEWAY_STATUSES.includes(status)
    ? new GatewayError(error.message)
    : new NoConnection(error.message);
}

export function createApiClient(baseURL: string, credentials: Credentials): ApiClient {
  const http = create({ baseURL, timeout: TIMEOUT_MS, allowAbsoluteUrls: false });

  return {
    async call<Reply>(method: Method, url: string, options: CallOptions<Reply> = {}) {
      const { body, reply, token = credentials.token(), ...requestConfig } = options;
      const headers = {
        Authorization: token && `Bearer ${token}`,
        ...(body === undefined && { 'Content-Type': false }),
      };
      try {
        const { data } = await http.request({ method, url, data: body, headers, ...requestConfig });
        return reply?.parse(data) as Reply;
      } catch (cause) {
        const error = classifyError(cause);
        if (token && error instanceof ApiError && error.status === 401)
          credentials.markTokenRejected(token);
        throw error;
      }
    },
  };
}
