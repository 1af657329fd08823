import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { createApiClient, type ApiClient, type OperationId, type Transport } from '@/lib/api/api-client';
import { createHttpTransport } from '@/lib/api/http-transport';
import { i18n } from '@/lib/i18n';
import { createAuthenticatedClient, useSessionStore } from '@/lib/session';
import { createSession, writeSession } from '@/lib/session/session-storage';
import { createApiSubscriptionStatus } from '@/lib/subscription';
import { applyAirplaneMode } from '@dev/fakes/airplane-mode';
import { renderRoutes } from '../render-app';
import { createTestServices, type FakeDeviceServices } from '../test-services';
import { runServerCommand } from './server';

interface Credentials {
  email: string;
  password: string;
}

interface LaunchOptions {
  /** Without it, the app starts signed out. */
  user?: Credentials;
  url?: string;
  languageTag?: string;
  /** Injects faults between the app and the server. */
  wrapTransport?: (transport: Transport) => Transport;
}

/** Returns a client for arranging and checking records as `user`, independent of the app's session. */
export async function createUserClient({ email, password }: Credentials): Promise<ApiClient> {
  const transport = createHttpTransport(await runServerCommand('getUrl'));
  const { accessToken } = await createApiClient(transport).signIn({ body: { email, password } });
  return createApiClient((request) => transport({ ...request, accessToken }));
}

/** Terminates the running app, and starts it from what `phone` has stored. */
export async function relaunchApp(phone: FakeDeviceServices, url?: string): Promise<void> {
  await cleanupAsync();
  useSessionStore.setState(useSessionStore.getInitialState());
  await i18n.changeLanguage('en');
  await renderRoutes(phone, url);
}

/** Starts the app on a new phone with fake hardware and the real API client. */
export async function launchApp(options: LaunchOptions = {}): Promise<FakeDeviceServices> {
  const { user, url, languageTag, wrapTransport = (transport) => transport } = options;
  const device = createTestServices({ languageTag });
  const apiUrl = await runServerCommand<string>('getUrl');
  const transport = applyAirplaneMode(wrapTransport(createHttpTransport(apiUrl)), device.network);
  const apiClient = createAuthenticatedClient(transport, device);
  const phone = { ...device, apiUrl, apiClient, subscriptionStatus: createApiSubscriptionStatus(apiClient) };

  if (user) {
    const response = await apiClient.signIn({ body: { email: user.email, password: user.password } });
    await writeSession(phone, createSession(response));
  }
  await relaunchApp(phone, url);
  return phone;
}

/** Starts the app, and waits until a request has succeeded for each of `operationIds`. */
export async function launchAppAndWaitFor(
  operationIds: OperationId[],
  options: LaunchOptions,
): Promise<FakeDeviceServices> {
  const completedIds: OperationId[] = [];
  const phone = await launchApp({
    ...options,
    wrapTransport: (transport) => async (request) => {
      const response = await transport(request);
      completedIds.push(request.operationId);
      return response;
    },
  });
  await waitFor(() => expect(completedIds).toEqual(expect.arrayContaining(operationIds)));
  return phone;
}
