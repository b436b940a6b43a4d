import { z } from 'zod';
import { idSchema, instantSchema } from '../fields.ts';

export const MAX_BATCH_EDITS = 250;
export const MAX_BATCH_BYTES = 1024 * 1024;
export const PAGE_CHANGES = 500;

/** The `code` of the 409 for a cursor from a history that the server doesn't have. */
export const UNKNOWN_CURSOR = 'unknown_cursor';

/**
 * One write to one record; `record` is null for a deletion. Kind and record are checked edit by
 * edit, so that a bad one doesn't fail its batch and an older app can store a newer kind.
 */
const editSchema = z.object({
  editId: idSchema,
  kind: z.string().max(40),
  id: z.string().max(80),
  updatedAt: instantSchema,
  record: z.record(z.string(), z.unknown()).nullable(),
});
export type Edit = z.infer<typeof editSchema>;

/** The edit that a record stands at on the server. */
const changeSchema = editSchema.extend({ parentId: z.string().nullable() });
export type Change = z.infer<typeof changeSchema>;

export const REFUSAL_REASONS = ['invalid', 'trip_deleted', 'place_removed', 'too_many'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

const editResultSchema = z.object({
  editId: idSchema,
  outcome: z.enum(['applied', 'superseded', 'refused']),
  reason: z.string().optional(),
});
export type EditResult = z.infer<typeof editResultSchema>;

/** Opaque here: a malformed cursor gets the recoverable 409, since a 400 rejects the edits. */
const cursorSchema = z.string();

export const pushSchema = z.object({
  cursor: cursorSchema.optional(),
  edits: z.array(editSchema).min(1).max(MAX_BATCH_EDITS),
});
export type Push = z.infer<typeof pushSchema>;

export const pushReplySchema = z.object({ cursor: z.string(), results: z.array(editResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullSchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_CHANGES).default(PAGE_CHANGES),
});
export type Pull = z.infer<typeof pullSchema>;

export const pageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  changes: z.array(changeSchema),
});
export type Page = z.infer<typeof pageSchema>;
