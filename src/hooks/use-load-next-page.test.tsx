import { afterEach, expect, jest, test } from '@jest/globals';
import { useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryCache } from '@/stores/query-cache';
import { useLoadNextPage } from './use-load-next-page';

const client = createQueryCache();
afterEach(() => client.clear());

/** Each page is its own index. Resolves when page 0 is loaded. */
async function renderPages({ pageCount = Infinity } = {}) {
  const fetchPage = jest.fn(async ({ pageParam }) => pageParam);
  const options = {
    queryKey: ['pages'],
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: (page) => (page + 1 < pageCount ? page + 1 : null),
    gcTime: Infinity,
  };
  const { result } = renderHook(() => {
    const query = useInfiniteQuery(options, client);
    return { query, loadNextPage: useLoadNextPage(query, query.data?.pages.length ?? 0) };
  });
  await act(async () => {});
  return {
    fetchPage,
    getPages: () => result.current.query.data.pages,
    getError: () => result.current.query.error,
    loadNextPage: () => act(async () => result.current.loadNextPage()),
    refetch: () => act(async () => void result.current.query.refetch()),
  };
}

test('one request loads one page', async () => {
  const { getPages, loadNextPage } = await renderPages();
  await loadNextPage();
  expect(getPages()).toEqual([0, 1]);
});

test('a request that a refetch cancels is repeated', async () => {
  const { fetchPage, getPages, loadNextPage, refetch } = await renderPages();
  fetchPage.mockReturnValueOnce(new Promise(() => {}));
  await loadNextPage();
  await refetch();
  expect(getPages()).toEqual([0, 1]);
});

test('a failed request is repeated only on the next call', async () => {
  const { fetchPage, getPages, loadNextPage } = await renderPages();
  fetchPage.mockRejectedValueOnce(new Error('Network Error'));
  await loadNextPage();
  expect(getPages()).toEqual([0]);

  await loadNextPage();
  expect(getPages()).toEqual([0, 1]);
});

test('a request on the last page keeps the error of a failed refetch', async () => {
  const { fetchPage, getError, loadNextPage, refetch } = await renderPages({ pageCount: 1 });
  fetchPage.mockRejectedValueOnce(new Error('Network Error'));
  await refetch();
  await loadNextPage();
  expect(getError()?.message).toBe('Network Error');
});
