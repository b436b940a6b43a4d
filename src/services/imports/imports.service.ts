import type { Destination } from '@varda/core/imports/destinations';
import {
  importDetailSchema,
  importListSchema,
  type ImportDecision,
  type ImportDetail,
  type ImportedEmail,
} from '@varda/core/imports/imported-email';
import type { ItemDraft } from '@varda/core/trips/items';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Startable } from '@/services/foundation';
import { ignoreNotFound } from '@/services/sync/requests';
import { saveBooking, type ImportDependencies } from './save-booking';

const DECISION_TOPIC = 'importDecision';

export interface Imports extends Startable {
  /** Newest first. Needs a connection. */
  listImports(signal?: AbortSignal): Promise<ImportedEmail[]>;
  /** Also syncs, because the booking is compared with the trips. Needs a connection. */
  getImport(id: string, signal?: AbortSignal): Promise<ImportDetail>;
  /** Needs a connection. */
  deleteImport(id: string): Promise<void>;
  /** Saves `draft` as a plan item and resolves with its trip's id. Works offline. */
  confirmBooking(email: ImportedEmail, draft: ItemDraft, destination: Destination): Promise<string>;
  /** Deletes the plan item of a cancelled booking. Works offline. */
  confirmCancellation(email: ImportedEmail, itemId: string): Promise<void>;
  /** Works offline. */
  ignoreImport(email: ImportedEmail): Promise<void>;
}

function getImportPath(id: string): string {
  return `/imports/${encodeURIComponent(id)}`;
}

export function createImports(dependencies: ImportDependencies): Imports {
  const { api, device, sync, trips } = dependencies;

  // A decision about a deleted or expired mail is obsolete, and not a rejected change.
  sync.onAnswer(DECISION_TOPIC, ignoreNotFound);

  function queueDecision(email: ImportedEmail, decision: ImportDecision): Promise<void> {
    return sync.request({
      method: 'PATCH',
      path: getImportPath(email.id),
      body: decision,
      topic: DECISION_TOPIC,
      label: 'imports.title',
      subject: email.subject,
    });
  }

  /** Call it before a GET: a decision that is sent during the GET can be missing in its response. */
  async function readUnsentDecisions(): Promise<Map<string, ImportDecision>> {
    const requests = await sync.unsent(DECISION_TOPIC);
    return new Map(requests.map(({ path, body }) => [path, body as ImportDecision]));
  }

  return {
    async listImports(signal) {
      const decisionsByPath = await readUnsentDecisions();
      const { imports } = await api.call('GET', '/imports', { reply: importListSchema, signal });
      return imports.map((email) => ({
        ...email,
        ...decisionsByPath.get(getImportPath(email.id)),
      }));
    },
    async getImport(id, signal) {
      const path = getImportPath(id);
      const decisionsByPath = await readUnsentDecisions();
      const [email] = await Promise.all([
        api.call('GET', path, { reply: importDetailSchema, signal }),
        sync.flush(),
      ]);
      return { ...email, ...decisionsByPath.get(path) };
    },
    async deleteImport(id) {
      await api.call('DELETE', getImportPath(id), { reply: emptyBodySchema });
    },
    async confirmBooking(email, draft, destination) {
      // The first item takes `email.id`, so confirming twice or on two phones yields one item.
      const newItemId = email.status === 'confirmed' ? device.newId() : email.id;
      const { tripId, itemId } = await saveBooking(dependencies, newItemId, draft, destination);
      await queueDecision(email, { status: 'confirmed', itemId });
      return tripId;
    },
    async confirmCancellation(email, itemId) {
      await trips.deleteItem(itemId);
      await queueDecision(email, { status: 'confirmed', itemId });
    },
    ignoreImport: (email) => queueDecision(email, { status: 'ignored' }),
  };
}
