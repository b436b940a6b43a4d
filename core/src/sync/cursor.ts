import { idSchema } from '../fields.ts';
import type { VersionedChange } from './merge.ts';
import type { Page } from './protocol.ts';

export interface Cursor {
  /** The client has pulled every change up to and including this version. */
  version: number;
  /**
   * The random id of the latest commit that the client has observed; null before the first commit.
   * A database restored to an earlier state doesn't contain it, whatever versions it has reused.
   */
  commitId: string | null;
}

export function formatCursor({ version, commitId }: Cursor): string {
  return `${version}.${commitId ?? ''}`;
}

/** Returns the initial cursor if `text` is undefined, and null if it is malformed. */
export function parseCursor(text = '0.'): Cursor | null {
  if (text === '0.') return { version: 0, commitId: null };
  const [, version, commitId] = /^(\d{1,15})\.(.{36})$/.exec(text) ?? [];
  const parsedId = idSchema.safeParse(commitId);
  return parsedId.success ? { version: Number(version), commitId: parsedId.data } : null;
}

/** Whether `cursor` belongs to the commit history that ends at `head`. */
export function isInHistory(
  cursor: Cursor,
  head: Cursor,
  pastCommitIds: readonly string[]
): boolean {
  if (cursor.version > head.version) return false;
  const { commitId } = cursor;
  return commitId === null || commitId === head.commitId || pastCommitIds.includes(commitId);
}

/** `changes` is in version order, and has more than `limit` entries if another page follows. */
export function createPage(changes: VersionedChange[], limit: number, head: Cursor): Page {
  const more = changes.length > limit;
  const version = more ? changes[limit - 1].version : head.version;
  return {
    cursor: formatCursor({ version, commitId: head.commitId }),
    more,
    changes: changes.slice(0, limit).map(({ version: _version, ...change }) => change),
  };
}
