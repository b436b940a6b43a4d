import { MAX_BATCH_BYTES, type Push, type PushReply } from '@varda/core/sync/protocol';
import { fastify } from 'fastify';
import { callerOf } from '../client.ts';

interface ProxiedRequest {
  path: string;
  query: Record<string, string>;
  body?: Push;
  /** The upstream server's response body, once the request has been forwarded. */
  response?: Partial<PushReply>;
}

export interface Faults {
  /** Returns a response to send instead of forwarding, or `drop` to reset the connection. */
  onRequest?(request: ProxiedRequest): { status: number; body: unknown } | 'drop' | undefined;
  /** Runs after the upstream server has responded. Returns `drop` to discard that response. */
  onResponse?(request: ProxiedRequest): unknown;
}

export function createErrorResponse(status: number, code = 'server_error') {
  return { status, body: { code, message: `Injected ${status} response` } };
}

/** Forwards `/sync/` requests to `upstreamUrl`, records all requests and injects `faults`. */
export async function startFaultProxy(upstreamUrl: string) {
  const api = fastify({ bodyLimit: 4 * MAX_BATCH_BYTES, forceCloseConnections: true });
  let requests: ProxiedRequest[] = [];
  let faults: Faults = {};

  api.all<{ Body?: Push; Querystring: Record<string, string> }>('/*', async (incoming, reply) => {
    const { url, query, body, headers } = incoming;
    const request: ProxiedRequest = { path: url.split('?')[0], query, body };
    const resetConnection = () => void reply.hijack().raw.destroy();
    requests.push(request);

    const fault = faults.onRequest?.(request);
    if (fault === 'drop') return resetConnection();
    if (fault) return reply.status(fault.status).send(fault.body);
    if (!url.startsWith('/sync/')) return reply.status(404).send();

    const upstream = callerOf(upstreamUrl, headers.authorization?.replace('Bearer ', ''));
    const response = await (body ? upstream.post(url, body) : upstream.get(url));
    request.response = response.body;
    if ((await faults.onResponse?.(request)) === 'drop') return resetConnection();
    return reply.status(response.status).send(response.body);
  });

  return {
    url: await api.listen({ host: '127.0.0.1', port: 0 }),
    getRequests: (pathPrefix: string) => requests.filter(({ path }) => path.startsWith(pathPrefix)),
    setFaults(newFaults: Faults) {
      faults = newFaults;
    },
    reset() {
      requests = [];
      faults = {};
    },
    close: async () => api.close(),
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
