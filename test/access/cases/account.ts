import { allowEveryone, allowSignedIn, type RouteCases } from '../route-case.ts';

export const ACCOUNT_CASES: RouteCases = {
  'GET /auth/methods': { expected: allowEveryone() },
  'GET /auth/account-status': { expected: allowEveryone() },
  'POST /auth/code': {
    expected: allowEveryone(204),
    prepare: ({ owner }) => ({ body: { email: owner.email } }),
  },
  'POST /auth/email': {
    expected: allowEveryone(400),
    prepare: ({ owner }) => ({ body: { email: owner.email, code: '000000' } }),
  },
  'POST /auth/social': {
    expected: allowEveryone(400),
    prepare: () => ({ body: { method: 'google', idToken: 'invalid' } }),
  },
  'POST /auth/sign-out': { expected: allowEveryone(204) },
  'GET /me': { expected: allowSignedIn(), prepare: ({ owner }) => ({ privateText: owner.email }) },
  'PATCH /me': {
    expected: allowSignedIn(),
    prepare: ({ owner }) => ({ body: { homeCountry: 'DE' }, privateText: owner.email }),
  },
  'DELETE /me': { expected: allowSignedIn(204) },
  'GET /me/export': {
    expected: allowSignedIn(),
    prepare: ({ owner }) => ({ privateText: owner.email }),
  },
};
