import { createPrivateKey } from 'node:crypto';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { PushMessage, PushSender } from './push-sender.ts';

const REQUEST_TIMEOUT_MS = 10_000;

// APNs rejects a provider token that is older than 60 minutes, or replaced within 20.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

const errorResponseSchema = z.object({ reason: z.string() });

export interface ApnsCredentials {
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` key file. */
  signingKey: string;
  bundleId: string;
}

/** expo-notifications reads `content.data` of a remote notification from the payload's top-level `body` key. */
function createApnsPayload({ title, body, data }: PushMessage): object {
  return { aps: { alert: { title, body }, sound: 'default' }, body: data };
}

export function createApnsPushSender(origin: string, credentials: ApnsCredentials): PushSender {
  const privateKey = createPrivateKey(credentials.signingKey);
  let providerToken: { value: Promise<string>; expiresAt: number } | undefined;
  let sharedSession: ClientHttp2Session | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || providerToken.expiresAt <= Date.now()) {
      const value = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
        .setIssuer(credentials.teamId)
        .setIssuedAt()
        .sign(privateKey);
      providerToken = { value, expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.value;
  }

  function getSession(): ClientHttp2Session {
    if (!sharedSession || sharedSession.closed || sharedSession.destroyed) {
      const session = connect(origin);
      // Each pending stream receives the session's error too, and reports it to its caller.
      session.on('error', () => session.destroy());
      session.unref();
      sharedSession = session;
    }
    return sharedSession;
  }

  async function postJson(headers: OutgoingHttpHeaders, payload: object): Promise<{ status?: number; body: string }> {
    const session = getSession();
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const stream = session.request({ ':method': 'POST', ...headers }, { signal });
      let status: number | undefined;
      stream.once('response', (responseHeaders) => (status = responseHeaders[':status']));
      const body = await text(stream.end(JSON.stringify(payload)));
      return { status, body };
    } catch (error) {
      // An idle connection that a firewall dropped still looks open, so the next request must reconnect.
      session.destroy();
      throw error;
    }
  }

  return {
    async sendPush(message) {
      const headers = {
        ':path': `/3/device/${encodeURIComponent(message.deviceToken)}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': credentials.bundleId,
        'apns-push-type': 'alert',
      };
      const { status, body } = await postJson(headers, createApnsPayload(message));
      if (status === 200) {
        return 'sent';
      }

      const { reason } = errorResponseSchema.parse(JSON.parse(body));
      if (INVALID_TOKEN_REASONS.includes(reason)) {
        return 'invalid_token';
      }
      if (reason === 'ExpiredProviderToken') {
        providerToken = undefined;
      }
      throw new Error(`APNs rejected the notification with status=${status} reason=${reason}`);
    },
  };
}
