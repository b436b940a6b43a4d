import { loadBundledPlaces } from '@varda/content/catalogue';
import type { SignedIn } from '@varda/core/account/user';
import { createPage, formatCursor, isInHistory, parseCursor } from '@varda/core/sync/cursor';
import { mergeEdit, type MergeState } from '@varda/core/sync/merge';
import { MAX_BATCH_BYTES, pullSchema, pushSchema, UNKNOWN_CURSOR } from '@varda/core/sync/protocol';
import { validateEdit } from '@varda/core/sync/validate-edit';
import type { PlanItem, Trip } from '@varda/core/trips/trip';
import { sendErrorResponse } from '@varda/server/http/error-handler';
import { notFound, Refusal } from '@varda/server/http/refusal';
import { fastify, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { SAMPLE_USER } from '../../phones/sample-user.ts';
import { callerOf } from '../client.ts';
import { createMergeState } from './merge-state.ts';

interface Account extends MergeState {
  user: SignedIn['user'];
  commitId: string | null;
  pastCommitIds: string[];
}

function createAccount(email: string): Account {
  const user = { ...SAMPLE_USER, id: crypto.randomUUID(), email };
  const placeIds = loadBundledPlaces().map(({ id }) => id);
  return { ...createMergeState(placeIds), user, commitId: null, pastCommitIds: [] };
}

function requireCursor(account: Account, text: string | undefined) {
  const cursor = parseCursor(text);
  if (cursor && isInHistory(cursor, account, account.pastCommitIds)) return cursor;
  throw new Refusal(409, UNKNOWN_CURSOR, 'cursor is not in the commit history');
}

function listRecords<T extends { id: string }>(account: Account, kind: string) {
  return [...account.records.values()]
    .filter((change) => change.kind === kind && change.record)
    .map(({ record }) => record as T)
    .sort((a, b) => a.id.localeCompare(b.id));
}

/** The sync and trip routes over an in-memory store, for app tests that need no PostgreSQL. */
export async function startMemoryServer() {
  const accountsByEmail = new Map<string, Account>();
  const accountsByToken = new Map<string, Account>();

  function requireAccount({ headers }: Pick<FastifyRequest, 'headers'>) {
    const account = accountsByToken.get(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!account) throw new Refusal(401, 'signed_out', 'The bearer token is missing or unknown');
    return account;
  }

  const api = fastify({
    bodyLimit: MAX_BATCH_BYTES,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(sendErrorResponse);
  // The app's other services treat a reply without an error body as no connection.
  api.setNotFoundHandler((_request, reply) => reply.status(404).send());

  api.post('/sync/edits', { schema: { body: pushSchema } }, (request) => {
    const account = requireAccount(request);
    const cursor = requireCursor(account, request.body.cursor);
    const previousVersion = account.version;
    const results = request.body.edits.map((edit) => ({
      editId: edit.editId,
      ...mergeEdit(account, validateEdit(edit), new Date()),
    }));
    if (account.version > previousVersion) {
      if (account.commitId) account.pastCommitIds.push(account.commitId);
      account.commitId = crypto.randomUUID();
    }
    return { cursor: formatCursor({ ...cursor, commitId: account.commitId }), results };
  });

  api.get('/sync/changes', { schema: { querystring: pullSchema } }, (request) => {
    const account = requireAccount(request);
    const cursor = requireCursor(account, request.query.cursor);
    const changes = [...account.records.values()]
      .filter(({ version }) => version > cursor.version)
      .sort((a, b) => a.version - b.version);
    return createPage(changes, request.query.limit, account);
  });

  api.get('/trips', (request) => {
    const trips = listRecords<Trip>(requireAccount(request), 'trip');
    return { trips: trips.sort((a, b) => a.startDate.localeCompare(b.startDate)) };
  });

  api.get<{ Params: { id: string } }>('/trips/:id', (request) => {
    const account = requireAccount(request);
    const trip = listRecords<Trip>(account, 'trip').find(({ id }) => id === request.params.id);
    if (!trip) throw notFound('trip');
    const items = listRecords<PlanItem>(account, 'planItem')
      .filter(({ tripId }) => tripId === trip.id)
      .sort((a, b) => a.date.localeCompare(b.date) || a.sortIndex - b.sortIndex);
    return { trip, items };
  });

  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    guest: callerOf(url),
    /** Opens a session, for a new user unless `email` is given. */
    async signIn(email = `${crypto.randomUUID()}@example.test`) {
      const account = accountsByEmail.get(email) ?? createAccount(email);
      const token: string = crypto.randomUUID();
      accountsByEmail.set(email, account);
      accountsByToken.set(token, account);
      return { ...callerOf(url, token), token, user: account.user, id: account.user.id, email };
    },
    revokeToken: (token: string) => accountsByToken.delete(token),
    close: async () => api.close(),
  };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
