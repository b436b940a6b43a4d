import { Image } from 'expo-image';
import { convertToJpeg, pickImages } from '@/services/photos/phone-image-tools';
import {
  createUnreadableImageError,
  type ImageStore,
  type PhotoProvider,
} from '@/services/photos/photo-provider';

/** Stores the images in Cache Storage, because expo-file-system has no web implementation. */
function createImageStore(cacheName: string): ImageStore {
  const objectUrls = new Map<string, string>();

  async function readBlob(id: string): Promise<Blob | undefined> {
    return (await caches.match(`/${id}`, { cacheName }))?.blob();
  }

  async function writeImage(id: string, jpeg: BodyInit): Promise<void> {
    const response = new Response(jpeg, { headers: { 'content-type': 'image/jpeg' } });
    await (await caches.open(cacheName)).put(`/${id}`, response);
  }

  return {
    async importImage(id, sourceUri, maxEdgePx) {
      const response = await fetch(await convertToJpeg(sourceUri, maxEdgePx));
      await writeImage(id, await response.blob());
    },
    writeImage,
    async findUri(id) {
      const blob = await readBlob(id);
      if (!blob) return null;
      const url = objectUrls.get(id) ?? URL.createObjectURL(blob);
      objectUrls.set(id, url);
      return url;
    },
    async createForm(id) {
      const blob = await readBlob(id);
      if (!blob) throw createUnreadableImageError(`cache entry ${id} does not exist`);
      const form = new FormData();
      form.append('file', blob, `${id}.jpg`);
      return form;
    },
    async listIds() {
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async deleteImage(id) {
      await (await caches.open(cacheName)).delete(`/${id}`);
    },
  };
}

export function createBrowserPhotos(): PhotoProvider {
  return {
    prefetchImage: (url) => Image.prefetch(url),
    pickImages,
    uploadStore: createImageStore('varda.dev.photo-uploads'),
    journalStore: createImageStore('varda.dev.journal'),
  };
}
