import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { appState } from './app-state';
import type { Subscribe } from './subscription';

export interface Network {
  isOnline: () => Promise<boolean>;
  onChange: Subscribe<boolean>;
}

// When in doubt, try: a failed request costs less than one that was never made.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    // A suspended app can miss a change.
    const stopWatching = appState.onChange((inForeground) => {
      if (inForeground) void network.isOnline().then(listener);
    });
    return () => {
      subscription.remove();
      stopWatching();
    };
  },
};
