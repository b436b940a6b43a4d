import { expect, vi } from 'vitest';
import { createErrorResponse } from '../../../test/support/sync/fault-proxy.ts';
import { createTrip } from '../../../test/support/sync/fixtures.ts';
import { test } from '../../../test/support/sync/phone-test.ts';
import type { NewRequest } from './requests';

const OK_RESPONSE = { status: 200, body: { status: 'arrived' } };

function createRequest(path: string, overrides: Partial<NewRequest> = {}): NewRequest {
  return { method: 'POST', path, topic: 'test', label: 'sync.change', ...overrides };
}

function stubResponses(responsesByPath: Record<string, { status: number; body: unknown }>) {
  return { onRequest: ({ path }: { path: string }) => responsesByPath[path] };
}

test('sends queued requests in order after a restart', async ({ phone, proxy }) => {
  await phone.app.sync.request(createRequest('/test/1'));
  await phone.app.sync.request(createRequest('/test/2'));
  await phone.relaunch();
  proxy.setFaults(stubResponses({ '/test/1': OK_RESPONSE, '/test/2': OK_RESPONSE }));
  await phone.syncOnce();
  expect(proxy.getRequests('/test/').map(({ path }) => path)).toEqual(['/test/1', '/test/2']);
});

test("passes the response to the topic's handler", async ({ phone, proxy }) => {
  const handler = vi.fn();
  phone.app.sync.onAnswer('test', handler);
  await phone.app.sync.request(createRequest('/test/1'));
  proxy.setFaults(stubResponses({ '/test/1': OK_RESPONSE }));
  await phone.syncOnce();
  expect(handler.mock.calls).toMatchObject([[{ reply: OK_RESPONSE.body, refusal: null }]]);
});

test('blocks only its own topic when a request fails', async ({ phone, proxy }) => {
  await phone.app.sync.request(createRequest('/test/1'));
  await phone.app.sync.request(createRequest('/test/2'));
  await phone.app.sync.request(createRequest('/test/3', { topic: 'other' }));
  proxy.setFaults(stubResponses({ '/test/1': createErrorResponse(500), '/test/3': OK_RESPONSE }));
  await phone.syncOnce();
  expect(proxy.getRequests('/test/').map(({ path }) => path)).toEqual(['/test/1', '/test/3']);
});

test('sends an urgent request while a push is in flight', async ({ phone, proxy }) => {
  const { sync } = phone.app;
  const urgentAnswer = new Promise((resolve) => sync.onAnswer('test', resolve));
  await sync.put('trip', createTrip());
  await sync.request(createRequest('/test/1', { urgent: true }));
  proxy.setFaults({ ...stubResponses({ '/test/1': OK_RESPONSE }), onResponse: () => urgentAnswer });
  expect(await phone.syncOnce()).toBe(true);
});

test.for([401, 408, 429, 503])('keeps a request after a %i', async (status, { phone, proxy }) => {
  await phone.app.sync.request(createRequest('/test/1'));
  proxy.setFaults(stubResponses({ '/test/1': createErrorResponse(status) }));
  await phone.syncOnce();
  expect(await phone.app.sync.unsent('test')).toHaveLength(1);
});

test('moves a refused request to the rejections', async ({ phone, proxy }) => {
  await phone.app.sync.request(createRequest('/test/1'));
  proxy.setFaults(stubResponses({ '/test/1': createErrorResponse(409, 'conflict') }));
  await phone.syncOnce();
  expect(phone.app.sync.state.getState()).toMatchObject({
    waiting: 0,
    rejected: [{ reason: 'conflict' }],
  });
});

test('does not report a refusal that the handler has handled', async ({ phone, proxy }) => {
  phone.app.sync.onAnswer('test', () => 'handled');
  await phone.app.sync.request(createRequest('/test/1'));
  proxy.setFaults(stubResponses({ '/test/1': createErrorResponse(409, 'conflict') }));
  await phone.syncOnce();
  expect(phone.app.sync.state.getState()).toMatchObject({ waiting: 0, rejected: [] });
});
