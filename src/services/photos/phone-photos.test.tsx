import { afterEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { deleteAllImages } from './orphan-images';
import { createPhonePhotos } from './phone-photos';

const { uploadStore } = createPhonePhotos();
afterEach(() => deleteAllImages(uploadStore));

function createFile(directory, name) {
  const file = new File(directory, name);
  file.write(name);
  return file;
}

/** Makes the manipulator decode the next image at the given size, and returns its context. */
function mockDecodedSize(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: createFile(Paths.cache, 'converted.jpg').uri }),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context as never);
  return context;
}

test.each([
  [4032, 3024, [[{ width: 1280 }]]],
  [3024, 4032, [[{ height: 1280 }]]],
  [800, 600, []],
])('an image of %i x %i is resized with %j', async (width, height, expectedCalls) => {
  const context = mockDecodedSize(width, height);
  await uploadStore.importImage('a', createFile(Paths.cache, 'picked.heic').uri, 1280);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('an imported image is listed by its id', async () => {
  mockDecodedSize(800, 600);
  await uploadStore.importImage('a', createFile(Paths.cache, 'picked.heic').uri, 1280);
  expect(await uploadStore.listIds()).toEqual(['a']);
});

test('an import leaves no file in the cache directory', async () => {
  mockDecodedSize(800, 600);
  await uploadStore.importImage('a', createFile(Paths.cache, 'picked.heic').uri, 1280);
  expect(Paths.cache.list()).toEqual([]);
});

test('a source outside the cache directory is not deleted', async () => {
  mockDecodedSize(800, 600);
  const source = createFile(Paths.document, 'original.heic');
  await uploadStore.importImage('a', source.uri, 1280);
  expect(source.exists).toBe(true);
});

test('a decoding error is reported as unsupported_type', async () => {
  mockDecodedSize(0, 0).renderAsync.mockRejectedValueOnce(new Error('corrupt data'));
  const { uri } = createFile(Paths.cache, 'picked.heic');
  await expect(uploadStore.importImage('a', uri, 1280)).rejects.toMatchObject({
    code: 'unsupported_type',
  });
});
