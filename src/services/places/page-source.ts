import type { z } from 'zod';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';

/** A paged list of one place, whose first page is cached in SQLite for offline reading. */
export interface PageSource<Page> {
  fetchPage(placeId: string, cursor?: string, signal?: AbortSignal): Promise<Page>;
  readCachedPage(placeId: string): Promise<Page | null>;
  /** Does nothing unless `userId` is still signed in, or is undefined for a guest. */
  cachePages(userId: string | undefined, pagesByPlaceId: Map<string, Page>): Promise<void>;
}

export function createPageSource<Page>(
  { api, db, session }: Foundation,
  resource: 'ratings' | 'photos',
  pageSchema: z.ZodType<Page>
): PageSource<Page> {
  const getCacheKey = (placeId: string): string => `place-${resource}:${placeId}`;

  function cachePages(
    userId: string | undefined,
    pagesByPlaceId: Map<string, Page>
  ): Promise<void> {
    return db.write([], async (sql) => {
      if (userId !== session.getUserId()) return;
      for (const [placeId, page] of pagesByPlaceId) {
        await writeValue(sql, getCacheKey(placeId), page, userId);
      }
    });
  }

  return {
    async fetchPage(placeId, cursor, signal) {
      const userId = session.getUserId();
      const page = await api.call('GET', `/places/${encodeURIComponent(placeId)}/${resource}`, {
        params: { cursor },
        reply: pageSchema,
        signal,
      });
      if (!cursor) await cachePages(userId, new Map([[placeId, page]]));
      return page;
    },
    readCachedPage: (placeId) =>
      db.read((sql) => readValue(sql, getCacheKey(placeId), session.getUserId())),
    cachePages,
  };
}
