import { Image } from 'expo-image';
import type { PhotoProvider } from './photo-provider';

export function createPhonePhotos(): PhotoProvider {
  return { prefetchImage: (url) => Image.prefetch(url, 'disk') };
}
