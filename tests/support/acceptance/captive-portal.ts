import { once } from 'node:events';
import { createServer } from 'node:http';

import type { Transport } from '@/lib/api/api-client';
import { createHttpTransport } from '@/lib/api/http-transport';

interface CaptivePortal {
  wrapTransport: (transport: Transport) => Transport;
  close(): void;
}

/** Starts a local server that answers 200 with a login page. It receives every request from the first photo upload on. */
export async function startCaptivePortal(): Promise<CaptivePortal> {
  const server = createServer((request, response) => {
    request.resume().on('end', () => response.setHeader('Content-Type', 'text/html').end('<h1>Hotel Wi-Fi</h1>'));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The captive portal has no TCP port');

  const portalTransport = createHttpTransport(`http://127.0.0.1:${address.port}`);
  let hasSeenUpload = false;

  return {
    wrapTransport: (transport) => (request) => {
      hasSeenUpload ||= request.operationId === 'uploadCheckPhoto';
      return hasSeenUpload && server.listening ? portalTransport(request) : transport(request);
    },
    close: () => server.close(),
  };
}
