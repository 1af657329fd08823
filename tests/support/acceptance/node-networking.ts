import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as createRequest, type ClientRequest } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const BOUNDARY = 'roomtrue-test-boundary';

interface NativeFormData {
  getParts(): ({ headers: Record<string, string> } & ({ string: string } | { uri: string }))[];
}

const events = new EventEmitter().setMaxListeners(0);
const requests: ClientRequest[] = [];

function readFileUri(uri: string): Buffer {
  return uri.startsWith('data:')
    ? Buffer.from(uri.slice(uri.indexOf(',')), 'base64')
    : readFileSync(fileURLToPath(uri));
}

function encodeMultipart(formData: NativeFormData): Buffer {
  const chunks = formData.getParts().flatMap((part) => {
    const headerLines = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const content = 'uri' in part ? readFileUri(part.uri) : Buffer.from(part.string);
    return [Buffer.from(`--${BOUNDARY}\r\n${headerLines.join('')}\r\n`), content, Buffer.from('\r\n')];
  });
  return Buffer.concat([...chunks, Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

/** Replaces the native module below React Native's XMLHttpRequest, so that the app's own HTTP code runs unmodified. */
export const nodeNetworking = {
  addListener(eventName: string, listener: (payload: unknown[]) => void): { remove(): void } {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },

  sendRequest(
    method: string,
    _trackingName: unknown,
    url: string,
    headers: Record<string, string>,
    body: string | NativeFormData | null,
    responseType: 'text' | 'base64',
    _hasIncrementalUpdates: boolean,
    timeoutMs: number,
    onRequestCreated: (requestId: number) => void,
  ): void {
    const request = createRequest(url, { method, headers, agent: false, timeout: timeoutMs });
    const requestId = requests.push(request);
    onRequestCreated(requestId);

    function completeRequest(error?: Error): void {
      events.emit('didCompleteNetworkResponse', [requestId, error?.message, error?.message === 'timeout']);
    }

    request.on('timeout', () => request.destroy(new Error('timeout')));
    request.on('error', completeRequest);
    request.on('response', (response) => {
      events.emit('didReceiveNetworkResponse', [requestId, response.statusCode, response.headers, url]);
      readStream(response).then((bytes) => {
        events.emit('didReceiveNetworkData', [requestId, bytes.toString(responseType === 'text' ? 'utf8' : 'base64')]);
        completeRequest();
      }, completeRequest);
    });

    if (body === null || typeof body === 'string') {
      request.end(body);
    } else {
      request.setHeader('Content-Type', `multipart/form-data; boundary=${BOUNDARY}`).end(encodeMultipart(body));
    }
  },

  abortRequest(requestId: number): void {
    requests[requestId - 1]?.destroy();
  },
};
