import { SECOND_MS } from '@varda/core/clock';
import type { PublicUser } from '@varda/core/community/friendship';
import { buildPlaceLink } from '@varda/core/community/links';
import { placeShareSchema, type ShareRequest } from '@varda/core/community/share';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { NoConnection } from '@/services/api/api-client';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';

const SEND_TIMEOUT_MS = 5 * SECOND_MS;

export interface Shares {
  /** Sends the share immediately, or queues it if the server is unreachable. */
  shareWithFriend(place: Place, friend: PublicUser, note: string): Promise<'sent' | 'queued'>;
  /** Opens the system share sheet with `note`, the place's name and its link. */
  shareExternally(place: Place, note: string): Promise<void>;
}

export function createShares(dependencies: Foundation & { sync: Sync }): Shares {
  const { api, conditions, device, sync, wording } = dependencies;

  /** Returns false if the server is unreachable. */
  async function trySendShare(body: ShareRequest): Promise<boolean> {
    if (!conditions.getState().online) return false;
    try {
      await api.call('POST', '/shares', {
        body,
        timeout: SEND_TIMEOUT_MS,
        reply: placeShareSchema,
      });
      return true;
    } catch (error) {
      if (error instanceof NoConnection) return false;
      throw error;
    }
  }

  return {
    async shareWithFriend(place, friend, note) {
      const body = { id: device.newId(), toUserId: friend.id, placeId: place.id, note };
      if (await trySendShare(body)) return 'sent';
      await sync.request({
        method: 'POST',
        path: '/shares',
        body,
        topic: 'shares',
        label: 'feed.share.queueLabel',
        subject: `${inLanguage(place.name, wording().language)} → ${friend.displayName}`,
      });
      return 'queued';
    },
    shareExternally(place, note) {
      const { language } = wording();
      const link = buildPlaceLink(device.apiUrl, place.id, language);
      const lines = [note.trim(), inLanguage(place.name, language), link];
      return device.handover.shareText(lines.filter(Boolean).join('\n'));
    },
  };
}
