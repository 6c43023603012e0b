import * as Network from 'expo-network';

const isConnected = (networkState) => networkState.isConnected !== false;

export const network = {
  isConnected: async () => isConnected(await Network.getNetworkStateAsync()),

  /** Calls `listener(isConnected)` when the connection, its type or its reachability changes. */
  subscribe(listener) {
    let previousKey = null;
    // Android repeats the same state whenever the signal strength changes.
    const subscription = Network.addNetworkStateListener((state) => {
      const key = [state.type, state.isConnected, state.isInternetReachable].join();
      if (key === previousKey) return;
      previousKey = key;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
