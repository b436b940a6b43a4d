import { readFile } from 'node:fs/promises';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addPhoto, listMediaFiles } from '../../../test/support/images.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createPut, createRating, createTimestamp } from '../../../test/support/sync/fixtures.ts';

const server = await startTestServer();
afterAll(server.close);

const markdown = await readFile('docs/developer/curating.md', 'utf8');
let author, reporter, photo;

/** Runs the SQL block below `heading` on the curator's page. */
function runDocumentedSql(heading) {
  const statement = markdown.split(`### ${heading}\n`)[1].split('```sql')[1].split('```')[0];
  return server.sql(
    statement
      .replaceAll('PHOTO_ID', photo.id)
      .replaceAll('AUTHOR_ID', author.id)
      .replaceAll('PLACE_ID', 'gullfoss')
  );
}

const reportPhoto = () =>
  reporter.post('/reports/photos', { photoId: photo.id, reason: 'privacy' });
const listRatings = async () => (await server.guest.get('/places/gullfoss/ratings')).body.ratings;

beforeEach(async () => {
  await server.sql('delete from users');
  [author, reporter] = await Promise.all([server.signIn(), server.signIn()]);
  photo = await addPhoto(author, 'gullfoss');
  await author.post('/sync/edits', { edits: [createPut('rating', createRating())] });
  await reportPhoto();
  await reporter.post('/reports/comments', {
    authorId: author.id,
    placeId: 'gullfoss',
    reason: 'unsafe',
  });
});

test('a photo that one user reports twice is listed with one report', async () => {
  await reportPhoto();
  expect(await runDocumentedSql('List reported photos')).toMatchObject([
    { photo_id: photo.id, path: new URL(photo.url).pathname, reasons: ['privacy'] },
  ]);
});

test('a reported comment is listed with its text', async () => {
  expect(await runDocumentedSql('List reported comments')).toMatchObject([
    { author_id: author.id, comment: createRating().comment, reasons: ['unsafe'] },
  ]);
});

test('a removed photo is not served', async () => {
  await runDocumentedSql('Remove a photo');
  expect((await fetch(photo.url)).status).toBe(404);
});

test('the next sweep deletes the files of a removed photo', async () => {
  await runDocumentedSql('Remove a photo');
  await server.advance(0);
  expect(await listMediaFiles(server.environment.MEDIA_DIR)).toEqual([]);
});

test('reporting a removed photo gets 404', async () => {
  await runDocumentedSql('Remove a photo');
  expect((await reportPhoto()).status).toBe(404);
});

test('removing a comment keeps the stars', async () => {
  await runDocumentedSql('Remove a comment');
  expect(await listRatings()).toMatchObject([{ stars: 4, comment: '' }]);
});

test('a removed comment stays removed when its author changes the stars', async () => {
  await runDocumentedSql('Remove a comment');
  const edit = createPut('rating', createRating({ stars: 1 }), createTimestamp(60));
  await author.post('/sync/edits', { edits: [edit] });
  expect(await listRatings()).toMatchObject([{ stars: 1, comment: '' }]);
});

test('dismissed reports are no longer listed', async () => {
  await runDocumentedSql('Dismiss reports');
  expect(await runDocumentedSql('List reported photos')).toEqual([]);
  expect(await runDocumentedSql('List reported comments')).toEqual([]);
});
