import { setTimeout } from 'node:timers/promises';
import { callerOf, type Traveller } from '../support/client.ts';
import { createShareRequest, requireSuccess } from '../support/community.ts';
import { createJpeg, createUploadForm } from '../support/images.ts';
import { buildHotelMail, sendMail } from '../support/mail.ts';
import type { ProductionServer } from '../support/production.ts';
import type { TestServer } from '../support/server.ts';
import { createPut, createTrip } from '../support/sync/fixtures.ts';

interface Users {
  anna: Traveller;
  bjorn: Traveller;
}

interface Operation {
  name: string;
  intervalMs: number;
  /** Resolves with the id of the acknowledged record, or rejects. */
  write(instance: ProductionServer, users: Users): Promise<string>;
  isStored(server: TestServer, id: string): Promise<boolean>;
}

const jpeg = await createJpeg();

function postTo(instance: ProductionServer, user: Traveller, path: string, body: unknown) {
  return requireSuccess(callerOf(instance.url, user.token).post(path, body));
}

function createRowCheck(tableName: string, columnName = 'id'): Operation['isStored'] {
  return async (server, id) =>
    (await server.sql(`select from ${tableName} where ${columnName} = $1`, [id])).length === 1;
}

export const OPERATIONS: Operation[] = [
  {
    name: 'sync edit',
    intervalMs: 20,
    async write(instance, { anna }) {
      const edit = createPut('trip', createTrip());
      const { results } = await postTo(instance, anna, '/sync/edits', { edits: [edit] });
      if (results[0].outcome !== 'applied')
        throw new Error(`edit outcome is ${results[0].outcome}`);
      return edit.id;
    },
    isStored: createRowCheck('sync_records'),
  },
  {
    name: 'place share',
    intervalMs: 100,
    write: async (instance, { anna, bjorn }) =>
      (await postTo(instance, anna, '/shares', createShareRequest(bjorn))).id,
    isStored: createRowCheck('place_shares'),
  },
  {
    name: 'photo upload',
    intervalMs: 300,
    write: async (instance, { anna }) =>
      (await postTo(instance, anna, '/media', createUploadForm(jpeg))).mediaId,
    isStored: async (server, id) => (await server.guest.get(`/media/${id}`)).status === 200,
  },
  {
    name: 'identification',
    intervalMs: 700,
    write: async (instance, { anna }) =>
      (await postTo(instance, anna, '/ai/identify', createUploadForm(jpeg))).id,
    isStored: createRowCheck('identifications'),
  },
  {
    name: 'booking mail',
    intervalMs: 700,
    async write(instance, { anna }) {
      const subject = crypto.randomUUID();
      await sendMail(instance, anna.user.importAddress, { ...buildHotelMail(), subject });
      return subject;
    },
    isStored: createRowCheck('imported_emails', 'subject'),
  },
];

/** Repeats every operation on every instance. `instances` is read on each iteration. */
export function startLoad(instances: ProductionServer[], users: Users) {
  const acknowledgedWrites: { operation: Operation; id: string }[] = [];
  const errors: unknown[] = [];
  let isStopped = false;

  async function repeatOperation(operation: Operation, instanceIndex: number) {
    while (!isStopped) {
      await operation.write(instances[instanceIndex], users).then(
        (id) => acknowledgedWrites.push({ operation, id }),
        (error) => errors.push(error)
      );
      await setTimeout(operation.intervalMs);
    }
  }
  const loops = OPERATIONS.flatMap((operation) =>
    instances.map((_instance, index) => repeatOperation(operation, index))
  );

  return {
    acknowledgedWrites,
    errors,
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
    async findLostWrites(server: TestServer) {
      const lostWrites: string[] = [];
      for (const { operation, id } of acknowledgedWrites) {
        if (!(await operation.isStored(server, id))) lostWrites.push(`${operation.name} ${id}`);
      }
      return lostWrites;
    },
  };
}
