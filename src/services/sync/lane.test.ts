import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NoConnection } from '@/services/api/api-client';
import { backoffMs, createLane } from './lane';

const MAX_DELAY_MS = 60_000;

function createFailingLane() {
  const task = vi.fn().mockRejectedValue(new NoConnection());
  return { task, lane: createLane(task, MAX_DELAY_MS, async () => {}) };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('backoffMs doubles from one second up to the maximum', () => {
  const delays = [1, 2, 3, 7, 2000].map((failureCount) => backoffMs(failureCount, MAX_DELAY_MS));
  expect(delays).toEqual([1000, 2000, 4000, MAX_DELAY_MS, MAX_DELAY_MS]);
});

test('retries a failed task after each backoff delay', async () => {
  const { task, lane } = createFailingLane();
  await lane.run();
  await vi.advanceTimersByTimeAsync(1000 + 2000 + 3999);
  expect(task).toHaveBeenCalledTimes(3);
});

test('nudge does not shorten a backoff delay', async () => {
  const { task, lane } = createFailingLane();
  await lane.run();
  lane.nudge();
  await vi.advanceTimersByTimeAsync(999);
  expect(task).toHaveBeenCalledTimes(1);
});

test('coalesces runs that are requested before the task starts', async () => {
  const { task, lane } = createFailingLane();
  await Promise.all([lane.run(), lane.run(), lane.run()]);
  expect(task).toHaveBeenCalledTimes(1);
});

test('stop cancels the pending retry', async () => {
  const { lane } = createFailingLane();
  await lane.run();
  lane.stop();
  expect(vi.getTimerCount()).toBe(0);
});
