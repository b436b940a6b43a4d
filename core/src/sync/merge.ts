import { KINDS, type Kind } from './kinds.ts';
import type { EditResult, RefusalReason } from './protocol.ts';
import { beats, clampStamp } from './stamps.ts';
import type { ValidEdit } from './validate-edit.ts';

/** Per-user limits: on records that exist, and on those plus tombstones. */
export const MAX_LIVE_RECORDS = 20_000;
export const MAX_TOTAL_RECORDS = 200_000;

/** A record's latest write. It is a tombstone if `record` is null. */
export interface VersionedChange extends ValidEdit {
  version: number;
}

/** One user's server-side state. `mergeEdit` mutates it. */
export interface MergeState {
  /** The highest version of any of the user's records. */
  version: number;
  liveCount: number;
  totalCount: number;
  /** By `getRecordKey`. Holds at least each edited record, its parent and a deletion's children. */
  records: Map<string, VersionedChange>;
  /** Applied edits whose `updatedAt` was clamped. A replay would get a later time and win again. */
  clampedEditIds: Set<string>;
  /** Holds at least each existing place that an edit names. */
  placeIds: ReadonlySet<string>;
}

export type MergeResult = Omit<EditResult, 'editId'>;

export function getRecordKey(kind: Kind, id: string): string {
  return `${kind}/${id}`;
}

/** The records that `edit` deletes along with its own. */
function findDeletedChildren(state: MergeState, edit: ValidEdit): VersionedChange[] {
  if (edit.record) return [];
  return [...state.records.values()].filter(
    ({ kind, parentId }) => parentId === edit.id && KINDS[kind].parent?.kind === edit.kind
  );
}

function isOrphan(state: MergeState, { kind, parentId }: ValidEdit): boolean {
  const { parent } = KINDS[kind];
  if (!parent || parentId === null) return false;
  return !state.records.get(getRecordKey(parent.kind, parentId))?.record;
}

function findViolation(
  state: MergeState,
  edit: ValidEdit,
  current: VersionedChange | undefined
): RefusalReason | null {
  if (!current && state.totalCount >= MAX_TOTAL_RECORDS) return 'too_many';
  if (!edit.record) return null;

  const rules = KINDS[edit.kind];
  if (rules.endsForGood && current?.record === null) return 'trip_deleted';
  if (isOrphan(state, edit)) return 'trip_deleted';
  if (rules.ofPlace && !state.placeIds.has(edit.id)) return 'place_removed';
  if (!current?.record && state.liveCount >= MAX_LIVE_RECORDS) return 'too_many';
  return null;
}

function writeChange(state: MergeState, change: ValidEdit): void {
  const key = getRecordKey(change.kind, change.id);
  const previous = state.records.get(key);
  if (!previous) state.totalCount += 1;
  if (previous?.record) state.liveCount -= 1;
  if (change.record) state.liveCount += 1;
  state.version += 1;
  state.records.set(key, { ...change, version: state.version });
}

/**
 * Applies `edit` to `state` if it is the last write; idempotent. `edit` is the result of
 * `validateEdit`, and `now` is the server's time.
 */
export function mergeEdit(state: MergeState, edit: ValidEdit | null, now: Date): MergeResult {
  if (!edit) return { outcome: 'refused', reason: 'invalid' };

  const current = state.records.get(getRecordKey(edit.kind, edit.id));
  const isReplay = current?.editId === edit.editId || state.clampedEditIds.has(edit.editId);
  if (isReplay) return { outcome: 'applied' };

  const children = findDeletedChildren(state, edit);
  const overwritten = current ? [current, ...children] : children;
  const overwrittenTimes = overwritten.map((change) => change.updatedAt);
  const clampedTime = clampStamp(edit.updatedAt, overwrittenTimes, now);
  const updatedAt = new Date(clampedTime).toISOString();
  const isLastWrite = overwritten.every((change) => beats({ ...edit, updatedAt }, change));
  if (!isLastWrite) return { outcome: 'superseded' };

  const reason = findViolation(state, edit, current);
  if (reason) return { outcome: 'refused', reason };

  // A child's tombstone keeps the child's own time, so a later move to another trip still applies.
  for (const child of children) writeChange(state, { ...child, parentId: null, record: null });
  writeChange(state, { ...edit, updatedAt, record: edit.record && { ...edit.record, updatedAt } });
  if (clampedTime !== edit.updatedAt) state.clampedEditIds.add(edit.editId);
  return { outcome: 'applied' };
}
