import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

// The state can be "unknown" or null during launch, when the app is in the foreground.
function isAppActive(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
