import { DAY_MS, HOUR_MS } from '@varda/core/clock';
import type { PushChannel, PushMessage } from '@varda/core/push/message';
import { getArrivalPushId, getOverduePushId, type PushPayload } from '@varda/core/push/payload';

export const MAX_PUSH_TTL_MS = 7 * DAY_MS;

/** How long a push is replayed to a phone that has not received it. */
export const PUSH_TTL_MS: Record<PushChannel, number> = {
  alarm: MAX_PUSH_TTL_MS,
  tracking: MAX_PUSH_TTL_MS,
  community: MAX_PUSH_TTL_MS,
  quake: 2 * HOUR_MS,
};

/** A contact sees one notification per trip: each of these kinds replaces the others. */
const CONTACT_KINDS = [
  'safety_started',
  'safety_alert',
  'safety_all_clear',
  'safety_ended',
  'safety_released',
];

type PushRouting = Pick<PushMessage, 'id' | 'channel' | 'path' | 'replaces'>;

function createRouting(id: string, channel: PushChannel, path: string): PushRouting {
  return { id, channel, path, replaces: [] };
}

function listContactIdPrefixes(tripId: string): string[] {
  return CONTACT_KINDS.map((kind) => `${kind}:${tripId}`);
}

export function getPushRouting({ kind, data }: PushPayload): PushRouting {
  switch (kind) {
    case 'quake':
      return createRouting(`quake:${data.quakeId}`, 'quake', '/quakes');
    case 'friend_request':
    case 'friend_accepted':
      return createRouting(`${kind}:${data.friendshipId}`, 'community', '/community?view=friends');
    case 'place_shared': {
      const path = `/place/${encodeURIComponent(data.placeId)}`;
      return createRouting(`${kind}:${data.shareId}`, 'community', path);
    }
    case 'safety_overdue':
      return createRouting(
        getOverduePushId(data.tripId, data.expectedArrival),
        'alarm',
        '/tracking'
      );
    case 'safety_arrived':
      return createRouting(getArrivalPushId(data.tripId), 'tracking', '/tracking');
    case 'safety_notice_opened':
      return createRouting(`${kind}:${data.tripId}:${data.revision}`, 'tracking', '/tracking');
    case 'safety_contact_notified':
    case 'safety_contact_lost':
      return createRouting(`${kind}:${data.tripId}:${data.revision}`, 'alarm', '/tracking');
    case 'safety_started':
    case 'safety_alert':
    case 'safety_all_clear':
    case 'safety_ended':
    case 'safety_released':
      return {
        id: `${kind}:${data.tripId}:${data.revision}`,
        channel: kind === 'safety_alert' ? 'alarm' : 'tracking',
        path: `/watch/${data.tripId}`,
        replaces: listContactIdPrefixes(data.tripId),
      };
    case 'safety_traveller_deleted':
      return {
        id: `${kind}:${data.tripId}`,
        channel: 'tracking',
        path: '/safety',
        replaces: listContactIdPrefixes(data.tripId),
      };
    case 'account_deleted':
      // Unlike `community`, the `tracking` channel cannot be disabled.
      return {
        id: `${kind}:${data.deletionId}`,
        channel: 'tracking',
        path: '/community?view=friends',
        replaces: data.pushIds,
      };
  }
}
