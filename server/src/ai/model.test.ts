import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startModelServer } from '../../../test/support/model-server.ts';
import { createModel, ModelFailure } from './model.ts';

const server = await startModelServer();
afterAll(server.close);

const settings = {
  MODEL_URL: server.url,
  MODEL_NAME: 'small',
  MODEL_API_KEY: 'key',
  MODEL_TIMEOUT_SECONDS: 30,
};
const question = {
  task: 'identify',
  instructions: 'Name the plant.',
  input: { language: 'is' },
  answer: z.object({ name: z.string() }),
  maxOutputTokens: 100,
};

test('asks in the form that llama.cpp, Ollama and vLLM all read', async () => {
  server.reply = () => ({ content: '{"name":"Holtasóley"}' });
  const answer = await createModel(settings).ask({
    ...question,
    jpeg: Uint8Array.of(0xff, 0xd8, 0xff),
  });
  expect(answer).toEqual({ name: 'Holtasóley' });

  const { url, headers, body } = server.requests.at(-1);
  expect([url, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key']);
  expect(body.tools).toBeUndefined();
  expect(body).toMatchObject({
    model: 'small',
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'identify', schema: { required: ['name'] } },
    },
    messages: [
      { role: 'system', content: expect.stringContaining('"required":["name"]') },
      {
        role: 'user',
        content: [
          { type: 'text', text: '{"language":"is"}' },
          { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
        ],
      },
    ],
  });
});

test.each([
  ['cut short', { content: '{"name":"Holta"}', finishReason: 'length' }],
  ['invalid JSON', { content: '{"name": Holtasóley' }],
  ['another shape', { content: '{"name":7}' }],
  ['429', { status: 429 }],
  ['500', { status: 500 }],
])('an answer that is %s fails, and quotes nothing', async (_, reply) => {
  server.reply = () => reply;
  const failure = await createModel(settings)
    .ask(question)
    .catch((error) => error);
  expect(failure).toBeInstanceOf(ModelFailure);
  expect(failure.message).not.toMatch(/Holta|plant/);
});

test('a server that is busy once is asked again', async () => {
  const replies = [{ status: 429 }, { content: '{"name":"Lundi"}' }];
  server.reply = () => replies.shift();
  expect(await createModel(settings).ask(question)).toEqual({ name: 'Lundi' });
});

test('a slow server runs into the time-out', async () => {
  server.reply = () => 'silence';
  const model = createModel({ ...settings, MODEL_TIMEOUT_SECONDS: 0.2 });
  await expect(model.ask(question)).rejects.toThrow(ModelFailure);
});
