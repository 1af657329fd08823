import { readdirSync } from 'node:fs';
import path from 'node:path';
import { renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppProviders } from '@/app-providers';
import type { Services } from '@/services';
import { prepareServices, type RenderOptions } from './render-with-providers';
import type { TestServices } from './test-services';

const ROUTE_DIRECTORY = path.join(__dirname, '../../src/app');

/** The equivalent of Metro's `require.context`. expo-router's own test helpers force fake timers and mock Reanimated. */
const routeContext = Object.assign((key: string) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)), {
  id: ROUTE_DIRECTORY,
  resolve: (key: string) => key,
  keys: () =>
    readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.tsx'))
      .map((fileName) => `./${fileName.replaceAll(path.sep, '/')}`),
});

function PathnameProbe({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <View testID="pathname" nativeID={usePathname()} />
      {children}
    </>
  );
}

export function getPathname(): string {
  return screen.getByTestId('pathname', { includeHiddenElements: true }).props.nativeID;
}

export async function renderRoutes(services: Services, url = '/'): Promise<void> {
  await renderAsync(
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} location={url} wrapper={PathnameProbe} />
    </AppProviders>,
  );
}

/** Renders the whole app at `url`, against the fake API client. */
export async function renderApp(options: RenderOptions & { url?: string } = {}): Promise<{ services: TestServices }> {
  const services = await prepareServices(options);
  await renderRoutes(services, options.url);
  return { services };
}
