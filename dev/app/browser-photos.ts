import { Image } from 'expo-image';
import type { PhotoProvider } from '@/services/photos/photo-provider';

export function createBrowserPhotos(): PhotoProvider {
  return { prefetchImage: (url) => Image.prefetch(url) };
}
