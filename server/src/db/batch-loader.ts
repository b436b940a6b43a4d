import DataLoader from 'dataloader';
import type { Pool } from 'pg';

const DEFAULT_MAX_BATCH_SIZE = 64;

/**
 * Combines the calls of one event loop iteration into one query, because the round trip is most of
 * a small query's cost. Nothing is cached. `runBatch` returns one result per key, in order; an
 * `Error` rejects only that key's call.
 */
export function createBatchLoader<Key, Result>(
  runBatch: (pool: Pool, keys: readonly Key[]) => Promise<(Result | Error)[]>,
  maxBatchSize = DEFAULT_MAX_BATCH_SIZE
): (pool: Pool, key: Key) => Promise<Result> {
  const loadersByPool = new WeakMap<Pool, DataLoader<Key, Result>>();

  function createLoader(pool: Pool): DataLoader<Key, Result> {
    const loader = new DataLoader<Key, Result>((keys) => runBatch(pool, keys), {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    });
    loadersByPool.set(pool, loader);
    return loader;
  }

  return (pool, key) => (loadersByPool.get(pool) ?? createLoader(pool)).load(key);
}
