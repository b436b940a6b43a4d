import { randomUUID } from 'node:crypto';
import { ensureUser, updateProfile } from '@varda/server/account/account.service';
import type { Context } from '@varda/server/context';
import type { Server } from '@varda/server/create-server';
import { runWithLock } from '@varda/server/db/connect';
import { sharePlace } from '@varda/server/feed/shares.service';
import { acceptRequest, requestFriendship } from '@varda/server/friends/friendships.service';
import { updateLastFix } from '@varda/server/position/position.repo';
import { createPushHandler } from '@varda/server/sync/edits.service';
import { readDevValue, writeDevValue } from './dev-values.ts';
import {
  ANNA_RATINGS,
  BJORN_RATINGS,
  createRatingEdits,
  createTripEdits,
} from './sample-records.ts';

const SEEDED_KEY = 'sample-travellers-seeded';
const VIK = { lat: 63.4186, lng: -19.006 };

async function seedTravellers(context: Context): Promise<void> {
  const anna = await ensureUser(context, 'anna@example.test', 'Anna Berg');
  const bjorn = await ensureUser(context, 'bjorn@example.test', 'Björn Þórsson');
  const request = await requestFriendship(context, anna.id, bjorn.id);
  await acceptRequest(context, bjorn.id, request.id);
  await updateProfile(context, bjorn.id, { shareLocation: true });

  const now = context.clock.now();
  const fix = { ...VIK, accuracyM: 10, fixAt: now.toISOString(), forSharing: true };
  await updateLastFix(context.db, bjorn.id, fix);
  await sharePlace(context, bjorn.id, {
    id: randomUUID(),
    toUserId: anna.id,
    placeId: 'kvernufoss',
    note: 'It is right next to Skógafoss. Shall we meet there?',
  });

  const pushEdits = createPushHandler(context);
  const annaEdits = [...(await createTripEdits(context)), ...createRatingEdits(ANNA_RATINGS, now)];
  await pushEdits(anna.id, { edits: annaEdits });
  await pushEdits(bjorn.id, { edits: createRatingEdits(BJORN_RATINGS, now) });
}

/** Seeds once per database, so that a restart keeps a developer's changes to the two users. */
export function addSampleTravellers({ context }: Server): Promise<void> {
  return runWithLock(context.pool, SEEDED_KEY, async () => {
    if (await readDevValue(context, SEEDED_KEY)) return;
    await seedTravellers(context);
    await writeDevValue(context, SEEDED_KEY, true);
  });
}
