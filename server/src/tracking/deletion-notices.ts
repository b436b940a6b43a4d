import type { PushDataByKind, PushPayload } from '@varda/core/push/payload';
import type { Db } from '../db/connect.ts';
import { findSenderThreadKeys } from '../mail/outbox.repo.ts';
import { queueMails } from '../mail/outbox.service.ts';
import { findSenderPushes, type StoredPush } from '../push/push.repo.ts';
import { sendPushes } from '../push/push.service.ts';
import { getThreadKey, renderMail } from './notifications.ts';

type AlarmState = PushDataByKind['safety_traveller_deleted']['alarmState'];

interface DeletionNotice extends StoredPush {
  payload: PushPayload<'safety_traveller_deleted'>;
}

function getAlarmState(
  { kind, data }: PushPayload<'safety_all_clear' | 'safety_released'>,
  previousState: AlarmState = 'none'
): AlarmState {
  if (kind === 'safety_all_clear') return 'cleared';
  return data.hadAlarm ? 'open' : previousState;
}

/** Reduces the all-clears and releases in `pushes`, oldest first, to one notice per thread key. */
function buildNotices(pushes: StoredPush[]): Map<string, DeletionNotice> {
  const notices = new Map<string, DeletionNotice>();
  for (const { userId, language, payload } of pushes) {
    if (payload.kind !== 'safety_all_clear' && payload.kind !== 'safety_released') continue;
    const { tripId, expectedArrival } = payload.data;
    const threadKey = getThreadKey(tripId, userId);
    const alarmState = getAlarmState(payload, notices.get(threadKey)?.payload.data.alarmState);
    notices.set(threadKey, {
      userId,
      language,
      payload: { kind: 'safety_traveller_deleted', data: { tripId, expectedArrival, alarmState } },
    });
  }
  return notices;
}

/**
 * Deleting `travellerId` also deletes their queued mails. This queues an anonymous push and mail
 * in place of each all-clear or release that has not been mailed, so no contact is left waiting.
 */
export async function sendDeletionNotices(db: Db, travellerId: string, now: Date): Promise<void> {
  const notices = buildNotices(await findSenderPushes(db, travellerId));
  for (const threadKey of await findSenderThreadKeys(db, travellerId)) {
    const notice = notices.get(threadKey);
    if (!notice) continue;
    const { userId, language, payload } = notice;
    const mail = { userId, threadKey, isUrgent: true, ...renderMail(payload, language) };
    await sendPushes(db, [{ userId, payload }], now);
    await queueMails(db, [mail], now);
  }
}
