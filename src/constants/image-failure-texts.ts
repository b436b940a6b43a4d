import type { FailureTexts } from '@/lib/failure-text';

/** The error codes of every route that accepts an image. */
export const IMAGE_FAILURE_TEXTS: FailureTexts = {
  unsupported_type: 'photos.failure.unreadable',
  too_large: 'photos.failure.tooLarge',
  too_many_pixels: 'photos.failure.tooLarge',
  storage_full: 'photos.failure.storageFull',
  quota_exceeded: 'photos.failure.quota',
};
