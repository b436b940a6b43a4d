import { describeLocation } from '@varda/content/describe-location';
import { HOUR_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { broadcastPush } from '../push/push.service.ts';
import { buildRecipientCondition, claimPendingQuake } from './quakes.repo.ts';

const MAX_ALERT_AGE_MS = 2 * HOUR_MS;

/** Queues the pushes for one quake. Returns false if no quake had a pending alert. */
function sendNextQuakeAlert({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  return db.transaction(async (transaction) => {
    const quake = await claimPendingQuake(transaction, new Date(now.getTime() - MAX_ALERT_AGE_MS));
    if (!quake) return false;
    const data = {
      quakeId: quake.alertId,
      magnitude: quake.magnitude,
      time: quake.time.toISOString(),
      location: describeLocation(quake),
    };
    await broadcastPush(transaction, { kind: 'quake', data }, buildRecipientCondition(quake), now);
    return true;
  });
}

/** Commits once per quake, so that the strongest of a swarm is delivered without waiting. */
export const quakeAlertSweep: Sweep = {
  name: 'send_quake_alerts',
  everyMinutes: 1,
  async run(context) {
    let hasSentAlert = true;
    while (hasSentAlert) hasSentAlert = await sendNextQuakeAlert(context);
  },
};
