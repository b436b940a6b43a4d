import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** True if a write referenced a user whose account was deleted during the request. */
export function isDeletedUserError(error: Error): boolean {
  // Drizzle wraps the driver's error, and a direct pool query does not.
  const cause = error.cause ?? error;
  if (!(cause instanceof pg.DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) return false;
  return cause.constraint?.endsWith('_users_id_fk') ?? false;
}
