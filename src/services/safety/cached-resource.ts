import { MINUTE_MS } from '@varda/core/clock';
import type { Versioned } from '@varda/core/versioned';
import type { z } from 'zod';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { emptyBodySchema } from '@/services/api/empty-body';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { createLane } from '@/services/sync/lane';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** A guest route's response, stored as a whole in SQLite. */
export interface CachedResource<T> {
  /** The database topic that each update is announced on. */
  topic: string;
  /** Returns the last response, or null before the first. */
  readCache(): Promise<T | null>;
  /** Downloads a newer version if there is one. Never rejects; a failure is retried with backoff. */
  refreshCache(): Promise<void>;
  run(): () => void;
}

interface Options<T> {
  path: string;
  schema: z.ZodType<T>;
  refreshesInBackground?: boolean;
}

export function createCachedResource<T extends Versioned>(
  dependencies: Foundation,
  { path, schema, refreshesInBackground = false }: Options<T>
): CachedResource<T> {
  const { api, conditions, db } = dependencies;
  // Stored separately, so that a check for updates does not parse the cached response.
  const versionKey = `${path}:version`;

  async function downloadUpdate(): Promise<void> {
    const { online, foreground } = conditions.getState();
    if (!online || !(foreground || refreshesInBackground)) return;
    const knownVersion = await db.read((sql) => readValue<string>(sql, versionKey));
    const reply = schema.or(emptyBodySchema);
    const response = await api.call('GET', path, { params: { knownVersion }, reply });
    if (response === '') return;
    await db.write([path], async (sql) => {
      await writeValue(sql, path, response);
      await writeValue(sql, versionKey, response.version);
    });
  }

  const updater = createLane(downloadUpdate, MAX_RETRY_DELAY_MS, async () => {});

  return {
    topic: path,
    readCache: () => db.read((sql) => readValue<T>(sql, path)),
    async refreshCache() {
      await updater.run();
    },
    run: () => combineUnsubscribes([updater.stop, onEachOccasion(dependencies, updater.run)]),
  };
}
