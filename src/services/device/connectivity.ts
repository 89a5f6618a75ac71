import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Connectivity } from "../tours";

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    // Android sends no first event when there is no network. An unknown state counts as connected.
    getNetworkStateAsync().then(reportState, () => listener(true));
    return () => subscription.remove();
  },
};
