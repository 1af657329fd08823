import { createStore } from 'zustand';

import type { NetworkStatus } from '@/services/capture-services';

export interface FakeNetworkStatus extends NetworkStatus {
  isAirplaneMode(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const isOnlineStore = createStore<boolean>(() => true);
  return {
    isOnline: async () => isOnlineStore.getState(),
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
    isAirplaneMode: () => !isOnlineStore.getState(),
    setOnline: (isOnline) => isOnlineStore.setState(isOnline),
  };
}
