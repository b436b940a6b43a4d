import { fastify } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createApiClient } from '@/services/api/api-client';
import { failureText } from './failure-text';

const TEXTS_BY_CODE = {
  server_error: 'planner.failure.general',
  daily_limit: 'planner.failure.dailyLimit',
};

const server = fastify({ forceCloseConnections: true })
  .get('/reset', (request) => void request.socket.destroy())
  .get('/html/:status', ({ params }, reply) => reply.code(Number(params.status)).send('<html>'))
  .get('/error/:status/:code', ({ params: { status, code } }, reply) =>
    reply.code(Number(status)).send({ code, message: '' })
  );
const api = createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }), {
  token: () => null,
});
afterAll(() => server.close());

test.each([
  ['/reset', 'common.needsConnection'],
  ['/html/511', 'common.needsConnection'],
  ['/html/504', 'planner.failure.general'],
  ['/html/200', 'planner.failure.general'],
  ['/error/503/plan_failed', 'planner.failure.general'],
  ['/error/429/daily_limit', 'planner.failure.dailyLimit'],
  ['/error/429/too_many_requests', 'common.failure.tooMany'],
])('the failure of GET %s has the text %s', async (path, expected) => {
  const error = await api.call('GET', path, { reply: z.object({}) }).catch((cause) => cause);
  expect(failureText(error, TEXTS_BY_CODE)).toBe(expected);
});
