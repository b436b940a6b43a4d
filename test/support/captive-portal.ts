import { fastify } from 'fastify';
import { onTestFinished } from 'vitest';

/** Returns the URL of a server that answers every request with a login page until the test ends. */
export function startCaptivePortal() {
  const portal = fastify({ forceCloseConnections: true }).all('/*', () => '<html>Wi-Fi</html>');
  onTestFinished(() => portal.close());
  return portal.listen({ host: '127.0.0.1', port: 0 });
}
