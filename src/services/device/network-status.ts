import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkStatus } from '../capture-services';

// isInternetReachable is not used: it is false on a network that reaches only an on-site server.
export const deviceNetworkStatus: NetworkStatus = {
  async isOnline() {
    const { isConnected = true } = await getNetworkStateAsync();
    return isConnected;
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected = true }) => listener(isConnected));
    return () => subscription.remove();
  },
};
