import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Connectivity } from "../tours";

export const connectivity: Connectivity = {
  subscribe(listener) {
    const isConnected = (state: NetworkState): boolean => state.isConnected !== false;
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isConnected(state));
    });
    // Android sends no first event when there is no network. An unknown state counts as connected.
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((initialValue) => needsInitialState && listener(initialValue));
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
