import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `listener` synchronously when the app leaves the foreground, after which it may be killed without notice. */
export function useOnAppDeactivate(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
