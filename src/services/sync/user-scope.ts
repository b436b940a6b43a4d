import { ApiError, type ApiClient } from '@/services/api/api-client';
import type { Database } from '@/services/db/database';
import type { Foundation } from '@/services/foundation';

/**
 * The server and the database for one user, from sign-in to sign-out. Once it is closed, work that
 * is still under way can neither go out with the next user's token nor store its reply.
 */
export interface UserScope extends ApiClient, Pick<Database, 'read' | 'write'> {
  userId: string;
  isClosed(): boolean;
  close(): void;
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in to do this.');
}

export function openUserScope({ api, db }: Foundation, userId: string): UserScope {
  const life = new AbortController();
  const { signal } = life;
  return {
    userId,
    isClosed: () => signal.aborted,
    close: () => life.abort(),
    call: (method, path, options) => api.call(method, path, { ...options, signal }),
    read: db.read,
    write: (topics, work) =>
      db.write(topics, (sql) => (signal.aborted ? Promise.reject(signedOut()) : work(sql))),
  };
}
