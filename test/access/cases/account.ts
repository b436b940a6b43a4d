import { createJpeg, createUploadForm } from '../../support/images.ts';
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
  // Without a valid signature, no session gives access.
  'GET /media/export': {
    expected: allowEveryone(404),
    async prepare({ owner }) {
      const { id } = (await owner.post('/ai/identify', createUploadForm(await createJpeg()))).body;
      const link = { id, userId: owner.id, expiresAtMs: '9'.repeat(13), signature: 'a'.repeat(43) };
      return { path: `/media/export?${new URLSearchParams(link)}` };
    },
  },
  'DELETE /me': { expected: allowSignedIn(204) },
  'GET /me/export': {
    expected: allowSignedIn(),
    prepare: ({ owner }) => ({ privateText: owner.email }),
  },
};
