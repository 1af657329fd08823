import { once } from 'node:events';
import express from 'express';
import { OAuth2Client } from 'google-auth-library';
import { expect, it, onTestFinished } from 'vitest';
import { createFcmPushSender } from './fcm-push-sender.ts';
import type { PushMessage } from './push-sender.ts';

const MESSAGE: PushMessage = {
  platform: 'android',
  deviceToken: 'device-token',
  title: 'Retake requested',
  body: 'A room needs new photos.',
  data: { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' },
};

function createFcmError(code: number, status: string, errorCode: string, ...otherDetails: object[]) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }, ...otherDetails];
  return { code, status, message: status, details };
}

/** Answers with each of `errors` in turn, then with success. */
async function startFcmServer(...errors: { code: number; status: string }[]) {
  const requests: { authorization?: string; body: unknown }[] = [];
  let accessTokenCount = 0;
  const server = express()
    .post('/token', (_request, response) => {
      response.json({ access_token: `access-token-${++accessTokenCount}`, expires_in: 3600, token_type: 'Bearer' });
    })
    .post('/v1/projects/roomtrue-test/messages\\:send', express.json(), (request, response) => {
      requests.push({ authorization: request.headers.authorization, body: request.body });
      const error = errors.shift();
      response.status(error?.code ?? 200).json(error ? { error } : { name: 'projects/roomtrue-test/messages/1' });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const origin = `http://127.0.0.1:${server.address().port}`;
  const authClient = new OAuth2Client({
    endpoints: { oauth2TokenUrl: `${origin}/token` },
    credentials: { refresh_token: 'refresh-token' },
    forceRefreshOnFailure: true,
    transporterOptions: { noProxy: ['127.0.0.1'] },
  });
  return { sender: createFcmPushSender({ origin, projectId: 'roomtrue-test', authClient }), requests };
}

it('sends the notification with its data as JSON under data.body', async () => {
  const { sender, requests } = await startFcmServer();

  const result = await sender.sendPush(MESSAGE);

  expect(result).toBe('sent');
  expect(requests[0].body).toEqual({
    message: {
      token: 'device-token',
      notification: { title: 'Retake requested', body: 'A room needs new photos.' },
      data: { body: '{"type":"retake_requested","retakeRequestId":"retake-1","inspectionId":"inspection-1"}' },
      android: { priority: 'HIGH', notification: { channel_id: 'default' } },
    },
  });
});

it('reports an expired device token as invalid', async () => {
  const { sender } = await startFcmServer(createFcmError(404, 'NOT_FOUND', 'UNREGISTERED'));

  expect(await sender.sendPush(MESSAGE)).toBe('invalid_token');
});

it('reports a malformed device token as invalid', async () => {
  const { sender } = await startFcmServer(createFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'));

  expect(await sender.sendPush(MESSAGE)).toBe('invalid_token');
});

it('rejects when INVALID_ARGUMENT names a field other than the token', async () => {
  const violation = {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: [{ field: 'message.data[0].value' }],
  };
  const { sender } = await startFcmServer(createFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', violation));

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('INVALID_ARGUMENT');
});

it('rejects when FCM is unavailable', async () => {
  const { sender } = await startFcmServer(createFcmError(503, 'UNAVAILABLE', 'UNAVAILABLE'));

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow('UNAVAILABLE');
});

it('resends with a new access token after a 401', async () => {
  const { sender, requests } = await startFcmServer({ code: 401, status: 'UNAUTHENTICATED' });

  await sender.sendPush(MESSAGE);

  expect(requests.map(({ authorization }) => authorization)).toEqual([
    'Bearer access-token-1',
    'Bearer access-token-2',
  ]);
});
