import { afterAll, expect, test } from 'vitest';
import { createFixture } from '../access/fixture.ts';
import { prepareValidRequest } from '../access/valid-request.ts';
import { listOperations } from '../support/openapi.ts';
import { startTestServer } from '../support/server.ts';
import { createItem, createPut, createRating, createSavedPlace } from '../support/sync/fixtures.ts';
import {
  fillTemplate,
  JSON_VALUES,
  listBodyFields,
  MALFORMED_BODIES,
  URL_VALUES,
  violatesSchema,
} from './invalid-values.ts';

/** These accept many values and involve no friend, so they skip the four-user fixture. */
const SINGLE_USER_ROUTES = ['POST /sync/edits', 'PATCH /me'];

const server = await startTestServer();
afterAll(server.close);
const operations = await listOperations(server);

async function prepareRequest(route) {
  const fixture = SINGLE_USER_ROUTES.includes(route)
    ? { server, owner: await server.signIn() }
    : await createFixture(server);
  const request = await prepareValidRequest(route, fixture);
  if (route !== 'POST /sync/edits') return request;

  // OpenAPI describes `record` as a free-form object, so its fields come from one edit per kind.
  const [tripEdit] = request.body.edits;
  await fixture.owner.post('/sync/edits', request.body);
  const edits = [
    createPut('trip', { ...tripEdit.record, id: crypto.randomUUID() }),
    createPut('planItem', createItem(tripEdit.id)),
    createPut('rating', createRating()),
    createPut('savedPlace', createSavedPlace()),
  ];
  return { ...request, body: { edits } };
}

/** Injected, because over TCP the server may close the connection before a large body is sent. */
async function sendBody({ method, path, token }, contentType, payload) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const { statusCode, body } = await server.api.inject({ method, url: path, headers, payload });
  return { status: statusCode, text: body };
}

async function sendToPath({ method, body, token }, path) {
  const response = await fetch(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.ok) await response.body?.cancel();
  return { status: response.status, text: response.ok ? '' : await response.text() };
}

function replaceParameter(route, validPath, parameter, value) {
  const [pathname, query] = validPath.split('?');
  if (parameter.in === 'path') {
    const index = route.split('/').indexOf(`:${parameter.name}`);
    return pathname.split('/').with(index, value).join('/');
  }
  const otherParameters = new URLSearchParams(query);
  otherParameters.delete(parameter.name);
  return `${pathname}?${parameter.name}=${value}&${otherParameters}`;
}

/** Requires a 4xx with `{code, message}`, or a 2xx unless `mustFail` is set. */
function expectHandled({ status, text }, label, mustFail = false) {
  if (status < 400 && !mustFail) return;
  const summary = `${status} ${text.slice(0, 200)}`;
  expect.soft(summary, label.slice(0, 120)).toMatch(/^4\d\d \{"code":"\w+","message":"/);
}

/** An accepted value must not break the routes that later read it. */
async function expectReadable({ token }, label) {
  for (const path of ['/me/export', '/sync/changes', '/safety-trips']) {
    expectHandled(await sendToPath({ method: 'GET', token }, path), `${path} after ${label}`);
  }
}

test.for(operations.filter(({ bodySchema }) => bodySchema))(
  '$route handles invalid values in every body field',
  { timeout: 180_000 },
  async ({ route, bodySchema }) => {
    let request = await prepareRequest(route);
    let fields = listBodyFields(bodySchema, request.body);

    for (const index of fields.keys()) {
      for (const json of JSON_VALUES) {
        const field = fields[index];
        const label = `${field.path} = ${json}`;
        const response = await sendBody(request, 'application/json', fillTemplate(field, json));
        expectHandled(response, label, violatesSchema(field.schema, json));
        if (response.status >= 400 || response.text.includes('"refused"')) continue;

        await expectReadable(request, label);
        // A second request with the same ids would be skipped as a retry.
        request = await prepareRequest(route);
        fields = listBodyFields(bodySchema, request.body);
      }
    }
  }
);

test.for(operations.filter(({ parameters }) => parameters.length > 0))(
  '$route handles invalid values in every parameter',
  async ({ route, parameters }) => {
    const request = await prepareRequest(route);
    for (const parameter of parameters) {
      for (const value of [...URL_VALUES, `a&${parameter.name}=b`]) {
        const path = replaceParameter(route, request.path, parameter, value);
        expectHandled(await sendToPath(request, path), `${parameter.name} = ${value}`);
      }
    }
  }
);

test.for(operations.filter(({ route }) => !route.startsWith('GET')))(
  '$route handles malformed and oversize bodies',
  async ({ route }) => {
    const request = await prepareRequest(route);
    for (const [index, [contentType, payload]] of MALFORMED_BODIES.entries()) {
      const response = await sendBody(request, contentType, payload);
      expectHandled(response, `MALFORMED_BODIES[${index}]`, request.body !== undefined);
    }
  }
);

test('every sweep succeeds on the values that were accepted', async () => {
  await server.advance(120);

  expect((await server.guest.get('/health')).body.stalled).toEqual([]);
});
