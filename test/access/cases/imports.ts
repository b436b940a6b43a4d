import { sendMail } from '../../support/mail.ts';
import { allowOwner, allowSignedIn, type Fixture, type RouteCases } from '../route-case.ts';

const PRIVATE_SUBJECT = 'Private booking';

/** Sends a mail to the owner, and returns the path of its import. */
async function createOwnerImport({ server, owner }: Fixture) {
  await sendMail(server, owner.user.importAddress, { subject: PRIVATE_SUBJECT, text: 'Room 4' });
  const [{ id }] = (await owner.get('/imports')).body.imports;
  return `/imports/${id}`;
}

export const IMPORT_CASES: RouteCases = {
  'GET /imports': {
    expected: allowSignedIn(),
    async prepare(fixture) {
      await createOwnerImport(fixture);
      return { privateText: PRIVATE_SUBJECT };
    },
  },
  'GET /imports/:id': {
    expected: allowOwner(),
    prepare: async (fixture) => ({
      path: await createOwnerImport(fixture),
      privateText: PRIVATE_SUBJECT,
    }),
  },
  'PATCH /imports/:id': {
    expected: allowOwner(204),
    prepare: async (fixture) => ({
      path: await createOwnerImport(fixture),
      body: { status: 'ignored' },
    }),
  },
  'DELETE /imports/:id': {
    expected: allowOwner(204),
    prepare: async (fixture) => ({ path: await createOwnerImport(fixture) }),
  },
};
