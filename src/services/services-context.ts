import { createContext, use } from 'react';
import type { CaptureServices } from './capture-services';
import type { CoreServices } from './core-services';
import type { ReviewServices } from './review-services';

/** Everything that an entry point supplies to the app. */
export type Services = CoreServices & CaptureServices & ReviewServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
