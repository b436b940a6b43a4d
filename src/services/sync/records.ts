import { KINDS, parentIdOf, type Draft, type Kind, type RecordOf } from '@varda/core/sync/kinds';
import { stampAfter } from '@varda/core/sync/stamps';
import type { Sql } from '@/services/db/database';
import { queueEdit } from '@/services/db/repositories/edits.repo';
import {
  readLastChildWrite,
  readLastWrite,
  readRecords,
  type RecordFilter,
} from '@/services/db/repositories/records.repo';
import type { Device } from '@/services/device/device';

export type LocalEdit =
  { [K in Kind]: { kind: K; put: Draft<K> } }[Kind] | { kind: Kind; remove: string };

export async function findRecords<K extends Kind>(
  sql: Sql,
  userId: string,
  kind: K,
  filter: RecordFilter
): Promise<RecordOf<K>[]> {
  const stored = await readRecords(sql, userId, kind, filter);
  // Another version of the app may have written it. Parsing fills in the fields added since, and a
  // record that breaks this version's limits is still the user's to see.
  return stored.map((each) => (KINDS[kind].schema.safeParse(each).data ?? each) as RecordOf<K>);
}

/** Checks, stamps and queues an edit. Its queue entry is also the copy that the user sees. */
export async function writeEdit(
  sql: Sql,
  userId: string,
  { clock, newId }: Pick<Device, 'clock' | 'newId'>,
  edit: LocalEdit
): Promise<void> {
  const { kind } = edit;
  const id = 'put' in edit ? edit.put.id : edit.remove;
  const lastWrite = await readLastWrite(sql, userId, kind, id);
  // A deletion overwrites the record's children too.
  const lastChildWrite = 'remove' in edit ? await readLastChildWrite(sql, userId, id) : null;
  const overwrittenTimes = [lastWrite, lastChildWrite].filter((time) => time !== null);
  const updatedAt = stampAfter(overwrittenTimes, clock.now());
  const record = 'put' in edit ? KINDS[kind].schema.parse({ ...edit.put, updatedAt }) : null;

  const [named] = record ? [record] : await findRecords(sql, userId, kind, { id });
  if (!named) return;
  const parentId = parentIdOf(kind, record);
  const subject = 'title' in named ? named.title : id;
  await queueEdit(sql, userId, { editId: newId(), kind, id, parentId, updatedAt, record }, subject);
}
