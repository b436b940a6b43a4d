import { PHOTO_EDGE_PX } from '@varda/core/media/media';
import type { StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Account } from '@/services/account/account.service';
import * as repo from '@/services/db/repositories/photo-uploads.repo';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { trackUserScope } from '@/services/sync/scope-tracker';
import { deleteAllImages, deleteOrphanImages } from './orphan-images';
import { createUploadWorker, UPLOADS_TOPIC, type UploadState } from './upload-worker';

/** Each upload is a SQLite row and an image file, so the queue survives a restart. */
export interface UploadQueue {
  state: StoreApi<UploadState>;
  listUploads(): Promise<repo.PhotoUpload[]>;
  /** Resolves once the converted image is queued. Rejects for a guest or an unreadable image. */
  enqueueUpload(placeId: string, sourceUri: string): Promise<void>;
  retryUpload(id: string): Promise<void>;
  cancelUpload(id: string): Promise<void>;
  /** Returns a function that stops the queue. */
  start(): () => void;
}

export function createUploadQueue(dependencies: Foundation & { account: Account }): UploadQueue {
  const { account, device, session } = dependencies;
  const { uploadStore } = device.photos;
  const scopes = trackUserScope(dependencies);
  const worker = createUploadWorker(dependencies, scopes);
  // Keeps the cleanup from running between the import of a file and the insert of its row.
  const runExclusively = createSerialQueue();

  async function listUploads(): Promise<repo.PhotoUpload[]> {
    const scope = scopes.findScope();
    return scope ? scope.read((sql) => repo.listUploads(sql, scope.userId)) : [];
  }

  function deleteOrphans(): Promise<void> {
    return deleteOrphanImages(uploadStore, async () => (await listUploads()).map(({ id }) => id));
  }

  async function importUpload(placeId: string, sourceUri: string): Promise<void> {
    const scope = scopes.getScope();
    const id = device.newId();
    await uploadStore.importImage(id, sourceUri, PHOTO_EDGE_PX);
    try {
      await scope.write([UPLOADS_TOPIC], (sql) =>
        repo.insertUpload(sql, scope.userId, id, placeId)
      );
    } catch (error) {
      await uploadStore.deleteImage(id);
      throw error;
    }
    void worker.sendQueue();
  }

  account.addSignOutWarning(async () =>
    (await listUploads()).length > 0 ? 'photos.signOutWarning' : null
  );
  account.addSignOutCleanup(() => deleteAllImages(uploadStore));

  return {
    state: worker.state,
    listUploads,
    enqueueUpload: (placeId, sourceUri) => runExclusively(() => importUpload(placeId, sourceUri)),
    async retryUpload(id) {
      await scopes.getScope().write([UPLOADS_TOPIC], (sql) => repo.setRejectionCode(sql, id, null));
      void worker.sendQueue();
    },
    async cancelUpload(id) {
      await scopes.getScope().write([UPLOADS_TOPIC], (sql) => repo.deleteUpload(sql, id));
      if (worker.state.getState().activeId === id) worker.abortActiveUpload();
      await uploadStore.deleteImage(id);
    },
    start() {
      runExclusively(deleteOrphans).catch(report);
      return combineUnsubscribes([
        worker.stop,
        onEachOccasion(dependencies, worker.sendQueue),
        session.state.subscribe(({ user }) => {
          if (!user) worker.abortActiveUpload();
        }),
      ]);
    },
  };
}
