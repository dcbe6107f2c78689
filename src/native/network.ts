import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState as State,
} from 'expo-network';

import type { NetworkState } from '@/services/Services';

// Only the link counts: a sync server on the local network is reachable without the internet.
function isConnected(state: State): boolean {
  return state.isConnected !== false;
}

export const network: NetworkState = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
