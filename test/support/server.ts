import type { Outside } from '@varda/server/context';
import type { Logger } from '@varda/server/log';
import { createDevServer } from '../../dev/server/create-dev-server.ts';
import { clientOf } from './client.ts';
import { scratchSettings } from './storage.ts';

interface Options {
  settings?: Record<string, string>;
  outside?: Partial<Outside>;
  log?: Logger;
}

/** The dev server in this process. Due work runs at `advance`, or by itself after `startJobs`. */
export async function startTestServer({ settings, outside, log }: Options = {}) {
  const { environment, discard } = await scratchSettings(settings);
  const server = await createDevServer({ LOG_LEVEL: 'error', ...environment }, outside, log);
  return {
    ...server,
    ...clientOf(await server.listen()),
    environment,
    sql: async (statement: string, values?: unknown[]) =>
      (await server.context.pool.query(statement, values)).rows,
    close: () => server.close().finally(discard),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
