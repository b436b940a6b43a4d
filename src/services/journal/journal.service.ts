import { MINUTE_MS } from '@varda/core/clock';
import {
  identificationSchema,
  IDENTIFY_EDGE_PX,
  type Identification,
} from '@varda/core/identify/identification';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Account } from '@/services/account/account.service';
import type { Sql } from '@/services/db/database';
import * as repo from '@/services/db/repositories/identifications.repo';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { deleteAllImages, deleteOrphanImages } from '@/services/photos/orphan-images';
import { createLane } from '@/services/sync/lane';
import { ignoreNotFound } from '@/services/sync/requests';
import { trackUserScope } from '@/services/sync/scope-tracker';
import type { Sync } from '@/services/sync/sync.service';
import type { UserScope } from '@/services/sync/user-scope';
import { fetchAllIdentifications, fetchIdentificationImage } from './journal-download';

export const JOURNAL_TOPIC = 'journal';
export const JOURNAL_IMAGES_TOPIC = 'journalImages';

/** Covers a slow upload plus the server's model timeout. */
const IDENTIFY_TIMEOUT_MS = 3 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The AI camera and its history. A capture, its identification and its image file share one id. */
export interface Journal extends Startable {
  /** Stores the downscaled image and returns the capture id. */
  createCapture(sourceUri: string): Promise<string>;
  /** Idempotent: a retry after a lost response does not count towards the daily limit. */
  identifyCapture(id: string, signal?: AbortSignal): Promise<Identification>;
  /** Deletes the image, unless the capture has been identified. */
  releaseCapture(id: string): Promise<void>;
  listIdentifications(): Promise<Identification[]>;
  findIdentification(id: string): Promise<Identification | null>;
  /** Queued offline. */
  saveIdentification(identification: Identification): Promise<void>;
  /** Queued offline. */
  deleteIdentification(identification: Identification): Promise<void>;
  /** Pulls the history and its images. Never rejects: resolves with false if the pull failed. */
  refresh(): Promise<boolean>;
}

export function createJournal(
  dependencies: Foundation & { sync: Sync; account: Account }
): Journal {
  const { account, api, conditions, device, sync, wording } = dependencies;
  const { journalStore } = device.photos;
  const scopes = trackUserScope(dependencies);
  const captureIds = new Set<string>();
  /** A pull that overlaps a local edit is discarded, because its list may predate that edit. */
  let localEditCount = 0;

  async function listIdentifications(): Promise<Identification[]> {
    const scope = scopes.findScope();
    return scope ? scope.read((sql) => repo.listIdentifications(sql, scope.userId)) : [];
  }

  function storeLocally(sql: Sql, identification: Identification): Promise<void> {
    localEditCount++;
    return repo.upsertIdentifications(sql, [identification]);
  }

  function deleteLocally(sql: Sql, identification: Identification): Promise<void> {
    localEditCount++;
    return repo.deleteIdentification(sql, identification);
  }

  function deleteOrphans(): Promise<void> {
    return deleteOrphanImages(journalStore, async () => [
      ...captureIds,
      ...(await listIdentifications()).map(({ id }) => id),
    ]);
  }

  async function pullList(scope: UserScope): Promise<void> {
    const editCountBefore = localEditCount;
    if ((await sync.unsent(JOURNAL_TOPIC)).length > 0) return;
    const identifications = await fetchAllIdentifications(scope);
    await scope.write([JOURNAL_TOPIC], async (sql) => {
      if (localEditCount !== editCountBefore) return;
      await repo.replaceIdentifications(sql, scope.userId, identifications);
    });
  }

  async function pullImage(scope: UserScope, id: string): Promise<void> {
    await journalStore.writeImage(id, await fetchIdentificationImage(scope, id));
    await scope.write([JOURNAL_IMAGES_TOPIC], async () => {});
  }

  async function pullMissingImages(scope: UserScope): Promise<void> {
    const storedIds = new Set(await journalStore.listIds());
    for (const { id } of await listIdentifications()) {
      // A failed download must not block the others. The next pull retries it.
      if (!storedIds.has(id) && !scope.isClosed()) await pullImage(scope, id).catch(report);
    }
  }

  async function pullJournal(): Promise<void> {
    const scope = scopes.findOnlineScope();
    if (!scope || !conditions.getState().foreground) return;
    try {
      await pullList(scope);
      await pullMissingImages(scope);
    } catch (error) {
      if (!scope.isClosed()) throw error;
    } finally {
      await deleteOrphans();
    }
  }

  const puller = createLane(pullJournal, MAX_RETRY_DELAY_MS, async () => {});
  sync.onAnswer(JOURNAL_TOPIC, (answer) => {
    void puller.run();
    return answer.request.method === 'DELETE' ? ignoreNotFound(answer) : undefined;
  });
  account.addSignOutCleanup(() => deleteAllImages(journalStore));

  return {
    async createCapture(sourceUri) {
      const id = device.newId();
      captureIds.add(id);
      await journalStore.importImage(id, sourceUri, IDENTIFY_EDGE_PX);
      return id;
    },
    async identifyCapture(id, signal) {
      const scope = scopes.getScope();
      const body = await journalStore.createForm(id);
      body.append('id', id);
      body.append('language', wording().language);
      const options = { body, signal, reply: identificationSchema, timeout: IDENTIFY_TIMEOUT_MS };
      const identification = await api.call('POST', '/ai/identify', options);
      await scope.write([JOURNAL_TOPIC], (sql) => storeLocally(sql, identification));
      return identification;
    },
    releaseCapture(id) {
      captureIds.delete(id);
      return deleteOrphans();
    },
    listIdentifications,
    async findIdentification(id) {
      const scope = scopes.findScope();
      return scope ? scope.read((sql) => repo.findIdentification(sql, scope.userId, id)) : null;
    },
    saveIdentification(identification) {
      const { id, name: subject } = identification;
      const path = `/identifications/${id}/save`;
      return sync.request(
        { method: 'POST', path, topic: JOURNAL_TOPIC, label: 'camera.save', subject },
        (sql) => storeLocally(sql, { ...identification, isSaved: true })
      );
    },
    async deleteIdentification(identification) {
      const { id, name: subject } = identification;
      const path = `/identifications/${id}`;
      await sync.request(
        { method: 'DELETE', path, topic: JOURNAL_TOPIC, label: 'camera.delete.action', subject },
        (sql) => deleteLocally(sql, identification)
      );
      await journalStore.deleteImage(id);
    },
    refresh: puller.run,
    run() {
      deleteOrphans().catch(report);
      return combineUnsubscribes([puller.stop, onEachOccasion(dependencies, puller.run)]);
    },
  };
}
