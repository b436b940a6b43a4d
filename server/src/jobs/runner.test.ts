import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { startJobRunner } from './runner.ts';

test('a sweep that returns nextRunDelayMs runs again without a stored trigger', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const run = vi.fn().mockResolvedValueOnce({ nextRunDelayMs: 0 });

  const runner = await startJobRunner(server.context, [{ name: 'example', everyMinutes: 30, run }]);
  onTestFinished(() => runner.stop());

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
});
