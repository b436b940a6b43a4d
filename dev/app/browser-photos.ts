import type { PhotoProvider } from '@/services/photos/photo-provider';

export function createBrowserPhotos(): PhotoProvider {
  return {};
}
