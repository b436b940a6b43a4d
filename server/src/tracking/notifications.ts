import type {
  PushDataByKind,
  PushKind,
  PushPayload,
  SafetyPushData,
} from '@varda/core/push/payload';
import type { Db } from '../db/connect.ts';
import type { OutgoingMail } from '../mail/outbox.repo.ts';
import { queueMails } from '../mail/outbox.service.ts';
import { expirePushes } from '../push/push.repo.ts';
import { sendPushes, type OutgoingPush } from '../push/push.service.ts';
import { renderPushText } from '../push/render-push.ts';
import { findParticipants, type Participants } from './participants.repo.ts';
import { getParticipantNames } from './trip-response.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

type SafetyKind = Extract<PushKind, `safety_${string}`>;

const DELIVERY: Record<SafetyKind, { recipient: 'traveller' | 'contact'; byMail: boolean }> = {
  safety_notice_opened: { recipient: 'traveller', byMail: false },
  safety_overdue: { recipient: 'traveller', byMail: false },
  safety_contact_notified: { recipient: 'traveller', byMail: false },
  safety_contact_lost: { recipient: 'traveller', byMail: true },
  safety_arrived: { recipient: 'traveller', byMail: false },
  safety_started: { recipient: 'contact', byMail: true },
  safety_alert: { recipient: 'contact', byMail: true },
  safety_all_clear: { recipient: 'contact', byMail: true },
  safety_ended: { recipient: 'contact', byMail: false },
  safety_released: { recipient: 'contact', byMail: true },
};

/** A trip, a push kind, and the data fields that are specific to that kind. */
export type TripEvent = {
  [Kind in SafetyKind]: { trip: SafetyTripRow; kind: Kind } & Omit<
    PushDataByKind[Kind],
    keyof SafetyPushData
  >;
}[SafetyKind];

function getRecipientId(trip: SafetyTripRow, kind: SafetyKind): string | null {
  return DELIVERY[kind].recipient === 'traveller' ? trip.userId : trip.contactUserId;
}

/** A release notice has no sender, because it must outlive the traveller's account. */
function getSenderId(trip: SafetyTripRow, kind: SafetyKind): string | undefined {
  return kind === 'safety_released' ? undefined : trip.userId;
}

function toPayload({ trip, kind, ...fields }: TripEvent, participants: Participants): PushPayload {
  const data: SafetyPushData = {
    ...fields,
    ...getParticipantNames(trip, participants),
    tripId: trip.id,
    revision: trip.revision,
    destName: trip.destName,
    expectedArrival: trip.expectedArrival.toISOString(),
  };
  return { kind, data } as PushPayload;
}

/** Queues the pushes and mails of `events` in the transaction that changed their trips. */
export async function sendTripEvents(db: Db, events: TripEvent[], now: Date): Promise<void> {
  const trips = events.map((event) => event.trip);
  const participants = await findParticipants(db, trips);
  const pushes: OutgoingPush[] = [];
  const mails: OutgoingMail[] = [];

  for (const event of events) {
    const { trip, kind } = event;
    const userId = getRecipientId(trip, kind);
    const recipient = participants.get(userId);
    if (!userId || !recipient) continue;

    const senderId = getSenderId(trip, kind);
    const payload = toPayload(event, participants);
    pushes.push({ userId, senderId, payload });
    if (!DELIVERY[kind].byMail) continue;

    const { title, body, mailParagraphs = [] } = renderPushText(payload, recipient.language);
    mails.push({
      userId,
      senderId,
      threadKey: `${trip.id}:${userId}`,
      subject: `Varða: ${title}`,
      text: [`${title}.`, body, ...mailParagraphs].join('\n\n'),
      isUrgent: kind !== 'safety_started',
    });
  }
  await sendPushes(db, pushes, now);
  await queueMails(db, mails, now);
}

/** Stops replaying the trip's pushes of `kinds`, because they no longer describe its state. */
export async function withdrawTripPushes(
  db: Db,
  trip: SafetyTripRow,
  kinds: SafetyKind[],
  now: Date
): Promise<void> {
  for (const kind of kinds) {
    const userId = getRecipientId(trip, kind);
    if (userId) await expirePushes(db, userId, `${kind}:${trip.id}`, now);
  }
}
