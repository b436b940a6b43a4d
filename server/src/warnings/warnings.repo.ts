import type { Db } from '../db/connect.ts';
import type { CapMessage } from '../met-office/parse-cap.ts';
import { capMessages } from './warnings.tables.ts';

export function findCapMessages(db: Db): Promise<CapMessage[]> {
  return db.select().from(capMessages).orderBy(capMessages.identifier);
}

export async function deleteCapMessages(db: Db): Promise<void> {
  await db.delete(capMessages);
}

/** Skips known identifiers. A CAP message never changes: an update has its own identifier. */
export async function insertCapMessages(db: Db, messages: CapMessage[]): Promise<void> {
  if (messages.length > 0) await db.insert(capMessages).values(messages).onConflictDoNothing();
}
