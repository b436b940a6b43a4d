import { afterAll, expect, test } from 'vitest';
import { startModelServer } from '../../../test/support/model-server.ts';
import { createModel } from '../ai/model.ts';
import { askForBookings } from './booking-prompt.ts';
import { MAX_EXCERPT_LENGTH } from './parser/excerpt.ts';

const CONTEXT_TOKEN_COUNT = 4096;
const CHARACTERS_PER_TOKEN = 2.5;
const MAIL = { text: 'Jöklaganga 5. jan. kl. 9.30, bókun JG-12', sentAt: new Date('2026-12-20') };
const ANSWER = {
  kind: 'tour',
  title: 'Jöklaganga',
  startDate: '5. jan.',
  startTime: 'kl. 9.30',
  endDate: null,
  endTime: null,
  location: null,
  bookingRef: 'JG-12',
  isCancelled: false,
};

const modelServer = await startModelServer();
modelServer.reply = () => ({ content: JSON.stringify({ bookings: [ANSWER] }) });
afterAll(modelServer.close);

const model = createModel({
  MODEL_URL: modelServer.url,
  MODEL_NAME: 'test',
  MODEL_TIMEOUT_SECONDS: 30,
});

async function captureRequestBody(mail) {
  await askForBookings(model, mail);
  return modelServer.requests.at(-1).body;
}

test('the written date in an answer over HTTP is resolved', async () => {
  expect(await askForBookings(model, MAIL)).toMatchObject([{ start: '2027-01-05T09:30:00Z' }]);
});

test('the request offers no tools', async () => {
  expect(await captureRequestBody(MAIL)).not.toHaveProperty('tools');
});

test('the longest request and its answer fit a small context', async () => {
  const body = await captureRequestBody({ ...MAIL, text: 'a'.repeat(MAX_EXCERPT_LENGTH) });
  const promptLength = body.messages.map(({ content }) => content).join('').length;
  expect(promptLength / CHARACTERS_PER_TOKEN + body.max_tokens).toBeLessThan(CONTEXT_TOKEN_COUNT);
});
