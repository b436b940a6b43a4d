import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards loopback connections to the host of `upstreamUrl`, and injects network faults. */
export async function startTcpProxy(upstreamUrl: string) {
  const { hostname, port } = new URL(upstreamUrl);
  const sockets = new Set<Socket>();
  const silentSockets = new WeakSet<Socket>();
  let mode: 'forward' | 'reset' | 'hang' = 'forward';
  let faultedConnectionCount = 0;

  function trackSocket(socket: Socket) {
    sockets.add(socket.setNoDelay());
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardData(source: Socket, destination: Socket) {
    source.on('data', (chunk) => silentSockets.has(source) || destination.write(chunk));
    source.on('end', () => silentSockets.has(source) || destination.end());
    source.on('error', () => silentSockets.has(source) || destination.destroy());
  }

  const server = createServer({ allowHalfOpen: true }, (client) => {
    trackSocket(client);
    if (mode !== 'forward') faultedConnectionCount += 1;
    if (mode === 'reset') return client.destroy();
    if (mode === 'hang') return client.resume();

    const upstream = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    trackSocket(upstream);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: Object.assign(new URL(upstreamUrl), { host }).href,
    /** The number of connections that were opened during a fault. */
    countFaultedConnections: () => faultedConnectionCount,
    /** Closes all connections, and each new one until `restore`. */
    reset() {
      mode = 'reset';
      destroySockets();
    },
    /** Discards all data without closing either side. Affected connections never recover. */
    hang() {
      mode = 'hang';
      sockets.forEach((socket) => silentSockets.add(socket));
    },
    restore() {
      mode = 'forward';
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
