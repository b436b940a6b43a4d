import { ROLES, type Fixture } from './route-case.ts';
import { ROUTE_CASES } from './route-cases.ts';
import { sendRequest } from './send-request.ts';

/** Prepares the request of the access table for `route`, as the last role that succeeds with it. */
export async function prepareValidRequest(route: string, fixture: Fixture) {
  const { expected, prepare } = ROUTE_CASES[route];
  const [method, pattern] = route.split(' ');
  const { path = pattern, body } = (await prepare?.(fixture)) ?? {};
  const role = ROLES.findLast((_role, index) => expected[index] < 300) ?? 'guest';
  const token = role === 'guest' ? undefined : fixture[role].token;
  return { method, path, body, token, expectedStatus: expected[ROLES.indexOf(role)] };
}

type ValidRequest = Awaited<ReturnType<typeof prepareValidRequest>>;

/** Throws unless the response has the status that the access table expects. */
export async function sendValidRequest(serverUrl: string, request: ValidRequest) {
  const { method, path, body, token, expectedStatus } = request;
  const { status, text } = await sendRequest(method, serverUrl + path, body, token);
  if (status !== expectedStatus) {
    throw new Error(`${method} ${path} returned ${status}, expected ${expectedStatus}: ${text}`);
  }
}
