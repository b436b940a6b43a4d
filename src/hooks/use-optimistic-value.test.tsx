import { expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryCache } from '@/stores/query-cache';
import { useOptimisticValue } from './use-optimistic-value';

jest.mock('expo-router', () => ({}));
jest.mock('@/lib/report');
jest.mock('./use-wording', () => ({ useWording: () => ({ t: (key) => key }) }));

// React Query polls a pending mutation with a timer until it can remove it.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const neverSettle = () => new Promise(() => {});

function renderOptimisticValue(saveValue) {
  const client = createQueryCache();
  const { result } = renderHook(() => useOptimisticValue('stored', saveValue), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  return {
    getValue: () => result.current[0],
    setValue: (value) => act(async () => result.current[1](value)),
  };
}

test('the new value is displayed while its save is pending', async () => {
  const { getValue, setValue } = renderOptimisticValue(neverSettle);
  await setValue('new');
  expect(getValue()).toBe('new');
});

test('a value that is set during a pending save is saved too', async () => {
  const saveValue = jest.fn(neverSettle);
  const { setValue } = renderOptimisticValue(saveValue);
  await setValue('first');
  await setValue('second');
  expect(saveValue.mock.calls).toEqual([['first'], ['second']]);
});

test('a failed save restores the stored value', async () => {
  const { getValue, setValue } = renderOptimisticValue(() =>
    Promise.reject(new Error('SQLITE_FULL'))
  );
  await setValue('new');
  expect(getValue()).toBe('stored');
});
