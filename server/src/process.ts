import { SECOND_MS } from '@varda/core/clock';
import { createLog, unwrapQueryError } from './log.ts';

interface Closable {
  close(): Promise<void>;
}

/** Below the 10 seconds after which Docker sends SIGKILL. An interrupted sweep is repeated. */
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;

const log = createLog('warn');

function exitWithError(thrownValue: unknown): never {
  const error = unwrapQueryError(thrownValue);
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}

async function shutDown(program: Closable): Promise<void> {
  setTimeout(() => {
    log.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out, interrupting sweeps');
    process.exit(0);
  }, SHUTDOWN_TIMEOUT_MS);
  await program.close();
  process.exit(0);
}

/** Runs a program until SIGINT or SIGTERM. If `start` rejects, prints the reason and exits. */
export function runUntilSignalled(start: () => Promise<Closable>): void {
  // graphile-worker does not await the query that completes a job. By default, its rejection
  // during a database outage would end the process.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));

  start().then((program) => {
    let shutdown: Promise<void> | undefined;
    function handleSignal(): void {
      shutdown ??= shutDown(program).catch(exitWithError);
    }
    process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
  }, exitWithError);
}
