import type { PhotoProvider } from './photo-provider';

export function createPhonePhotos(): PhotoProvider {
  return {};
}
