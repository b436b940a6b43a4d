import { expect, test, vi } from 'vitest';
import { createBatchQueue } from './batch-queue.ts';

const createProcessor = () => vi.fn(async (_key: string, inputs: number[]) => inputs);

test('batches inputs that arrive during a batch, up to maxBatchSize', async () => {
  const processBatch = createProcessor();
  const enqueueInput = createBatchQueue(2, processBatch);
  await Promise.all([1, 2, 3, 4].map((input) => enqueueInput('a', input)));
  expect(processBatch.mock.calls.map(([, inputs]) => inputs)).toEqual([[1], [2, 3], [4]]);
});

test('does not block one key on another', async () => {
  const processBatch = createProcessor().mockReturnValueOnce(new Promise(() => {}));
  const enqueueInput = createBatchQueue(2, processBatch);
  void enqueueInput('a', 1);
  expect(await enqueueInput('b', 2)).toBe(2);
});

test('continues with the next batch after a failure', async () => {
  const processBatch = createProcessor().mockRejectedValueOnce(new Error('connection lost'));
  const enqueueInput = createBatchQueue(2, processBatch);
  const results = await Promise.allSettled([enqueueInput('a', 1), enqueueInput('a', 2)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
