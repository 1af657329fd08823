import type { Transport } from '@/lib/api/api-client';

import { startLocalServer } from './local-server';

interface CaptivePortal {
  wrapTransport: (transport: Transport) => Transport;
  close(): void;
}

/** Starts a local server that responds 200 with a login page. It receives every request from the first upload on. */
export async function startCaptivePortal(): Promise<CaptivePortal> {
  const portalTransport = await startLocalServer((request, response) => {
    request.resume().on('end', () => response.setHeader('Content-Type', 'text/html').end('<h1>Hotel Wi-Fi</h1>'));
  });
  let hasUploadStarted = false;
  let isClosed = false;

  return {
    wrapTransport: (transport) => (request) => {
      hasUploadStarted ||= request.operationId === 'uploadCheckPhoto';
      return hasUploadStarted && !isClosed ? portalTransport(request) : transport(request);
    },
    close() {
      isClosed = true;
    },
  };
}
