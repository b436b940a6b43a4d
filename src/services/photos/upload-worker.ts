import { MINUTE_MS } from '@varda/core/clock';
import { uploadedMediaSchema } from '@varda/core/media/media';
import { userPhotoSchema } from '@varda/core/media/user-photo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/services/api/api-client';
import * as repo from '@/services/db/repositories/photo-uploads.repo';
import type { Foundation } from '@/services/foundation';
import { createLane } from '@/services/sync/lane';
import { isPermanentRejection } from '@/services/sync/requests';
import type { ScopeTracker } from '@/services/sync/scope-tracker';
import type { UserScope } from '@/services/sync/user-scope';

/** The database topic of the upload queue. */
export const UPLOADS_TOPIC = 'photoUploads';
/** Notified when the user has published or deleted a photo. */
export const PHOTOS_TOPIC = 'userPhotos';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface UploadState {
  activeId: string | null;
  /** The sent fraction of the active upload, from 0 to 1. */
  progress: number;
  /** The transient error that the queue is backing off from, or null. */
  error: unknown;
}

export interface UploadWorker {
  state: StoreApi<UploadState>;
  /** Sends the queue now, even during a backoff. Never rejects. */
  sendQueue(): Promise<boolean>;
  abortActiveUpload(): void;
  stop(): void;
}

/** Sends queued photos one at a time: `POST /media`, then `POST /photos`. */
export function createUploadWorker(
  { api, device }: Foundation,
  scopes: ScopeTracker
): UploadWorker {
  const { uploadStore } = device.photos;
  const state = createStore<UploadState>(() => ({ activeId: null, progress: 0, error: null }));
  let controller = new AbortController();

  async function uploadImage(scope: UserScope, id: string, signal: AbortSignal): Promise<string> {
    const { mediaId } = await api.call('POST', '/media', {
      body: await uploadStore.createForm(id),
      reply: uploadedMediaSchema,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => state.setState({ progress }),
      signal,
    });
    await scope.write([], (sql) => repo.setMediaId(sql, id, mediaId));
    return mediaId;
  }

  async function publishUpload(
    scope: UserScope,
    upload: repo.PhotoUpload,
    signal: AbortSignal
  ): Promise<void> {
    const { id, placeId } = upload;
    const mediaId = upload.mediaId ?? (await uploadImage(scope, id, signal));
    await api.call('POST', '/photos', {
      body: { placeId, mediaId },
      reply: userPhotoSchema,
      signal,
    });
    await scope.write([UPLOADS_TOPIC, PHOTOS_TOPIC], (sql) => repo.deleteUpload(sql, id));
    await uploadStore.deleteImage(id);
  }

  /** Rejects only on a transient error. */
  async function attemptUpload(scope: UserScope, upload: repo.PhotoUpload): Promise<void> {
    controller = new AbortController();
    state.setState({ activeId: upload.id, progress: 0, error: null });
    try {
      await publishUpload(scope, upload, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      if (upload.mediaId && error instanceof ApiError && error.code === 'unknown_media') {
        // The stored image expired before it was added to the place, so it is uploaded again.
        await scope.write([], (sql) => repo.setMediaId(sql, upload.id, null));
      } else if (isPermanentRejection(error)) {
        await scope.write([UPLOADS_TOPIC], (sql) =>
          repo.setRejectionCode(sql, upload.id, error.code)
        );
      } else {
        state.setState({ error });
        throw error;
      }
    } finally {
      state.setState({ activeId: null });
    }
  }

  async function sendNextUpload(): Promise<void> {
    const scope = scopes.findOnlineScope();
    if (!scope) return;
    const uploads = await scope.read((sql) => repo.listUploads(sql, scope.userId));
    const upload = uploads.find(({ rejectionCode }) => rejectionCode === null);
    if (!upload || scope.isClosed()) return;
    await attemptUpload(scope, upload);
    void sender.run();
  }

  const sender = createLane(sendNextUpload, MAX_RETRY_DELAY_MS, async () => {});

  return {
    state,
    sendQueue: sender.run,
    abortActiveUpload: () => controller.abort(),
    stop() {
      sender.stop();
      controller.abort();
    },
  };
}
