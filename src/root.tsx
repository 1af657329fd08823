import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '@/services';
import { AppProviders } from './app-providers';

const routeContext = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
