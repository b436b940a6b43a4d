import { ROLES, type Fixture } from './route-case.ts';
import { ROUTE_CASES } from './route-cases.ts';

/** Prepares the request of the access table for `route`, as the last role that succeeds with it. */
export async function prepareValidRequest(route: string, fixture: Fixture) {
  const { expected, prepare } = ROUTE_CASES[route];
  const [method, pattern] = route.split(' ');
  const { path = pattern, body } = (await prepare?.(fixture)) ?? {};
  const role = ROLES.findLast((_role, index) => expected[index] < 300) ?? 'guest';
  return { method, path, body, token: role === 'guest' ? undefined : fixture[role].token };
}

export type ValidRequest = Awaited<ReturnType<typeof prepareValidRequest>>;
