import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Root } from '@/root';
import { createBrowserServices } from './browser/browser-services';
import { RetakePushButton } from './browser/retake-push-button';
import { AirplaneModeSwitch } from './browser/airplane-mode-switch';

const services = createBrowserServices();

function DevApp(): ReactElement {
  return (
    <>
      <Root services={services} />
      <AirplaneModeSwitch network={services.network} />
      <RetakePushButton apiClient={services.apiClient} pushGateway={services.pushGateway} />
    </>
  );
}

registerRootComponent(DevApp);
