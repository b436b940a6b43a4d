import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { convertToJpeg, pickImages } from './phone-image-tools';
import { createUnreadableImageError, type ImageStore, type PhotoProvider } from './photo-provider';

const FILE_EXTENSION = '.jpg';

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

function createImageStore(directoryName: string): ImageStore {
  function ensureDirectory(): Directory {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ idempotent: true });
    return directory;
  }
  const getFile = (id: string): File => new File(ensureDirectory(), id + FILE_EXTENSION);

  return {
    async importImage(id, sourceUri, maxEdgePx) {
      try {
        await new File(await convertToJpeg(sourceUri, maxEdgePx)).move(getFile(id));
      } finally {
        // The picker and the camera leave a full-size copy with its EXIF data in the cache.
        if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
      }
    },
    writeImage: async (id, jpeg) => getFile(id).write(jpeg),
    async findUri(id) {
      const file = getFile(id);
      return file.exists ? file.uri : null;
    },
    async createForm(id) {
      const { exists, uri, name } = getFile(id);
      if (!exists) throw createUnreadableImageError(`file ${name} does not exist`);
      const form = new FormData();
      // React Native's XMLHttpRequest reads a {uri, name, type} part from disk.
      form.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
      return form;
    },
    listIds: async () =>
      ensureDirectory()
        .list()
        .map(({ name }) => name.replace(FILE_EXTENSION, '')),
    deleteImage: async (id) => deleteIfExists(getFile(id)),
  };
}

export function createPhonePhotos(): PhotoProvider {
  return {
    prefetchImage: (url) => Image.prefetch(url, 'disk'),
    pickImages,
    uploadStore: createImageStore('photo-uploads'),
    journalStore: createImageStore('journal'),
  };
}
