import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { appState } from './app-state';
import type { Subscribe } from './subscription';

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Fires on moving to another kind of network too, since open connections don't survive that. */
  onChange: Subscribe<boolean>;
}

// When in doubt, try: a failed request costs less than one that was never made.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange: (listener) => {
    let lastHeard: string | undefined;

    // Android announces the same network again whenever its signal or speed varies.
    function hear(state: NetworkState) {
      const heard = [state.type, state.isConnected, state.isInternetReachable].join();
      if (heard === lastHeard) return;
      lastHeard = heard;
      listener(isOnline(state));
    }

    const subscription = addNetworkStateListener(hear);
    // A suspended app can miss a change.
    const stopWatching = appState.onChange((inForeground) => {
      if (inForeground) void getNetworkStateAsync().then(hear);
    });
    return () => {
      subscription.remove();
      stopWatching();
    };
  },
};
