import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMetOffice, MAX_RESPONSE_BYTES } from './met-office.ts';

const START_TIME = new Date('2027-03-01T00:00:00Z');
const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };

let requests;
let handleRequest;

const server = createServer((request, response) => {
  requests.push({ url: new URL(request.url, 'http://127.0.0.1'), headers: request.headers });
  handleRequest(response);
}).listen(0, '127.0.0.1');
await once(server, 'listening');

const settings = {
  MET_OFFICE_URL: `http://127.0.0.1:${server.address().port}`,
  MET_OFFICE_QUAKES_VERSION: '2026-08-06',
  MET_OFFICE_WARNINGS_VERSION: '2026-04-14',
};
const metOffice = createMetOffice(settings);

function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

beforeEach(() => {
  requests = [];
  handleRequest = (response) => sendJson(response, EMPTY_COLLECTION);
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('requests all magnitudes since startTime, with only documented parameters', async () => {
  await metOffice.fetchQuakeEvents(START_TIME);
  expect(requests[0].url.pathname).toBe('/quakes/events');
  expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
    start_time: '2027-03-01T00:00:00.000Z',
    size_min: '-3',
    size_max: '10',
    system: 'seiscomp',
  });
});

test('sends each service its own API version', async () => {
  await metOffice.fetchQuakeEvents(START_TIME);
  await metOffice.fetchActiveCapReferences();
  const versions = requests.map(({ headers }) => headers['x-vi-api-version']);
  expect(versions).toEqual(['2026-08-06', '2026-04-14']);
});

test('reads status 204 as an empty list of CAP messages', async () => {
  handleRequest = (response) => response.writeHead(204).end();
  expect(await metOffice.fetchActiveCapReferences()).toEqual([]);
  expect(requests[0].url.pathname).toBe('/cap/capbroker/active/category/all');
});

test('does not read an empty body with status 200 as an empty list', async () => {
  handleRequest = (response) => response.end();
  expect(await metOffice.fetchActiveCapReferences()).toBe('');
});

test('URL-encodes each part of a CAP message reference', async () => {
  await metOffice.fetchCapMessage({
    sender: 'IMO',
    identifier: 'a/b',
    sent: '2027-03-01T12:00:00-00:00',
  });
  expect(requests[0].url.pathname).toBe(
    '/cap/capbroker/sender/IMO/identifier/a%2Fb/sent/2027-03-01T12%3A00%3A00-00%3A00/json'
  );
});

test('retries after a connection reset', async () => {
  handleRequest = (response) =>
    requests.length === 1 ? response.destroy() : sendJson(response, EMPTY_COLLECTION);
  expect(await metOffice.fetchQuakeEvents(START_TIME)).toEqual(EMPTY_COLLECTION);
});

test.each([
  { status: 422, expectedRequestCount: 1 },
  { status: 503, expectedRequestCount: 2 },
])(
  'rejects status $status after $expectedRequestCount requests',
  async ({ status, expectedRequestCount }) => {
    handleRequest = (response) => sendJson(response, { detail: [] }, status);
    await expect(metOffice.fetchQuakeEvents(START_TIME)).rejects.toThrow(`status code ${status}`);
    expect(requests).toHaveLength(expectedRequestCount);
  }
);

test('rejects a body that stalls for longer than timeoutMs', async () => {
  handleRequest = (response) => response.write('{"features": [');
  const request = createMetOffice(settings, 50).fetchQuakeEvents(START_TIME);
  await expect(request).rejects.toThrow('timed out after 50 ms');
});

test('rejects a body larger than MAX_RESPONSE_BYTES', async () => {
  handleRequest = (response) => response.end(Buffer.alloc(MAX_RESPONSE_BYTES + 1));
  await expect(metOffice.fetchQuakeEvents(START_TIME)).rejects.toThrow('maxContentLength');
});
