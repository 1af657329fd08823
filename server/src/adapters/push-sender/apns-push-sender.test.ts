import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2ServerResponse, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsPushSender } from './apns-push-sender.ts';
import type { PushMessage } from './push-sender.ts';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const MESSAGE: PushMessage = {
  platform: 'ios',
  deviceToken: '00fc13adff785122',
  title: 'Retake requested',
  body: 'A room needs new photos.',
  data: { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' },
};

function createErrorResponder(status: number, reason: string) {
  return (response: Http2ServerResponse) => response.writeHead(status).end(JSON.stringify({ reason }));
}

/** Answers with each of `responders` in turn, then with success. */
async function startApnsServer(...responders: ((response: Http2ServerResponse) => unknown)[]) {
  const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    const sendResponse = responders.shift() ?? (() => response.end());
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const sender = createApnsPushSender(`http://127.0.0.1:${server.address().port}`, {
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    signingKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    bundleId: 'com.example.roomtrue',
  });
  return { sender, requests };
}

it('sends the alert with its data under the body key', async () => {
  const { sender, requests } = await startApnsServer();

  const result = await sender.sendPush(MESSAGE);

  expect(result).toBe('sent');
  expect(requests[0].body).toEqual({
    aps: { alert: { title: 'Retake requested', body: 'A room needs new photos.' }, sound: 'default' },
    body: { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' },
  });
});

it('addresses the device and the app', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendPush(MESSAGE);

  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/00fc13adff785122',
    'apns-topic': 'com.example.roomtrue',
    'apns-push-type': 'alert',
  });
});

it('authenticates with an ES256 provider token', async () => {
  const { sender, requests } = await startApnsServer();

  await sender.sendPush(MESSAGE);

  const token = await jwtVerify(String(requests[0].headers.authorization).replace('bearer ', ''), publicKey);
  expect(token.protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  expect(token.payload).toEqual({ iss: 'TEAM123456', iat: expect.any(Number) });
});

it('shares one provider token between concurrent messages', async () => {
  const { sender, requests } = await startApnsServer();

  await Promise.all([sender.sendPush(MESSAGE), sender.sendPush(MESSAGE)]);

  expect(requests[1].headers.authorization).toBe(requests[0].headers.authorization);
});

it('signs a new provider token after ExpiredProviderToken', async () => {
  const { sender, requests } = await startApnsServer(createErrorResponder(403, 'ExpiredProviderToken'));
  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('reason=ExpiredProviderToken');

  await sender.sendPush(MESSAGE);

  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

it.each([
  [400, 'BadDeviceToken'],
  [410, 'ExpiredToken'],
  [410, 'Unregistered'],
])('reports the device token as invalid after %i %s', async (status, reason) => {
  const { sender } = await startApnsServer(createErrorResponder(status, reason));

  expect(await sender.sendPush(MESSAGE)).toBe('invalid_token');
});

it('rejects when APNs is unavailable', async () => {
  const { sender } = await startApnsServer(createErrorResponder(503, 'ServiceUnavailable'));

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('status=503 reason=ServiceUnavailable');
});

it('reconnects after the connection is dropped', async () => {
  const { sender } = await startApnsServer((response) => response.stream.session?.destroy());
  await expect(sender.sendPush(MESSAGE)).rejects.toThrow();

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
});
