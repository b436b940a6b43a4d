import { readFile, writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@varda/core/media/media';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import {
  createJpeg,
  createQuadrantImage,
  createUploadForm,
  downloadImage,
  listMediaFiles,
  QUADRANT_COLORS,
  readQuadrantColors,
} from '../../../test/support/images.ts';
import { startTestServer } from '../../../test/support/server.ts';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal<{ writeFile: typeof writeFile }>();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.close);

const user = await server.signIn();
const jpeg = await createJpeg();
const heic = await readFile('test/fixtures/quadrants.heic');

const uploadImage = (bytes) => user.post('/media', createUploadForm(bytes));
const listFiles = () => listMediaFiles(server.environment.MEDIA_DIR);

async function fetchStoredImage(bytes) {
  return downloadImage((await uploadImage(bytes)).body.url);
}

describe('accepted images', async () => {
  test.each([
    ['JPEG', jpeg],
    ['PNG', await createQuadrantImage().ensureAlpha().png().toBuffer()],
    ['16-bit PNG', await createQuadrantImage().toColourspace('rgb16').png().toBuffer()],
    ['HEIC', heic],
  ])('a %s keeps its content', async (_format, bytes) => {
    expect(await readQuadrantColors(await fetchStoredImage(bytes))).toEqual(QUADRANT_COLORS);
  });

  // The source quadrant that each displayed quadrant shows, as the EXIF standard defines it.
  test.each([
    [1, [0, 1, 2, 3]],
    [2, [1, 0, 3, 2]],
    [3, [3, 2, 1, 0]],
    [4, [2, 3, 0, 1]],
    [5, [0, 2, 1, 3]],
    [6, [2, 0, 3, 1]],
    [7, [3, 1, 2, 0]],
    [8, [1, 3, 0, 2]],
  ])('EXIF orientation %i is applied to the pixels', async (orientation, sourceIndexes) => {
    const bytes = await createQuadrantImage().withMetadata({ orientation }).jpeg().toBuffer();
    expect(await readQuadrantColors(await fetchStoredImage(bytes))).toEqual(
      sourceIndexes.map((index) => QUADRANT_COLORS[index])
    );
  });

  test('the 90° rotation of a portrait HEIC is applied to the pixels', async () => {
    const storedImage = await fetchStoredImage(
      await readFile('test/fixtures/quadrants-rotated.heic')
    );
    expect(await readQuadrantColors(storedImage)).toEqual(['#00f', '#f00', '#fff', '#0f0']);
  });

  test.each(['url', 'thumbnailUrl'])('the image at %s keeps no metadata', async (field) => {
    const taggedJpeg = await createQuadrantImage()
      .withExif({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSLatitude: '64/1 8/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    const { body } = await uploadImage(Buffer.concat([taggedJpeg, Buffer.from('SECRET')]));
    const storedImage = await downloadImage(body[field]);

    const { exif, xmp, icc } = await sharp(storedImage).metadata();
    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
    expect(storedImage.includes('SECRET')).toBe(false);
  });

  test('a large image is downscaled to 1600 px and a 480 px thumbnail', async () => {
    const { body } = await uploadImage(await createJpeg(1000, 2000));
    const readSize = async (url) => sharp(await downloadImage(url)).metadata();
    expect(await readSize(body.url)).toMatchObject({ width: 800, height: 1600 });
    expect(await readSize(body.thumbnailUrl)).toMatchObject({ width: 240, height: 480 });
  });

  test.each(['cmyk', 'b-w'])('a JPEG in the %s colour space is accepted', async (space) => {
    const bytes = await createQuadrantImage().toColourspace(space).jpeg().toBuffer();
    expect((await readQuadrantColors(await fetchStoredImage(bytes))).at(-1)).toBe('#fff');
  });

  test('a file of exactly 10 MB is accepted', async () => {
    expect((await uploadImage(Buffer.concat([jpeg], MAX_UPLOAD_BYTES))).status).toBe(200);
  });
});

describe('rejected uploads', async () => {
  const oversizedJpeg = Buffer.from(jpeg);
  oversizedJpeg.write('4e204e20', jpeg.indexOf('ffc0', 0, 'hex') + 5, 'hex');
  const oversizedHeic = Buffer.from(heic);
  oversizedHeic.write('00002ee000002ee0', heic.indexOf('ispe') + 8, 'hex');

  test.each([
    ['10 MB plus one byte', 413, 'too_large', Buffer.concat([jpeg], MAX_UPLOAD_BYTES + 1)],
    ['12 MB', 413, 'too_large', Buffer.concat([jpeg], 12 * 1024 * 1024)],
    ['a 400-megapixel JPEG', 413, 'too_many_pixels', oversizedJpeg],
    ['a 144-megapixel HEIC', 413, 'too_many_pixels', oversizedHeic],
    ['an empty file', 415, 'unsupported_type', Buffer.alloc(0)],
    ['an SVG', 415, 'unsupported_type', Buffer.from('<svg width="9" height="9"/>')],
    ['a GIF', 415, 'unsupported_type', await createQuadrantImage().gif().toBuffer()],
    ['a truncated JPEG', 415, 'unsupported_type', jpeg.subarray(0, -100)],
    ['a truncated HEIC', 415, 'unsupported_type', heic.subarray(0, 100)],
  ])('%s gets %i %s', async (_description, status, code, bytes) => {
    expect(await uploadImage(bytes)).toMatchObject({ status, body: { code } });
  });

  test('a JSON body gets 415', async () => {
    expect((await user.post('/media', { file: 'photo' })).status).toBe(415);
  });

  test('two files get 400', async () => {
    const form = createUploadForm(jpeg);
    form.append('file', form.get('file') as Blob);
    expect((await user.post('/media', form)).status).toBe(400);
  });

  const filePartHeader = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  test.each([
    ['no boundary', '', 'text'],
    ['no parts', '; boundary=b', '--b--\r\n'],
    ['an unterminated part', '; boundary=b', `${filePartHeader}abc`],
  ])('a multipart body with %s gets 400', async (_description, parameters, body) => {
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': `multipart/form-data${parameters}`,
    };
    expect((await fetch(`${server.url}/media`, { method: 'POST', headers, body })).status).toBe(
      400
    );
  });

  test('an upload beyond the storage quota gets 403', async () => {
    const heavyUser = await server.signIn();
    await heavyUser.post('/media', createUploadForm(jpeg));
    await server.sql('update media set byte_count = 2 ^ 30 where user_id = $1', [heavyUser.id]);
    expect((await heavyUser.post('/media', createUploadForm(jpeg))).body.code).toBe(
      'quota_exceeded'
    );
  });
});

describe('a full media directory', () => {
  /** The first variant is written, and the second fails. */
  function uploadToFullDisk() {
    const writeFileMock = vi.mocked(writeFile);
    writeFileMock
      .mockImplementationOnce(writeFileMock.getMockImplementation() as typeof writeFile)
      .mockRejectedValueOnce(Object.assign(new Error('no space left'), { code: 'ENOSPC' }));
    return uploadImage(jpeg);
  }

  test('responds with 507 storage_full', async () => {
    expect(await uploadToFullDisk()).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  });

  test('leaves the files and rows as they were', async () => {
    const readState = () =>
      Promise.all([listFiles(), server.sql('select id from media order by id')]);
    const stateBefore = await readState();
    await uploadToFullDisk();
    expect(await readState()).toEqual(stateBefore);
  });

  test('accepts the next upload once there is space', async () => {
    await uploadToFullDisk();
    expect((await uploadImage(jpeg)).status).toBe(200);
  });
});

test('an account deletion before the files are written leaves no file', async () => {
  const deletedUser = await server.signIn();
  const filesBefore = await listFiles();
  vi.mocked(writeFile).mockImplementationOnce(async (...parameters) => {
    await deletedUser.delete('/me');
    await writeFile(...parameters);
  });
  await deletedUser.post('/media', createUploadForm(jpeg));
  expect(await listFiles()).toEqual(filesBefore);
});

test('an upload that no place uses is deleted after seven days', async () => {
  const { mediaId } = (await uploadImage(jpeg)).body;
  await server.advance(7 * 24 * 60);
  expect((await listFiles()).filter((name) => name.startsWith(mediaId))).toEqual([]);
});
