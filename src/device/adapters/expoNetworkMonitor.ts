import { isEqual } from 'es-toolkit/predicate';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../network';

// `isInternetReachable` is false on an Android network that reaches the office but not Google's
// connectivity check, so only `isConnected` decides.
export const expoNetworkMonitor: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,

  subscribe(listener) {
    let previousState: NetworkState | null = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state on each change of signal strength, which is not a reconnect.
      if (isEqual(state, previousState)) return;
      previousState = state;
      listener(state.isConnected === true);
    });
    return () => subscription.remove();
  },
};
