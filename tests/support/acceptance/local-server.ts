import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { z } from 'zod';
import type { Transport } from '@/lib/api/api-client';
import { createHttpTransport } from '@/lib/api/http-transport';

/** Returns a transport to a loopback server that answers with `listener` and does not keep the process alive. */
export async function startLocalServer(listener: RequestListener): Promise<Transport> {
  const server = createServer(listener).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = z.object({ port: z.int() }).parse(server.address());
  return createHttpTransport(`http://127.0.0.1:${port}`);
}
