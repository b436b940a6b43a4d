import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so the operating system assigns none of these to another socket.
const FIRST_PORT = 20_000;
const PORT_PAIR_COUNT = 5000;

/** Resolves with undefined if `port` is in use. */
async function tryListen(port: number) {
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
    return listener.unref();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return undefined;
    throw error;
  }
}

/**
 * Returns an unused port that no other test process will get. The lock is a listener on the
 * preceding port, which stays open until this process exits.
 */
export async function reservePort(): Promise<number> {
  const lockPort = FIRST_PORT + 2 * randomInt(PORT_PAIR_COUNT);
  const probe = (await tryListen(lockPort)) && (await tryListen(lockPort + 1));
  if (!probe) return reservePort();
  await once(probe.ref().close(), 'close');
  return lockPort + 1;
}
