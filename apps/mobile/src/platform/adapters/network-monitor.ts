import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as online: the request itself then decides.
    const notifyListener = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    void getNetworkStateAsync().then(notifyListener);
    const subscription = addNetworkStateListener(notifyListener);
    return () => subscription.remove();
  },
};
