import type { Services } from '@/services';
import type { PushDevice } from '@/services/push-gateway';

const UNREGISTRATION_TIMEOUT_MS = 5_000;

interface DeviceRegistration {
  /** Never rejects, and sends nothing if the server already has the token. */
  register(device?: PushDevice): Promise<void>;
  unregister(): Promise<void>;
}

/** Assigns this phone's push token to the signed-in user. */
export function createDeviceRegistration({ apiClient, pushGateway }: Services): DeviceRegistration {
  let currentToken: string | undefined;
  let sentToken: string | undefined;

  return {
    async register(device) {
      try {
        const body = device ?? (await pushGateway.getDevice());
        currentToken = body.token;
        if (sentToken === body.token) return;

        sentToken = body.token;
        await apiClient.registerDevice({ body });
      } catch {
        // Push is optional, because the inbox lists every open request. The next call retries.
        sentToken = undefined;
      }
    },

    async unregister() {
      if (currentToken === undefined) return;
      await apiClient.unregisterDevice({ body: { token: currentToken } }, { timeoutMs: UNREGISTRATION_TIMEOUT_MS });
    },
  };
}
