import { ApiError } from '@/services/api/api-client';

/** A persistent directory of JPEG files, keyed by id. */
export interface ImageStore {
  /**
   * Stores a picked or captured image as an upright JPEG without metadata, and deletes the
   * temporary file at `sourceUri`. Rejects with `unsupported_type` if it cannot be decoded.
   */
  importImage(id: string, sourceUri: string, maxEdgePx: number): Promise<void>;
  writeImage(id: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns a URI for an image view, or null if there is no such file. Do not persist it. */
  findUri(id: string): Promise<string | null>;
  /** Returns a form with the image as `file`. Rejects with `unsupported_type` if it is missing. */
  createForm(id: string): Promise<FormData>;
  listIds(): Promise<string[]>;
  /** Does nothing if there is no such file. */
  deleteImage(id: string): Promise<void>;
}

export interface PhotoProvider {
  /** Downloads `url` into the disk cache that image views read. Resolves with false on failure. */
  prefetchImage(url: string): Promise<boolean>;
  /** Opens the system photo picker. Resolves with temporary URIs, or none if it is cancelled. */
  pickImages(maxCount: number): Promise<string[]>;
  uploadStore: ImageStore;
  journalStore: ImageStore;
}

/** Has the server's code for the same condition, so callers handle both alike. */
export function createUnreadableImageError(reason: string): ApiError {
  return new ApiError(415, 'unsupported_type', `image is unreadable: ${reason}`);
}
