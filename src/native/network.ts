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
    let previousKey: string | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state on each change of capabilities, such as the bandwidth estimate.
      const key = [state.type, state.isConnected, state.isInternetReachable].join();
      if (key === previousKey) return;
      previousKey = key;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
