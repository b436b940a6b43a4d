import { MAX_BATCH_EDITS } from '@varda/core/sync/protocol';
import type { Traveller } from '../client.ts';
import { requireSuccess } from '../community.ts';
import { createPut } from './fixtures.ts';

/** Stores `trip` and its `items` on the server, in as many batches as necessary. */
export async function pushTrip(
  user: Traveller,
  trip: { id: string },
  items: { id: string }[] = []
) {
  const edits = [createPut('trip', trip), ...items.map((item) => createPut('planItem', item))];
  while (edits.length > 0) {
    await requireSuccess(user.post('/sync/edits', { edits: edits.splice(0, MAX_BATCH_EDITS) }));
  }
}
