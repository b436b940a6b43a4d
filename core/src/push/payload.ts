import type { LocalText } from '../language.ts';
import type { SafetyAction } from '../tracking/safety-trip.ts';

export interface SafetyPushData {
  tripId: string;
  /** The trip revision that caused the push. It distinguishes a second alarm from the first. */
  revision: number;
  travellerName: string;
  /** Null while the trip has no contact. */
  contactName: string | null;
  destName: string;
  expectedArrival: string;
}

export interface SafetyAlertData extends SafetyPushData {
  destLat: number;
  destLng: number;
  lastLat: number | null;
  lastLng: number | null;
  lastAccuracyM: number | null;
  lastFixAt: string | null;
}

export interface PushDataByKind {
  /** `location` is a phrase such as "12 km NE of Grindavík". */
  quake: { quakeId: string; magnitude: number; time: string; location: LocalText };
  friend_request: { friendshipId: string; senderName: string };
  friend_accepted: { friendshipId: string; senderName: string };
  place_shared: {
    shareId: string;
    senderName: string;
    placeId: string;
    placeName: LocalText;
    note: string;
  };

  // To the traveller.
  safety_notice_opened: SafetyPushData;
  safety_overdue: SafetyPushData & { alertAt: string };
  safety_contact_notified: SafetyPushData;
  safety_contact_lost: SafetyPushData;
  safety_arrived: SafetyPushData;

  // To the contact.
  safety_started: SafetyPushData;
  safety_alert: SafetyAlertData;
  safety_all_clear: SafetyPushData & { action: SafetyAction | 'auto_arrive'; checkedInAt: string };
  safety_ended: SafetyPushData & { hasArrived: boolean };
  safety_released: SafetyPushData & { hadAlarm: boolean };

  // These outlive a deleted account, so they must hold no name, place or user id.
  safety_traveller_deleted: {
    tripId: string;
    expectedArrival: string;
    alarmState: 'none' | 'open' | 'cleared';
  };
  /** Not displayed. The phone dismisses `pushIds` and refetches its friends and safety trips. */
  account_deleted: { deletionId: string; pushIds: string[] };
}

export type PushKind = keyof PushDataByKind;

export type PushPayload<Kind extends PushKind = PushKind> = {
  [K in Kind]: { kind: K; data: PushDataByKind[K] };
}[Kind];

// The phone also creates these two notifications itself. A shared id prevents duplicates.

export function getOverduePushId(tripId: string, expectedArrival: string): string {
  return `safety_overdue:${tripId}:${Date.parse(expectedArrival)}`;
}

export function getArrivalPushId(tripId: string): string {
  return `safety_arrived:${tripId}`;
}
