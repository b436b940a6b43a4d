import { DAY_MS } from '@varda/core/clock';
import type { Point } from '@varda/core/geo';
import { NO_ROUTE_REASONS, routeSchema, type Route } from '@varda/core/roads/route';
import { splitIntoBatches } from '@varda/core/split-into-batches';
import {
  createLegKey,
  createPointKey,
  type Leg,
  type LegRequest,
  type LegResult,
  type LegResults,
} from '@varda/core/trips/legs';
import { wallDateOf } from '@varda/core/wall-time';
import { ApiError, type ApiClient } from '@/services/api/api-client';
import {
  deleteUnusedLegs,
  selectFetchTimes,
  selectLegResults,
  selectLegResultsByDestination,
  upsertLegs,
  type LegRow,
} from '@/services/db/repositories/legs.repo';
import type { Foundation } from '@/services/foundation';

export const LEGS_TOPIC = 'legs';

const BATCH_SIZE = 16;
const MAX_AGE_MS = 30 * DAY_MS;
/** Legs that no trip uses are retained up to this count, so that an offline undo finds them. */
export const MAX_UNUSED_LEG_COUNT = 300;

/** The signed-in user's responses of `POST /route`. For a guest, the cache is always empty. */
export interface LegCache {
  findResults(keys: readonly string[]): Promise<LegResults>;
  /** Returns the cached routes that end at `destination`, newest first. */
  listRoutesTo(destination: Point): Promise<Route[]>;
  /** Requests and caches one leg. Resolves with null for a guest, and rejects when offline. */
  fetchLeg(request: LegRequest): Promise<LegResult | null>;
  /** Caches the routed legs of `legs`, which another response has supplied. */
  storeRoutedLegs(legs: readonly Leg[]): Promise<void>;
  /** Fetches each missing or stale leg of `requests` in order, and evicts unused legs. */
  reconcile(requests: readonly LegRequest[]): Promise<void>;
}

async function requestLeg(api: ApiClient, request: LegRequest): Promise<LegResult> {
  try {
    const route = await api.call('POST', '/route', { body: request, reply: routeSchema });
    return { status: 'routed', route };
  } catch (error) {
    const reason = NO_ROUTE_REASONS.find(
      (code) => error instanceof ApiError && error.code === code
    );
    if (!reason) throw error;
    return { status: 'no_route', reason };
  }
}

export function createLegCache({ api, db, clock, session }: Foundation): LegCache {
  function createRow(request: LegRequest, result: LegResult): LegRow {
    return {
      key: createLegKey(request),
      destinationKey: createPointKey(request.to),
      result,
      fetchedAt: clock.now().toISOString(),
    };
  }

  async function fetchRow(request: LegRequest): Promise<LegRow> {
    return createRow(request, await requestLeg(api, request));
  }

  function storeRows(userId: string, rows: readonly LegRow[]): Promise<void> {
    return db.write([LEGS_TOPIC], async (sql) => {
      // A response that arrives after sign-out must not be stored.
      if (session.getUserId() === userId) await upsertLegs(sql, userId, rows);
    });
  }

  /** Stores the successful responses before it rethrows the first failure. */
  async function fetchBatch(userId: string, requests: readonly LegRequest[]): Promise<void> {
    const outcomes = await Promise.allSettled(requests.map(fetchRow));
    const rows = outcomes.flatMap((outcome) =>
      outcome.status === 'fulfilled' ? outcome.value : []
    );
    if (rows.length > 0) await storeRows(userId, rows);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  function needsFetch({ date }: LegRequest, fetchedAt: string | undefined): boolean {
    if (!fetchedAt) return true;
    const now = clock.now();
    return date >= wallDateOf(now) && now.getTime() - Date.parse(fetchedAt) > MAX_AGE_MS;
  }

  return {
    async findResults(keys) {
      const userId = session.getUserId();
      return userId ? db.read((sql) => selectLegResults(sql, userId, keys)) : new Map();
    },
    async listRoutesTo(destination) {
      const userId = session.getUserId();
      if (!userId) return [];
      const results = await db.read((sql) =>
        selectLegResultsByDestination(sql, userId, createPointKey(destination))
      );
      return results.flatMap((result) => (result.status === 'routed' ? result.route : []));
    },
    async fetchLeg(request) {
      const userId = session.getUserId();
      if (!userId) return null;
      const row = await fetchRow(request);
      await storeRows(userId, [row]);
      return row.result;
    },
    async storeRoutedLegs(legs) {
      const userId = session.getUserId();
      if (!userId) return;
      const rows = legs
        .filter((leg) => leg.status === 'routed')
        .map(({ request, status, route }) => createRow(request, { status, route }));
      await storeRows(userId, rows);
    },

    async reconcile(requests) {
      const userId = session.getUserId();
      if (!userId) return;
      const requestsByKey = new Map(requests.map((request) => [createLegKey(request), request]));
      const usedKeys = [...requestsByKey.keys()];
      const fetchTimes = await db.read((sql) => selectFetchTimes(sql, userId));
      if (fetchTimes.size > usedKeys.length + MAX_UNUSED_LEG_COUNT) {
        await db.write([], (sql) => deleteUnusedLegs(sql, userId, usedKeys, MAX_UNUSED_LEG_COUNT));
      }
      const pending = [...requestsByKey]
        .filter(([key, request]) => needsFetch(request, fetchTimes.get(key)))
        .map(([, request]) => request);
      for (const batch of splitIntoBatches(pending, BATCH_SIZE)) {
        if (session.getUserId() !== userId) return;
        await fetchBatch(userId, batch);
      }
    },
  };
}
