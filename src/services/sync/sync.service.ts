import { withChildKinds, type Draft, type Kind, type RecordOf } from '@varda/core/sync/kinds';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { report } from '@/lib/report';
import type { Sql } from '@/services/db/database';
import { appendEntry, dropEntries } from '@/services/db/repositories/lists.repo';
import type { Foundation, Startable } from '@/services/foundation';
import { startCourier, type Courier } from './courier';
import { readProgress, readWaiting, type Progress, type Rejection, type Summary } from './progress';
import { findRecords, writeEdit, type LocalEdit } from './records';
import {
  createRequests,
  type AnswerHandler,
  type NewRequest,
  type QueuedRequest,
} from './requests';
import { openUserScope, signedOut, type UserScope } from './user-scope';

export interface SyncState extends Progress {
  /** The last try failed, and another is due. */
  failing: boolean;
}

/** A write of the caller's own, which commits or fails together with what is queued. */
type AlsoWrite = (sql: Sql) => Promise<unknown>;

/** The signed-in user's records and queues. A guest reads nothing, and a guest's write throws. */
export interface Sync extends Startable {
  state: StoreApi<SyncState>;
  /** The database topic of a kind's records is the kind's name. */
  get<K extends Kind>(kind: K, id: string): Promise<RecordOf<K> | null>;
  list<K extends Kind>(kind: K, parentId?: string): Promise<RecordOf<K>[]>;
  put<K extends Kind>(kind: K, record: Draft<K>): Promise<void>;
  /** A trip takes its items along, and its id can't be used again. */
  remove(kind: Kind, id: string): Promise<void>;
  /** Writes all of the edits or none. */
  edit(edits: readonly LocalEdit[], alsoWrite?: AlsoWrite): Promise<void>;
  request(request: NewRequest, alsoWrite?: AlsoWrite): Promise<void>;
  /** A topic's requests that the server has not answered, oldest first. */
  unsent(topic: string): Promise<QueuedRequest[]>;
  /** Sets the topic's handler, which hears each answer at least once, also after a restart. */
  onAnswer(topic: string, handler: AnswerHandler): void;
  /** Sends and pulls now. Never rejects: resolves with whether all of it got through. */
  flush(): Promise<boolean>;
  listWaiting(max: number): Promise<Summary[]>;
  dismiss(rejections: readonly Rejection[]): Promise<void>;
}

const AT_REST: SyncState = { waiting: 0, rejected: [], syncedAt: null, failing: false };

export function createSync(foundation: Foundation): Sync {
  const { session, device } = foundation;
  const state = createStore<SyncState>(() => AT_REST);
  const requests = createRequests();
  let scope: UserScope | undefined;
  let courier: Courier | undefined;
  let running = false;

  async function refresh(): Promise<void> {
    const asked = scope;
    if (!asked) return;
    const progress = await asked.read((sql) => readProgress(sql, asked.userId));
    if (asked === scope) state.setState({ ...progress, failing: courier?.isFailing() ?? false });
  }

  function dispatch(): void {
    courier = running && scope ? startCourier(foundation, scope, requests, refresh) : undefined;
  }

  function halt(): void {
    courier?.stop();
    scope?.close();
  }

  session.state.subscribe(({ user }) => {
    if (user?.id === scope?.userId) return;
    halt();
    scope = user ? openUserScope(foundation, user.id) : undefined;
    state.setState(AT_REST);
    dispatch();
    if (running) refresh().catch(report);
  });

  async function read<T>(work: (sql: Sql, userId: string) => Promise<T[]>): Promise<T[]> {
    const reader = scope;
    return reader ? reader.read((sql) => work(sql, reader.userId)) : [];
  }

  async function write(
    topics: readonly string[],
    work: (sql: Sql, userId: string) => Promise<unknown>
  ): Promise<void> {
    const writer = scope;
    if (!writer) throw signedOut();
    await writer.write(topics, (sql) => work(sql, writer.userId));
    await refresh();
  }

  async function edit(edits: readonly LocalEdit[], alsoWrite?: AlsoWrite): Promise<void> {
    await write(withChildKinds(edits.map(({ kind }) => kind)), async (sql, userId) => {
      for (const each of edits) await writeEdit(sql, userId, device, each);
      await alsoWrite?.(sql);
    });
    courier?.edits.nudge();
  }

  return {
    state,
    get: async (kind, id) =>
      (await read((sql, userId) => findRecords(sql, userId, kind, { id })))[0] ?? null,
    list: (kind, parentId) => read((sql, userId) => findRecords(sql, userId, kind, { parentId })),
    put: (kind, record) => edit([{ kind, put: record } as LocalEdit]),
    remove: (kind, id) => edit([{ kind, remove: id }]),
    edit,
    async request(request, alsoWrite) {
      await write([request.topic], async (sql, userId) => {
        await appendEntry(sql, 'queued_requests', userId, request);
        await alsoWrite?.(sql);
      });
      if (request.urgent) void courier?.urgent.run();
      else courier?.ordinary.nudge();
    },
    unsent: async (topic) => (scope ? requests.unsent(scope, topic) : []),
    onAnswer: requests.onAnswer,
    flush: async () => courier?.flush() ?? false,
    listWaiting: (max) => read((sql, userId) => readWaiting(sql, userId, max)),
    dismiss(rejections) {
      const positions = rejections.map(({ position }) => position);
      return write([], (sql) => dropEntries(sql, 'rejections', positions));
    },
    load: refresh,
    run() {
      running = true;
      dispatch();
      return () => {
        running = false;
        halt();
      };
    },
  };
}
