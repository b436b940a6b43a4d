import type { Language } from '@varda/core/language';
import { users } from '../account/account.tables.ts';
import { buildIdCondition } from '../db/batches.ts';
import type { Db } from '../db/connect.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

/** Travellers and contacts by user id. */
export type Participants = Map<string | null, { displayName: string; language: Language }>;

export async function findParticipants(db: Db, trips: SafetyTripRow[]): Promise<Participants> {
  const userIds = trips.flatMap((trip) => [trip.userId, trip.contactUserId]);
  if (userIds.length === 0) return new Map();
  const rows = await db
    .select({ id: users.id, displayName: users.displayName, language: users.language })
    .from(users)
    .where(buildIdCondition(users.id, userIds));
  return new Map(rows.map((row) => [row.id, row]));
}
