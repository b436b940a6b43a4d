import { photosPageSchema, type PhotosPage, type UserPhoto } from '@varda/core/media/user-photo';
import type { ReportReason } from '@varda/core/reports/report';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Account } from '@/services/account/account.service';
import { ApiError } from '@/services/api/api-client';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation, Startable } from '@/services/foundation';
import { createPageSource, type PageSource } from '@/services/places/page-source';
import { ignoreNotFound } from '@/services/sync/requests';
import type { Sync } from '@/services/sync/sync.service';
import { startOfflinePhotos } from './offline-photos';
import { createUploadQueue, type UploadQueue } from './upload-queue';
import { PHOTOS_TOPIC } from './upload-worker';

export interface Photos extends PageSource<PhotosPage>, Startable {
  uploads: UploadQueue;
  /** Requires a connection, so that a photo is no longer public once this resolves. */
  deletePhoto(photo: UserPhoto): Promise<void>;
  /** Queued offline. */
  reportPhoto(photo: UserPhoto, reason: ReportReason): Promise<void>;
}

const REPORTS_TOPIC = 'photoReports';

export function createPhotos(dependencies: Foundation & { sync: Sync; account: Account }): Photos {
  const { api, db, sync } = dependencies;
  const pageSource = createPageSource(dependencies, 'photos', photosPageSchema);
  const uploads = createUploadQueue(dependencies);
  sync.onAnswer(REPORTS_TOPIC, ignoreNotFound);

  return {
    ...pageSource,
    uploads,
    async deletePhoto({ id }) {
      try {
        await api.call('DELETE', `/photos/${id}`, { reply: emptyBodySchema });
      } catch (error) {
        const isAlreadyDeleted = error instanceof ApiError && error.status === 404;
        if (!isAlreadyDeleted) throw error;
      }
      // The topic makes open photo lists refetch, which also replaces the cached page.
      await db.write([PHOTOS_TOPIC], async () => {});
    },
    reportPhoto: ({ id }, reason) =>
      sync.request({
        method: 'POST',
        path: '/reports/photos',
        body: { photoId: id, reason },
        topic: REPORTS_TOPIC,
        label: 'reports.photo',
      }),
    run() {
      return combineUnsubscribes([uploads.start(), startOfflinePhotos(dependencies, pageSource)]);
    },
  };
}
