import { SECOND_MS } from '@varda/core/clock';
import pg from 'pg';
import { NOTIFY_CHANNEL, type BatchAnnouncement } from './push.repo.ts';

const QUERY_TIMEOUT_MS = 10 * SECOND_MS;

export interface BatchListener {
  /** Connects if necessary. Every batch committed after it resolves is announced. */
  ensureListening(): Promise<void>;
  /** Detects a half-open connection, and then calls `onDisconnect`. */
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}

interface Handlers {
  onAnnouncement(announcement: BatchAnnouncement): void;
  /** Announcements may have been missed. */
  onDisconnect(error: unknown): void;
}

/** Receives the NOTIFY messages of all instances on a dedicated connection. */
export function createBatchListener(pool: pg.Pool, handlers: Handlers): BatchListener {
  let connection: { client: pg.Client; ready: Promise<unknown> } | undefined;

  function handleFailure(client: pg.Client, error: unknown): void {
    if (connection?.client !== client) return;
    connection = undefined;
    void client.end();
    handlers.onDisconnect(error);
  }

  function openConnection(): NonNullable<typeof connection> {
    const client = new pg.Client({
      ...pool.options,
      application_name: 'varda-push-listener',
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) handlers.onAnnouncement(JSON.parse(payload) as BatchAnnouncement);
    });
    const ready = client.connect().then(() => client.query(`listen ${NOTIFY_CHANNEL}`));
    ready.catch((error) => handleFailure(client, error));
    return { client, ready };
  }

  return {
    async ensureListening() {
      connection ??= openConnection();
      await connection.ready;
    },
    async checkConnection() {
      const client = connection?.client;
      await client?.query('select 1').catch((error) => handleFailure(client, error));
    },
    async close() {
      const client = connection?.client;
      connection = undefined;
      await client?.end();
    },
  };
}
