import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createJpeg,
  createQuadrantImage,
  createUploadForm,
  listMediaFiles,
} from '../../../test/support/images.ts';
import { skipMidnight } from '../../../test/support/midnight.ts';
import { startModelServer } from '../../../test/support/model-server.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createModel } from '../ai/model.ts';

const modelServer = await startModelServer();
const model = createModel({
  MODEL_URL: modelServer.url,
  MODEL_NAME: 'vision',
  MODEL_TIMEOUT_SECONDS: 30,
});
const server = await startTestServer({ outside: { model }, settings: { LOG_LEVEL: 'error' } });
afterAll(() => Promise.all([server.close(), modelServer.close()]));

const SUBJECT = {
  type: 'plant',
  name: 'Crowberry',
  scientificName: 'Empetrum nigrum',
  confidence: 'high',
};
const ANSWER = {
  ...SUBJECT,
  classification: 'A low evergreen shrub.',
  appearance: 'Its berries are black.',
  occurrence: 'It grows on heaths.',
};
const jpeg = await createJpeg();

function setModelAnswer(overrides = {}) {
  modelServer.reply = () => ({ content: JSON.stringify({ ...ANSWER, ...overrides }) });
}
beforeEach(() => skipMidnight(server));
beforeEach(() => setModelAnswer());

const identifyImage = (user, fields = {}, bytes = jpeg) =>
  user.post('/ai/identify', createUploadForm(bytes, fields));
const listIds = async (user) =>
  (await user.get('/identifications')).body.identifications.map(({ id }) => id);
const getLastModelRequest = () => JSON.stringify(modelServer.requests.at(-1)?.body);

test('responds with the answer of the model', async () => {
  expect((await identifyImage(await server.signIn())).body).toMatchObject({
    ...SUBJECT,
    explanation: 'A low evergreen shrub. Its berries are black. It grows on heaths.',
    isSaved: false,
  });
});

test('removes a claim of edibility from the answer', async () => {
  setModelAnswer({ appearance: 'Its black berries are edible.' });
  expect((await identifyImage(await server.signIn())).body.explanation).toBe(
    'A low evergreen shrub. It grows on heaths.'
  );
});

test('asks the model in the requested language', async () => {
  await identifyImage(await server.signIn(), { language: 'is' });
  expect(getLastModelRequest()).toContain('in Icelandic');
});

test('an unsupported language gets 400', async () => {
  expect((await identifyImage(await server.signIn(), { language: 'fr' })).status).toBe(400);
});

test('the model receives a 1280 px JPEG without EXIF', async () => {
  const png = await createQuadrantImage(2000, 1000)
    .withExif({ IFD0: { Artist: 'Anna' } })
    .png()
    .toBuffer();
  await identifyImage(await server.signIn(), {}, png);

  const base64 = /base64,([^"]+)/.exec(getLastModelRequest())?.[1] ?? '';
  const { format, width, exif } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1280, exif: undefined });
});

test('a retry with the same id does not call the model again', async () => {
  const [user, id] = [await server.signIn(), crypto.randomUUID()];
  const firstResponse = await identifyImage(user, { id });
  modelServer.reply = () => ({ status: 500 });
  expect((await identifyImage(user, { id })).body).toEqual(firstResponse.body);
});

test.each([
  ['an error', { status: 500 }],
  ['invalid JSON', { content: '{"name": ' }],
])('%s from the model gets 503 identify_failed', async (_description, reply) => {
  modelServer.reply = () => reply;
  expect(await identifyImage(await server.signIn())).toMatchObject({
    status: 503,
    body: { code: 'identify_failed' },
  });
});

test('after two failures, exactly 30 of 33 concurrent calls succeed', async () => {
  const user = await server.signIn();
  await identifyImage(user, {}, Buffer.from('not an image'));
  modelServer.reply = () => ({ status: 500 });
  await identifyImage(user);
  setModelAnswer();

  const responses = await Promise.all(Array.from({ length: 33 }, () => identifyImage(user)));
  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(Array(3).fill('daily_limit'));
});

test.each(['', '/thumbnail'])('/media/:id%s does not serve the image', async (suffix) => {
  const user = await server.signIn();
  await identifyImage(user);
  const [{ id }] = await server.sql('select id from media where user_id = $1', [user.id]);
  expect((await server.guest.get(`/media/${id}${suffix}`)).status).toBe(404);
});

test('deleting an identification deletes its files', async () => {
  const user = await server.signIn();
  const filesBefore = await listMediaFiles(server.environment.MEDIA_DIR);
  await user.delete(`/identifications/${(await identifyImage(user)).body.id}`);
  expect(await listMediaFiles(server.environment.MEDIA_DIR)).toEqual(filesBefore);
});

test('only saved identifications remain after 30 days', async () => {
  const user = await server.signIn();
  const { id: savedId } = (await identifyImage(user)).body;
  await identifyImage(user);
  await user.post(`/identifications/${savedId}/save`);
  await server.advance(30 * 24 * 60);
  expect(await listIds(user)).toEqual([savedId]);
});
