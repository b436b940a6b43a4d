import { isKind, KINDS, parentIdOf, type Kind } from './kinds.ts';
import type { Change, Edit } from './protocol.ts';

export interface ValidEdit extends Change {
  kind: Kind;
}

/** Returns the normalized edit, or null if its kind, id, updatedAt or record is invalid. */
export function validateEdit({ editId, kind, id, updatedAt, record }: Edit): ValidEdit | null {
  if (!isKind(kind) || Date.parse(updatedAt) < 0) return null;
  const { schema } = KINDS[kind];

  const parsedId = schema.shape.id.safeParse(id);
  if (!parsedId.success) return null;
  const fields = { editId, kind, id: parsedId.data, updatedAt };
  if (record === null) return { ...fields, parentId: null, record: null };

  const parsedRecord = schema.safeParse({ ...record, updatedAt });
  if (!parsedRecord.success || parsedRecord.data.id !== parsedId.data) return null;
  return { ...fields, parentId: parentIdOf(kind, parsedRecord.data), record: parsedRecord.data };
}
