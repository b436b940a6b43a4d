import type { Language } from '@varda/core/language';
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

type SafetyKind = Exclude<Extract<PushKind, `safety_${string}`>, 'safety_traveller_deleted'>;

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

/** Every payload names both participants, so the sender is the one who is not the recipient. */
function getSenderId(trip: SafetyTripRow, kind: SafetyKind): string | undefined {
  return DELIVERY[kind].recipient === 'contact' ? trip.userId : (trip.contactUserId ?? undefined);
}

export function getThreadKey(tripId: string, recipientId: string): string {
  return `${tripId}:${recipientId}`;
}

export function renderMail(
  payload: PushPayload,
  language: Language
): Pick<OutgoingMail, 'subject' | 'text'> {
  const { title, body, mailParagraphs = [] } = renderPushText(payload, language);
  return { subject: `Varða: ${title}`, text: [`${title}.`, body, ...mailParagraphs].join('\n\n') };
}

function toPayload({ trip, kind, ...fields }: TripEvent, participants: Participants): PushPayload {
  const data: SafetyPushData = {
    tripId: trip.id,
    revision: trip.revision,
    destName: trip.destName,
    expectedArrival: trip.expectedArrival.toISOString(),
    ...getParticipantNames(trip, participants),
    ...fields,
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

    mails.push({
      userId,
      senderId,
      threadKey: getThreadKey(trip.id, userId),
      ...renderMail(payload, recipient.language),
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
