import type { Socket } from 'node:net';
import { SECOND_MS } from '@varda/core/clock';
import type { Api } from './api.ts';

const GRACE_PERIOD_MS = 5 * SECOND_MS;
const CHECK_INTERVAL_MS = 25;

/**
 * Makes `api.close()` wait only for requests in flight, and for at most GRACE_PERIOD_MS. Node also
 * waits for a socket that has sent nothing, and for one that becomes idle after the call.
 */
export function drainOnClose(api: Api): void {
  const { server } = api;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeUnusedSockets(): void {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  api.addHook('preClose', async () => {
    if (!server.listening) return;
    const checkTimer = setInterval(closeUnusedSockets, CHECK_INTERVAL_MS);
    const graceTimer = setTimeout(() => server.closeAllConnections(), GRACE_PERIOD_MS);
    server.once('close', () => {
      clearInterval(checkTimer);
      clearTimeout(graceTimer);
    });
  });
}
