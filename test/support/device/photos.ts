import { createUnreadableImageError, type ImageStore } from '@/services/photos/photo-provider';

/** A source URI for `importImage`, which stores these bytes without converting them. */
export function toDataUri(bytes: Buffer) {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

function createMemoryImageStore(): ImageStore {
  const images = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    importImage: async (id, dataUri) =>
      void images.set(id, Buffer.from(dataUri.split(',')[1], 'base64')),
    writeImage: async (id, jpeg) => void images.set(id, jpeg),
    findUri: async (id) => (images.has(id) ? `memory:${id}` : null),
    async createForm(id) {
      const bytes = images.get(id);
      if (!bytes) throw createUnreadableImageError(`image ${id} does not exist`);
      const form = new FormData();
      form.append('file', new Blob([bytes]), `${id}.jpg`);
      return form;
    },
    listIds: async () => [...images.keys()],
    deleteImage: async (id) => void images.delete(id),
  };
}

export function createMemoryPhotos() {
  const prefetchedUrls = new Set<string>();
  return {
    prefetchedUrls,
    async prefetchImage(url: string) {
      prefetchedUrls.add(url);
      return true;
    },
    pickImages: async () => [],
    uploadStore: createMemoryImageStore(),
    journalStore: createMemoryImageStore(),
  };
}
