import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves when the requests in progress have been answered. */
export async function closeServer(server: Server): Promise<void> {
  // close() alone ends only the connections that are idle now. A proxy could keep using the others without end.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
