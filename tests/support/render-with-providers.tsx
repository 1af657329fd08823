import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppProviders } from '@/app-providers';
import { SignedInProviders } from '@/features/navigation/signed-in-providers';
import { saveSession, type CurrentUser } from '@/lib/session';
import { createCurrentUser, createSessionResponse } from './fixtures/accounts';
import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

export interface RenderOptions extends TestServicesOptions {
  role?: CurrentUser['role'];
  /** Overrides of the signed-in user, or null to start signed out. */
  user?: Partial<CurrentUser> | null;
  /** Replaces the services that `api`, `subscriptionStatus` and `languageTag` would create. */
  services?: TestServices;
}

export async function prepareServices({ role = 'manager', user, ...options }: RenderOptions): Promise<TestServices> {
  const services = options.services ?? createTestServices(options);
  if (user !== null) {
    await saveSession(services, createSessionResponse({ user: createCurrentUser({ role, ...user }) }));
  }
  return services;
}

/** Renders one component for a signed-in user, without the router. */
export async function renderWithProviders(
  component: ReactNode,
  options: RenderOptions = {},
): Promise<{ services: TestServices }> {
  const services = await prepareServices(options);
  await renderAsync(
    <AppProviders services={services}>
      <SignedInProviders>{component}</SignedInProviders>
    </AppProviders>,
  );
  return { services };
}
